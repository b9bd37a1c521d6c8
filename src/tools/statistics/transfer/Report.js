import { group } from "d3-array";
import { Heading, Stack, Text } from "../../../components/controls/index.js";
import { shorten } from "../../../language/shorten.js";
import { useLanguage } from "../../../language/useLanguage.js";
import { placeName } from "../table/describeCell.js";
import { nameOf, sizeOf } from "../table/editTable.js";
import { LongList } from "./LongList.js";

const LONGEST_TEXT = 60;

export const describeTable = ({ columns, skipped }, t) =>
  t(skipped.length > 0 ? "statistics.sizeAndSkipped" : "statistics.size", {
    rows: t("statistics.rows", { count: sizeOf(columns).rows }),
    columns: t("statistics.columns", { count: columns.length }),
    skipped: t("statistics.skippedCells", { count: skipped.length }),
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

export const Report = ({ table }) => {
  const { t } = useLanguage();
  const { columns, skipped, droppedUnits, outline } = table;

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
        entries={outline.droppedRows}
        describe={({ line, text }) =>
          t("statistics.droppedRow", {
            line,
            text: shorten(text, LONGEST_TEXT),
          })
        }
      />
    </>
  );
};

const Section = ({ title, entries, describe }) => {
  if (entries.length === 0) return null;
  return (
    <Stack>
      <Heading level={3}>{title}</Heading>
      <LongList
        entries={entries}
        draw={(entry, index) => <Text key={index}>{describe(entry)}</Text>}
      />
    </Stack>
  );
};
