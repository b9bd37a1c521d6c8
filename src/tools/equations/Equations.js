import { memo, useMemo, useRef, useState } from "react";
import { useAnswer } from "../../components/answers/deferred.js";
import {
  Button,
  Notice,
  Row,
  Stack,
  Text,
} from "../../components/controls/index.js";
import { ToolFrame } from "../../components/frame/ToolFrame.js";
import { AngleChoice } from "../../components/solutions/AngleChoice.js";
import { Pending } from "../../components/maths/Pending.js";
import { Result } from "../../components/maths/Result.js";
import { useSearchAtOnce } from "../../components/useSearch.js";
import { useSteady } from "../../components/useSteady.js";
import { useLanguage } from "../../language/useLanguage.js";
import { useRestrictions } from "../../state/assessment/restrictions.js";
import { Answer } from "./Answer.js";
import { Choices } from "./Choices.js";
import { EquationRow } from "./EquationRow.js";
import { readQuestion } from "./readQuestion.js";
import { solveLines } from "./solveLines.js";
import { tool } from "./tool.js";
import { useRemoveLine } from "./useRemoveLine.js";
import { initialWork, MOST_EQUATIONS, schema } from "./work.js";

export const Equations = () => (
  <ToolFrame
    tool={tool}
    schema={schema}
    initialWork={initialWork}
    body={Body}
  />
);

const Body = ({ work, setWork }) => {
  const { allowDerivatives } = useRestrictions();
  const fields = useRef([]);
  const { equations, angle } = work;
  // An empty tool is ready to type in, as the calculator is.
  const [focusedLine, setFocusedLine] = useState(equations[0] ? undefined : 0);
  const {
    answer: question,
    settled,
    isPending,
  } = useAnswer(work, readQuestion);
  const answer = useSearchAtOnce(
    solveLines,
    useMemo(
      () => ({ question, angle: settled.angle, allowDerivatives }),
      [question, settled.angle, allowDerivatives],
    ),
  );
  const removeLine = useRemoveLine(equations, setWork);

  const add = useSteady(() => {
    setFocusedLine(equations.length);
    setWork({ equations: [...equations, ""] });
  });

  const remove = useSteady((line) => {
    setFocusedLine(undefined);
    removeLine(line);
  });

  return (
    <>
      <Stack>
        {equations.map((text, line) => (
          <EquationRow
            key={line}
            {...{ line, text, fields }}
            count={equations.length}
            takesFocus={line === focusedLine}
            failure={line === answer?.line ? answer.failure : undefined}
            isPending={line === answer?.line && isPending}
            setWork={setWork}
            onRemove={remove}
          />
        ))}
        <Row>
          {equations.length < MOST_EQUATIONS && (
            <Button command="equations.add" icon="plus" onPress={add} />
          )}
          {question.hasAngles && (
            <AngleChoice
              hideLabel
              value={angle}
              onChange={(chosen) => setWork({ angle: chosen })}
            />
          )}
        </Row>
      </Stack>
      <Choices question={question} work={work} setWork={setWork} />
      <Pending isPending={isPending || !answer}>
        <Outcome answer={answer} angle={settled.angle ?? "rad"} />
      </Pending>
    </>
  );
};

const Outcome = memo(function Outcome({ answer, angle }) {
  const { t } = useLanguage();
  if (!answer) return <Text>{t("equations.working")}</Text>;
  if (answer.verdict) return <Answer answer={answer} angle={angle} />;
  if (answer.needsUnit) return <Notice>{t("equations.chooseUnit")}</Notice>;
  if (answer.hasFaultyBounds) return null;
  if (!answer.failure) return <Text colour="muted">{t("equations.hint")}</Text>;
  // A failure in one line shows under its field.
  return answer.line === undefined && <Result outcome={answer.failure} />;
});
