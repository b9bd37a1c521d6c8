import { range } from "d3-array";
import { memo } from "react";
import { View } from "react-native";
import { Heading, Notice } from "../../../components/controls/index.js";
import { useMaths } from "../../../components/maths/useMaths.js";
import { Rational } from "../../../engine/index.js";
import { regress } from "../figures/regress.js";
import { correlationOf, lineOutcome } from "../figures/toExpr.js";
import { Chart, Dots } from "./Chart.js";
import { axisAround } from "./geometry.js";
import { Figure, outcomeOf } from "./Summary.js";
import { useWording } from "./useWording.js";

const MANY_DOTS = 200;

export const Scatter = memo(function Scatter({
  xValues,
  yValues,
  frequencies,
  ...names
}) {
  const { t, explain } = useWording();
  const { decimal } = useMaths();
  const fit = regress(xValues, yValues, frequencies);
  const { count, slope, intercept, rSquared, prefersDecimal, failure } = fit;
  const correlation = rSquared && correlationOf(fit);
  const figures = {
    pairs: outcomeOf(Rational.of(count ?? 0)),
    line: slope && lineOutcome(fit, decimal),
    slope: outcomeOf(slope),
    intercept: outcomeOf(intercept),
    correlation,
    rSquared: outcomeOf(rSquared),
  };

  return (
    <>
      {count > 0 && (
        <>
          <Points fit={fit} correlation={correlation} {...names} />
          <View>
            <Heading>{t("statistics.regression")}</Heading>
            {Object.entries(figures).map(([name, outcome]) => (
              <Figure
                key={name}
                letter={name === "line" ? "y" : undefined}
                {...{ name, outcome, prefersDecimal }}
              />
            ))}
          </View>
        </>
      )}
      {failure && <Notice>{explain(failure)}</Notice>}
    </>
  );
});

const Points = ({ fit, correlation, xName, yName }) => {
  const { t, say, sayRounded } = useWording();
  const { xs, ys, slope, intercept } = fit;
  const order = range(xs.length).sort((left, right) => xs[left] - xs[right]);
  const x = axisAround(xs);
  const pointOnLine = (at) => ({
    x: at,
    y: Rational.toNumber(
      Rational.add(
        Rational.multiply(slope, Rational.fromDecimal(at)),
        intercept,
      ),
    ),
  });
  const description = [
    t("statistics.say.scatter", {
      xName,
      yName,
      count: xs.length,
      minimum: say(xs[order[0]]),
      maximum: say(xs[order.at(-1)]),
    }),
    slope &&
      t(
        `statistics.say.${["falls", "level", "rises"][Rational.sign(slope) + 1]}`,
      ),
    correlation?.exact &&
      t("statistics.say.correlation", { value: sayRounded(correlation.exact) }),
  ];

  return (
    <Chart
      x={x}
      y={axisAround(ys)}
      xName={xName}
      yName={yName}
      height={280}
      curves={slope ? [{ points: x.map(pointOnLine), isThin: true }] : []}
      description={description.filter(Boolean).join(" ")}
      sound={{
        values: order.map((i) => ys[i]),
        positions: order.map((i) => xs[i]),
      }}
    >
      {({ toX, toY }) => (
        <Dots
          diameter={xs.length > MANY_DOTS ? 4 : 9}
          eachDot={(add) =>
            xs.forEach((value, i) => add(toX(value), toY(ys[i])))
          }
        />
      )}
    </Chart>
  );
};
