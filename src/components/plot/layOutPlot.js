import { textWidth, widestLabel, xTicksFor, yTicksFor } from "./ticks.js";

const PAD = 4;
const MARK_CLEARANCE = 10;

const clamp = (value, min, max) => Math.min(max, Math.max(min, value));

const overlaps = (a, b) =>
  a.left < b.right + PAD &&
  b.left < a.right + PAD &&
  a.top < b.bottom &&
  b.top < a.bottom;

const frameOf = ({ width, height, fontSize, axisNames }, yTicks) => {
  const line = fontSize + 2 * PAD;
  return {
    left: Math.max(line / 2, widestLabel(yTicks, fontSize) + 2 * PAD),
    right: width - line / 2,
    top: axisNames.y ? line * 1.4 : line / 2,
    bottom: height - (axisNames.x ? 2 * line : line),
  };
};

/** Places each label at the first of its corners where it fits, or drops it. */
const placeLabels = (wanted, dots, { width, height, fontSize }) => {
  const placed = [];
  for (const { corners, ...label } of wanted) {
    const labelWidth = textWidth(label.text, fontSize);
    const box = corners(labelWidth)
      .map(([left, top]) => ({
        left,
        top,
        right: left + labelWidth,
        bottom: top + fontSize,
      }))
      .find(
        (option) =>
          option.left >= 0 &&
          option.right <= width &&
          option.top >= 0 &&
          option.bottom <= height &&
          !placed.some((other) => overlaps(option, other)) &&
          !(label.isMarkName && dots.some((dot) => overlaps(option, dot))),
      );
    if (box) placed.push({ ...label, ...box });
  }
  return placed;
};

const axisLabels = (plot, options) => {
  const { toX, toY, origin, xTicks, yTicks } = plot;
  const { width, height, fontSize, axisNames, axes } = options;
  const isChart = axes === "edges";
  const below = clamp(origin.py + PAD, PAD, height - fontSize - PAD);
  const above = clamp(origin.py - fontSize - PAD, PAD, below - fontSize - PAD);
  const beside = (w) => Math.max(origin.px - PAD - w, PAD / 2);
  const isCrossing = (value) => !isChart && value === 0;
  const isOriginInView = origin.px === toX(0) && origin.py === toY(0);
  const xName = {
    text: axisNames.x,
    isName: true,
    anchor: "end",
    corners: (w) => [
      isChart
        ? [width - w, height - fontSize - PAD]
        : [width - w - PAD, above > 0 ? above : below + fontSize + PAD],
    ],
  };
  const yName = {
    text: axisNames.y,
    isName: true,
    anchor: "start",
    corners: (w) => [
      [isChart ? 0 : Math.min(origin.px + 2 * PAD, width - w - PAD), PAD / 2],
    ],
  };
  return [
    ...[xName, yName].filter(({ text }) => text),
    ...xTicks.map(({ value, text }) => ({
      text,
      anchor: "middle",
      corners: (w) => [
        [
          isCrossing(value)
            ? beside(w)
            : isChart
              ? clamp(toX(value) - w / 2, 0, width - w)
              : toX(value) - w / 2,
          below,
        ],
      ],
    })),
    ...yTicks
      .filter(({ value }) => !(isCrossing(value) && isOriginInView))
      .map(({ value, text }) => ({
        text,
        anchor: "end",
        corners: (w) => [[beside(w), toY(value) - fontSize / 2]],
      })),
  ];
};

// A plot is wider than high, so crossing lines leave most room above.
const markLabel = ({ px, py, label }, fontSize) => ({
  text: label,
  isName: true,
  isMarkName: true,
  anchor: "middle",
  corners: (w) => {
    const beside = [px + MARK_CLEARANCE, px - MARK_CLEARANCE - w];
    const tops = [py - fontSize / 2, py - fontSize * 1.5, py + fontSize / 2];
    return [
      [px - w / 2, py - MARK_CLEARANCE - fontSize],
      ...tops.flatMap((top) => beside.map((left) => [left, top])),
    ];
  },
});

const dotBox = ({ px, py }) => ({
  left: px,
  right: px,
  top: py - PAD,
  bottom: py + PAD,
});

/** Scales, ticks, marks and labels in pixels. No two labels overlap. */
export const layOutPlot = (options) => {
  const { window, width, height, fontSize, decimalSign, axes } = options;
  const { xMin, xMax, yMin, yMax } = window;
  const shared = { window, fontSize, decimalSign };
  const isChart = axes === "edges";
  const yTicks = yTicksFor({ ...shared, height, choice: options.yTicks });
  const frame = isChart
    ? frameOf(options, yTicks)
    : { left: 0, right: width, top: 0, bottom: height };
  const { left, right, top, bottom } = frame;
  const xTicks = xTicksFor({
    ...shared,
    width: right - left,
    choice: options.xTicks,
  });
  const xScale = (right - left) / (xMax - xMin);
  const yScale = (bottom - top) / (yMax - yMin);
  const toX = (x) => left + (x - xMin) * xScale;
  const toY = (y) => bottom - (y - yMin) * yScale;
  const origin = {
    px: isChart ? left : clamp(toX(0), left, right),
    py: isChart ? bottom : clamp(toY(0), top, bottom),
  };
  const marks = options.marks
    .filter(({ x, y }) => x >= xMin && x <= xMax && y >= yMin && y <= yMax)
    .map((mark) => ({ ...mark, px: toX(mark.x), py: toY(mark.y) }));
  const plot = { ...frame, window, toX, toY, origin, xTicks, yTicks, marks };
  const labels = placeLabels(
    [
      ...axisLabels(plot, options),
      ...marks
        .filter(({ label }) => label)
        .map((mark) => markLabel(mark, fontSize)),
    ],
    marks.map(dotBox),
    options,
  );
  return { ...plot, labels, fontSize };
};
