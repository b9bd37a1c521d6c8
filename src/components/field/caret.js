import { GAP } from "../../theme.js";

// The phones' side of the caret; caret.web.js is the browser's.

/** `reported` is the input's last selection event. */
export const readSelection = (_input, reported) => reported;

export const placeCaret = (input, caret) => input.setSelection(caret, caret);

/** Here selectTextOnFocus has done it. */
export const selectAll = () => {};

/** Props for an input that is typed into with a key pad. */
export const padInputProps = ({ selectsAll, onTap }) => ({
  showSoftInputOnFocus: false,
  selectTextOnFocus: selectsAll,
  onPressIn: onTap,
});

/** Props for a view whose buttons leave the caret alone, as all do here. */
export const keepCaretProps = () => ({});

/** Here only another input, or a tap on the bare page, takes the focus. */
export const endsTyping = () => true;

/** Scrolls `view` up if the key pad has pushed it out of `scroller`. */
export const reveal = (view, scroller) =>
  scroller?.getNativeScrollRef().measureInWindow((_x, roomTop, _width, room) =>
    view.measureInWindow((_left, top, _wide, height) => {
      if (top + height <= roomTop + room) return;
      view.measureLayout(scroller.getInnerViewRef(), (_across, y) =>
        scroller.scrollTo({ y: y + height + GAP / 2 - room, animated: false }),
      );
    }),
  );
