import { useLanguage } from "../../language/useLanguage.js";
import { Choice } from "../controls/index.js";
import { ANGLES } from "./angles.js";

/** With a `command` of its own, it leaves R and D to the tool. */
export const AngleChoice = ({ command, ...props }) => {
  const { t } = useLanguage();
  const options = ANGLES.map((value) => ({
    value,
    command: command ? undefined : `maths.angles.${value}`,
    label: t(`maths.angles.${value}`),
  }));
  return (
    <Choice
      {...props}
      command={command}
      label={t("maths.angle")}
      options={options}
    />
  );
};
