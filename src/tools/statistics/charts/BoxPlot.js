import { Path } from "react-native-svg";
import { Notice } from "../../../components/controls/index.js";
import { boxPath, segmentPath } from "../../../components/plot/paths.js";
import { Rational } from "../../../engine/index.js";
import { useColours } from "../../../theme.js";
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

export const BoxPlot = ({ name, summary }) => {
  const { t, say } = useWording();
  const { brand, tint } = useColours();
  if (summary.count < 2)
    return <Notice>{t("statistics.problems.tooFewValues")}</Notice>;

  const values = FIVE_NUMBERS.map((key) => Rational.toNumber(summary[key]));
  const spoken = Object.fromEntries(
    FIVE_NUMBERS.map((key) => [key, say(summary[key])]),
  );

  const draw = ({ toX, toY }) => {
    const [low, left, middle, right, high] = values.map(toX);
    const upright = (px, reach) => segmentPath(px, toY(reach), px, toY(-reach));
    const whiskers = [
      segmentPath(low, toY(0), left, toY(0)),
      segmentPath(right, toY(0), high, toY(0)),
      upright(low, 0.5),
      upright(high, 0.5),
    ];
    const box = boxPath({ left, right, top: toY(1), bottom: toY(-1) });
    return (
      <>
        <Path
          d={box + whiskers.join("")}
          fill={tint}
          stroke={brand}
          strokeWidth={2}
        />
        <Path d={upright(middle, 1)} stroke={brand} strokeWidth={4} />
      </>
    );
  };

  return (
    <Chart
      x={axisAround(values)}
      y={[-2, 2]}
      xName={name}
      yTicks={false}
      height={150}
      description={t("statistics.say.boxPlot", { name, ...spoken })}
      sound={{ values }}
    >
      {draw}
    </Chart>
  );
};
