import { useEffect, useState } from "react";
import { Keyboard, KeyboardAvoidingView, Platform } from "react-native";

// Edge to edge, Android reports a hidden keyboard as tall as the system's bars,
// which would stay as a gap. iOS reports it well.
const useMayHaveKeyboard = () => {
  const [isShown, setShown] = useState(() => Keyboard.isVisible());

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener("keyboardDidShow", () => setShown(true)),
      Keyboard.addListener("keyboardDidHide", () => setShown(false)),
    ];
    return () => subscriptions.forEach((each) => each.remove());
  }, []);

  return isShown || Platform.OS !== "android";
};

/** Fills the screen, less the soft keyboard. */
export const AboveKeyboard = (props) => (
  <KeyboardAvoidingView
    behavior="padding"
    enabled={useMayHaveKeyboard()}
    {...props}
  />
);
