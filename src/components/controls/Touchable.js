import { Platform, View } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { useColours } from "../../theme.js";
import { markUsed } from "../shortcuts/rows.js";
import { useCommand } from "../shortcuts/useCommand.js";
import { styles } from "./controls.style.js";
import { useMeantPress } from "./secondTap.js";
import { useSpokenLanguage } from "./Spoken.js";

/**
 * The base of every control: named, 44 pt, and pressed by touch or keyboard.
 * The name must contain the visible text, for voice control, unless what it
 * shows `isSymbolic`, such as maths. `actionName` is its name in the help sheet.
 */
export const Touchable = ({
  label,
  command,
  actionName = label,
  role = "button",
  isSymbolic,
  disabled,
  onPress,
  style,
  children,
  ...props
}) => {
  const colours = useColours();
  const press = () => {
    markUsed(row);
    onPress();
  };
  const row = useCommand(command, disabled ? undefined : press, actionName);

  // A browser is told that symbols are a picture, whose name the control takes.
  const isPicture = isSymbolic && Platform.OS === "web";

  // On the web, Space presses only buttons.
  const pressOnSpace = (event) => {
    if (event.key !== " " || role === "button" || disabled) return;
    event.preventDefault();
    press();
  };

  return (
    <TouchableRipple
      role={role}
      aria-label={isPicture ? undefined : label}
      disabled={disabled}
      onPress={useMeantPress(press)}
      onFocus={() => markUsed(row)}
      onKeyDown={pressOnSpace}
      rippleColor={`${colours.text}29`}
      style={[styles.target, disabled && styles.disabled, style]}
      {...useSpokenLanguage()}
      {...props}
    >
      {isPicture ? (
        <>
          <View role="img" aria-label={label} style={styles.picture} />
          <View aria-hidden style={styles.unboxed}>
            {children}
          </View>
        </>
      ) : (
        <>{children}</>
      )}
    </TouchableRipple>
  );
};
