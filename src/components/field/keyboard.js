// A hardware keyboard. A browser lets its keys be taken from the input; a phone
// tells only what the text has become.
import { toNeutral } from "../../engine/index.js";
import { withOutline } from "./editing.js";
import { KEYS } from "./keys.js";
import { insert } from "./line.js";

const ACTIONS = {
  ArrowLeft: "left",
  ArrowRight: "right",
  ArrowUp: "up",
  ArrowDown: "down",
  Backspace: "backspace",
  Delete: "deleteNext",
};

/** The key of a keydown event, unless it is a shortcut, selects or composes. */
export const keyOfKeyboard = ({ nativeEvent }, language) => {
  const { key, code, shiftKey, ctrlKey, metaKey, altKey } = nativeEvent;
  if (ctrlKey || metaKey || altKey || nativeEvent.isComposing) return undefined;
  if (key.length > 1)
    return ACTIONS[key] && !shiftKey ? { action: ACTIONS[key] } : undefined;
  // This key types the layout's decimal sign, which may not be the language's.
  return code === "NumpadDecimal"
    ? KEYS.point
    : { text: toNeutral(key, language) };
};

/** Whether the input can be left to handle `key`, which keeps its undo and its echo. */
export const isSameAsInput = (key, line, done, field) => {
  if (key.id) return false;
  if (!withOutline(field, line).outline || line.start < line.end) return true;
  if (!done || done.to) return false;
  const { start } = line;
  const plain =
    {
      backspace: () => insert({ ...line, start: start - 1 }, ""),
      deleteNext: () => insert({ ...line, end: start + 1 }, ""),
    }[key.action]?.() ?? insert(line, key.text);
  return plain.text === done.line.text && plain.start === done.line.start;
};

/** The key that made `text` of `line`, if it would join the place that the caret was moved out of. */
export const operandTypedAfterMove = (line, text) => {
  const character = text.charAt(line.start);
  const isTyped =
    line.hasMoved &&
    /[\da-z(]/i.test(character) &&
    insert(line, character).text === text;
  return isTyped ? { text: character } : undefined;
};
