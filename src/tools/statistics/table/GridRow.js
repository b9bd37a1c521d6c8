import isEqual from "lodash.isequal";
import { createContext, memo, useContext } from "react";
import { View } from "react-native";
import { Text, Touchable } from "../../../components/controls/index.js";
import { useLanguage } from "../../../language/useLanguage.js";
import { useColours } from "../../../theme.js";
import { styles } from "./DataTable.style.js";
import { describeCell, fittedValue, shownValue } from "./describeCell.js";

const CELL_PADDING = 16;
const DIGIT_WIDTH = 9;

/** Rows take their values from here, so that typing does not redraw the list. */
export const ColumnsContext = createContext([]);

/** The row numbers, and the room of the columns that are out of view. */
export const marginOf = ({ numberWidth, columnWidth, firstShown }) => ({
  width: numberWidth,
  marginRight: firstShown * columnWidth,
});

export const GridRow = (props) => {
  const columns = useContext(ColumnsContext);
  const { row, names, firstShown } = props;
  const values = names.map(
    (_, index) => columns[firstShown + index]?.values[row],
  );
  return <Cells {...props} values={values} />;
};

const Cells = memo(function Cells({
  row,
  names,
  values,
  selected,
  onSelect,
  ...sizes
}) {
  return (
    <View style={[styles.row, { height: sizes.rowHeight }]}>
      <Text
        aria-hidden
        variant="small"
        style={[styles.rowNumber, marginOf(sizes)]}
      >
        {row + 1}
      </Text>
      {values.map((value, index) => {
        const column = sizes.firstShown + index;
        return (
          <Cell
            key={column}
            row={row}
            column={column}
            name={names[index]}
            value={value}
            room={Math.floor(
              (sizes.columnWidth - CELL_PADDING) / (DIGIT_WIDTH * sizes.scale),
            )}
            width={sizes.columnWidth}
            isSelected={column === selected}
            onSelect={onSelect}
          />
        );
      })}
    </View>
  );
}, isEqual);

const Cell = memo(function Cell({
  row,
  column,
  width,
  value,
  room,
  name,
  isSelected,
  onSelect,
}) {
  const { t, language } = useLanguage();
  const text = shownValue(value, language);
  const { brand, tint, grid } = useColours();
  const look = isSelected
    ? [styles.selected, { borderColor: brand, backgroundColor: tint }]
    : [styles.unselected, { borderColor: grid }];
  return (
    <Touchable
      label={describeCell({ name, row, text }, t)}
      isSymbolic={text.length > room}
      aria-current={isSelected}
      // The arrow buttons reach the other cells; Tab passes the table in one step.
      tabIndex={isSelected ? 0 : -1}
      style={[styles.cell, look, { width }]}
      onPress={() => onSelect({ row, column })}
    >
      <Text numberOfLines={1} style={styles.value}>
        {fittedValue(value, language, room)}
      </Text>
    </Touchable>
  );
});
