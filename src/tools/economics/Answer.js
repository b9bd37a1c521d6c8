import isEqual from "lodash.isequal";
import { memo } from "react";
import { View } from "react-native";
import { treeOf } from "../../components/answers/writeOut.js";
import { Notice } from "../../components/controls/index.js";
import { Result } from "../../components/maths/Result.js";
import { useMaths } from "../../components/maths/useMaths.js";
import { useLanguage } from "../../language/useLanguage.js";
import { styles } from "./Economics.style.js";
import { Title } from "./Title.js";

// A change leaves many results as they were.
const SteadyResult = memo(Result, isEqual);

/** One group of results, and the `verdict` that explains or replaces them. */
export const Answer = ({
  name,
  isLong,
  results = [],
  verdict,
  prefersDecimal,
  values = {},
}) => {
  const { t } = useLanguage();
  const { print } = useMaths();
  const printed = Object.entries(values).map(([key, value]) => [
    key,
    print(treeOf(value, prefersDecimal)).replace("-", "−"),
  ]);
  return (
    <View style={verdict || isLong ? styles.longAnswer : styles.answer}>
      <Title name={`groups.${name}`} />
      {results.map(({ key, outcome }, index) => (
        <SteadyResult
          key={index}
          label={t(`economics.results.${key}`)}
          outcome={{ ...outcome, prefersDecimal }}
        />
      ))}
      {verdict && (
        <Notice style={styles.verdict}>
          {t(`economics.verdicts.${verdict}`, Object.fromEntries(printed))}
        </Notice>
      )}
    </View>
  );
};
