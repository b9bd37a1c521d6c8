import { GAP } from "../../theme.js";

const MARGIN = GAP / 2;

/**
 * How far to scroll down, so that each of `spans` in turn lies in `room`. Each is
 * `{ top, bottom }`. The last one wins, and of one that is too tall, its top.
 */
export const shiftToShow = (room, spans) =>
  spans.reduce(
    (shift, { top, bottom }) =>
      Math.min(
        Math.max(shift, bottom + MARGIN - room.bottom),
        top - MARGIN - room.top,
      ),
    0,
  );
