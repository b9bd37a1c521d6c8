import { useTranslation } from "react-i18next";
import { Choice } from "../controls/index.js";

export const ANGLES = ["rad", "deg"];

/** Whether the angle mode can change what one of these texts means. */
export const usesAngles = (texts) =>
  texts.some((text) => /sin|cos|tan|°/i.test(text));

export const AngleChoice = (props) => {
  const { t } = useTranslation();
  const options = ANGLES.map((value) => ({
    value,
    command: `equations.angles.${value}`,
    label: t(`equations.angles.${value}`),
  }));
  return <Choice {...props} label={t("equations.angle")} options={options} />;
};
