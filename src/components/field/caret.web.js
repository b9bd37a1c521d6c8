import { useEffect } from "react";
import { select } from "../../device/selection";
import { GAP } from "../../theme.js";
import { useSteady } from "../useSteady.js";

// The browser's side of the caret; caret.js describes each export.

const CARET_MARGIN = 24;

export const readSelection = (input) => ({
  start: input.selectionStart,
  end: input.selectionEnd,
});

// Browsers follow the caret only when the user moves it.
const scrollToCaret = (input, caret) => {
  if (input.scrollWidth <= input.clientWidth) return;
  const { fontSize, fontFamily, paddingLeft } = getComputedStyle(input);
  const context = document.createElement("canvas").getContext("2d");
  context.font = `${fontSize} ${fontFamily}`;
  const x =
    context.measureText(input.value.slice(0, caret)).width +
    parseFloat(paddingLeft);
  input.scrollLeft = Math.min(
    Math.max(input.scrollLeft, x + CARET_MARGIN - input.clientWidth),
    x - CARET_MARGIN,
  );
};

export const placeCaret = (input, caret) => {
  select(input, caret, caret);
  if (!input.dataset.isTypeset) scrollToCaret(input, caret);
};

// A browser puts the caret at the end by itself.
export const resetCaret = () => {};

export const padInputProps = ({ selectsAll, onTap, onPoint, onKey }) => ({
  inputMode: "none",
  dataSet: onPoint && { isTypeset: true },
  onKeyPress: onKey,
  onMouseDown: (event) => {
    const { target, clientX, clientY, button } = event;
    onTap();
    const isArriving = document.activeElement !== target;
    if (button !== 0 || !(onPoint || (selectsAll && isArriving))) return;
    event.preventDefault();
    const { left, top } = target.getBoundingClientRect();
    target.focus();
    onPoint?.({ x: clientX - left, y: clientY - top });
  },
});

// React's onBeforeInput does not get the text of a paste.
export const useInsertedText = (inputRef, listener) => {
  const onText = useSteady(listener);
  useEffect(() => {
    const input = inputRef.current;
    const listen = (event) => event.data && onText(event);
    input.addEventListener("beforeinput", listen);
    return () => input.removeEventListener("beforeinput", listen);
  }, [inputRef, onText]);
};

export const keepCaretProps = (focus) => ({
  onMouseDown: (event) => {
    const { target, currentTarget } = event;
    // Events from a dialog bubble through React, but not through the page.
    if (!currentTarget.contains(target) || target.matches("input")) return;
    event.preventDefault();
    // A screen reader that is on a key stays there.
    if (target.closest("button") !== document.activeElement) focus();
  },
});

// A button takes the focus here. Closing the pad then would move the page
// between press and release.
export const endsTyping = (blur) =>
  blur.relatedTarget?.matches("input, textarea") ?? false;

export const reveal = (view, around) => {
  for (const each of [around, view]) {
    each.style.scrollMargin = `${GAP / 2}px`;
    each.scrollIntoView({ block: "nearest" });
  }
};
