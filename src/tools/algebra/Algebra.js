import { memo, useMemo, useRef, useState } from "react";
import { useAnswer } from "../../components/answers/deferred.js";
import {
  Choice,
  Notice,
  Stack,
  Text,
} from "../../components/controls/index.js";
import { MathField } from "../../components/field/MathField.js";
import { useSpokenAfterPause } from "../../components/field/useSpokenAfterPause.js";
import { ToolFrame } from "../../components/frame/ToolFrame.js";
import { AngleChoice } from "../../components/solutions/AngleChoice.js";
import { usesAngles } from "../../components/solutions/angles.js";
import { Pending } from "../../components/maths/Pending.js";
import { Result } from "../../components/maths/Result.js";
import { useMaths } from "../../components/maths/useMaths.js";
import { useLanguage } from "../../language/useLanguage.js";
import { useRestrictions } from "../../state/assessment/restrictions.js";
import { Comparison } from "./Comparison.js";
import { tool } from "./tool.js";
import { initialWork, OPERATIONS, schema } from "./work.js";
import { fieldsOf, notesOn, workOut } from "./workOut.js";

const EXAMPLES = {
  expand: { first: "(2x−3)²" },
  factor: { first: "x²−5x+6" },
  compare: { first: "(x+3)²", second: "x²+9" },
};

export const Algebra = () => (
  <ToolFrame
    tool={tool}
    schema={schema}
    initialWork={initialWork}
    body={Body}
  />
);

const Body = ({ work, setWork }) => {
  const { t } = useLanguage();
  const lastField = useRef(null);
  const [opensEmpty] = useState(!work.first);
  const { operation, angle } = work;
  const { allowDerivatives } = useRestrictions();
  const { answer, settled, isPending } = useAnswer(
    useMemo(() => ({ ...work, allowDerivatives }), [work, allowDerivatives]),
    workOut,
  );
  const { outcome, failure, field } = answer;
  const fields = fieldsOf(operation);
  const last = fields[fields.length - 1];

  return (
    <>
      <OperationChoice operation={operation} setWork={setWork} />
      <Stack>
        {fields.map((name) => (
          <MathField
            key={name}
            ref={name === last ? lastField : undefined}
            label={t(`algebra.fields.${name}`)}
            hideLabel
            placeholder={t("algebra.suchAs", {
              example: EXAMPLES[operation][name],
            })}
            keys="formula"
            autoFocus={name === "first" && opensEmpty}
            value={work[name]}
            failure={name === field ? failure : undefined}
            isPending={isPending}
            onChange={(text) => setWork({ [name]: text })}
            onSubmit={
              name === last ? undefined : () => lastField.current.focus()
            }
          />
        ))}
        {usesAngles(fields.map((name) => work[name])) && (
          <AngleChoice
            hideLabel
            value={angle}
            onChange={(chosen) => setWork({ angle: chosen })}
          />
        )}
      </Stack>
      {!failure && (
        <Pending isPending={isPending}>
          <Outcome
            outcome={outcome}
            operation={settled.operation}
            angle={settled.angle}
          />
        </Pending>
      )}
    </>
  );
};

const OperationChoice = memo(function OperationChoice({ operation, setWork }) {
  const { t } = useLanguage();

  return (
    <Choice
      label={t("algebra.operation")}
      hideLabel
      value={operation}
      options={OPERATIONS.map((value) => ({
        value,
        command: `algebra.${value}`,
      }))}
      onChange={(chosen) => setWork({ operation: chosen })}
    />
  );
});

const Outcome = memo(function Outcome({ operation, outcome, angle }) {
  const { t } = useLanguage();
  if (!outcome)
    return <Text colour="muted">{t(`algebra.hints.${operation}`)}</Text>;
  if (outcome.noExactAnswer)
    return <Notice>{t(`algebra.cannot.${operation}`)}</Notice>;
  if (outcome.error) return <Result outcome={outcome} />;
  const Shown = operation === "compare" ? Comparison : Rewritten;
  return <Shown operation={operation} outcome={outcome} angle={angle} />;
});

const Rewritten = ({ operation, outcome, angle }) => {
  const { t } = useLanguage();
  const { speak } = useMaths(angle);
  const notes = notesOn(operation, outcome).map((note) =>
    t(`algebra.notes.${note}`),
  );
  useSpokenAfterPause([speak(outcome.exact, "="), ...notes].join(". "));

  return (
    <Stack>
      <Result outcome={outcome} angle={angle} />
      {notes.map((note) => (
        <Text key={note}>{note}</Text>
      ))}
    </Stack>
  );
};
