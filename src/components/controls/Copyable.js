import { useLanguage } from "../../language/useLanguage.js";
import { useCopy } from "./messages.js";
import { Touchable } from "./Touchable.js";

/** Maths that copies `getText()` on a tap. */
export const Copyable = ({ getText, ...props }) => {
  const { t } = useLanguage();
  const copy = useCopy();

  return (
    <Touchable
      isSymbolic
      command="controls.copy"
      actionName={`${t("controls.copy")}: ${props.label}`}
      accessibilityHint={t("maths.copy")}
      onPress={() => copy(getText())}
      {...props}
    />
  );
};
