import { useLayoutEffect, useRef } from "react";
import { flushSync } from "react-dom";

const moveCaret = (direction) => () =>
  getSelection().modify("move", direction, "character");

// What a field does with a key, which a browser leaves undone for a copy of one.
const EDITS = {
  Backspace: () => document.execCommand("delete"),
  ArrowLeft: moveCaret("left"),
  ArrowRight: moveCaret("right"),
  ArrowUp: null,
  ArrowDown: null,
  Enter: null,
};

const isTyping = ({ key, ctrlKey, metaKey, altKey }) =>
  (key.length === 1 || key in EDITS) && !metaKey && ctrlKey === altKey;

const typeAgain = (press) => {
  const { key } = press;
  const copy = new KeyboardEvent("keydown", press);
  if (!document.activeElement.dispatchEvent(copy)) return;
  if (key in EDITS) EDITS[key]?.();
  else document.execCommand("insertText", false, key);
};

/** Keeps what is typed outside any control while `isHeld`, and types it afterwards. */
export const useHeldKeys = (isHeld) => {
  const held = useRef([]);

  useLayoutEffect(() => {
    if (!isHeld)
      return queueMicrotask(() => {
        for (const press of held.current.splice(0))
          flushSync(() => typeAgain(press));
      });
    const hold = (press) => {
      if (!isTyping(press) || !press.target.matches("body, main")) return;
      press.preventDefault();
      press.stopPropagation();
      held.current.push(press);
    };
    addEventListener("keydown", hold, { capture: true });
    return () => removeEventListener("keydown", hold, { capture: true });
  }, [isHeld]);
};
