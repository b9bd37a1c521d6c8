import { Text } from "../../components/controls/index.js";
import { useLanguage } from "../../language/useLanguage.js";

export const Rules = ({ profile: { allowedToolIds, derivativesAllowed } }) => {
  const { t } = useLanguage();
  const tools = allowedToolIds.map((id) => t(`tools.${id}`)).join(", ");

  return (
    <Text>
      {t("assessment.rules", { tools })}{" "}
      {t(`assessment.derivatives${derivativesAllowed ? "On" : "Off"}`)}
    </Text>
  );
};
