import { range } from "d3-array";
import { memo } from "react";
import { View } from "react-native";
import { Heading, Notice } from "../../../components/controls/index.js";
import { Expr, Rational } from "../../../engine/index.js";
import { regress } from "../figures/regress.js";
import { correlationOf, isUnwieldy, lineExpr } from "../figures/toExpr.js";
import { Chart, Dots } from "./Chart.js";
import { axisAround } from "./geometry.js";
import { Figure } from "./Summary.js";
import { useWording } from "./useWording.js";

const MANY_DOTS = 200;

/** Long fractions give way to a and b, whose values follow as decimals. */
const readableLine = ({ slope, intercept }) => {
  const line = lineExpr(Rational.toExpr(slope), Rational.toExpr(intercept));
  return isUnwieldy(line)
    ? lineExpr(Expr.variable("a"), Expr.variable("b"))
    : line;
};

export const Scatter = memo(function Scatter({ xValues, yValues, ...names }) {
  const { t } = useWording();
  const fit = regress(xValues, yValues);
  const { xs, slope, intercept, rSquared, problem } = fit;
  const correlation = rSquared && correlationOf(fit);
  const exactly = (value) => value && { exact: Rational.toExpr(value) };

  return (
    <>
      {xs.length > 0 && (
        <Points fit={fit} correlation={correlation} {...names} />
      )}
      <View>
        <Heading>{t("statistics.regression")}</Heading>
        <Figure name="pairs" outcome={exactly(Rational.of(xs.length))} />
        <Figure name="line" outcome={slope && { exact: readableLine(fit) }} />
        <Figure name="slope" outcome={exactly(slope)} />
        <Figure name="intercept" outcome={exactly(intercept)} />
        <Figure name="correlation" outcome={correlation} />
        <Figure name="rSquared" outcome={exactly(rSquared)} />
      </View>
      {problem && <Notice>{t(`statistics.problems.${problem}`)}</Notice>}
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
