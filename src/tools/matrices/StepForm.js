import { memo } from "react";
import { Choice, Row, Stack } from "../../components/controls/index.js";
import { useLanguage } from "../../language/useLanguage.js";
import { styles } from "./Matrices.style.js";
import { STEP_KINDS } from "./rowOperations.js";

/** The kind of the next row operation, and its rows. */
export const StepForm = memo(function StepForm({ step, rowCount, onChange }) {
  const { t } = useLanguage();
  const { kind } = step;
  const rows = Array.from({ length: rowCount }, (_, row) => ({
    value: row,
    label: `${row + 1}`,
    name: t("matrices.row", { row: row + 1 }),
  }));
  const chooseRow = (field) => (
    <Choice
      command={`matrices.stepRows.${field}`}
      label={t(`matrices.fields.${kind}.${field}`)}
      value={step[field]}
      options={rows}
      style={styles.rowChoice}
      onChange={(row) => onChange({ [field]: row })}
    />
  );

  return (
    <Stack>
      <Choice
        label={t("matrices.rowOperation")}
        value={kind}
        options={STEP_KINDS.map((value) => ({
          value,
          command: `matrices.kinds.${value}`,
        }))}
        onChange={(chosen) => onChange({ kind: chosen })}
      />
      <Row style={styles.rowChoices}>
        {chooseRow("row")}
        {kind !== "scale" && chooseRow("other")}
      </Row>
    </Stack>
  );
});
