import { GAP } from "../../theme.js";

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
  input.setSelectionRange(caret, caret);
  scrollToCaret(input, caret);
};

export const selectAll = (input) => input.select();

export const padInputProps = ({ selectsAll, onTap }) => ({
  inputMode: "none",
  selectTextOnFocus: false,
  onMouseDown: (event) => {
    onTap();
    if (!selectsAll || document.activeElement === event.target) return;
    event.preventDefault();
    event.target.focus();
    event.target.select();
  },
});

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

export const reveal = (view) => {
  view.style.scrollMargin = `${GAP / 2}px`;
  view.scrollIntoView({ block: "nearest" });
};
