import { useLayoutEffect, useRef, useState } from "react";
import { announce } from "../../device/announce";
import { select } from "../../device/selection";
import { fromNeutral, toNeutral } from "../../engine/index.js";
import { useLanguage } from "../../language/useLanguage.js";
import {
  placeCaret,
  readSelection,
  resetCaret,
  useInsertedText,
} from "./caret";
import { mendDeadKeys } from "./deadKeys.js";
import { describeKey } from "./describeKey.js";
import { applyKey } from "./editing.js";
import {
  isSameAsInput,
  keyOfKeyboard,
  operandTypedAfterMove,
} from "./keyboard.js";
import { textOfKey } from "./keys.js";
import { caretAfterChange, insert, lineAt } from "./line.js";
import { showLineBreaks } from "./lineBreaks.js";

// A phone moves its own caret at a tap or a key, and reports that within this time.
const REPORT_MS = 400;

const withSelection = (line, selection) => {
  const [start, end] = [selection.start, selection.end].map((offset) =>
    Math.min(offset, line.text.length),
  );
  return start === line.start && end === line.end
    ? line
    : { text: line.text, start, end };
};

/**
 * Edits the neutral text `value` through a real text input, which a hardware
 * keyboard types into, and through `press`, which a key pad calls. `field` is as
 * for applyKey; `beyond` has what `up` and `down` do where no place lies.
 */
export const useLine = ({ inputRef, value, onChange, field, beyond }) => {
  const wording = useLanguage();
  const { language } = wording;
  const [known, setKnown] = useState(() => lineAt(value));
  const isFromOutside = known.text !== value;
  const line = isFromOutside ? lineAt(value) : known;
  // Keys can come faster than renders, so the next one starts from here.
  const latest = useRef(line);
  const isUnplaced = useRef(false);
  const overruledAt = useRef(-Infinity);

  useLayoutEffect(() => {
    latest.current = isFromOutside ? lineAt(value) : known;
    if (isFromOutside) {
      resetCaret(inputRef.current, value.length);
      setKnown(latest.current);
    } else if (isUnplaced.current) placeCaret(inputRef.current, known.start);
    isUnplaced.current = false;
  }, [known, value, isFromOutside, inputRef]);

  const read = () =>
    isUnplaced.current
      ? latest.current
      : withSelection(
          latest.current,
          readSelection(inputRef.current, latest.current),
        );

  const keep = (next) => {
    const isChanged = next.text !== latest.current.text;
    latest.current = next;
    setKnown(next);
    if (isChanged) onChange(next.text);
  };

  const write = (next) => {
    isUnplaced.current = true;
    keep({ ...next });
  };

  /** Returns whether it did more than the input does by itself with a keyboard's key. */
  const run = (key, options, isFromKeyboard) => {
    const before = read();
    const done = applyKey(before, key, options);
    if (!done && beyond[key.action]) {
      beyond[key.action]();
      return true;
    }
    const isLeftToInput =
      isFromKeyboard && isSameAsInput(key, before, done, options);
    const spoken = describeKey({ key, line: before, done, field }, wording);
    if (spoken && !(isLeftToInput && key.action)) announce(spoken);
    if (done && !isLeftToInput) write(done.line);
    return !isLeftToInput;
  };

  const press = (key) =>
    run(
      { ...key, text: textOfKey(key, language) },
      { ...field, opensFraction: true },
    );

  const pressOnKeyboard = (event) => {
    overruledAt.current = -Infinity;
    const key = keyOfKeyboard(event, language);
    const opensFraction =
      field.isFormula || !field.continuesAnswer || value !== "";
    if (key && run(key, { ...field, opensFraction }, true))
      event.preventDefault();
  };

  /** Writes `next`, whatever the input made of the same tap or key. */
  const overrule = (next) => {
    overruledAt.current = Date.now();
    write(next);
  };

  // TextField does this on focus, but a field that has the focus can be entered again.
  const selectAll = () => {
    const { text } = latest.current;
    isUnplaced.current = false;
    select(inputRef.current, 0, text.length);
    keep({ text, start: 0, end: text.length });
  };

  useInsertedText(inputRef, (event) => {
    const shown = showLineBreaks(event.data);
    if (shown === event.data) return;
    event.preventDefault();
    write(insert(read(), toNeutral(shown, language)));
  });

  const inputProps = {
    value: fromNeutral(value, language),
    onChangeText: (given) => {
      const text = toNeutral(showLineBreaks(given), language);
      const mended = mendDeadKeys(value, text);
      if (mended) return write(mended);
      const typed = operandTypedAfterMove(latest.current, text);
      if (typed) return overrule(applyKey(latest.current, typed, field).line);
      const guessed = lineAt(text, caretAfterChange(value, text));
      const next = withSelection(
        guessed,
        readSelection(inputRef.current, guessed),
      );
      // English shows a typed ; as a comma, which would send the caret to the end.
      return fromNeutral(text, language) === given ? keep(next) : write(next);
    },
    onSelectionChange: ({ nativeEvent: { selection } }) => {
      const next = withSelection(latest.current, selection);
      if (next === latest.current || isUnplaced.current) return;
      const isOverruled =
        Date.now() - overruledAt.current < REPORT_MS && next.start === next.end;
      if (isOverruled) placeCaret(inputRef.current, latest.current.start);
      else keep(next);
    },
  };

  return {
    line,
    inputProps,
    read,
    write,
    press,
    pressOnKeyboard,
    overrule,
    selectAll,
  };
};
