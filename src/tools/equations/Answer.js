import { Fragment } from "react";
import { View } from "react-native";
import { Row, Spoken, Text } from "../../components/controls/index.js";
import { useSpokenAfterPause } from "../../components/field/useSpokenAfterPause.js";
import { Maths } from "../../components/maths/Maths.js";
import { Value } from "../../components/maths/Result.js";
import { useMaths } from "../../components/maths/useMaths.js";
import { Interval } from "../../components/solutions/Interval.js";
import { Verdict } from "../../components/solutions/Verdict.js";
import { useLanguage } from "../../language/useLanguage.js";
import {
  alternativesOf,
  headingOf,
  noteOf,
  speakAnswer,
  speakCondition,
} from "./describeAnswer.js";
import { styles } from "./Equations.style.js";

export const Answer = ({ answer, angle }) => {
  const { t } = useLanguage();
  const maths = { ...useMaths(angle), t };
  const alternatives = alternativesOf(answer, maths);
  const heading = headingOf(answer, maths);
  const note = noteOf(answer, t);
  useSpokenAfterPause(speakAnswer(answer, maths));

  return (
    <View style={styles.answer}>
      {alternatives.length === 0 ? (
        <Verdict>{heading}</Verdict>
      ) : (
        <Text variant="label">{heading}</Text>
      )}
      {alternatives.map(({ rows, ...solution }, i) => (
        <Fragment key={i}>
          {i > 0 && (
            <Text variant="small" style={styles.or}>
              {t("equations.or")}
            </Text>
          )}
          {rows ? (
            rows.map((interval, row) => (
              <Interval
                key={row}
                name={answer.unknowns[0]}
                interval={interval}
                angle={angle}
                isSecond={row > 0}
              />
            ))
          ) : (
            <Solution {...solution} angle={angle} />
          )}
        </Fragment>
      ))}
      {Boolean(note) && <Text variant="small">{note}</Text>}
    </View>
  );
};

const Solution = ({ values, freedom, conditions = [], angle }) => (
  <Row style={styles.solution}>
    {values.map((value) => (
      <View key={value.name} style={styles.value}>
        <Value {...value} angle={angle} />
      </View>
    ))}
    {Boolean(freedom) && <Text style={styles.value}>{freedom}</Text>}
    {conditions.map((condition, i) => (
      <Condition key={i} condition={condition} angle={angle} />
    ))}
  </Row>
);

const Condition = ({ condition, angle }) => {
  const { t } = useLanguage();
  const { speak } = useMaths(angle);

  return (
    <Spoken
      role="note"
      label={speakCondition(condition, { t, speak })}
      style={styles.condition}
    >
      <Text>{t("equations.if")}</Text>
      <Maths expr={condition.expr} angle={angle} size={17} isSilent />
      <Text>{condition.sign} 0</Text>
    </Spoken>
  );
};
