import { Text } from "../../components/controls/index.js";
import { i18n } from "../../language/i18n.js";

export const describeRules = ({ allowedToolIds, derivativesAllowed }) => {
  const tools = allowedToolIds.map((id) => i18n.t(`tools.${id}`)).join(", ");
  return [
    i18n.t(tools ? "assessment.rules" : "assessment.noTools", { tools }),
    i18n.t(`assessment.derivatives${derivativesAllowed ? "On" : "Off"}`),
  ].join(" ");
};

export const Rules = ({ profile }) => <Text>{describeRules(profile)}</Text>;
