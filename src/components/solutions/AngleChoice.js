import { useLanguage } from "../../language/useLanguage.js";
import { Choice } from "../controls/index.js";

export const ANGLES = ["rad", "deg"];

/** Whether the angle mode can change what one of these texts means. */
export const usesAngles = (texts) =>
  texts.some((text) => /sin|cos|tan|°/i.test(text));

/** Without `hasKeys` it leaves its shortcut keys to the tool. */
export const AngleChoice = ({ hasKeys = true, ...props }) => {
  const { t } = useLanguage();
  const options = ANGLES.map((value) => ({
    value,
    command: hasKeys ? `equations.angles.${value}` : undefined,
    label: t(`equations.angles.${value}`),
  }));
  return <Choice {...props} label={t("equations.angle")} options={options} />;
};
