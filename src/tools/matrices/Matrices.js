import { memo, useCallback, useMemo } from "react";
import { deferred } from "../../components/answers/deferred.js";
import { Choice } from "../../components/controls/index.js";
import { ToolFrame } from "../../components/frame/ToolFrame.js";
import { useLanguage } from "../../language/useLanguage.js";
import { readMatrix } from "./cells.js";
import { MatrixEditor } from "./MatrixEditor.js";
import { MatrixResult } from "./MatrixResult.js";
import { OPERATION_NAMES, OPERATIONS } from "./operations.js";
import { RowPanel } from "./RowPanel.js";
import { tool } from "./tool.js";
import { initialWork, schema } from "./work.js";

export const Matrices = () => (
  <ToolFrame
    tool={tool}
    schema={schema}
    initialWork={initialWork}
    body={Body}
  />
);

const Body = ({ work, setWork }) => {
  const { operation } = work;
  const usesB = Boolean(OPERATIONS[operation]?.usesB);
  const A = useMemo(() => readMatrix(work.A), [work.A]);
  const B = useMemo(() => readMatrix(work.B), [work.B]);

  const changeMatrix = useCallback(
    (name, change) => setWork((now) => ({ [name]: change(now[name]) })),
    [setWork],
  );

  return (
    <>
      <OperationChoice operation={operation} setWork={setWork} />
      <MatrixEditor
        name="A"
        matrix={work.A}
        outcomes={A.outcomes}
        onChange={changeMatrix}
      />
      {usesB && (
        <MatrixEditor
          name="B"
          matrix={work.B}
          outcomes={B.outcomes}
          onChange={changeMatrix}
        />
      )}
      {operation === "rows" ? (
        <RowPanel
          values={A.values}
          prefersDecimal={A.prefersDecimal}
          rowCount={work.A.rows}
          steps={work.steps}
          nextStep={work.nextStep}
          setWork={setWork}
        />
      ) : (
        <Answer
          operation={operation}
          A={A.values}
          B={B.values}
          prefersDecimal={A.prefersDecimal || (usesB && B.prefersDecimal)}
        />
      )}
    </>
  );
};

const OperationChoice = memo(function OperationChoice({ operation, setWork }) {
  const { t } = useLanguage();

  return (
    <Choice
      label={t("matrices.operation")}
      hideLabel
      value={operation}
      options={["rows", ...OPERATION_NAMES].map((value) => {
        const command = `matrices.operations.${value}`;
        const name = t(command);
        return { value, command, name, label: OPERATIONS[value]?.sign ?? name };
      })}
      onChange={(chosen) => setWork({ operation: chosen })}
    />
  );
});

// Setting 36 fractions must not hold up the next key.
const Answer = deferred(function Answer({ operation, A, B, prefersDecimal }) {
  const { t } = useLanguage();
  const { usesB, run } = OPERATIONS[operation];
  if (!A || (usesB && !B)) return null;

  return (
    <MatrixResult
      title={t(`matrices.operations.${operation}`)}
      outcome={run({ A, B })}
      prefersDecimal={prefersDecimal}
    />
  );
});
