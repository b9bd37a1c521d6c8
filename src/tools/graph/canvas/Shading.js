import { range } from "d3-array";
import { Circle, G, Path } from "react-native-svg";
import { clamp } from "../../../clamp.js";
import { place, segmentPath } from "../../../components/plot/paths.js";
import { colourOf } from "../../../components/plot/strokeOf.js";
import { useColours } from "../../../theme.js";

const SAMPLE_SPACING = 1.5;
const BAND_WIDTH = 7;

/** The region between the `curves` that the area's `keys` name; without a second, the axis. */
export const AreaShading = ({ area: { keys, from, to }, curves, plot }) => {
  const colours = useColours();
  const { toX, toY, top, bottom, window } = plot;
  const edges = keys.map((key) => curves.find((curve) => curve.key === key));
  const start = Math.max(from.value, window.xMin);
  const end = Math.min(to.value, window.xMax);
  const count = Math.ceil((toX(end) - toX(start)) / SAMPLE_SPACING);
  if (!(count > 0)) return null;
  const [there, back] = edges.map((curve) =>
    range(count + 1)
      .map((i) => start + ((end - start) * i) / count)
      .map((x) => [toX(x), clamp(toY(curve?.valueAt(x) ?? 0), top, bottom)])
      .filter(([, py]) => !Number.isNaN(py))
      .map((corner) => place(...corner)),
  );
  return (
    <Path
      testID="area"
      d={`M${[...there, ...back.reverse()].join("L")}Z`}
      fill={colourOf(edges[0].look.colour, colours)}
      fillOpacity={0.25}
    />
  );
};

/** An inequality's solutions as a band on the x-axis, with a circle at each end. */
export const SolutionBand = ({ inequality, plot }) => {
  const colours = useColours();
  const { set = [], look } = inequality;
  const { toX, left, right, top, bottom, origin } = plot;
  const colour = colourOf(look.colour, colours);
  const py = clamp(origin.py, top + BAND_WIDTH, bottom - BAND_WIDTH);
  const pxOf = (end, side) => (end ? clamp(toX(end.value), left, right) : side);
  const ends = set
    .flatMap(({ from, to, includesFrom, includesTo }) => [
      { px: from && toX(from.value), isIncluded: includesFrom },
      { px: to && toX(to.value), isIncluded: includesTo },
    ])
    .filter(({ px }) => px > left + 1 && px < right - 1);
  return (
    <G testID="solution" stroke={colour}>
      <Path
        d={set
          .map(({ from, to }) =>
            segmentPath(pxOf(from, left), py, pxOf(to, right), py),
          )
          .join("")}
        strokeWidth={BAND_WIDTH}
        strokeOpacity={0.6}
      />
      {ends.map(({ px, isIncluded }, index) => (
        <Circle
          key={index}
          cx={px}
          cy={py}
          r={6}
          strokeWidth={2}
          fill={isIncluded ? colour : colours.page}
        />
      ))}
    </G>
  );
};
