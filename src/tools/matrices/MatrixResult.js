import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View } from "react-native";
import {
  Heading,
  Notice,
  Stack,
  Touchable,
  useCopy,
} from "../../components/controls/index.js";
import { Maths } from "../../components/maths/Maths.js";
import { Result } from "../../components/maths/Result.js";
import { useMaths } from "../../components/maths/useMaths.js";
import { Rational } from "../../engine/index.js";
import { useColours } from "../../theme.js";
import { styles } from "./Matrices.style.js";

const SIZE = 20;
const DIGIT_WIDTH = 0.65 * SIZE;
const WIDEST_CELL = 280;

/** Returns `explain(outcome)`, the reason why there is no matrix. */
export const useRefusal = () => {
  const { t } = useTranslation();
  const { explain } = useMaths();
  return (outcome) => {
    const { refusal, step, ...details } = outcome;
    const reason = refusal
      ? t(`matrices.refusals.${refusal}`, details)
      : explain(outcome);
    return step ? t("matrices.failedStep", { step, reason }) : reason;
  };
};

/** A matrix or a number, which copies on a tap, or the reason why there is none. */
export const MatrixResult = ({ title, outcome }) => {
  const explain = useRefusal();
  const { exact } = outcome;

  if (!exact) return <Notice kind="error">{explain(outcome)}</Notice>;
  if (!Array.isArray(exact))
    return <Result label={title} outcome={{ exact: Rational.toExpr(exact) }} />;
  return (
    <Stack role="group" aria-label={title}>
      <Heading level={3}>{title}</Heading>
      <Bracketed values={exact} />
    </Stack>
  );
};

const countCharacters = ({ numerator, denominator }) =>
  Math.max(
    `${numerator}`.length,
    `${denominator}`.length + (numerator < 0 ? 1 : 0),
  );

// Row by row, which is how a screen reader needs it, so columns get their width here.
const Bracketed = ({ values }) => {
  const { t } = useTranslation();
  const { text } = useColours();
  const { fontScale } = useWindowDimensions();
  const maths = useMaths();
  const copy = useCopy();
  const rows = values.map((row) => row.map(Rational.toExpr));
  const widths = values[0].map((_, col) => {
    const most = Math.max(...values.map((row) => countCharacters(row[col])));
    return Math.min(WIDEST_CELL, (most + 1.5) * DIGIT_WIDTH * fontScale);
  });
  const copyAll = () =>
    copy(rows.map((row) => row.map(maths.print).join("\t")).join("\n"));

  return (
    <ScrollView horizontal keyboardShouldPersistTaps="handled">
      <View style={[styles.bracket, styles.opening, { borderColor: text }]} />
      <View>
        {rows.map((row, i) => (
          <Touchable
            key={i}
            label={t("matrices.spokenRow", {
              row: i + 1,
              cells: row.map((cell) => maths.speak(cell)).join("; "),
            })}
            accessibilityHint={t("maths.copy")}
            style={styles.resultRow}
            onPress={copyAll}
          >
            {row.map((cell, j) => (
              <View key={j} style={[styles.resultCell, { width: widths[j] }]}>
                <Maths isSilent bold expr={cell} size={SIZE} />
              </View>
            ))}
          </Touchable>
        ))}
      </View>
      <View style={[styles.bracket, styles.closing, { borderColor: text }]} />
    </ScrollView>
  );
};
