import isEqual from "lodash.isequal";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text, Touchable } from "../../../components/controls/index.js";
import { useColours } from "../../../theme.js";
import { styles } from "./DataTable.style.js";
import { describeCell } from "./describeCell.js";

/** The row numbers, and the room of the columns that are out of view. */
export const marginOf = ({ numberWidth, columnWidth, firstShown }) => ({
  width: numberWidth,
  marginRight: firstShown * columnWidth,
});

export const GridRow = memo(function GridRow({
  row,
  names,
  texts,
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
      {texts.map((text, index) => {
        const column = sizes.firstShown + index;
        return (
          <Cell
            key={column}
            row={row}
            column={column}
            name={names[index]}
            text={text}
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
  text,
  name,
  isSelected,
  onSelect,
}) {
  const { t } = useTranslation();
  const { brand, tint, grid } = useColours();
  const look = isSelected
    ? [styles.selected, { borderColor: brand, backgroundColor: tint }]
    : [styles.unselected, { borderColor: grid }];
  return (
    <Touchable
      label={describeCell({ name, row, text }, t)}
      aria-current={isSelected}
      // The arrow buttons reach the other cells; Tab passes the table in one step.
      tabIndex={isSelected ? 0 : -1}
      style={[styles.cell, look, { width }]}
      onPress={() => onSelect({ row, column })}
    >
      <Text numberOfLines={1} style={styles.value}>
        {text}
      </Text>
    </Touchable>
  );
});
