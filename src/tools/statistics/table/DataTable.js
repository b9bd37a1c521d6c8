import { memo, useCallback, useState } from "react";
import { View } from "react-native";
import {
  IconButton,
  Notice,
  Row,
  Stack,
  useNotify,
} from "../../../components/controls/index.js";
import { useDock } from "../../../components/field/dock.js";
import { useUndoPoints } from "../../../components/frame/undoPoints.js";
import { useSteady } from "../../../components/useSteady.js";
import { announce } from "../../../device/announce";
import { useLanguage } from "../../../language/useLanguage.js";
import { brokenLimit } from "../limits.js";
import { ImportButtons } from "../transfer/ImportButtons.js";
import { CellEditor } from "./CellEditor.js";
import { describeCell, shownValue } from "./describeCell.js";
import { ColumnDialog } from "./ColumnDialog.js";
import { styles } from "./DataTable.style.js";
import {
  isBlank,
  nameOf,
  removeColumn,
  renameColumn,
  setCell,
  sizeOf,
} from "./editTable.js";
import { Grid } from "./Grid.js";
import { TableMenu } from "./TableMenu.js";

const MOVES = [
  { command: "statistics.previousColumn", icon: "arrow-left", across: -1 },
  { command: "statistics.previousRow", icon: "arrow-up", down: -1 },
  { command: "statistics.nextRow", icon: "arrow-down", down: 1 },
  { command: "statistics.nextColumn", icon: "arrow-right", across: 1 },
];

const LEAST_ROWS = 5;

const clamp = (index, count) => Math.max(0, Math.min(index, count - 1));

const limitOnNextRow = (columns) => {
  const size = sizeOf(columns);
  return brokenLimit({ ...size, rows: size.rows + 1 });
};

/** One more than is filled, to type in, for as long as the limits allow. */
const usableRows = (columns) => {
  const { rows } = sizeOf(columns);
  return limitOnNextRow(columns) ? rows : Math.max(rows + 1, LEAST_ROWS);
};

export const DataTable = ({ work, setWork, onType }) => {
  const { t, language } = useLanguage();
  const dock = useDock();
  const notify = useNotify();
  const markUndoPoint = useUndoPoints();
  // `visit` counts selections, so that each one starts a fresh edit.
  const [cursor, setCursor] = useState({ row: 0, column: 0, visit: 0 });
  const [openColumn, setOpenColumn] = useState();
  const { columns } = work;
  const rowCount = usableRows(columns);
  const within = ({ row, column }) => ({
    row: clamp(row, rowCount),
    column: clamp(column, columns.length),
  });
  const cell = within(cursor);

  const select = useCallback(
    (place, takesFocus = true) =>
      setCursor(({ visit }) => ({ ...place, takesFocus, visit: visit + 1 })),
    [],
  );

  const move = useSteady(({ down = 0, across = 0 }) => {
    const place = within({
      row: cell.row + down,
      column: cell.column + across,
    });
    // A field that takes the focus keeps the key pad open, and names itself.
    const isTyping = dock.isShown();
    select(place, isTyping);
    if (isTyping) return;
    const name = nameOf(columns, place.column, t);
    const text = shownValue(columns[place.column].values[place.row], language);
    announce(describeCell({ name, row: place.row, text }, t));
  });

  const limit = cell.row === rowCount - 1 && limitOnNextRow(columns);
  // At the limit the field lets go, or the next number would end up in this cell.
  const goDown = () => select({ ...cell, row: cell.row + 1 }, !limit);

  const type = (value) => {
    onType();
    setWork((now) => ({ columns: setCell(now.columns, cell, value) }));
  };

  const getColumns = useSteady(() => columns);

  const destroy = useSteady((message, patch) => {
    const offerUndo = markUndoPoint();
    setWork(patch);
    offerUndo(message);
  });

  const replace = useSteady((message, patch) => {
    select({ row: 0, column: 0 }, false);
    if (!isBlank(columns)) return destroy(message, patch);
    setWork(patch);
    notify(message);
  });

  return (
    <Stack>
      <Toolbar
        getColumns={getColumns}
        rows={sizeOf(columns).rows}
        {...cell}
        rowCount={rowCount}
        onSelect={select}
        onChange={setWork}
        onDestroy={destroy}
        onReplace={replace}
      />
      <CellEditor
        columns={columns}
        cell={cell}
        visit={cursor.visit}
        autoFocus={cursor.takesFocus}
        onChange={type}
        onDone={goDown}
      >
        <Arrows onMove={move} />
      </CellEditor>
      {limit && <Notice>{t(`statistics.problems.${limit}`)}</Notice>}
      <Grid
        columns={columns}
        rowCount={rowCount}
        cell={cell}
        onSelect={select}
        onOpenColumn={setOpenColumn}
      />
      {openColumn !== undefined && (
        <ColumnDialog
          columns={columns}
          index={openColumn}
          onRename={(name) =>
            setWork({ columns: renameColumn(columns, openColumn, name) })
          }
          onRemove={() => {
            setOpenColumn(undefined);
            destroy(
              t("statistics.columnRemoved"),
              removeColumn(work, openColumn),
            );
          }}
          onClose={() => setOpenColumn(undefined)}
        />
      )}
    </Stack>
  );
};

const Toolbar = memo(function Toolbar({ row, column, onReplace, ...menu }) {
  return (
    <Row>
      <ImportButtons onReplace={onReplace} />
      <View style={styles.atEnd}>
        <TableMenu {...menu} cell={{ row, column }} />
      </View>
    </Row>
  );
});

const Arrows = memo(function Arrows({ onMove }) {
  return MOVES.map(({ command, icon, ...step }) => (
    <IconButton
      key={command}
      command={command}
      icon={icon}
      onPress={() => onMove(step)}
    />
  ));
});
