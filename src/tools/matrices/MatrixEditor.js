import { memo } from "react";
import { NumberFields } from "../../components/answers/NumberFields.js";
import {
  Heading,
  Row,
  Stack,
  Stepper,
} from "../../components/controls/index.js";
import { KeyRow } from "../../components/shortcuts/rows.js";
import { useLanguage } from "../../language/useLanguage.js";
import { withCell } from "./cells.js";
import { styles } from "./Matrices.style.js";
import { LARGEST } from "./work.js";

export const MatrixEditor = memo(function MatrixEditor({
  name,
  matrix,
  outcomes,
  onChange,
}) {
  const { t } = useLanguage();
  const { rows, cols, cells } = matrix;
  const fields = outcomes.flatMap((inRow, row) =>
    inRow.map((outcome, col) => ({
      name: row * LARGEST + col,
      label: t("matrices.cell", { name, row: row + 1, col: col + 1 }),
      value: cells[row][col],
      outcome,
    })),
  );
  const setCell = (index, text) =>
    onChange(name, (now) =>
      withCell(now, Math.floor(index / LARGEST), index % LARGEST, text),
    );

  return (
    <KeyRow>
      <Stack role="group" aria-label={t("matrices.matrix", { name })}>
        <Size name={name} rows={rows} cols={cols} onChange={onChange} />
        <NumberFields
          fields={fields}
          columns={cols}
          hideLabel
          compact={cols > 3}
          placeholder="0"
          inputStyle={styles.cellInput}
          onChange={setCell}
        />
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
