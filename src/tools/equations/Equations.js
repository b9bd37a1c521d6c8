import { memo, useRef, useState } from "react";
import { useAnswer } from "../../components/answers/deferred.js";
import {
  Button,
  Row,
  Stack,
  Text,
  useNotify,
} from "../../components/controls/index.js";
import { ToolFrame } from "../../components/frame/ToolFrame.js";
import { AngleChoice } from "../../components/solutions/AngleChoice.js";
import { usesAngles } from "../../components/solutions/angles.js";
import { Pending } from "../../components/maths/Pending.js";
import { Result } from "../../components/maths/Result.js";
import { useSteady } from "../../components/useSteady.js";
import { useLanguage } from "../../language/useLanguage.js";
import { Answer } from "./Answer.js";
import { EquationRow } from "./EquationRow.js";
import { solveLines } from "./solveLines.js";
import { initialWork, MOST_EQUATIONS, schema } from "./work.js";

export const Equations = () => (
  <ToolFrame
    toolId="equations"
    schema={schema}
    initialWork={initialWork}
    body={Body}
  />
);

const Body = ({ work, setWork }) => {
  const { t } = useLanguage();
  const notify = useNotify();
  const fields = useRef([]);
  const [addedLine, setAddedLine] = useState();
  const { equations, angle } = work;
  const { answer, settled, isPending } = useAnswer(work, solveLines);

  const add = useSteady(() => {
    setAddedLine(equations.length);
    setWork({ equations: [...equations, ""] });
  });

  const remove = useSteady((line) => {
    setAddedLine(undefined);
    setWork({ equations: equations.filter((_, i) => i !== line) });
    // Undoing keeps what was typed since, unless new lines have taken the room.
    const restore = ({ equations: now }) => ({
      equations:
        now.length < MOST_EQUATIONS
          ? [...now.slice(0, line), equations[line], ...now.slice(line)]
          : equations,
    });
    if (equations[line].trim())
      notify(t("equations.removed"), { undo: () => setWork(restore) });
  });

  return (
    <>
      <Stack>
        {equations.map((text, line) => (
          <EquationRow
            key={line}
            {...{ line, text, fields }}
            count={equations.length}
            isNew={line === addedLine}
            failure={line === answer.line ? answer.failure : undefined}
            isPending={line === answer.line && isPending}
            setWork={setWork}
            onRemove={remove}
          />
        ))}
        <Row>
          {equations.length < MOST_EQUATIONS && (
            <Button command="equations.add" icon="plus" onPress={add} />
          )}
          {usesAngles(equations) && (
            <AngleChoice
              hideLabel
              value={angle}
              onChange={(chosen) => setWork({ angle: chosen })}
            />
          )}
        </Row>
      </Stack>
      <Pending isPending={isPending}>
        <Outcome answer={answer} angle={settled.angle} />
      </Pending>
    </>
  );
};

const Outcome = memo(function Outcome({ answer, angle }) {
  const { t } = useLanguage();
  if (answer.verdict) return <Answer answer={answer} angle={angle} />;
  if (!answer.failure) return <Text colour="muted">{t("equations.hint")}</Text>;
  // A failure in one line shows under its field.
  return answer.line === undefined && <Result outcome={answer.failure} />;
});
