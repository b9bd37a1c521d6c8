import { useLanguage } from "../../language/useLanguage.js";

/** A control without a `label` is named by its `command`. */
export const useLabelOf = () => {
  const { t } = useLanguage();
  return ({ label, command }) => label ?? t(command);
};
