import { memo, useCallback, useRef } from "react";
import { View } from "react-native";
import {
  Heading,
  Row,
  Stack,
  Stepper,
} from "../../components/controls/index.js";
import { isUnfinished } from "../../components/field/editing.js";
import { FieldMessage } from "../../components/field/FieldMessage.js";
import { MathField } from "../../components/field/MathField.js";
import { useTypedIn } from "../../components/field/useTypedIn.js";
import { KeyRow } from "../../components/shortcuts/rows.js";
import { useLanguage } from "../../language/useLanguage.js";
import { withCell } from "./cells.js";
import { styles } from "./Matrices.style.js";
import { LARGEST } from "./work.js";

const nameOfCell = (t, name, row, col) =>
  t("matrices.cell", { name, row: row + 1, col: col + 1 });

export const MatrixEditor = memo(function MatrixEditor({
  name,
  matrix,
  outcomes,
  onChange,
}) {
  const { t } = useLanguage();
  const { rows, cols, cells } = matrix;
  const fields = useRef([]);
  const [typedIn, noteTyping] = useTypedIn();

  const setCell = useCallback(
    (row, col, text) => onChange(name, (now) => withCell(now, row, col, text)),
    [name, onChange],
  );
  const register = useCallback((index, field) => {
    fields.current[index] = field;
  }, []);
  const focusCell = useCallback((index) => fields.current[index].focus(), []);

  const fault = outcomes
    .flat()
    .map((failure, index) => {
      const [row, col] = [Math.floor(index / cols), index % cols];
      return { failure, index, row, col, text: cells[row][col] };
    })
    .find(
      ({ failure, index, text }) =>
        !failure.exact && !(index === typedIn && isUnfinished(text, failure)),
    );

  return (
    <KeyRow>
      <Stack role="group" aria-label={t("matrices.matrix", { name })}>
        <Size name={name} rows={rows} cols={cols} onChange={onChange} />
        <View style={styles.cells}>
          {outcomes.map((rowOutcomes, row) => (
            <View key={row} style={styles.cellRow}>
              {rowOutcomes.map((outcome, col) => (
                <Cell
                  key={col}
                  {...{
                    name,
                    row,
                    col,
                    rows,
                    cols,
                    setCell,
                    register,
                    focusCell,
                  }}
                  text={cells[row][col]}
                  failure={outcome.exact ? undefined : outcome}
                  onTyping={noteTyping}
                />
              ))}
            </View>
          ))}
        </View>
        {fault && (
          <FieldMessage
            label={nameOfCell(t, name, fault.row, fault.col)}
            value={fault.text}
            failure={fault.failure}
            onChange={(text) => setCell(fault.row, fault.col, text)}
          />
        )}
      </Stack>
    </KeyRow>
  );
});

const Size = memo(function Size({ name, onChange, ...size }) {
  const { t } = useLanguage();

  return (
    <Row style={styles.header}>
      <Heading style={styles.name}>{name}</Heading>
      {Object.entries(size).map(([side, count]) => (
        <Stepper
          key={side}
          command={`matrices.${side}`}
          label={t(`matrices.${side}`, { name })}
          value={count}
          min={1}
          max={LARGEST}
          onChange={(next) =>
            onChange(name, (now) => ({ ...now, [side]: next }))
          }
        />
      ))}
    </Row>
  );
});

const Cell = memo(function Cell({
  name,
  row,
  col,
  rows,
  cols,
  text,
  failure,
  setCell,
  register,
  focusCell,
  onTyping,
}) {
  const { t } = useLanguage();
  const index = row * cols + col;
  const isLast = index === rows * cols - 1;

  return (
    <MathField
      ref={(field) => register(index, field)}
      label={nameOfCell(t, name, row, col)}
      hideLabel
      hideMessage
      compact={cols > 3}
      placeholder="0"
      value={text}
      failure={failure}
      style={styles.cell}
      inputStyle={styles.cellInput}
      onChange={(typed) => setCell(row, col, typed)}
      onTyping={(isTyping) => onTyping(index, isTyping)}
      onSubmit={isLast ? undefined : () => focusCell(index + 1)}
    />
  );
});
