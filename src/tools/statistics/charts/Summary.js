import { memo } from "react";
import { View } from "react-native";
import { Heading, Notice, Text } from "../../../components/controls/index.js";
import { Result } from "../../../components/maths/Result.js";
import { Rational } from "../../../engine/index.js";
import { useLanguage } from "../../../language/useLanguage.js";
import { useColours } from "../../../theme.js";
import { figureExpr, readableOutcome, rootOf } from "../figures/toExpr.js";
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

const outcomeOf = (value) => value && { exact: figureExpr(value) };

export const Summary = memo(function Summary({ summary }) {
  const { t } = useLanguage();
  const { grid } = useColours();
  const { count, mean, modes, populationVariance, sampleVariance } = summary;
  const hasFewModes = modes.length > 0 && modes.length <= MOST_MODES;

  return (
    <>
      <View>
        <Heading>{t("statistics.summary")}</Heading>
        <Figure name="count" outcome={outcomeOf(Rational.of(count))} />
        <Figure name="mean" outcome={outcomeOf(mean)} />
        {hasFewModes ? (
          modes.map((mode, index) => (
            <Figure
              key={index}
              name="mode"
              outcome={outcomeOf(Rational.fromDecimal(mode))}
            />
          ))
        ) : (
          <Text style={[styles.figure, styles.remark, { borderColor: grid }]}>
            {modes.length > 0
              ? t("statistics.manyModes", { modes: modes.length })
              : t("statistics.noMode")}
          </Text>
        )}
        {ORDER_FIGURES.map((name) => (
          <Figure key={name} name={name} outcome={outcomeOf(summary[name])} />
        ))}
        <Figure
          name="populationDeviation"
          outcome={rootOf(populationVariance)}
        />
        <Figure
          name="sampleDeviation"
          outcome={sampleVariance && rootOf(sampleVariance)}
        />
      </View>
      {count < 2 && <Notice>{t("statistics.problems.tooFewValues")}</Notice>}
    </>
  );
});

/** One figure by its name; nothing if there is no `outcome`. */
export const Figure = ({ name, outcome }) => {
  const { t } = useLanguage();
  const { grid } = useColours();
  if (!outcome) return null;
  return (
    <View style={[styles.figure, { borderColor: grid }]}>
      <Result
        label={t(`statistics.figures.${name}`)}
        outcome={readableOutcome(outcome)}
        size={20}
      />
    </View>
  );
};
