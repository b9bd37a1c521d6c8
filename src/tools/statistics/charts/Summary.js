import { memo } from "react";
import { View } from "react-native";
import { decimalOrFraction } from "../../../components/answers/writeOut.js";
import { Heading, Notice, Text } from "../../../components/controls/index.js";
import { Result } from "../../../components/maths/Result.js";
import { Rational } from "../../../engine/index.js";
import { useLanguage } from "../../../language/useLanguage.js";
import { useColours } from "../../../theme.js";
import { readableOutcome, rootOf } from "../figures/toExpr.js";
import { styles } from "./charts.style.js";

const MOST_MODES = 3;
const ORDER_FIGURES = [
  "minimum",
  "lowerQuartile",
  "median",
  "upperQuartile",
  "maximum",
  "range",
  "quartileRange",
];

/** Data is typed in decimals, so a figure is a fraction only where it must be. */
export const outcomeOf = (value) =>
  value && { exact: decimalOrFraction(value) };

export const Summary = memo(function Summary({ summary }) {
  const { t } = useLanguage();
  const { grid } = useColours();
  const {
    count,
    mean,
    modes = [],
    populationVariance,
    sampleVariance,
  } = summary;
  const hasFewModes = modes.length > 0 && modes.length <= MOST_MODES;
  const figure = (name, outcome, key = name) => (
    <Figure
      key={key}
      name={name}
      outcome={outcome}
      prefersDecimal={summary.prefersDecimal}
    />
  );

  return (
    <>
      <View>
        <Heading>{t("statistics.summary")}</Heading>
        {figure("count", count && outcomeOf(Rational.of(count)))}
        {figure("mean", outcomeOf(mean))}
        {hasFewModes &&
          modes.map((mode, index) =>
            figure("mode", outcomeOf(Rational.fromDecimal(mode)), index),
          )}
        {count && !hasFewModes && (
          <Text style={[styles.figure, styles.remark, { borderColor: grid }]}>
            {modes.length > 0
              ? t("statistics.manyModes", { modes: modes.length })
              : t("statistics.noMode")}
          </Text>
        )}
        {ORDER_FIGURES.map((name) => figure(name, outcomeOf(summary[name])))}
        {figure("populationDeviation", rootOf(populationVariance))}
        {figure("sampleDeviation", sampleVariance && rootOf(sampleVariance))}
      </View>
      {count < 2 && <Notice>{t("statistics.problems.tooFewValues")}</Notice>}
    </>
  );
});

/**
 * One figure by its name, which stands above a formula for a `letter`;
 * nothing if there is no `outcome`.
 */
export const Figure = ({ name, letter, outcome, prefersDecimal }) => {
  const { t } = useLanguage();
  const { grid } = useColours();
  if (!outcome) return null;
  const label = t(`statistics.figures.${name}`);
  return (
    <View style={[styles.figure, { borderColor: grid }]}>
      {letter && <Text>{label}</Text>}
      <Result
        label={letter ? undefined : label}
        name={letter}
        outcome={readableOutcome(outcome, prefersDecimal)}
        size={20}
      />
    </View>
  );
};
