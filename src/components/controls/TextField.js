import { useImperativeHandle, useRef } from "react";
import { TextInput, View } from "react-native";
import { withoutPasting } from "../../device/pasting";
import { select } from "../../device/selection";
import { useRestrictions } from "../../state/assessment/restrictions.js";
import { useColours } from "../../theme.js";
import { markUsed, useRow } from "../shortcuts/rows.js";
import { styles } from "./controls.style.js";
import { Notice } from "./Notice.js";
import { useSpokenLanguage } from "./Spoken.js";
import { Text } from "./Text.js";

/** Takes all of TextInput's props. `style` is the whole, `inputStyle` the box. */
export const TextField = ({
  ref,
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
  const input = useRef(null);
  useImperativeHandle(ref, () => input.current, []);

  // React Native's own selectTextOnFocus misses autoFocus on iOS, selects again
  // at a later layout on Android, and on the web swallows the first key.
  const selectAll = (field) => {
    const selection = { start: 0, end: props.value?.length ?? 0 };
    select(field, selection.start, selection.end);
    props.onSelectionChange?.({ nativeEvent: { selection } });
  };

  return (
    <View style={[styles.labelled, style]}>
      {!hideLabel && (
        <Text aria-hidden variant="label">
          {label}
        </Text>
      )}
      <TextInput
        ref={input}
        {...useSpokenLanguage()}
        aria-label={label}
        aria-invalid={isInvalid}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        disableFullscreenUI
        selectionColor={colours.brand}
        placeholderTextColor={colours.muted}
        keyboardAppearance={colours.isDark ? "dark" : "light"}
        style={[styles.input, look, inputStyle]}
        onFocus={(event) => {
          // A browser autofocuses before the ref is set.
          if (selectTextOnFocus) selectAll(input.current ?? event.target);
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
