import { reveal } from "./caret.js";

const ROOM_TOP = 100;
const ROOM = 200;
const SCROLLED = 300;

const viewAt = ([y, height]) => ({
  measureInWindow: (report) => report(0, ROOM_TOP + y - SCROLLED, 300, height),
});

/** Where a phone scrolls to for views at `[y, height]` in the content; undefined if it stays. */
const offsetFor = async (field, around = field) => {
  let offset;
  await reveal(viewAt(field), viewAt(around), {
    getNativeScrollRef: () => viewAt([SCROLLED, ROOM]),
    getInnerViewRef: () => viewAt([0, 1000]),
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
])("a field that is %s ends in sight", async (_where, y, height, expected) => {
  expect(await offsetFor([y, height])).toBe(expected);
});

test("the view around a field shows too, as far as the field stays in sight", async () => {
  expect(await offsetFor([410, 40], [400, 140])).toBe(348);
  expect(await offsetFor([700, 50], [320, 480])).toBe(558);
});
