import { useCallback, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Choice } from "../../components/controls/index.js";
import { ToolFrame } from "../../components/frame/ToolFrame.js";
import { readMatrix } from "./cells.js";
import { MatrixEditor } from "./MatrixEditor.js";
import { MatrixResult } from "./MatrixResult.js";
import { OPERATION_NAMES, OPERATIONS } from "./operations.js";
import { RowPanel } from "./RowPanel.js";
import { initialWork, schema } from "./work.js";

export const Matrices = () => (
  <ToolFrame
    toolId="matrices"
    schema={schema}
    initialWork={initialWork}
    body={Body}
  />
);

const Body = ({ work, setWork }) => {
  const { t } = useTranslation();
  const A = useMemo(() => readMatrix(work.A), [work.A]);
  const B = useMemo(() => readMatrix(work.B), [work.B]);
  const operation = OPERATIONS[work.operation];
  const isComplete = A.values && (!operation?.usesB || B.values);

  const changeMatrix = useCallback(
    (name, change) => setWork((now) => ({ [name]: change(now[name]) })),
    [setWork],
  );

  const options = [
    { value: "rows", label: t("matrices.operations.rows") },
    ...OPERATION_NAMES.map((value) => ({
      value,
      label: OPERATIONS[value].sign,
      name: t(`matrices.operations.${value}`),
    })),
  ];

  return (
    <>
      <Choice
        label={t("matrices.operation")}
        hideLabel
        value={work.operation}
        options={options}
        onChange={(chosen) => setWork({ operation: chosen })}
      />
      <MatrixEditor
        name="A"
        matrix={work.A}
        outcomes={A.outcomes}
        onChange={changeMatrix}
      />
      {operation?.usesB && (
        <MatrixEditor
          name="B"
          matrix={work.B}
          outcomes={B.outcomes}
          onChange={changeMatrix}
        />
      )}
      {!operation && (
        <RowPanel values={A.values} work={work} setWork={setWork} />
      )}
      {operation && isComplete && (
        <MatrixResult
          title={t(`matrices.operations.${work.operation}`)}
          outcome={operation.run({ A: A.values, B: B.values })}
        />
      )}
    </>
  );
};
