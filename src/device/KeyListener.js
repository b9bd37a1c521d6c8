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

const CODE_OF_A = Platform.select({ android: 29, default: 4 });
const LETTERS = "abcdefghijklmnopqrstuvwxyz";

// Command has no flag of its own: it is a modifier that is none of the others.
// iOS also counts the number pad as one, hence only letters.
const holdsCommand = (event) =>
  event.hasNoModifiers === false &&
  !(event.isShiftPressed || event.isAltPressed || event.isCapsLockOn) &&
  LETTERS[event.keyCode - CODE_OF_A] !== undefined;

// With Control held, iOS reports a control character and Android none at all.
const keyOf = ({ keyCode, unicode, unicodeChar, isCtrlPressed }) => {
  if (KEY_NAMES[keyCode]) return KEY_NAMES[keyCode];
  if (unicode >= 32) return unicodeChar;
  const letter = LETTERS[unicode ? unicode - 1 : keyCode - CODE_OF_A];
  return (isCtrlPressed && letter) || "";
};

const toPress = (event) => ({
  key: keyOf(event),
  hasShift: event.isShiftPressed,
  hasCapsLock: event.isCapsLockOn,
  hasControl: event.isCtrlPressed || holdsCommand(event),
  // A phone does not tell Alt from AltGr, which types characters.
  hasAltGr: event.isAltPressed,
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
      // Being focusable, it would be one stop for TalkBack, with all loose text in it.
      importantForAccessibility="no"
      onKeyDownPress={({ nativeEvent }) => onPress(toPress(nativeEvent))}
    >
      {children}
    </KeyboardExtendedBaseView>
  );
};

const styles = StyleSheet.create({ fill: { flex: 1 } });
