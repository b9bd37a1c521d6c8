import { useState } from "react";
import {
  Button,
  Dialog,
  Menu,
  TextField,
  useNotify,
} from "../../../components/controls/index.js";
import { shareCsv } from "../../../device/files";
import { useLanguage } from "../../../language/useLanguage.js";
import { useRestrictions } from "../../../state/assessment/restrictions.js";
import { brokenLimit } from "../limits.js";
import { writeTable } from "../writeTable.js";
import { EMPTY_COLUMN, nameOf, removeRow } from "./editTable.js";

/** `getColumns` stands in for the columns, which change with every key. */
export const TableMenu = ({
  getColumns,
  rows,
  cell,
  rowCount,
  onSelect,
  onChange,
  onDestroy,
}) => {
  const { t, language } = useLanguage();
  const notify = useNotify();
  const { isRestricted } = useRestrictions();
  const [isAskingRow, setAskingRow] = useState(false);
  const row = cell.row + 1;

  const addColumn = () => {
    const columns = getColumns();
    const limit = brokenLimit({ rows, columns: columns.length + 1 });
    if (limit) return notify(t(`statistics.problems.${limit}`));
    onChange({ columns: [...columns, EMPTY_COLUMN] });
    onSelect({ row: 0, column: columns.length }, false);
  };

  const exportTable = () => {
    const columns = getColumns();
    const named = columns.map(({ values }, i) => ({
      name: nameOf(columns, i, t),
      values,
    }));
    const csv = writeTable(named, { language });
    shareCsv(t("statistics.fileName"), csv).catch(() =>
      notify(t("statistics.notExported")),
    );
  };

  const items = [
    {
      command: "statistics.addColumn",
      icon: "table-column-plus-after",
      onPress: addColumn,
    },
    {
      command: "statistics.goToRow",
      icon: "table-search",
      onPress: () => setAskingRow(true),
    },
    {
      command: "statistics.removeRow",
      label: t("statistics.removeRow", { row }),
      icon: "table-row-remove",
      disabled: row > rows,
      onPress: () =>
        onDestroy(t("statistics.rowRemoved", { row }), {
          columns: removeRow(getColumns(), cell.row),
        }),
    },
    {
      command: "statistics.export",
      icon: "export-variant",
      // The share sheet leads to other apps.
      disabled: isRestricted || rows === 0,
      onPress: exportTable,
    },
  ];

  return (
    <>
      <Menu command="statistics.tableMenu" icon="table-edit" items={items} />
      {isAskingRow && (
        <RowDialog
          rowCount={rowCount}
          onClose={() => setAskingRow(false)}
          onChoose={(index) => onSelect({ ...cell, row: index }, false)}
        />
      )}
    </>
  );
};

const RowDialog = ({ rowCount, onChoose, onClose }) => {
  const { t } = useLanguage();
  const [text, setText] = useState("");
  const row = /^\s*\d+\s*$/.test(text) ? Number(text) : 0;
  const isValid = row >= 1 && row <= rowCount;

  const go = () => {
    if (!isValid) return;
    onChoose(row - 1);
    onClose();
  };

  return (
    <Dialog title={t("statistics.goToRow")} onClose={onClose}>
      <TextField
        label={t("statistics.rowNumber")}
        value={text}
        error={
          text && !isValid
            ? t("statistics.noSuchRow", { last: rowCount })
            : undefined
        }
        inputMode="numeric"
        autoFocus
        onChangeText={setText}
        onSubmitEditing={go}
      />
      <Button
        primary
        command="statistics.go"
        disabled={!isValid}
        onPress={go}
      />
    </Dialog>
  );
};
