import { memo, useCallback, useMemo, useRef, useState } from "react";
import { View } from "react-native";
import { deferred } from "../../components/answers/deferred.js";
import { hasDecimal } from "../../components/answers/readNumber.js";
import {
  Button,
  Heading,
  Row,
  Spoken,
  Stack,
  Text,
} from "../../components/controls/index.js";
import { useDock } from "../../components/field/dock.js";
import { MathField } from "../../components/field/MathField.js";
import { Result } from "../../components/maths/Result.js";
import { useMaths } from "../../components/maths/useMaths.js";
import { useSteady } from "../../components/useSteady.js";
import { announce } from "../../device/announce";
import { useLanguage } from "../../language/useLanguage.js";
import { readEntry } from "./cells.js";
import { describeStep } from "./describeStep.js";
import { styles } from "./Matrices.style.js";
import { MatrixResult } from "./MatrixResult.js";
import { refusal } from "./refusal.js";
import { applyStep, applySteps, MOST_STEPS } from "./rowOperations.js";
import { StepForm } from "./StepForm.js";

const CurrentMatrix = deferred(MatrixResult);

/** Row operations on A, whose `values` are missing while a cell is faulty. */
export const RowPanel = memo(function RowPanel({
  values,
  prefersDecimal,
  rowCount,
  steps,
  nextStep,
  setWork,
}) {
  const { t } = useLanguage();
  const maths = useMaths();
  const dock = useDock();
  const stepAndMatrix = useRef(null);
  const [refused, setRefused] = useState(null);
  const outcome = useMemo(
    () => values && applySteps(values, steps),
    [values, steps],
  );

  const isRefused =
    refused?.nextStep === nextStep && refused.before === outcome;

  const changeStep = useCallback(
    (change) =>
      setWork((now) => ({ nextStep: { ...now.nextStep, ...change } })),
    [setWork],
  );

  const apply = useSteady(() => {
    // The key pad would cover the new matrix, or the reason why there is none.
    dock.hide();
    const next =
      steps.length < MOST_STEPS
        ? applyStep(outcome.exact, nextStep)
        : refusal("tooManySteps", { count: MOST_STEPS });
    if (!next.exact) return setRefused({ ...next, before: outcome, nextStep });
    setWork({ steps: [...steps, nextStep] });
    return announce(describeStep(nextStep, t, maths).spoken);
  });

  const undo = () => {
    setWork({ steps: steps.slice(0, -1) });
    const { spoken } = describeStep(steps.at(-1), t, maths);
    announce(t("matrices.undone", { step: spoken }));
  };

  return (
    <>
      <StepForm step={nextStep} rowCount={rowCount} onChange={changeStep} />
      <View
        ref={stepAndMatrix}
        collapsable={false}
        style={styles.stepAndMatrix}
      >
        {nextStep.kind !== "swap" && (
          <MathField
            label={t(`matrices.fields.${nextStep.kind}.factor`)}
            value={nextStep.factor}
            failure={readEntry(nextStep.factor)}
            keepsInView={stepAndMatrix}
            onChange={(factor) => changeStep({ factor })}
            onSubmit={outcome?.exact && apply}
          />
        )}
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
        {isRefused && <Result outcome={refused} />}
        {outcome && (
          <CurrentMatrix
            title={t(
              steps.length ? "matrices.afterSteps" : "matrices.beforeSteps",
              { count: steps.length },
            )}
            outcome={outcome}
            prefersDecimal={
              prefersDecimal ||
              steps.some(
                ({ kind, factor }) => kind !== "swap" && hasDecimal(factor),
              )
            }
          />
        )}
      </View>
      {steps.length > 0 && <Steps steps={steps} />}
    </>
  );
});

const Steps = memo(function Steps({ steps }) {
  const { t } = useLanguage();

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
});

const Step = memo(function Step({ number, step }) {
  const { t } = useLanguage();
  const { written, spoken } = describeStep(step, t, useMaths());

  return (
    <Spoken role="listitem" label={`${number}. ${spoken}`}>
      <Text>{`${number}.  ${written}`}</Text>
    </Spoken>
  );
});
