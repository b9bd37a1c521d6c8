import Constants, { ExecutionEnvironment } from "expo-constants";
import { Platform, StyleSheet, TextInput, View } from "react-native";
import { KeyboardExtendedBaseView } from "react-native-external-keyboard";

// Only keys that type nothing are known by their code.
const KEY_NAMES = Platform.select({
  android: {
    19: "ArrowUp",
    20: "ArrowDown",
    21: "ArrowLeft",
    22: "ArrowRight",
    111: "Escape",
    131: "F1",
  },
  default: {
    41: "Escape",
    58: "F1",
    79: "ArrowRight",
    80: "ArrowLeft",
    81: "ArrowDown",
    82: "ArrowUp",
  },
});

const toPress = ({ keyCode, unicode, unicodeChar, ...held }) => ({
  key: KEY_NAMES[keyCode] ?? (unicode >= 32 ? unicodeChar : ""),
  hasShift: held.isShiftPressed,
  hasCapsLock: held.isCapsLockOn,
  hasControl: held.isCtrlPressed,
  // A phone does not tell Alt from AltGr, which types characters.
  hasAltGr: held.isAltPressed,
  field: TextInput.State.currentlyFocusedInput(),
});

/** Passes hardware key presses to `onPress`, which returns whether it used one. */
export const KeyListener = ({ onPress, children }) => {
  // Expo Go lacks the native view.
  if (Constants.executionEnvironment === ExecutionEnvironment.StoreClient)
    return <View style={styles.fill}>{children}</View>;

  return (
    <KeyboardExtendedBaseView
      style={styles.fill}
      // On Android, false keeps the focus from every field inside as well. On iOS
      // it concerns only this view, which would otherwise take the focus itself.
      focusable={Platform.OS === "android"}
      onKeyDownPress={({ nativeEvent }) => onPress(toPress(nativeEvent))}
    >
      {children}
    </KeyboardExtendedBaseView>
  );
};

const styles = StyleSheet.create({ fill: { flex: 1 } });
