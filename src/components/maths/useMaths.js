import { useMemo } from "react";
import { toText } from "../../engine/index.js";
import { decimalOf } from "../../language/decimals.js";
import { explain } from "../../language/explain.js";
import { roundingOf } from "../../language/numberFormat.js";
import { speak } from "../../language/speech/speak.js";
import { useLanguage } from "../../language/useLanguage.js";
import { formsOf } from "./formsOf.js";
import { useNumberFormat } from "./useNumberFormat.js";

/** Printing, speech, decimals and messages in the user's language and number format. */
export const useMaths = (angle) => {
  const { t, language } = useLanguage();
  const [format] = useNumberFormat();
  return useMemo(() => {
    const print = (expr, unit = angle) =>
      toText(expr, { language, angle: unit });
    return {
      print,
      speak: (expr, prefix, unit = angle) =>
        speak(expr, { language, angle: unit, prefix }),
      /** `{ text, expr, isExact }`, or null if the digits are uncertain. */
      decimal: (expr, digits = roundingOf(format)) => {
        const decimal = decimalOf(expr, digits);
        return decimal && { ...decimal, text: print(decimal.expr) };
      },
      format,
      /** The forms that a result is shown in, the main one first. */
      formsOf: (outcome) => formsOf(outcome, t("maths.exactly"), format),
      explain: (failure) => explain(failure, t),
    };
  }, [t, language, angle, format]);
};
