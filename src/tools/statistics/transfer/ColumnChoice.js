import { View } from "react-native";
import { Button, Toggle } from "../../../components/controls/index.js";
import { marksOf } from "../../../engine/index.js";
import { shorten } from "../../../language/shorten.js";
import { useLanguage } from "../../../language/useLanguage.js";
import { shownValue } from "../table/describeCell.js";
import { LongList } from "./LongList.js";

const ROWS_AT_AN_END = 2;
const MANY_COLUMNS = 5;
const LONGEST_NAME = 60;
const LONGEST_TEXT = 12;

/** A column's first and last values. Text, which is not imported, is quoted. */
const endsOf = ({ columns, skipped }, column, { t, language }) => {
  const { values } = columns[column];
  const shown = (row) => {
    if (values[row] !== null) return shownValue(values[row], language);
    const cell = skipped.find((it) => it.column === column && it.row === row);
    return cell
      ? t("statistics.quoted", { text: shorten(cell.text, LONGEST_TEXT) })
      : t("statistics.emptyCell");
  };
  const rows = [...values.keys()];
  const parts =
    rows.length > 2 * ROWS_AT_AN_END + 1
      ? [
          ...rows.slice(0, ROWS_AT_AN_END).map(shown),
          "…",
          ...rows.slice(-ROWS_AT_AN_END).map(shown),
        ]
      : rows.map(shown);
  return parts.join(`${marksOf(language).separator} `);
};

/** A switch for each column. `table` was read with the columns `read`; undefined is all. */
export const ColumnChoice = ({ table, read, chosen, onChoose }) => {
  const wording = useLanguage();
  const { t } = wording;
  const { columns } = table.outline;
  const all = columns.map(({ index }) => index);
  const taken = chosen ?? all;
  const inTable = read ? all.filter((index) => read.includes(index)) : all;

  const drawColumn = ({ index, name }) => (
    <Toggle
      key={index}
      label={
        shorten(name, LONGEST_NAME) ||
        t("statistics.columnNumber", { number: index + 1 })
      }
      detail={
        table.columns && inTable.includes(index)
          ? endsOf(table, inTable.indexOf(index), wording)
          : undefined
      }
      value={taken.includes(index)}
      onChange={(isOn) =>
        onChoose(isOn ? [...taken, index] : taken.filter((it) => it !== index))
      }
    />
  );

  return (
    <View>
      {columns.length > MANY_COLUMNS && (
        <Button
          command="statistics.allColumns"
          onPress={() => onChoose(taken.length > 0 ? [] : undefined)}
        />
      )}
      <LongList entries={columns} draw={drawColumn} />
    </View>
  );
};
