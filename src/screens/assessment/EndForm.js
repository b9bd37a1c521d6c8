import { useEffect, useState } from "react";
import * as v from "valibot";
import {
  Button,
  Notice,
  Text,
  useNotify,
} from "../../components/controls/index.js";
import { formatMoment, formatTime } from "../../language/dates.js";
import { useLanguage } from "../../language/useLanguage.js";
import {
  hasKeptWork,
  keepAssessmentWork,
} from "../../state/assessment/keptWork.js";
import {
  codeSchema,
  endAssessment,
  endWithoutCode,
} from "../../state/assessment/lifecycle.js";
import { kindOf, useSessions } from "../../state/assessment/sessions.js";
import {
  endableWithoutCodeFrom,
  followClock,
} from "../../state/assessment/waits.js";
import { CodeField } from "./CodeField.js";
import { Rules } from "./Rules.js";

const CLOCK_TICK_MS = 1000;

const useIsBefore = (moment) => {
  const [clock, setClock] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => {
      followClock();
      setClock(Date.now());
    }, CLOCK_TICK_MS);
    return () => clearInterval(timer);
  }, []);

  return clock < moment;
};

/** `settle(ending)` reports how an attempt to end went, as `error` or in a message. */
const useEnding = (session) => {
  const { t } = useLanguage();
  const notify = useNotify();
  const [problem, setProblem] = useState(null);

  const settle = async (ending) => {
    const outcome = await ending.catch(() => "notEnded");
    if (outcome !== "ended")
      return setProblem(outcome === "locked" ? null : outcome);
    const hasWork = await keepAssessmentWork().then(
      () => hasKeptWork(session),
      // Saved work tries again, and says so if it still fails.
      () => false,
    );
    notify(t(hasWork ? "assessment.endedWithWork" : "assessment.ended"));
  };

  return { settle, setProblem, error: problem && t(`assessment.${problem}`) };
};

export const EndForm = ({ session }) => {
  const { t } = useLanguage();
  const kind = kindOf(session);

  return (
    <>
      {kind === "interrupted" ? (
        <Notice>{t("assessment.interrupted")}</Notice>
      ) : (
        <Rules profile={session.profile} />
      )}
      {kind === "assessment" && <WithCode session={session} />}
      {kind === "practice" ? (
        <EndButton
          primary
          command="assessment.endPractice"
          session={session}
          end={endAssessment}
        />
      ) : (
        <WithoutCode session={session} />
      )}
    </>
  );
};

const WithCode = ({ session }) => {
  const { t } = useLanguage();
  const [code, setCode] = useState("");
  const { settle, setProblem, error } = useEnding(session);
  const lockedUntil = useSessions((sessions) => sessions.lockedUntil);
  const isLocked = useIsBefore(lockedUntil);

  const end = () => {
    if (!v.is(codeSchema, code)) return setProblem("codeRule");
    setCode("");
    settle(endAssessment(code));
  };

  return (
    <>
      <CodeField
        label={t("assessment.code")}
        value={code}
        error={
          isLocked
            ? t("assessment.locked", { time: formatTime(lockedUntil) })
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
};

const WithoutCode = ({ session }) => {
  const { t } = useLanguage();
  const from = endableWithoutCodeFrom(session);
  const isTooEarly = useIsBefore(from);

  return (
    <>
      <Text colour="muted">
        {t("assessment.withoutCode", { moment: formatMoment(from) })}
      </Text>
      {!isTooEarly && (
        <EndButton
          command="assessment.endWithoutCode"
          session={session}
          end={endWithoutCode}
        />
      )}
    </>
  );
};

const EndButton = ({ session, end, ...props }) => {
  const { settle, error } = useEnding(session);

  return (
    <>
      {error && <Notice kind="error">{error}</Notice>}
      <Button {...props} onPress={() => settle(end())} />
    </>
  );
};
