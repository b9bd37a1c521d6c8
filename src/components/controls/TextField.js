import { Platform, TextInput, View } from "react-native";
import { withoutPasting } from "../../device/pasting";
import { useRestrictions } from "../../state/assessment/restrictions.js";
import { useColours } from "../../theme.js";
import { markUsed, useRow } from "../shortcuts/rows.js";
import { styles } from "./controls.style.js";
import { Notice } from "./Notice.js";
import { Text } from "./Text.js";

// On the web selectTextOnFocus selects on a timer, which can swallow the first key.
const SELECTS_LATE = Platform.OS === "web";

/** Takes all of TextInput's props. `style` is the whole, `inputStyle` the box. */
export const TextField = ({
  label,
  hideLabel,
  error,
  isInvalid = Boolean(error),
  style,
  inputStyle,
  selectTextOnFocus = true,
  onFocus,
  ...props
}) => {
  const colours = useColours();
  const { isRestricted } = useRestrictions();
  const row = useRow();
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
        selectTextOnFocus={selectTextOnFocus && !SELECTS_LATE}
        selectionColor={colours.brand}
        placeholderTextColor={colours.muted}
        keyboardAppearance={colours.isDark ? "dark" : "light"}
        style={[styles.input, look, inputStyle]}
        onFocus={(event) => {
          if (selectTextOnFocus && SELECTS_LATE) event.target.select();
          markUsed(row);
          onFocus?.(event);
        }}
        {...props}
        {...(isRestricted && withoutPasting(props))}
      />
      {Boolean(error) && <Notice kind="error">{error}</Notice>}
    </View>
  );
};
