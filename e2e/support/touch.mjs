import { KEYS, nameOfKey } from "../../src/components/field/keys.js";
import { button } from "./find.mjs";

/** The middle of a control, which is first scrolled into view as a thumb would. */
export const middleOf = async (control) => {
  await control.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await control.boundingBox();
  return [x + width / 2, y + height / 2];
};

/**
 * Touches the screen where a control is. Unlike Playwright's own click and tap,
 * this does not wait for whatever covers it to go.
 */
export const tap = async (control) =>
  control.page().touchscreen.tap(...(await middleOf(control)));

/** Taps the key pad's keys, given as ids with spaces between them. */
export const tapKeys = async (page, t, ids) => {
  const pad = page.getByRole("group", { name: t("field.pad") });
  for (const id of ids.split(" "))
    await tap(button(pad, nameOfKey(KEYS[id], t)));
};

/** Two taps that are stamped 150 ms apart, however busy the machine is. */
export const doubleTap = async (page, [x, y]) => {
  const session = await page.context().newCDPSession(page);
  const start = Date.now() / 1000;
  for (const [type, touchPoints, seconds] of [
    ["touchStart", [{ x, y }], 0],
    ["touchEnd", [], 0.03],
    ["touchStart", [{ x, y }], 0.15],
    ["touchEnd", [], 0.18],
  ])
    await session.send("Input.dispatchTouchEvent", {
      type,
      touchPoints,
      timestamp: start + seconds,
    });
};
