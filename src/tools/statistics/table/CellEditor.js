import { useState } from "react";
import { View } from "react-native";
import { Row, Text } from "../../../components/controls/index.js";
import { FieldMessage } from "../../../components/field/FieldMessage.js";
import { MathField } from "../../../components/field/MathField.js";
import { useLanguage } from "../../../language/useLanguage.js";
import { storedText } from "../storedNumber.js";
import { styles } from "./DataTable.style.js";
import { placeName } from "./describeCell.js";
import { readCell } from "./readCell.js";

const startEdit = (original, visit) => ({
  original,
  visit,
  text: original === null ? "" : storedText(original),
});

/**
 * Edits the selected cell, with `children` beside the field. While the text is
 * no number, the cell keeps the value that it had.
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
  const { t } = useLanguage();
  const stored = columns[cell.column].values[cell.row] ?? null;
  const [edit, setEdit] = useState(startEdit(stored, visit));
  const { text, original } = edit;
  const reading = readCell(text);
  const isValid = reading.value !== undefined;

  const isChangedElsewhere = stored !== (isValid ? reading.value : original);
  if (edit.visit !== visit || isChangedElsewhere)
    setEdit(startEdit(stored, visit));

  const type = (typed) => {
    const { value = original } = readCell(typed);
    setEdit({ original, visit, text: typed });
    onChange(value);
  };

  const label = placeName(columns, cell, t);
  const showsFailure = !isValid && (edit.isSubmitted || !reading.isUnfinished);

  return (
    <View style={styles.editor}>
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
          onSubmit={() =>
            isValid ? onDone() : setEdit({ ...edit, isSubmitted: true })
          }
        />
        {children}
      </Row>
      {showsFailure && (
        <FieldMessage value={text} failure={reading} onChange={type} />
      )}
    </View>
  );
};
