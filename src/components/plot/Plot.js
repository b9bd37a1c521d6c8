import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import Svg, { Circle, G, Path, Text } from "react-native-svg";
import { useColours } from "../../theme.js";
import { layOutPlot } from "./layOutPlot.js";
import { boxPath, linesPath, segmentPath } from "./paths.js";
import { FONT_FAMILY, styles } from "./Plot.style.js";
import { colourOf, strokeOf } from "./strokeOf.js";
import { traceCurve } from "./traceCurve.js";

const FONT_SIZE = 13;
const MAX_FONT_SCALE = 1.5;

/**
 * Axes with curves and marks, `height` high or else filling its parent.
 *
 * - `axes`: "origin", or "edges" for a chart with its labels in the margin.
 * - `xTicks`, `yTicks`: false, "whole" or a list; round numbers by default.
 * - `curves`: `{ at, from, to, through, breaks }` for y = at(x), or
 *   `{ points: [{ x, y }] }` for straight lines; with `colour`, `dash`, `isThin`.
 * - `marks`: `{ x, y, colour, isOpen, label }`.
 * - `children`: `({ toX, toY, left, right, top, bottom }) => svg`, drawn
 *   between the grid and the curves.
 */
export const Plot = ({ label, height, onSize, viewProps, ...drawing }) => {
  const [size, setSize] = useState();
  const measure = ({ nativeEvent: { layout } }) => {
    setSize(layout);
    onSize?.(layout);
  };
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={measure}
      style={[styles.plot, height ? { height } : styles.filling]}
      {...viewProps}
    >
      {size?.width > 0 && size.height > 0 && (
        <Drawing {...drawing} width={size.width} height={size.height} />
      )}
    </View>
  );
};

const Drawing = ({
  curves = [],
  marks = [],
  axisNames = {},
  axes = "origin",
  children,
  ...options
}) => {
  const { t } = useTranslation();
  const colours = useColours();
  const { fontScale } = useWindowDimensions();
  const plot = layOutPlot({
    ...options,
    marks,
    axisNames,
    axes,
    fontSize: FONT_SIZE * Math.min(fontScale, MAX_FONT_SCALE),
    decimalSign: t("plot.decimalSign"),
  });
  return (
    <View aria-hidden style={styles.drawing}>
      <Svg width={options.width} height={options.height}>
        <Path d={gridPath(plot)} stroke={colours.grid} />
        <Path
          d={axesPath(plot, axes)}
          stroke={colours.border}
          strokeWidth={1.5}
        />
        <Path d={plot.labels.map(boxPath).join("")} fill={colours.page} />
        {children?.(plot)}
        {curves.map((curve, index) => (
          <Path
            key={index}
            testID="curve"
            d={curvePath(curve, plot)}
            {...strokeOf(curve, colours)}
          />
        ))}
        <Labels plot={plot} colours={colours} />
        {plot.marks.map(({ px, py, colour, isOpen }, index) => (
          <Circle
            key={index}
            testID={isOpen ? "open-mark" : "mark"}
            cx={px}
            cy={py}
            r={isOpen ? 5 : 4}
            stroke={colourOf(colour, colours)}
            strokeWidth={2}
            fill={isOpen ? colours.page : colourOf(colour, colours)}
          />
        ))}
      </Svg>
    </View>
  );
};

const anchorX = ({ anchor, left, right }) =>
  ({ start: left, middle: (left + right) / 2, end: right })[anchor];

const Labels = ({ plot: { labels, fontSize }, colours }) => (
  <G fontFamily={FONT_FAMILY} fontSize={fontSize}>
    {labels.map((label, index) => (
      <Label
        key={index}
        x={anchorX(label)}
        y={label.bottom - fontSize * 0.15}
        textAnchor={label.anchor}
        fontWeight={label.isName ? "bold" : "normal"}
        fill={label.isName ? colours.text : colours.muted}
      >
        {label.text}
      </Label>
    ))}
  </G>
);

const Label = memo(Text);

const gridPath = ({ xTicks, yTicks, toX, toY, left, right, top, bottom }) =>
  [
    ...xTicks.map(({ value }) =>
      segmentPath(toX(value), top, toX(value), bottom),
    ),
    ...yTicks.map(({ value }) =>
      segmentPath(left, toY(value), right, toY(value)),
    ),
  ].join("");

const axesPath = ({ toX, toY, yTicks, left, right, top, bottom }, axes) => {
  const across = (py) =>
    py >= top && py <= bottom ? segmentPath(left, py, right, py) : "";
  const upright = (px) =>
    px >= left && px <= right ? segmentPath(px, top, px, bottom) : "";
  if (axes === "origin") return across(toY(0)) + upright(toX(0));
  if (yTicks.length === 0) return across(bottom);
  return across(bottom) + upright(left) + across(toY(0));
};

const curvePath = (curve, plot) => {
  const toPixels = ({ x, y }) => ({ px: plot.toX(x), py: plot.toY(y) });
  const lines = curve.points
    ? [curve.points.map(toPixels)]
    : traceCurve(curve, plot);
  return linesPath(lines, plot);
};
