import { useEffect, useRef, useState } from "react";
import { View } from "react-native";
import { Row, Text, useNotify } from "../../../components/controls/index.js";
import { useDock } from "../../../components/field/dock.js";
import { isUnfinished } from "../../../components/field/editing.js";
import { FieldMessage } from "../../../components/field/FieldMessage.js";
import { MathField } from "../../../components/field/MathField.js";
import { fromNeutral } from "../../../engine/index.js";
import { shorten } from "../../../language/shorten.js";
import { useLanguage } from "../../../language/useLanguage.js";
import { storedText } from "../storedNumber.js";
import { styles } from "./DataTable.style.js";
import { placeName } from "./describeCell.js";
import { readCell } from "./readCell.js";

const LONGEST_TEXT = 30;

const startEdit = (original, visit) => ({
  original,
  visit,
  text: original === null ? "" : storedText(original),
});

/**
 * Edits the selected cell, with `children` beside the field. While the text is
 * no number, the cell keeps the value that it had, and leaving it says so.
 */
export const CellEditor = ({
  columns,
  cell,
  visit,
  autoFocus,
  onChange,
  onDone,
  children,
}) => {
  const { t, language } = useLanguage();
  const notify = useNotify();
  const [isTyping, setTyping] = useState(false);
  const unkept = useRef(undefined);
  const block = useRef(null);
  const dock = useDock();
  const stored = columns[cell.column].values[cell.row] ?? null;
  const [edit, setEdit] = useState(startEdit(stored, visit));
  const { text, original } = edit;
  const reading = readCell(text);
  const isValid = reading.value !== undefined;

  const isChangedElsewhere = stored !== (isValid ? reading.value : original);
  if (edit.visit !== visit || isChangedElsewhere)
    setEdit(startEdit(stored, visit));

  useEffect(
    () => () => {
      if (unkept.current) notify(unkept.current);
      unkept.current = undefined;
    },
    [visit, notify],
  );

  const label = placeName(columns, cell, t);
  const type = (typed) => {
    const { value } = readCell(typed);
    const shown = shorten(fromNeutral(typed, language), LONGEST_TEXT);
    unkept.current =
      value === undefined &&
      t("statistics.notKept", { place: label, text: shown });
    setEdit({ original, visit, text: typed });
    onChange(value === undefined ? original : value);
  };

  const showsFailure = !isValid && !(isTyping && isUnfinished(text, reading));

  return (
    <View ref={block} style={styles.editor} onLayout={() => dock.keepInView()}>
      <Text aria-hidden variant="label">
        {label}
      </Text>
      <Row style={styles.editorRow}>
        <MathField
          // A new field selects its text, and a screen reader says its name.
          key={visit}
          label={label}
          hideLabel
          hideMessage
          value={text}
          failure={isValid ? undefined : reading}
          autoFocus={autoFocus}
          style={styles.field}
          onChange={type}
          keepsInView={block}
          onTyping={setTyping}
          onSubmit={() => isValid && onDone()}
        />
        {children}
      </Row>
      {showsFailure && (
        <FieldMessage value={text} failure={reading} onChange={type} />
      )}
    </View>
  );
};
