import { PAD, placeLabels } from "./labels.js";
import { clamp } from "../../clamp.js";
import { widestLabel, xTicksFor, yTicksFor } from "./ticks.js";

const frameOf = ({ width, height, fontSize, axisNames }, yTicks) => {
  const line = fontSize + 2 * PAD;
  return {
    left: Math.max(line / 2, widestLabel(yTicks, fontSize) + 2 * PAD),
    right: width - line / 2,
    top: axisNames.y ? line * 1.4 : line / 2,
    bottom: height - (axisNames.x ? 2 * line : line),
  };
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
    key: "x",
    text: axisNames.x,
    isName: true,
    anchor: "end",
    corner: (w) =>
      isChart
        ? [width - w, height - fontSize - PAD]
        : [width - w - PAD, above > 0 ? above : below + fontSize + PAD],
  };
  const yName = {
    key: "y",
    text: axisNames.y,
    isName: true,
    anchor: "start",
    corner: (w) => [
      isChart ? 0 : Math.min(origin.px + 2 * PAD, width - w - PAD),
      PAD / 2,
    ],
  };
  return [
    ...[xName, yName].filter(({ text }) => text),
    ...xTicks.map(({ value, text }) => ({
      key: `x${value}`,
      text,
      anchor: "middle",
      corner: (w) => [
        isCrossing(value)
          ? beside(w)
          : isChart
            ? clamp(toX(value) - w / 2, 0, width - w)
            : toX(value) - w / 2,
        below,
      ],
    })),
    ...yTicks
      .filter(({ value }) => !(isCrossing(value) && isOriginInView))
      .map(({ value, text }) => ({
        key: `y${value}`,
        text,
        anchor: "end",
        corner: (w) => [beside(w), toY(value) - fontSize / 2],
      })),
  ];
};

/** Scales, ticks and their labels in pixels. No two labels overlap. */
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
  const size = { width, height, fontSize };
  const plot = { ...frame, ...size, window, toX, toY, origin, xTicks, yTicks };
  return { ...plot, labels: placeLabels(axisLabels(plot, options), plot) };
};
