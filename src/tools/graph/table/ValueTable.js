import { useMemo, useState } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { NumberFields } from "../../../components/answers/NumberFields.js";
import {
  Button,
  Row,
  Spoken,
  Stack,
  Text,
} from "../../../components/controls/index.js";
import { Maths } from "../../../components/maths/Maths.js";
import { useMaths } from "../../../components/maths/useMaths.js";
import { Expr, toText } from "../../../engine/index.js";
import { useLanguage } from "../../../language/useLanguage.js";
import { useColours } from "../../../theme.js";
import { fieldsOf } from "../fieldsOf.js";
import { styles } from "../Graph.style.js";
import { absenceOf } from "../lines/buildGraph.js";
import { tabulate } from "./tabulate.js";

const COLUMN_WIDTHS = { number: 52, words: 96, decimal: 124 };

const isShort = (expr) => toText(expr).length <= 4;

const isRounded = ({ prefix }) => prefix === "≈";

const widthOf = ({ forms }) => {
  if (forms.length === 0) return COLUMN_WIDTHS.words;
  const isNarrow = isShort(forms[0].expr) && !forms.some(isRounded);
  return isNarrow ? COLUMN_WIDTHS.number : COLUMN_WIDTHS.decimal;
};

/** The table's cells, each an `outcome` with the `forms` to show it in. */
const cellsOf = ({ rows, prefersDecimal }, formsOf) =>
  rows.map(({ x, values }) =>
    [x, ...values].map((outcome) => ({
      outcome,
      forms: formsOf({
        ...outcome,
        prefersDecimal: prefersDecimal || outcome.prefersDecimal,
      }),
    })),
  );

export const ValueTable = ({
  graph: { curves, options, axes },
  table,
  setWork,
}) => {
  const { t } = useLanguage();
  const { grid } = useColours();
  const { formsOf } = useMaths();
  const [page, setPage] = useState(0);
  const { fontScale } = useWindowDimensions();
  const { rows, start, step } = useMemo(() => {
    const values = tabulate({ curves, options }, table, page);
    return { ...values, rows: cellsOf(values, formsOf) };
  }, [curves, options, table, page, formsOf]);
  const x = Expr.variable(axes.x);
  const headings = [
    x,
    ...curves.map(({ input }) => Expr.substitute(input, { x })),
  ];
  const rowStyle = [styles.tableRow, { borderColor: grid }];
  const cellStyles = headings.map((_, column) => {
    const widths = rows.map((cells) => widthOf(cells[column]));
    return [
      styles.cell,
      { width: Math.max(COLUMN_WIDTHS.number, ...widths) * fontScale },
    ];
  });

  return (
    <Stack>
      <ScrollView
        horizontal
        tabIndex={0}
        contentContainerStyle={styles.stretch}
      >
        <View
          role="table"
          aria-label={t("graph.tabs.table")}
          style={styles.stretch}
        >
          <View role="row" style={rowStyle}>
            {headings.map((expr, column) => (
              <View key={column} role="columnheader" style={cellStyles[column]}>
                <Maths expr={expr} size={16} bold />
              </View>
            ))}
          </View>
          {rows.map((cells, row) => (
            <View key={row} role="row" style={rowStyle}>
              {cells.map((cell, column) => (
                <Cell
                  key={column}
                  heading={headings[column]}
                  {...cell}
                  angle={options.angle}
                  style={cellStyles[column]}
                />
              ))}
            </View>
          ))}
        </View>
      </ScrollView>
      <Row>
        <Button
          command="graph.tableEarlier"
          icon="chevron-up"
          style={styles.stretch}
          onPress={() => setPage(page - 1)}
        />
        <Button
          command="graph.tableLater"
          icon="chevron-down"
          style={styles.stretch}
          onPress={() => setPage(page + 1)}
        />
      </Row>
      <NumberFields
        compact
        fields={fieldsOf(table, { start, step }, (key) =>
          t(`graph.table.${key}`, { letter: axes.x }),
        )}
        onChange={(key, text) => {
          setPage(0);
          setWork({ table: { ...table, [key]: text } });
        }}
      />
    </Stack>
  );
};

// A phone's screen reader knows no tables, so each cell names its column.
const Cell = ({ heading, outcome, forms: [main, decimal], angle, style }) => {
  const { t } = useLanguage();
  const { speak, explain } = useMaths(angle);
  const missing = () =>
    absenceOf(outcome) ? t(absenceOf(outcome)) : explain(outcome);
  const spoken = main
    ? [main, decimal]
        .filter(Boolean)
        .map(({ expr, prefix }) => speak(expr, prefix))
        .join(", ")
    : missing();

  return (
    <Spoken role="cell" label={`${speak(heading)} ${spoken}`} style={style}>
      {main ? (
        <Maths
          expr={main.expr}
          prefix={isRounded(main) ? main.prefix : undefined}
          angle={angle}
          size={16}
          isSilent
        />
      ) : (
        <Text variant="small">{spoken}</Text>
      )}
      {decimal && isRounded(decimal) && (
        <Maths {...decimal} size={13} isSilent />
      )}
    </Spoken>
  );
};
