import { G, Path } from "react-native-svg";
import { Notice } from "../../../components/controls/index.js";
import { boxPath, segmentPath } from "../../../components/plot/paths.js";
import { PlotLabels } from "../../../components/plot/PlotLabels.js";
import { Rational } from "../../../engine/index.js";
import { shorten } from "../../../language/shorten.js";
import { useColours } from "../../../theme.js";
import { summarise } from "../figures/summarise.js";
import { Chart } from "./Chart.js";
import { axisAround } from "./geometry.js";
import { useWording } from "./useWording.js";

const FIVE_NUMBERS = [
  "minimum",
  "lowerQuartile",
  "median",
  "upperQuartile",
  "maximum",
];
const AXIS_HEIGHT = 70;
const BAND_HEIGHT = 80;
const LONGEST_NAME = 24;

/** The box of one column, above those of the `compared` ones on the same axis. */
export const BoxPlot = ({ name, summary, compared, frequencies }) => {
  const { t, say, explain } = useWording();
  const all = [
    { name, ...summary },
    ...compared.map(({ name, values }) => ({
      name,
      ...summarise(values, frequencies),
    })),
  ];
  const boxes = all.filter(({ count }) => count > 1);
  const values = boxes.map((box) =>
    FIVE_NUMBERS.map((key) => Rational.toNumber(box[key])),
  );
  const describe = (box) =>
    t("statistics.say.boxPlot", {
      name: box.name,
      ...Object.fromEntries(FIVE_NUMBERS.map((key) => [key, say(box[key])])),
    });
  const isComparing = all.length > 1;

  return (
    <>
      {boxes.length > 0 && (
        <Chart
          x={axisAround(values.flat())}
          y={[-boxes.length, 0]}
          xName={isComparing ? "" : name}
          yTicks={false}
          height={AXIS_HEIGHT + boxes.length * BAND_HEIGHT}
          description={boxes.map(describe).join(" ")}
          // A rest parts one box from the next.
          sound={{ values: values.flatMap((five) => [null, ...five]).slice(1) }}
        >
          {(plot) =>
            boxes.map((box, i) => (
              <Box
                key={i}
                plot={plot}
                band={i}
                values={values[i]}
                name={isComparing && box.name}
              />
            ))
          }
        </Chart>
      )}
      {all.map((box, i) =>
        boxes.includes(box) ? null : (
          <Notice key={i}>
            {`${box.name}: ${box.error ? explain(box) : t("statistics.problems.tooFewValues")}`}
          </Notice>
        ),
      )}
    </>
  );
};

const Box = ({ plot, band, values, name }) => {
  const { brand, tint } = useColours();
  const [low, left, middle, right, high] = values.map(plot.toX);
  const at = (height) => plot.toY(height / 4 - band - 0.6);
  const upright = (px, reach) => segmentPath(px, at(reach), px, at(-reach));
  const outline = [
    boxPath({ left, right, top: at(1), bottom: at(-1) }),
    segmentPath(low, at(0), left, at(0)),
    segmentPath(right, at(0), high, at(0)),
    upright(low, 0.5),
    upright(high, 0.5),
  ];
  const label = name && {
    text: shorten(name, LONGEST_NAME),
    anchor: "start",
    left: plot.left + 4,
    bottom: at(1.25),
    isName: true,
  };
  return (
    <G>
      <Path d={outline.join("")} fill={tint} stroke={brand} strokeWidth={2} />
      <Path d={upright(middle, 1)} stroke={brand} strokeWidth={4} />
      {label && (
        <PlotLabels labels={[label]} fontSize={plot.fontSize} hasHalo />
      )}
    </G>
  );
};
