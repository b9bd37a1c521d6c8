import { useEffect, useImperativeHandle, useRef, useState } from "react";
import { View } from "react-native";
import { announceNext } from "../../device/announce";
import { useLanguage } from "../../language/useLanguage.js";
import { Pending } from "../maths/Pending.js";
import { FieldMessage } from "./FieldMessage.js";
import { endsTyping } from "./caret";
import { useDock } from "./dock.js";
import { isUnfinished } from "./editing.js";
import { styles } from "./MathField.style.js";
import { MathInput } from "./MathInput.js";
import { formulaPad, NUMBER_PAD } from "./pads.js";
import { speakText } from "./speakText.js";

// Long enough for the tap that took the focus to end before anything moves.
const TAP_MS = 250;

/**
 * A field for maths, with the dock's key pad and its own error line.
 *
 * - `value` and `onChange` carry neutral text.
 * - `keys` is "number", "formula" or, where f′ has a meaning, "function";
 *   `letters` are the formula's variables.
 * - `failure` is the engine's outcome for the text, or `{ message }`.
 * - `isPending` says that `failure` is still that of an earlier text.
 * - `hideMessage` only marks the field; a grid shows one FieldMessage below it,
 *   and hears from `onTyping(isTyping)` when an unfinished text is no fault yet.
 * - `keepsInView` is a ref to a larger view to keep above the key pad.
 * - Without `onSubmit`, Enter closes the key pad.
 */
export const MathField = ({
  ref,
  value,
  onChange,
  failure,
  isPending,
  hideMessage,
  keys = "number",
  letters = "xy",
  onSubmit,
  onTyping,
  keepsInView,
  style,
  ...props
}) => {
  const dock = useDock();
  const wording = useLanguage();
  const view = useRef(null);
  const input = useRef(null);
  const field = useRef(null);
  const leaving = useRef(null);
  const [isTyping, setIsTyping] = useState(false);

  const setTyping = (isNow) => {
    setIsTyping(isNow);
    onTyping?.(isNow);
  };

  useImperativeHandle(ref, () => ({ focus: () => input.current.enter() }), []);
  useImperativeHandle(field, () => ({
    press: (key) => input.current.press(key),
    focus: () => input.current.focus(),
    get view() {
      return view.current;
    },
    get around() {
      return keepsInView?.current;
    },
  }));
  useEffect(
    () => () => {
      clearTimeout(leaving.current);
      dock.hide(field);
    },
    [dock],
  );

  const showPad = () => {
    clearTimeout(leaving.current);
    dock.show(
      field,
      keys === "number" ? NUMBER_PAD : formulaPad(letters, keys === "function"),
    );
  };

  const leave = (event) => {
    const closesPad = endsTyping(event);
    leaving.current = setTimeout(() => {
      setTyping(false);
      if (closesPad) dock.hide(field);
    }, TAP_MS);
  };

  const chooseReading = (reading) => {
    onChange(reading);
    input.current.focus();
  };

  const arrive = () => {
    showPad();
    // A screen reader skips signs such as ^ and − in the input's own text.
    if (keys !== "number" && value.trim())
      announceNext(speakText(value, wording));
  };

  const isWaiting = isUnfinished(value, failure) && (isTyping || !value.trim());
  const isInvalid = Boolean(failure && !failure.exact) && !isWaiting;

  return (
    <View
      ref={view}
      style={[styles.field, style]}
      // A message or a fraction changes the height.
      onLayout={
        hideMessage && keys === "number"
          ? undefined
          : () => isTyping && dock.keepInView()
      }
    >
      <MathInput
        {...props}
        ref={input}
        value={value}
        holds={keys === "number" ? "number" : "formula"}
        failure={failure}
        isInvalid={isInvalid}
        onChange={(text) => {
          setTyping(true);
          onChange(text);
        }}
        onSubmit={() => {
          setTyping(false);
          if (onSubmit) onSubmit();
          else dock.hide(field);
        }}
        onFocus={arrive}
        onTap={showPad}
        onBlur={leave}
      />
      {isInvalid && !hideMessage && (
        <Pending isPending={isPending}>
          <FieldMessage
            value={value}
            failure={failure}
            isFormula={keys !== "number"}
            onChange={chooseReading}
          />
        </Pending>
      )}
    </View>
  );
};
