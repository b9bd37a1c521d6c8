import { useTranslation } from "react-i18next";
import { Text } from "../../components/controls/index.js";

export const Rules = ({ profile: { allowedToolIds, derivativesAllowed } }) => {
  const { t } = useTranslation();
  const tools = allowedToolIds.map((id) => t(`tools.${id}`)).join(", ");

  return (
    <Text>
      {t("assessment.rules", { tools })}{" "}
      {t(`assessment.derivatives${derivativesAllowed ? "On" : "Off"}`)}
    </Text>
  );
};
