// A typeset expression is a row of boxes. Each knows how far it reaches `above`
// and `below` the axis, the height of a fraction bar, so nothing is measured.

export const LINE_HEIGHT = 1.25;

const SMALLEST_SIZE = 12;
const BODY_SIZE = 16;

/** As with a phone's own titles, large maths grows by no more points than body text. */
export const enlarged = (size, fontScale) =>
  size + Math.min(size, BODY_SIZE) * (fontScale - 1);

export const smaller = (size, factor) =>
  Math.max(size * factor, Math.min(size, SMALLEST_SIZE));

export const ruleWidth = (size) => Math.max(1, Math.round(size / 8) / 2);

export const text = (value, size, isItalic = false) => ({
  kind: "text",
  spans: [{ value, isItalic }],
  size,
  above: (size * LINE_HEIGHT) / 2,
  below: (size * LINE_HEIGHT) / 2,
});

const appendSpans = (run, spans) => {
  for (const span of spans) {
    const last = run.spans[run.spans.length - 1];
    if (last?.isItalic === span.isItalic) last.value += span.value;
    else run.spans.push({ ...span });
  }
};

/** Neighbouring texts become one, so a plain expression is a single view. */
export const row = (boxes) => {
  const items = [];
  let [above, below] = [0, 0];
  for (const box of boxes) {
    above = Math.max(above, box.above);
    below = Math.max(below, box.below);
    if (box.kind !== "text") {
      items.push(box);
      continue;
    }
    if (items[items.length - 1]?.kind !== "text")
      items.push({ ...box, spans: [] });
    appendSpans(items[items.length - 1], box.spans);
  }
  return items.length === 1 ? items[0] : { kind: "row", items, above, below };
};

const heightOf = (box) => box.above + box.below;

/** Whether `box` is a fraction with at most a sign, and so as wide as its bar. */
const isFraction = ({ kind, items }) =>
  kind === "fraction" ||
  (items?.length === 2 &&
    items[0].spans?.[0].value.length === 1 &&
    isFraction(items[1]));

export const fraction = (top, bottom, size) => ({
  kind: "fraction",
  top,
  bottom,
  size,
  // Only the length of the bars tells (2/3)/4 from 2/(3/4).
  overhang: size * (isFraction(top) || isFraction(bottom) ? 0.4 : 0.1),
  above: heightOf(top) + ruleWidth(size) / 2,
  below: heightOf(bottom) + ruleWidth(size) / 2,
});

/** `inner` with its axis moved up by `lift`, or down if that is negative. */
export const shifted = (inner, lift) => ({
  kind: "shifted",
  inner,
  above: inner.above + lift,
  below: inner.below - lift,
});

export const radical = (inner, index, size) => ({
  kind: "radical",
  inner,
  index,
  size,
  above: inner.above + 2 * ruleWidth(size),
  below: inner.below,
});

/** The repeating digits of a decimal, under their bar. */
export const overlined = (digits, size) => ({
  ...text(digits, size),
  kind: "overlined",
});

/** A `sign` from signs.js, on the axis, with a box above and below it. */
export const withLimits = (sign, top, bottom, size) => ({
  kind: "limits",
  sign,
  top,
  bottom,
  size,
  above: sign.height / 2 + heightOf(top),
  below: sign.height / 2 + heightOf(bottom),
});

/** The same, with the boxes at its upper and lower right. */
export const withLimitsBeside = (sign, top, bottom, size) => ({
  kind: "limitsBeside",
  sign,
  top,
  bottom,
  size,
  above: Math.max(sign.height / 2, heightOf(top)),
  below: Math.max(sign.height / 2, heightOf(bottom)),
});

/** A coefficient and its radical on one line: wrapped, the number would pass for an index. */
export const pair = (first, second) => ({
  kind: "pair",
  first,
  second,
  above: Math.max(first.above, second.above),
  below: Math.max(first.below, second.below),
});

/** `inner` between "(" and ")" or between bars, which grow with it. */
export const fenced = (inner, [opening, closing], size) => {
  const parts = inner.items ?? [inner];
  if (heightOf(inner) <= size * LINE_HEIGHT * 1.3)
    return [text(opening, size), ...parts, text(closing, size)];
  const { above, below } = inner;
  const fence = (sign) => ({ kind: "fence", sign, size, above, below });
  return [fence(opening), ...parts, fence(closing)];
};

/**
 * A line has its axis halfway, so that it lines up with its neighbours. This is
 * how far it departs from that, where it would leave a large gap on one side.
 */
export const skewOf = ({ above, below }, size) =>
  Math.sign(above - below) *
    Math.max(0, Math.abs(above - below) - 1.5 * size) || 0;
