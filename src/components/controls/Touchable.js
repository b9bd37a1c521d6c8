import { TouchableRipple } from "react-native-paper";
import { useColours } from "../../theme.js";
import { useCommand } from "../shortcuts/useCommand.js";
import { styles } from "./controls.style.js";

/** The base of every control: named, 44 pt, and pressed by touch or keyboard. */
export const Touchable = ({
  label,
  command,
  role = "button",
  disabled,
  onPress,
  style,
  children,
  ...props
}) => {
  const colours = useColours();
  useCommand(command, disabled ? undefined : onPress, label);

  // On the web, Space presses only buttons.
  const pressOnSpace = (event) => {
    if (event.key !== " " || role === "button" || disabled) return;
    event.preventDefault();
    onPress();
  };

  return (
    <TouchableRipple
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      onKeyDown={pressOnSpace}
      rippleColor={`${colours.text}29`}
      style={[styles.target, disabled && styles.disabled, style]}
      {...props}
    >
      <>{children}</>
    </TouchableRipple>
  );
};
