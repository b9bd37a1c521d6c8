import { TOOLS } from "../catalogue.js";

export const toolTitle = (toolId, t) => {
  const name = t(`tools.${toolId}`);
  const { isBeta } = TOOLS.find(({ id }) => id === toolId);
  return isBeta ? `${name} (${t("app.beta")})` : name;
};
