import { Path } from "react-native-svg";
import { PlayValues } from "../../../components/audioGraph/PlayValues.js";
import { Stack } from "../../../components/controls/index.js";
import { Plot } from "../../../components/plot/Plot.js";
import { useColours } from "../../../theme.js";
import { shorten } from "../../../language/shorten.js";
import { dotsPath } from "./geometry.js";

const LONGEST_AXIS_NAME = 24;

/** A plot with its spoken `description`, and the button that plays its `sound`. */
export const Chart = ({
  x,
  y,
  xName,
  yName,
  description,
  sound,
  height = 240,
  ...plot
}) => (
  <Stack>
    <Plot
      axes="edges"
      window={{ xMin: x[0], xMax: x[1], yMin: y[0], yMax: y[1] }}
      axisNames={{
        x: shorten(xName, LONGEST_AXIS_NAME),
        y: yName && shorten(yName, LONGEST_AXIS_NAME),
      }}
      label={description}
      height={height}
      {...plot}
    />
    <PlayValues {...sound} summary={description} />
  </Stack>
);

export const Dots = ({ diameter, eachDot }) => (
  <Path
    d={dotsPath(eachDot, diameter)}
    stroke={useColours().brand}
    strokeWidth={diameter}
    strokeLinecap="round"
  />
);
