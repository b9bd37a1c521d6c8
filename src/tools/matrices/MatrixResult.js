import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import {
  Heading,
  Notice,
  Stack,
  Text,
  Touchable,
  useCopy,
} from "../../components/controls/index.js";
import { Maths } from "../../components/maths/Maths.js";
import { Result } from "../../components/maths/Result.js";
import { useMaths } from "../../components/maths/useMaths.js";
import { Rational } from "../../engine/index.js";
import { COLUMN_WIDTH, useColours } from "../../theme.js";
import { splitColumns } from "./columns.js";
import { styles } from "./Matrices.style.js";

const SIZE = 18;
const BRACKETS = 16;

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
export const MatrixResult = memo(function MatrixResult({ title, outcome }) {
  const explain = useRefusal();
  const { exact } = outcome;

  if (!exact) return <Notice kind="error">{explain(outcome)}</Notice>;
  if (!Array.isArray(exact))
    return <Result label={title} outcome={{ exact: Rational.toExpr(exact) }} />;
  return (
    <Stack role="group" aria-label={title}>
      <Heading>{title}</Heading>
      <Matrix values={exact} />
    </Stack>
  );
});

// A matrix that is wider than the page goes on below, so nothing needs dragging.
const Matrix = ({ values }) => {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const [room, setRoom] = useState(Math.min(0.9 * width, COLUMN_WIDTH));
  const { print } = useMaths();
  const copy = useCopy();
  const rows = values.map((row) => row.map(Rational.toExpr));
  const parts = splitColumns(values, {
    room: room - BRACKETS,
    size: SIZE * fontScale,
  });
  const copyAll = () =>
    copy(rows.map((row) => row.map(print).join("\t")).join("\n"));

  return (
    <Stack onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}>
      {parts.map(({ from, widths }) => {
        const to = from + widths.length;
        return (
          <Stack key={from}>
            {parts.length > 1 && (
              <Text variant="small">
                {t("matrices.columns", {
                  count: widths.length,
                  from: from + 1,
                  to,
                })}
              </Text>
            )}
            <Part
              rows={rows.map((row) => row.slice(from, to))}
              widths={widths}
              isFirst={from === 0}
              isLast={to === rows[0].length}
              onPress={copyAll}
            />
          </Stack>
        );
      })}
    </Stack>
  );
};

const Part = ({ rows, widths, isFirst, isLast, onPress }) => {
  const { t } = useTranslation();
  const { text: borderColor } = useColours();
  const { speak } = useMaths();

  return (
    <View style={styles.part}>
      {isFirst && (
        <View style={[styles.bracket, styles.opening, { borderColor }]} />
      )}
      <View style={styles.rows}>
        {rows.map((row, i) => (
          <Touchable
            isSymbolic
            key={i}
            label={t("matrices.spokenRow", {
              row: i + 1,
              cells: row.map((cell) => speak(cell)).join("; "),
            })}
            accessibilityHint={t("maths.copy")}
            style={styles.resultRow}
            onPress={onPress}
          >
            {row.map((cell, j) => (
              <View
                key={j}
                style={[styles.resultCell, { minWidth: widths[j] }]}
              >
                <Maths isSilent bold expr={cell} size={SIZE} />
              </View>
            ))}
          </Touchable>
        ))}
      </View>
      {isLast && (
        <View style={[styles.bracket, styles.closing, { borderColor }]} />
      )}
    </View>
  );
};
