import { useMaths } from "../../components/maths/useMaths.js";
import { useLanguage } from "../../language/useLanguage.js";
import { abridge, shownForm } from "./forms.js";

/** The calculator's lines in words. */
export const useSpeech = (angle) => {
  const { t } = useLanguage();
  const maths = useMaths(angle);

  const ofTree = (expr, prefix) => {
    const text = maths.print(expr);
    return abridge(text)
      ? t("calculator.tooLongToSpeak", { count: text.length })
      : maths.speak(expr, prefix);
  };

  const ofOutcome = (line) => {
    if (line.failure?.reason === "noAnswerYet")
      return t("calculator.noAnswerYet");
    if (line.failure) return maths.explain(line.failure);
    const { expr, prefix } = shownForm(line);
    return ofTree(expr, prefix);
  };

  const ofLine = (line) => `${ofTree(line.expression)}, ${ofOutcome(line)}`;

  return { ofTree, ofOutcome, ofLine };
};
