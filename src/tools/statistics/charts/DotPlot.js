import { greatest } from "d3-array";
import { Text } from "../../../components/controls/index.js";
import { stackDots } from "../figures/stackDots.js";
import { Chart, Dots } from "./Chart.js";
import { axisAround } from "./geometry.js";
import { useWording } from "./useWording.js";

const MOST_LISTED = 15;
const HEIGHT = 200;
const LEAST_HEIGHT = 4;
const SMALLEST_DOT = 4;
const LARGEST_DOT = 12;

export const DotPlot = ({ name, summary }) => {
  const { t, say } = useWording();
  const { count, counts, minimum, maximum } = summary;
  const stacks = stackDots(counts);
  const isShared = stacks !== counts;
  const highest = greatest(stacks, (stack) => stack.count);
  const peak = isShared ? Number(highest.value.toPrecision(4)) : highest.value;
  const details =
    counts.length <= MOST_LISTED
      ? counts.map((stack) =>
          t("statistics.say.stack", {
            value: say(stack.value),
            count: stack.count,
          }),
        )
      : [
          t("statistics.say.highestStack", {
            value: say(peak),
            height: highest.count,
          }),
        ];
  const description = [
    t("statistics.say.dotPlot", {
      name,
      count,
      minimum: say(minimum),
      maximum: say(maximum),
    }),
    ...details,
  ].join(" ");

  const draw = ({ toX, toY, left, right }) => {
    const room = Math.min(
      toY(0) - toY(1) - 1,
      (0.8 * (right - left)) / stacks.length,
    );
    const eachDot = (add) => {
      // Dots less than a pixel apart would hide each other.
      const step = Math.ceil(highest.count / HEIGHT);
      for (const stack of stacks) {
        for (let level = stack.count; level > 0; level -= step)
          add(toX(stack.value), toY(level));
      }
    };
    return (
      <Dots
        diameter={Math.max(SMALLEST_DOT, Math.min(LARGEST_DOT, room))}
        eachDot={eachDot}
      />
    );
  };

  return (
    <>
      <Chart
        x={axisAround([counts[0].value, counts.at(-1).value])}
        y={[0, Math.max(LEAST_HEIGHT, highest.count * 1.05 + 0.5)]}
        xName={name}
        yName={t("statistics.frequency")}
        yTicks="whole"
        height={HEIGHT}
        description={description}
        sound={{
          values: stacks.map((stack) => stack.count),
          positions: stacks.map(({ value }) => value),
          range: { min: 0, max: highest.count },
        }}
      >
        {draw}
      </Chart>
      {isShared && <Text variant="small">{t("statistics.sharedStacks")}</Text>}
    </>
  );
};
