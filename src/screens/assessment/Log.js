import { useCallback } from "react";
import { View } from "react-native";
import {
  Icon,
  Notice,
  Spoken,
  Stack,
  Text,
} from "../../components/controls/index.js";
import { ReadFailure } from "../../components/frame/ReadFailure.js";
import { useLoading } from "../../components/frame/useLoading.js";
import { formatMoment, formatTimeSince } from "../../language/dates.js";
import { useLanguage } from "../../language/useLanguage.js";
import { readLog } from "../../state/assessment/log.js";
import { rulesCodeOf } from "../../state/assessment/rulesCode.js";
import { sessionTitle } from "../../state/assessment/sessions.js";
import { markedAtOf } from "../../state/assessment/waits.js";
import { useColours } from "../../theme.js";
import { styles } from "./Log.style.js";
import { LogSummary } from "./LogSummary.js";
import { Rules } from "./Rules.js";

export const Log = ({ session }) => {
  const { t } = useLanguage();
  const {
    isLoaded,
    value: log,
    retry,
  } = useLoading(useCallback(() => readLog(session), [session]));
  const endedAt = session.endedAt ?? log?.lastSeenAt ?? session.startedAt;
  const entries = log?.entries.map((entry) => ({
    ...entry,
    closedAt: entry.closedAt ?? endedAt,
  }));

  return (
    <Stack>
      <Text variant="strong">{sessionTitle(session)}</Text>
      {markedAtOf(session) && (
        <Notice kind="error">
          {t(
            `assessment.log.${session.interruptedAt ? "interrupted" : "endedWithoutCode"}`,
          )}
        </Notice>
      )}
      {retry && <ReadFailure retry={retry} />}
      {isLoaded && !log && (
        <Notice kind="error">{t("assessment.log.missing")}</Notice>
      )}
      {entries && <LogSummary entries={entries} />}
      <Text>
        {t("assessment.log.period", {
          start: formatMoment(session.startedAt),
          end: formatMoment(endedAt),
        })}{" "}
        {t("assessment.rulesCodeIs", { code: rulesCodeOf(session.profile) })}
      </Text>
      <Rules profile={session.profile} />
      {entries?.length > 0 && (
        <View role="list">
          {entries.map((entry, index) => (
            <Entry key={index} {...entry} start={session.startedAt} />
          ))}
        </View>
      )}
    </Stack>
  );
};

const Entry = ({ type, toolId, start, openedAt, closedAt }) => {
  const { t } = useLanguage();
  const { grid } = useColours();
  const isTool = type === "tool";
  const [opened, closed] = [openedAt, closedAt].map((moment) =>
    formatTimeSince(start, moment),
  );

  return (
    <Spoken role="listitem" style={[styles.entry, { borderColor: grid }]}>
      {!isTool && <Icon name="alert-outline" size={20} colour="error" />}
      <Text colour={isTool ? "text" : "error"} style={styles.what}>
        {t(isTool ? `tools.${toolId}` : `assessment.log.${type}`)}
      </Text>
      <Text variant="small" style={styles.when}>
        {openedAt === closedAt
          ? opened
          : t("assessment.log.times", { opened, closed })}
      </Text>
    </Spoken>
  );
};
