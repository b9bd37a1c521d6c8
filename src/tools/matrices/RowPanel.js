import { memo, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import {
  Button,
  Choice,
  Heading,
  Notice,
  Row,
  Stack,
  Text,
} from "../../components/controls/index.js";
import { MathField } from "../../components/field/MathField.js";
import { useMaths } from "../../components/maths/useMaths.js";
import { announce } from "../../device/announce";
import { readNumber } from "./cells.js";
import { describeStep } from "./describeStep.js";
import { MatrixResult, useRefusal } from "./MatrixResult.js";
import {
  applyStep,
  applySteps,
  MOST_STEPS,
  STEP_KINDS,
} from "./rowOperations.js";
import { styles } from "./Matrices.style.js";

/** Row operations on A, whose `values` are missing while a cell is faulty. */
export const RowPanel = memo(function RowPanel({
  values,
  rowCount,
  steps,
  nextStep,
  setWork,
}) {
  const { t } = useTranslation();
  const maths = useMaths();
  const explain = useRefusal();
  const [refused, setRefused] = useState(null);
  const outcome = useMemo(
    () => values && applySteps(values, steps),
    [values, steps],
  );

  const isRefused =
    refused?.nextStep === nextStep && refused.before === outcome;

  const apply = () => {
    const next =
      steps.length < MOST_STEPS
        ? applyStep(outcome.exact, nextStep)
        : { refusal: "tooManySteps", count: MOST_STEPS };
    if (!next.exact) return setRefused({ ...next, before: outcome, nextStep });
    setWork({ steps: [...steps, nextStep] });
    return announce(describeStep(nextStep, t, maths).spoken);
  };

  const undo = () => {
    setWork({ steps: steps.slice(0, -1) });
    const { spoken } = describeStep(steps.at(-1), t, maths);
    announce(t("matrices.undone", { step: spoken }));
  };

  return (
    <>
      <StepForm
        step={nextStep}
        rowCount={rowCount}
        onChange={(change) =>
          setWork((now) => ({ nextStep: { ...now.nextStep, ...change } }))
        }
        onSubmit={outcome?.exact && apply}
      />
      <Row>
        <Button
          command="matrices.apply"
          primary
          disabled={!outcome?.exact}
          onPress={apply}
        />
        <Button
          command="matrices.undo"
          icon="undo"
          disabled={steps.length === 0}
          onPress={undo}
        />
      </Row>
      {isRefused && <Notice kind="error">{explain(refused)}</Notice>}
      {outcome && (
        <MatrixResult
          title={t(
            steps.length ? "matrices.afterSteps" : "matrices.beforeSteps",
            { count: steps.length },
          )}
          outcome={outcome}
        />
      )}
      {steps.length > 0 && <Steps steps={steps} />}
    </>
  );
});

const StepForm = ({ step, rowCount, onChange, onSubmit }) => {
  const { t } = useTranslation();
  const { kind, factor } = step;
  const rows = Array.from({ length: rowCount }, (_, row) => ({
    value: row,
    label: `${row + 1}`,
    name: t("matrices.row", { row: row + 1 }),
  }));
  const chooseRow = (field) => (
    <Choice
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
          label: t(`matrices.kinds.${value}`),
        }))}
        onChange={(chosen) => onChange({ kind: chosen })}
      />
      <Row style={styles.rowChoices}>
        {chooseRow("row")}
        {kind !== "scale" && chooseRow("other")}
      </Row>
      {kind !== "swap" && (
        <MathField
          label={t(`matrices.fields.${kind}.factor`)}
          value={factor}
          failure={readNumber(factor)}
          onChange={(text) => onChange({ factor: text })}
          onSubmit={onSubmit}
        />
      )}
    </Stack>
  );
};

const Steps = ({ steps }) => {
  const { t } = useTranslation();

  return (
    <Stack>
      <Heading>{t("matrices.steps")}</Heading>
      <Stack role="list">
        {steps.map((step, i) => (
          <Step key={i} number={i + 1} step={step} />
        ))}
      </Stack>
    </Stack>
  );
};

const Step = memo(function Step({ number, step }) {
  const { t } = useTranslation();
  const { written, spoken } = describeStep(step, t, useMaths());

  return (
    <View accessible role="listitem" aria-label={`${number}. ${spoken}`}>
      <Text>{`${number}.  ${written}`}</Text>
    </View>
  );
});
