import { useImperativeHandle, useRef } from "react";

import { TextField } from "../controls/index.js";
import { padInputProps, selectAll } from "./caret";
import { styles } from "./MathField.style.js";
import { useLine } from "./useLine.js";

const doNothing = () => {};

/**
 * The bare input under MathField, for a tool that draws its own key pad. Its
 * ref has `press(key)`, `edit(line => line)`, `focus()`, which keeps the caret
 * where it was, and `enter()`, which arrives as a tap does.
 */
export const MathInput = ({
  ref,
  value,
  onChange,
  onSubmit,
  onTap = doNothing,
  selectsAll = false,
  isInvalid,
  compact,
  inputStyle,
  ...props
}) => {
  const inputRef = useRef(null);
  const { inputProps, read, write, press } = useLine({
    inputRef,
    value,
    onChange,
  });

  useImperativeHandle(ref, () => ({
    focus: () => inputRef.current.focus(),
    enter: () => {
      inputRef.current.focus();
      if (selectsAll) selectAll(inputRef.current);
    },
    press: (key) => (key.action === "submit" ? onSubmit() : press(key)),
    edit: (change) => write(change(read())),
  }));

  return (
    <TextField
      {...props}
      {...inputProps}
      {...padInputProps({ selectsAll, onTap })}
      ref={inputRef}
      isInvalid={isInvalid}
      // Phones know only the first of these, browsers only the second.
      submitBehavior="submit"
      blurOnSubmit={false}
      onSubmitEditing={() => onSubmit()}
      inputStyle={[
        compact && styles.compact,
        isInvalid && styles.invalid,
        inputStyle,
      ]}
    />
  );
};
