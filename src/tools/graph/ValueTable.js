import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { Button, Row, Stack, Text } from "../../components/controls/index.js";
import { formsOf } from "../../components/maths/formsOf.js";
import { Maths } from "../../components/maths/Maths.js";
import { useMaths } from "../../components/maths/useMaths.js";
import { Expr } from "../../engine/index.js";
import { useColours } from "../../theme.js";
import { styles } from "./Graph.style.js";
import { NumberFields } from "./NumberFields.js";
import { tabulate } from "./tabulate.js";

const X = Expr.variable("x");
const CELL_WIDTH = 104;
const UNDEFINED = ["domain", "divisionByZero"];

export const ValueTable = ({ graph: { curves, options }, table, setWork }) => {
  const { t } = useTranslation();
  const { grid } = useColours();
  const [page, setPage] = useState(0);
  const { rows, prefersDecimal, ...failures } = useMemo(
    () => tabulate({ curves, options }, table, page),
    [curves, options, table, page],
  );
  const headings = [X, ...curves.map(({ input }) => input)];
  const rowStyle = [styles.tableRow, { borderColor: grid }];
  const cellStyle = [styles.cell, { width: `${100 / headings.length}%` }];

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
          style={[styles.stretch, { width: headings.length * CELL_WIDTH }]}
        >
          <View role="row" style={rowStyle}>
            {headings.map((expr, column) => (
              <View key={column} role="columnheader" style={cellStyle}>
                <Maths expr={expr} size={16} bold />
              </View>
            ))}
          </View>
          {rows.map(({ x, values }, row) => (
            <View key={row} role="row" style={rowStyle}>
              {[x, ...values].map((outcome, column) => (
                <Cell
                  key={column}
                  heading={headings[column]}
                  outcome={{
                    ...outcome,
                    prefersDecimal: prefersDecimal || outcome.prefersDecimal,
                  }}
                  angle={options.angle}
                  style={cellStyle}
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
        texts={table}
        labelOf={(key) => t(`graph.table.${key}`)}
        failures={failures}
        onChange={(next) => {
          setPage(0);
          setWork({ table: next });
        }}
      />
    </Stack>
  );
};

// A phone's screen reader knows no tables, so each cell names its column.
const Cell = ({ heading, outcome, angle, style }) => {
  const { t } = useTranslation();
  const { speak, explain } = useMaths(angle);
  const [main, decimal] = formsOf(outcome);
  const missing = () => {
    if (UNDEFINED.includes(outcome.error)) return t("graph.undefined");
    return outcome.error === "doesNotExist"
      ? t("graph.doesNotExist")
      : explain(outcome);
  };
  const spoken = main
    ? [main, decimal]
        .filter(Boolean)
        .map(({ expr, prefix }) => speak(expr, prefix))
        .join(", ")
    : missing();

  return (
    <View
      accessible
      role="cell"
      aria-label={`${speak(heading)} ${spoken}`}
      style={style}
    >
      {main ? (
        <Maths expr={main.expr} angle={angle} size={16} isSilent />
      ) : (
        <Text variant="small">{spoken}</Text>
      )}
      {decimal?.prefix === "≈" && <Maths {...decimal} size={13} isSilent />}
    </View>
  );
};
