import { Chart, Dots } from "./Chart.js";
import { axisAround } from "./geometry.js";
import { useWording } from "./useWording.js";

const MOST_LISTED = 15;
const LEAST_HEIGHT = 4;

export const DotPlot = ({ name, summary }) => {
  const { t, say } = useWording();
  const { count, counts, highestCount, minimum, maximum } = summary;
  const stacks =
    counts.length <= MOST_LISTED
      ? counts.map((stack) =>
          t("statistics.say.stack", {
            value: say(stack.value),
            count: stack.count,
          }),
        )
      : [
          t("statistics.say.manyStacks", {
            different: counts.length,
            count: highestCount,
          }),
        ];
  const description = [
    t("statistics.say.dotPlot", {
      name,
      count,
      minimum: say(minimum),
      maximum: say(maximum),
    }),
    ...stacks,
  ].join(" ");

  return (
    <Chart
      x={axisAround([counts[0].value, counts.at(-1).value])}
      y={[0, Math.max(LEAST_HEIGHT, highestCount * 1.05 + 0.5)]}
      xName={name}
      yName={t("statistics.frequency")}
      yTicks="whole"
      height={200}
      description={description}
      sound={{
        values: counts.map((stack) => stack.count),
        positions: counts.map(({ value }) => value),
        range: { min: 0, max: highestCount },
      }}
    >
      {({ toX, toY }) => (
        <Dots
          diameter={
            counts.length > 60
              ? 4
              : Math.max(4, Math.min(12, toY(0) - toY(1) - 1))
          }
          eachDot={(add) => {
            for (const stack of counts) {
              for (let level = 1; level <= stack.count; level++)
                add(toX(stack.value), toY(level));
            }
          }}
        />
      )}
    </Chart>
  );
};
