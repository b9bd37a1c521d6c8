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

/** Scrolls `view` back if it lies partly above or below `scroller`. */
export const reveal = (view, scroller) =>
  scroller?.getNativeScrollRef().measureInWindow((_x, roomTop, _width, room) =>
    view.measureInWindow((_left, top, _wide, height) => {
      if (top >= roomTop && top + height <= roomTop + room) return;
      view.measureLayout(scroller.getInnerViewRef(), (_across, y) => {
        const [atTop, atBottom] = [y - GAP / 2, y + height + GAP / 2 - room];
        // Of a view taller than the room, the input at its top matters most.
        const offset = top < roomTop ? atTop : Math.min(atTop, atBottom);
        scroller.scrollTo({ y: Math.max(0, offset), animated: false });
      });
    }),
  );
