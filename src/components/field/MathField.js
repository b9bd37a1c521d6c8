import { useEffect, useImperativeHandle, useRef, useState } from "react";
import { View } from "react-native";
import { Pending } from "../maths/Pending.js";
import { FieldMessage } from "./FieldMessage.js";
import { endsTyping } from "./caret";
import { useDock } from "./dock.js";
import { isUnfinished } from "./editing.js";
import { styles } from "./MathField.style.js";
import { MathInput } from "./MathInput.js";
import { formulaPad, NUMBER_PAD } from "./pads.js";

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
  style,
  ...props
}) => {
  const dock = useDock();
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

  const isWaiting = isUnfinished(value, failure) && (isTyping || !value.trim());
  const isInvalid = Boolean(failure && !failure.exact) && !isWaiting;

  return (
    <View
      ref={view}
      style={[styles.field, style]}
      // Only a message changes the height.
      onLayout={hideMessage ? undefined : () => isTyping && dock.keepInView()}
    >
      <MathInput
        {...props}
        ref={input}
        value={value}
        isInvalid={isInvalid}
        selectsAll={keys === "number"}
        onChange={(text) => {
          setTyping(true);
          onChange(text);
        }}
        onSubmit={() => {
          setTyping(false);
          if (onSubmit) onSubmit();
          else dock.hide(field);
        }}
        onFocus={showPad}
        onTap={showPad}
        onBlur={leave}
      />
      {isInvalid && !hideMessage && (
        <Pending isPending={isPending}>
          <FieldMessage value={value} failure={failure} onChange={onChange} />
        </Pending>
      )}
    </View>
  );
};
