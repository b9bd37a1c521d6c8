import { useEffect } from "react";

const isAltGr = (event) =>
  event.getModifierState("AltGraph") || (event.ctrlKey && event.altKey);

const toPress = (event) => ({
  key: event.key,
  isRepeat: event.repeat,
  hasShift: event.shiftKey,
  hasCapsLock: event.getModifierState("CapsLock"),
  hasControl: !isAltGr(event) && (event.ctrlKey || event.metaKey),
  hasAlt: !isAltGr(event) && event.altKey,
  hasAltGr: isAltGr(event),
  field: document.activeElement.closest("input, textarea"),
});

// A slider moves itself with the arrows.
const belongsToSlider = ({ key, target }) =>
  key.startsWith("Arrow") && target.closest("[role=slider]");

export const KeyListener = ({ onPress, children }) => {
  useEffect(() => {
    const listen = (event) => {
      if (!event.key || event.isComposing || event.defaultPrevented) return;
      if (!belongsToSlider(event) && onPress(toPress(event)))
        event.preventDefault();
    };
    // TextInput stops key events from bubbling, so listen on their way down.
    document.addEventListener("keydown", listen, { capture: true });
    return () =>
      document.removeEventListener("keydown", listen, { capture: true });
  }, [onPress]);

  return children;
};
