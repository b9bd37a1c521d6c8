import isEqual from "lodash.isequal";
import { memo, useMemo, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { treeOf } from "../../components/answers/writeOut.js";
import {
  Copyable,
  Heading,
  Stack,
  Text,
} from "../../components/controls/index.js";
import { enlarged } from "../../components/maths/boxes.js";
import { Result } from "../../components/maths/Result.js";
import { useDrawMaths } from "../../components/maths/useDrawMaths.js";
import { useMaths } from "../../components/maths/useMaths.js";
import { useSteady } from "../../components/useSteady.js";
import { Rational } from "../../engine/index.js";
import { useLanguage } from "../../language/useLanguage.js";
import { COLUMN_WIDTH, useColours } from "../../theme.js";
import { splitColumns } from "./columns.js";
import { styles } from "./Matrices.style.js";

const SIZE = 18;
const BRACKETS = 16;

/** A matrix or a number, which copies on a tap, or the reason why there is none. */
export const MatrixResult = ({ title, outcome, prefersDecimal }) => {
  const { t } = useLanguage();
  const { exact, step } = outcome;

  if (!exact)
    return (
      <Result
        label={step && t("matrices.failedStep", { step })}
        outcome={outcome}
      />
    );
  if (!Array.isArray(exact))
    return (
      <Result
        label={title}
        outcome={{ exact: Rational.toExpr(exact), prefersDecimal }}
      />
    );
  return (
    <Stack role="group" aria-label={title}>
      <Heading>{title}</Heading>
      <Matrix
        values={exact.map((row) =>
          row.map((cell) => treeOf(cell, prefersDecimal)),
        )}
      />
    </Stack>
  );
};

// A matrix that is wider than the page goes on below, so nothing needs dragging.
const Matrix = ({ values }) => {
  const { t } = useLanguage();
  const { width, fontScale } = useWindowDimensions();
  const [room, setRoom] = useState(Math.min(0.9 * width, COLUMN_WIDTH));
  const { print } = useMaths();
  const parts = splitColumns(values, {
    room: room - BRACKETS,
    size: enlarged(SIZE, fontScale),
  });
  const getText = useSteady(() =>
    values.map((row) => row.map(print).join("\t")).join("\n"),
  );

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
              rows={values.map((row) => row.slice(from, to))}
              widths={widths}
              isFirst={from === 0}
              isLast={to === values[0].length}
              getText={getText}
            />
          </Stack>
        );
      })}
    </Stack>
  );
};

const Part = ({ rows, isFirst, isLast, ...rowProps }) => {
  const { text: borderColor } = useColours();

  return (
    <View style={styles.part}>
      {isFirst && (
        <View style={[styles.bracket, styles.opening, { borderColor }]} />
      )}
      <View style={styles.rows}>
        {rows.map((cells, i) => (
          <MatrixRow key={i} number={i + 1} cells={cells} {...rowProps} />
        ))}
      </View>
      {isLast && (
        <View style={[styles.bracket, styles.closing, { borderColor }]} />
      )}
    </View>
  );
};

// Compared by value: most keys and steps change only one row.
const MatrixRow = memo(function MatrixRow({ number, cells, widths, getText }) {
  const { t } = useLanguage();
  const { speak } = useMaths();
  const draw = useDrawMaths();
  const name = useMemo(() => t("matrices.row", { row: number }), [t, number]);
  const spoken = cells.map((expr) => speak(expr)).join("; ");

  return (
    <Copyable
      label={`${name}: ${spoken}`}
      style={styles.resultRow}
      getText={getText}
    >
      {cells.map((expr, j) =>
        draw(
          {
            expr,
            size: SIZE,
            bold: true,
            isSilent: true,
            style: [styles.resultCell, { minWidth: widths[j] }],
          },
          j,
        ),
      )}
    </Copyable>
  );
}, isEqual);
