import { memo, useMemo } from "react";
import { useWindowDimensions, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { useLanguage } from "../../language/useLanguage.js";
import { useColours } from "../../theme.js";
import { labelDots } from "./labels.js";
import { layOutPlot } from "./layOutPlot.js";
import { boxPath, discsPath, linesPath, segmentPath } from "./paths.js";
import { PlotLabels } from "./PlotLabels.js";
import { styles } from "./Plot.style.js";
import { colourOf, strokeOf } from "./strokeOf.js";
import { traceCurve } from "./traceCurve.js";

const FONT_SIZE = 13;
const DOT_RADIUS = 4;
const MAX_FONT_SCALE = 1.5;

const usePlot = ({ window, axisNames = {}, ...options }) => {
  const { t } = useLanguage();
  const { fontScale } = useWindowDimensions();
  // As text, so that the axes stay as they are while only the curves change.
  const asked = JSON.stringify({
    ...options,
    window,
    axisNames,
    fontSize: FONT_SIZE * Math.min(fontScale, MAX_FONT_SCALE),
    decimalSign: t("plot.decimalSign"),
  });
  return useMemo(() => layOutPlot(JSON.parse(asked)), [asked]);
};

/** The picture inside a Plot, which describes the props. */
export const Drawing = ({
  curves = [],
  dots: dotSets = [],
  marks = [],
  axes = "origin",
  draggedFrom,
  children,
  ...options
}) => {
  const colours = useColours();
  const plot = usePlot({ ...options, axes });
  const toPixels = ({ x, y }) => ({ px: plot.toX(x), py: plot.toY(y) });
  const traces = curves.map((curve) => ({
    isThin: curve.isThin,
    lines: curve.at
      ? traceCurve(curve, plot)
      : (curve.lines ?? [curve.points]).map((line) => line.map(toPixels)),
  }));
  const isShown = (point) => isInside(point, plot.window);
  const dots = marks
    .filter(isShown)
    .map((mark) => ({ ...mark, ...toPixels(mark) }));

  return (
    <View aria-hidden style={styles.drawing}>
      <Svg width={plot.width} height={plot.height}>
        <Axes plot={plot} axes={axes} />
        {children?.(plot)}
        {curves.map((curve, index) => (
          <Path
            key={index}
            testID={curve.testID ?? "curve"}
            d={linesPath(traces[index].lines, plot)}
            {...strokeOf(curve, colours)}
          />
        ))}
        <PlotLabels
          labels={plot.labels}
          fontSize={plot.fontSize}
          hasHalo={axes === "origin" && !draggedFrom}
          shift={
            draggedFrom &&
            toPixels({ x: draggedFrom.xMin, y: draggedFrom.yMax })
          }
        />
        {dotSets.map(({ points, colour }, index) => (
          <Path
            key={index}
            testID="dots"
            d={discsPath(points.filter(isShown).map(toPixels), DOT_RADIUS)}
            fill={colourOf(colour, colours)}
          />
        ))}
        <PlotLabels
          labels={labelDots(dots, traces, plot)}
          fontSize={plot.fontSize}
          hasHalo
        />
        {dots.map(({ px, py, colour, isOpen }, index) => (
          <Dot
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

const isInside = ({ x, y }, { xMin, xMax, yMin, yMax }) =>
  x >= xMin && x <= xMax && y >= yMin && y <= yMax;

const Dot = memo(Circle);

const Axes = memo(function Axes({ plot, axes }) {
  const { grid, border, page } = useColours();
  return (
    <>
      <Path d={gridPath(plot)} stroke={grid} />
      <Path d={axesPath(plot, axes)} stroke={border} strokeWidth={1.5} />
      <Path d={plot.labels.map(boxPath).join("")} fill={page} />
    </>
  );
});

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
