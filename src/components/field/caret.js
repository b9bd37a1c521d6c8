import { select } from "../../device/selection";
import { GAP } from "../../theme.js";

// The phones' side of the caret; caret.web.js is the browser's.

/** `reported` is the input's last selection event. */
export const readSelection = (_input, reported) => reported;

export const placeCaret = (input, caret) => select(input, caret, caret);

/** After a change of text from outside, where iOS would keep its old caret. */
export const resetCaret = placeCaret;

/** Props for an input that is typed into with a key pad. `onPoint` gets a tap's `{ x, y }`. */
export const padInputProps = ({ onTap, onPoint }) => ({
  showSoftInputOnFocus: false,
  // An input of one line turns a pasted line break into a space.
  multiline: true,
  textAlignVertical: "center",
  onPressIn: onTap,
  ...(onPoint && {
    selectionHandleColor: "transparent",
    onPress: ({ nativeEvent }) =>
      onPoint({ x: nativeEvent.locationX, y: nativeEvent.locationY }),
  }),
});

/** Calls `listener` before text goes in. Here onChangeText gets it whole. */
export const useInsertedText = () => {};

/** Props for a view whose buttons leave the caret alone, as all do here. */
export const keepCaretProps = () => ({});

/** Here only another input, or a tap on the bare page, takes the focus. */
export const endsTyping = () => true;

const MARGIN = GAP / 2;

/**
 * How far to scroll down, so that each of `spans` in turn lies in `room`. Each is
 * `{ top, bottom }`. The last one wins, and of one that is too tall, its top.
 */
const shiftToShow = (room, spans) =>
  spans.reduce(
    (shift, { top, bottom }) =>
      Math.min(
        Math.max(shift, bottom + MARGIN - room.bottom),
        top - MARGIN - room.top,
      ),
    0,
  );

const spanOf = (view) =>
  new Promise((resolve) =>
    view.measureInWindow((_x, top, _width, height) =>
      resolve({ top, bottom: top + height }),
    ),
  );

/** Scrolls `scroller` to show as much of `around` as fits, and `view` in any case. */
export const reveal = async (view, around, scroller) => {
  if (!scroller) return;
  const [room, content, ...wanted] = await Promise.all(
    [
      scroller.getNativeScrollRef(),
      scroller.getInnerViewRef(),
      around,
      view,
    ].map(spanOf),
  );
  const shift = shiftToShow(room, wanted);
  if (shift)
    scroller.scrollTo({
      y: Math.max(0, room.top - content.top + shift),
      animated: false,
    });
};
