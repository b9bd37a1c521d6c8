import { range } from "d3-array";
import isEqual from "lodash.isequal";
import {
  memo,
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
  useState,
} from "react";
import { FlatList, ScrollView, useWindowDimensions, View } from "react-native";
import { Icon, Text, Touchable } from "../../../components/controls/index.js";
import { shorten } from "../../../language/shorten.js";
import { useLanguage } from "../../../language/useLanguage.js";
import { TARGET, useColours } from "../../../theme.js";
import { styles } from "./DataTable.style.js";
import { nameOf } from "./editTable.js";
import { ColumnsContext, GridRow, marginOf } from "./GridRow.js";

// Half a row shows that there are more.
const VISIBLE_ROWS = 4.5;
// Over two lines; the field above the table has the whole name.
const WIDTH_PER_LETTER = 6;
const NUMBER_WIDTH = 52;
const LEAST_COLUMN_WIDTH = 104;

/** The offset that shows `size` from `start`, moving as little as it can. */
const offsetShowing = ({ start, size, offset, visible }) =>
  Math.min(start, Math.max(offset, start + size - visible));

/** Draws only the rows and columns in view, so its size costs nothing. */
export const Grid = ({ columns, ...props }) => {
  // A key shows in the field first, and in its cell a moment later.
  const drawn = useDeferredValue(columns);
  return (
    <ColumnsContext value={drawn}>
      <Viewport columns={columns.map(({ name }) => ({ name }))} {...props} />
    </ColumnsContext>
  );
};

const Viewport = memo(function Viewport({
  columns,
  rowCount,
  cell,
  onSelect,
  onOpenColumn,
}) {
  const { t } = useLanguage();
  const colours = useColours();
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(0);
  const [firstColumn, setFirstColumn] = useState(0);
  const across = useRef(null);
  const down = useRef(null);
  const scrolled = useRef({ x: 0, y: 0 });

  const scale = Math.max(1, fontScale);
  const rowHeight = Math.max(TARGET, Math.round(28 * scale));
  const numberWidth = NUMBER_WIDTH * scale;
  const columnWidth = Math.max(
    LEAST_COLUMN_WIDTH * scale,
    Math.floor((width - numberWidth) / columns.length),
  );
  const shown = range(
    Math.max(0, Math.min(firstColumn, columns.length) - 1),
    Math.min(columns.length, firstColumn + Math.ceil(width / columnWidth) + 2),
  );
  const rows = useMemo(() => range(rowCount), [rowCount]);
  const height = rowHeight * VISIBLE_ROWS;

  useEffect(() => {
    if (width === 0) return;
    const { x, y } = scrolled.current;
    const start = cell.column * columnWidth;
    const size = columnWidth + numberWidth;
    across.current.scrollTo({
      x: offsetShowing({ start, size, offset: x, visible: width }),
      animated: false,
    });
    // The row below shows too, since it is the next to be typed in.
    const rowSpan = { start: cell.row * rowHeight, size: 2 * rowHeight };
    down.current.scrollToOffset({
      offset: offsetShowing({ ...rowSpan, offset: y, visible: height }),
      animated: false,
    });
  }, [
    cell.row,
    cell.column,
    width,
    height,
    rowHeight,
    columnWidth,
    numberWidth,
  ]);

  const names = shown.map((column) => nameOf(columns, column, t));
  const sizes = {
    rowHeight,
    numberWidth,
    columnWidth,
    scale,
    firstShown: shown[0],
  };
  const renderRow = ({ item: row }) => (
    <GridRow
      {...sizes}
      row={row}
      names={names}
      selected={row === cell.row ? cell.column : undefined}
      onSelect={onSelect}
    />
  );

  return (
    <View
      role="group"
      aria-label={t("statistics.data")}
      style={[styles.frame, { borderColor: colours.border }]}
    >
      <ScrollView
        ref={across}
        horizontal
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onScroll={({ nativeEvent: { contentOffset } }) => {
          scrolled.current.x = contentOffset.x;
          setFirstColumn(
            Math.max(0, Math.floor(contentOffset.x / columnWidth)),
          );
        }}
      >
        <View style={{ width: numberWidth + columns.length * columnWidth }}>
          <View style={[styles.names, { backgroundColor: colours.fill }]}>
            <View style={marginOf(sizes)} />
            {shown.map((column, index) => (
              <Name
                key={column}
                column={column}
                name={names[index]}
                width={columnWidth}
                isCurrent={column === cell.column}
                onOpen={onOpenColumn}
              />
            ))}
          </View>
          <FlatList
            ref={down}
            data={rows}
            renderItem={renderRow}
            keyExtractor={String}
            getItemLayout={(_, index) => ({
              index,
              length: rowHeight,
              offset: index * rowHeight,
            })}
            initialNumToRender={Math.ceil(VISIBLE_ROWS)}
            windowSize={3}
            nestedScrollEnabled
            keyboardShouldPersistTaps="handled"
            scrollEventThrottle={16}
            style={[styles.rows, { height }]}
            onScroll={({ nativeEvent }) =>
              (scrolled.current.y = nativeEvent.contentOffset.y)
            }
          />
        </View>
      </ScrollView>
    </View>
  );
}, isEqual);

const Name = memo(function Name({ column, name, width, isCurrent, onOpen }) {
  const { t } = useLanguage();
  return (
    <Touchable
      command={isCurrent ? "statistics.editColumn" : undefined}
      label={t("statistics.editColumn", { name })}
      style={[styles.cell, styles.name, { width }]}
      onPress={() => onOpen(column)}
    >
      <Icon name="pencil-outline" size={16} colour="muted" />
      <Text variant="label" numberOfLines={2} style={styles.value}>
        {shorten(name, Math.floor(width / WIDTH_PER_LETTER))}
      </Text>
    </Touchable>
  );
});
