import { reveal } from "./caret.js";

const ROOM_TOP = 100;
const ROOM = 200;
const SCROLLED = 300;

/** Where a phone scrolls to for a field at `y` in the content; undefined if it stays. */
const offsetFor = (y, height) => {
  let offset;
  const view = {
    measureInWindow: (report) =>
      report(0, ROOM_TOP + y - SCROLLED, 300, height),
    measureLayout: (_content, report) => report(0, y),
  };
  reveal(view, {
    getNativeScrollRef: () => ({
      measureInWindow: (report) => report(0, ROOM_TOP, 300, ROOM),
    }),
    getInnerViewRef: () => ({}),
    scrollTo: (to) => (offset = to.y),
  });
  return offset;
};

test.each([
  ["in sight", 350, 50, undefined],
  ["below", 480, 50, 338],
  ["above", 280, 50, 272],
  ["at the very top", 0, 50, 0],
  ["taller than the room", 400, 260, 392],
])("a field that is %s ends in sight", (_where, y, height, expected) => {
  expect(offsetFor(y, height)).toBe(expected);
});
