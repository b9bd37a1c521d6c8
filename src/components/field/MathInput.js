import { useImperativeHandle, useRef, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { usePreference } from "../../state/settings.js";
import { TextField } from "../controls/index.js";
import { padInputProps } from "./caret";
import { COMPACT_SIZE, SIZE, styles } from "./MathField.style.js";
import { TypesetLine } from "./textbook/TypesetLine.js";
import { useTypesetLine } from "./textbook/useTypesetLine.js";
import { useLine } from "./useLine.js";

const doNothing = () => {};

/**
 * The bare input under MathField, for a tool that draws its own key pad. Its
 * ref has `press(key)`, `edit(line => line)`, `focus()`, which keeps the caret
 * where it was, and `enter()`, which arrives as a tap does.
 *
 * - `holds` is "calculation", "formula" or "number". A number is not typeset,
 *   and is selected on arrival.
 * - `failure.position` is marked in the typeset line.
 * - `onUp` and `onDown` are called where no place lies above or below.
 * - While it `continuesAnswer`, a keyboard's slash on an empty line stays a slash.
 */
export const MathInput = ({
  ref,
  value,
  holds = "calculation",
  continuesAnswer = true,
  failure,
  isInvalid,
  compact,
  style,
  inputStyle,
  onChange,
  onSubmit,
  onUp,
  onDown,
  onFocus,
  onBlur,
  onTap = doNothing,
  ...props
}) => {
  const inputRef = useRef(null);
  const screen = useWindowDimensions();
  const [prefersFlat] = usePreference("flatInput", false);
  const [width, setWidth] = useState(screen.width);
  const [hasCaret, setHasCaret] = useState(false);
  const selectsAll = holds === "number";
  const field = {
    isFlat: prefersFlat || selectsAll,
    isFormula: holds === "formula",
    continuesAnswer,
  };
  const editor = useLine({
    inputRef,
    value,
    onChange,
    field,
    beyond: { up: onUp, down: onDown },
  });
  const shown = useTypesetLine({
    line: editor.line,
    field,
    size: compact ? COMPACT_SIZE : SIZE,
    width,
    hasCaret,
  });

  useImperativeHandle(ref, () => ({
    focus: () => inputRef.current.focus(),
    enter: () => {
      inputRef.current.focus();
      if (selectsAll) editor.selectAll();
    },
    press: (key) => {
      setHasCaret(true);
      if (key.action === "submit") onSubmit();
      else editor.press(key);
    },
    edit: (change) => editor.write(change(editor.read())),
  }));

  return (
    <View
      style={style}
      onLayout={
        selectsAll
          ? undefined
          : ({ nativeEvent }) => setWidth(nativeEvent.layout.width)
      }
    >
      <TextField
        {...props}
        {...editor.inputProps}
        {...padInputProps({
          selectsAll,
          onTap,
          onKey: editor.pressOnKeyboard,
          onPoint:
            shown && ((point) => editor.overrule(shown.lineAfterTap(point))),
        })}
        ref={inputRef}
        isInvalid={isInvalid}
        selectTextOnFocus={selectsAll}
        // Phones know only the first of these, browsers only the second.
        submitBehavior="submit"
        blurOnSubmit={false}
        onSubmitEditing={() => onSubmit()}
        onFocus={(event) => {
          setHasCaret(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setHasCaret(false);
          onBlur?.(event);
        }}
        inputStyle={[
          compact && styles.compact,
          isInvalid && styles.invalid,
          inputStyle,
          shown && [styles.covered, { height: shown.height }],
        ]}
      />
      {shown && (
        <TypesetLine
          shown={shown}
          line={editor.line}
          fault={isInvalid ? failure?.position : undefined}
        />
      )}
    </View>
  );
};
