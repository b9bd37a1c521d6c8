import { View } from "react-native";
import { Text } from "../../components/controls/index.js";
import { formatDuration } from "../../language/dates.js";
import { useLanguage } from "../../language/useLanguage.js";
import { summariseLog } from "../../state/assessment/summariseLog.js";

export const LogSummary = ({ entries }) => {
  const { t } = useLanguage();
  const { toolIds, absences, absentMs, counts } = summariseLog(entries);
  const { wrongCode, ...marks } = counts;
  const tools = toolIds.map((id) => t(`tools.${id}`)).join(", ");
  const duration = formatDuration(absentMs);

  return (
    <View>
      <Text>
        {tools
          ? t("assessment.log.used", { tools })
          : t("assessment.log.empty")}
      </Text>
      <Finding count={absences}>
        {absences
          ? t("assessment.log.absences", { count: absences, duration })
          : t("assessment.log.noAbsences")}
      </Finding>
      <Finding count={wrongCode}>
        {t("assessment.log.wrongCodes", { amount: wrongCode })}
      </Finding>
      {Object.entries(marks)
        .filter(([, count]) => count > 0)
        .map(([type, count]) => (
          <Finding key={type} count={count}>
            {t(`assessment.log.${type}`)}: {count}×
          </Finding>
        ))}
    </View>
  );
};

const Finding = ({ count, children }) => (
  <Text variant={count ? "strong" : "body"} colour={count ? "error" : "text"}>
    {children}
  </Text>
);
