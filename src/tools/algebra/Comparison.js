import { View } from "react-native";
import { Row, Text } from "../../components/controls/index.js";
import { useSpokenAfterPause } from "../../components/field/useSpokenAfterPause.js";
import { Interval } from "../../components/solutions/Interval.js";
import { Verdict } from "../../components/solutions/Verdict.js";
import { Result } from "../../components/maths/Result.js";
import { useLanguage } from "../../language/useLanguage.js";
import { styles } from "./Algebra.style.js";

export const Comparison = ({
  outcome: { exact, example, excluded },
  angle,
}) => {
  const { t } = useLanguage();
  const verdict = t(`algebra.verdicts.${exact}`);
  useSpokenAfterPause(verdict);

  return (
    <View style={styles.comparison}>
      <Verdict>{verdict}</Verdict>
      {excluded && <Excluded {...excluded} angle={angle} />}
      {example && <Example {...example} angle={angle} />}
    </View>
  );
};

const Excluded = ({ name, points, intervals, angle }) => {
  const { t } = useLanguage();

  return (
    <>
      <Text>{t("algebra.excluded")}</Text>
      {points.map((exact, i) => (
        <Result key={i} name={name} outcome={{ exact }} angle={angle} />
      ))}
      {intervals.map((interval, i) => (
        <Interval key={i} name={name} interval={interval} angle={angle} />
      ))}
    </>
  );
};

const Example = ({ at, left, right, angle }) => {
  const { t } = useLanguage();
  const letters = Object.entries(at);

  return (
    <>
      {letters.length > 0 && (
        <Row style={styles.point}>
          <Text>{t("algebra.example")}</Text>
          {letters.map(([name, exact]) => (
            <Result
              key={name}
              name={name}
              outcome={{ exact }}
              angle={angle}
              size={20}
            />
          ))}
        </Row>
      )}
      <Side label={t("algebra.sides.first")} exact={left} angle={angle} />
      <Side label={t("algebra.sides.second")} exact={right} angle={angle} />
    </>
  );
};

const Side = ({ label, exact, angle }) => {
  const { t } = useLanguage();
  if (!exact)
    return <Text style={styles.side}>{t("algebra.undefined", { label })}</Text>;
  return <Result label={label} outcome={{ exact }} angle={angle} size={20} />;
};
