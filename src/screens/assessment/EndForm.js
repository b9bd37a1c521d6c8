import { useEffect, useState } from "react";
import * as v from "valibot";
import { Button, Notice, useNotify } from "../../components/controls/index.js";
import { formatMoment, formatTime } from "../../language/dates.js";
import { useLanguage } from "../../language/useLanguage.js";
import { keepAssessmentWork } from "../../state/assessment/keptWork.js";
import {
  codeSchema,
  endableFrom,
  endAssessment,
} from "../../state/assessment/lifecycle.js";
import { kindOf, useSessions } from "../../state/assessment/sessions.js";
import { CodeField } from "./CodeField.js";
import { Rules } from "./Rules.js";

const CLOCK_TICK_MS = 1000;

const useIsBefore = (moment) => {
  const [clock, setClock] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setClock(Date.now()), CLOCK_TICK_MS);
    return () => clearInterval(timer);
  }, []);

  return clock < moment;
};

export const EndForm = ({ session }) => {
  const { t } = useLanguage();
  const notify = useNotify();
  const [code, setCode] = useState("");
  const [problem, setProblem] = useState(null);
  const from = useSessions(({ lockedUntil }) =>
    endableFrom(session, lockedUntil),
  );
  const isLocked = useIsBefore(from);
  const kind = kindOf(session);

  const end = async () => {
    if (kind === "assessment" && !v.is(codeSchema, code))
      return setProblem("codeRule");
    setCode("");
    const outcome = await endAssessment(code).catch(() => "notEnded");
    if (outcome !== "ended")
      return setProblem(outcome === "locked" ? null : outcome);
    notify(t("assessment.ended"));
    // Saved work tries again, and says so if it still fails.
    keepAssessmentWork().catch(() => {});
  };

  const error = problem && t(`assessment.${problem}`);

  if (kind === "assessment")
    return (
      <>
        <Rules profile={session.profile} />
        <CodeField
          label={t("assessment.code")}
          value={code}
          error={
            isLocked
              ? t("assessment.locked", { time: formatTime(from) })
              : error
          }
          onChangeText={setCode}
          onSubmitEditing={end}
        />
        <Button
          primary
          command="assessment.end"
          disabled={isLocked}
          onPress={end}
        />
      </>
    );

  const isPractice = kind === "practice";

  return (
    <>
      {isPractice ? (
        <Rules profile={session.profile} />
      ) : (
        <Notice>
          {t("assessment.interrupted", { moment: formatMoment(from) })}
        </Notice>
      )}
      {error && <Notice kind="error">{error}</Notice>}
      {!isLocked && (
        <Button
          primary
          command={`assessment.${isPractice ? "endPractice" : "endWithoutCode"}`}
          onPress={end}
        />
      )}
    </>
  );
};
