import { Fragment } from "react";
import { View } from "react-native";
import { Row, Text } from "../../components/controls/index.js";
import { useSpokenAfterPause } from "../../components/field/useSpokenAfterPause.js";
import { Interval } from "../../components/solutions/Interval.js";
import { Verdict } from "../../components/solutions/Verdict.js";
import { Result } from "../../components/maths/Result.js";
import { useMaths } from "../../components/maths/useMaths.js";
import { useLanguage } from "../../language/useLanguage.js";
import {
  alternativesOf,
  freedomOf,
  headingOf,
  speakAnswer,
} from "./describeAnswer.js";
import { styles } from "./Equations.style.js";

export const Answer = ({ answer, angle }) => {
  const { t } = useLanguage();
  const { speak } = useMaths(angle);
  const { verdict, unknowns, prefersDecimal } = answer;
  const alternatives = alternativesOf(answer);
  useSpokenAfterPause(speakAnswer(answer, speak, t));

  if (alternatives.length === 0)
    return (
      <View style={styles.answer}>
        <Verdict>{headingOf(answer, t)}</Verdict>
        <Text variant="small">{t(`equations.notes.${verdict}`)}</Text>
      </View>
    );

  return (
    <View style={styles.answer}>
      <Text variant="label">{headingOf(answer, t)}</Text>
      {alternatives.map(({ interval, ...solution }, i) => (
        <Fragment key={i}>
          {i > 0 && (
            <Text variant="small" style={styles.or}>
              {t("equations.or")}
            </Text>
          )}
          {interval ? (
            <Interval name={unknowns[0]} interval={interval} angle={angle} />
          ) : (
            <Solution {...solution} {...{ prefersDecimal, angle }} />
          )}
        </Fragment>
      ))}
    </View>
  );
};

const Solution = ({ values, prefersDecimal, angle, ...family }) => {
  const { t } = useLanguage();
  const freedom = freedomOf(family, t);

  return (
    <Row style={styles.solution}>
      {Object.entries(values).map(([name, exact]) => (
        <View key={name} style={styles.value}>
          <Result
            name={name}
            outcome={{ exact, prefersDecimal }}
            angle={angle}
          />
        </View>
      ))}
      {Boolean(freedom) && <Text style={styles.value}>{freedom}</Text>}
    </Row>
  );
};
