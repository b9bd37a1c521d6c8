import { useMemo } from "react";
import { useMaths } from "../../../components/maths/useMaths.js";
import { Expr, toText } from "../../../engine/index.js";
import { speak } from "../../../language/speech/speak.js";
import { useLanguage } from "../../../language/useLanguage.js";
import { usePreference } from "../../../state/settings.js";
import { hasUnnamedUnit } from "./angles.js";
import { abridge, shownForms } from "./forms.js";

const OWN_REASONS = ["noAnswerYet", "reservedLetter"];

export const useDecimalFirst = () => usePreference("decimalFirst", false);
export const useMixedNumbers = () => usePreference("mixedNumbers", false);

/** A line as it was entered, with the letter that it stores to. */
export const enteredTree = ({ written, letter }) =>
  letter ? Expr.node("equation", Expr.variable(letter), written) : written;

/** How the calculator's lines are shown and spoken, by the pupil's switches. */
export const useLineView = () => {
  const { t, language } = useLanguage();
  const maths = useMaths();
  const [isDecimalFirst] = useDecimalFirst();
  const [isMixed] = useMixedNumbers();

  return useMemo(() => {
    const formsOf = (line) =>
      line.exact ? shownForms(line, { ...maths, isDecimalFirst, isMixed }) : [];

    const speakTree = (expr, { angle, prefix }) => {
      const text = toText(expr, { language, angle });
      return abridge(text)
        ? t("calculator.tooLongToSpeak", { count: text.length })
        : speak(expr, { language, angle, prefix });
    };

    const speakEntered = (line) => {
      const { written, angle } = line;
      const words = speakTree(enteredTree(line), { angle });
      return hasUnnamedUnit(written)
        ? t(`calculator.inUnit.${angle}`, { words })
        : words;
    };

    const explain = (failure) =>
      OWN_REASONS.includes(failure.reason)
        ? t(`calculator.${failure.reason}`, failure)
        : maths.explain(failure);

    const speakOutcome = (line, forms = formsOf(line)) =>
      line.failure
        ? explain(line.failure)
        : forms
            .map(({ expr, prefix }) => speakTree(expr, { ...line, prefix }))
            .join(", ");

    const speakLine = (line) => `${speakEntered(line)}, ${speakOutcome(line)}`;

    return { formsOf, speakTree, speakEntered, speakOutcome, speakLine };
  }, [t, language, maths, isDecimalFirst, isMixed]);
};
