import { TextInput, View } from "react-native";
import { withoutPasting } from "../../device/pasting";
import { useRestrictions } from "../../state/assessment/restrictions.js";
import { useColours } from "../../theme.js";
import { styles } from "./controls.style.js";
import { Notice } from "./Notice.js";
import { Text } from "./Text.js";

/** Takes all of TextInput's props. `style` is the whole, `inputStyle` the box. */
export const TextField = ({
  label,
  hideLabel,
  error,
  isInvalid = Boolean(error),
  style,
  inputStyle,
  ...props
}) => {
  const colours = useColours();
  const { isRestricted } = useRestrictions();
  const look = {
    color: colours.text,
    borderColor: isInvalid ? colours.error : colours.border,
  };

  return (
    <View style={[styles.labelled, style]}>
      {!hideLabel && (
        <Text aria-hidden variant="label">
          {label}
        </Text>
      )}
      <TextInput
        aria-label={label}
        aria-invalid={isInvalid}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        disableFullscreenUI
        selectTextOnFocus
        selectionColor={colours.brand}
        placeholderTextColor={colours.muted}
        keyboardAppearance={colours.isDark ? "dark" : "light"}
        style={[styles.input, look, inputStyle]}
        {...props}
        {...(isRestricted && withoutPasting(props))}
      />
      {Boolean(error) && <Notice kind="error">{error}</Notice>}
    </View>
  );
};
