import { group } from "d3-array";
import { useState } from "react";
import {
  Button,
  Heading,
  Stack,
  Text,
} from "../../../components/controls/index.js";
import { shorten } from "../../../language/shorten.js";
import { useLanguage } from "../../../language/useLanguage.js";
import { placeName } from "../table/describeCell.js";
import { nameOf, sizeOf } from "../table/editTable.js";

const LINES_AT_A_TIME = 25;
const LONGEST_TEXT = 60;

export const hasRemarks = ({ skipped, droppedUnits, droppedRows }) =>
  skipped.length + droppedUnits.length + droppedRows.length > 0;

export const describeImport = ({ columns }, t) =>
  t("statistics.imported", {
    rows: t("statistics.rows", { count: sizeOf(columns).rows }),
    columns: t("statistics.columns", { count: columns.length }),
  });

/** A column of nothing but text takes one line, so that single cells stand out. */
const skippedEntries = ({ columns, skipped }) =>
  [...group(skipped, ({ column }) => column)].flatMap(([column, cells]) => {
    const isAllText =
      cells.length > 1 &&
      cells.every(({ problem }) => problem === "notNumber") &&
      columns[column].values.every((value) => value === null);
    return isAllText ? [{ column, count: cells.length }] : cells;
  });

export const Report = ({ table, onDone }) => {
  const { t } = useLanguage();
  const { columns, skipped, droppedUnits, droppedRows } = table;

  const describeSkipped = ({ count, problem, text, ...place }) =>
    count
      ? t("statistics.skipped.column", {
          name: nameOf(columns, place.column, t),
          count,
        })
      : t(`statistics.skipped.${problem}`, {
          place: placeName(columns, place, t),
          text: shorten(text, LONGEST_TEXT),
        });

  return (
    <>
      <Text role="status">{describeImport(table, t)}</Text>
      <Section
        title={t("statistics.skippedCells", { count: skipped.length })}
        entries={skippedEntries(table)}
        describe={describeSkipped}
      />
      <Section
        title={t("statistics.droppedUnits")}
        entries={droppedUnits}
        describe={({ column, unit }) =>
          `${nameOf(columns, column, t)}: ${unit}`
        }
      />
      <Section
        title={t("statistics.droppedRows")}
        entries={droppedRows}
        describe={(text) => shorten(text, LONGEST_TEXT)}
      />
      <Button primary command="statistics.done" onPress={onDone} />
    </>
  );
};

const Section = ({ title, entries, describe }) => {
  const [count, setCount] = useState(LINES_AT_A_TIME);
  if (entries.length === 0) return null;
  return (
    <Stack>
      <Heading level={3}>{title}</Heading>
      {entries.slice(0, count).map((entry, index) => (
        <Text key={index}>{describe(entry)}</Text>
      ))}
      {count < entries.length && (
        <Button
          command="statistics.showMore"
          onPress={() => setCount(count * 2)}
        />
      )}
    </Stack>
  );
};
