// A figure is `{ width, above, below }` around the axis, the height of a fraction
// bar, with what is drawn there: a `text`, a `path`, or `parts` of `{ figure, x, y }`.
import { ruleWidth } from "../../maths/boxes.js";
import { fenceSign } from "../../maths/signs.js";
import { widthOf } from "./glyphs.js";

const HALF_HEIGHT = 0.56;

export const heightOf = ({ above, below }) => above + below;

export const gap = (width, size = 0) => ({
  width,
  above: size * HALF_HEIGHT,
  below: size * HALF_HEIGHT,
});

export const glyph = (text, size, more) => ({
  ...gap(widthOf(text, size), size),
  text,
  size,
  ...more,
});

/** A sign from signs.js, with its top `above` the axis. */
export const stroke = ({ path, width, height }, above, size, more) => ({
  path,
  width,
  above,
  below: height - above,
  weight: ruleWidth(size),
  ...more,
});

export const rule = (width, size) =>
  stroke({ path: `M0 0H${width}`, width, height: 0 }, 0, size);

/** `parts` are `[figure, x, y]`; y points down. */
export const arranged = (parts, width = 0) => {
  const whole = { width, above: 0, below: 0, parts: [] };
  for (const [figure, x, y = 0] of parts) {
    whole.parts.push({ figure, x, y });
    whole.width = Math.max(whole.width, x + figure.width);
    whole.above = Math.max(whole.above, figure.above - y);
    whole.below = Math.max(whole.below, figure.below + y);
  }
  return whole;
};

export const inRow = (figures) => {
  let x = 0;
  const parts = figures.map((figure) => {
    x += figure.width;
    return [figure, x - figure.width];
  });
  return arranged(parts, x);
};

export const lifted = (figure, lift) => arranged([[figure, 0, -lift]]);

export const padded = (figure, margin) =>
  inRow([gap(margin), figure, gap(margin)]);

/** `middle` on the axis, with `top` and `bottom` centred over and under it. */
export const stacked = (top, middle, bottom, room) => {
  const width = Math.max(top.width, middle.width, bottom.width);
  const centred = (figure, y) => [figure, (width - figure.width) / 2, y];
  return arranged([
    centred(top, -middle.above - room - top.below),
    centred(middle, 0),
    centred(bottom, middle.below + room + bottom.above),
  ]);
};

/** `inner` between two `signs` of its own height. One that is yet to be typed is faint. */
export const fenced = (inner, [opening, closing], size, isOpen) => {
  const fence = (sign, isFaint) =>
    stroke(fenceSign(sign, size, heightOf(inner)), inner.above, size, {
      isFaint,
    });
  return inRow([fence(opening), inner, fence(closing, isOpen)]);
};
