import { useMemo } from "react";
import { toText } from "../../engine/index.js";
import { decimalOf } from "../../language/decimals.js";
import { explain } from "../../language/explain.js";
import { speak } from "../../language/speech/speak.js";
import { useLanguage } from "../../language/useLanguage.js";
import { USUAL_DIGITS } from "./formsOf.js";

/** Printing, speech, decimals and messages in the user's language. */
export const useMaths = (angle) => {
  const { t, language } = useLanguage();
  return useMemo(() => {
    const print = (expr) => toText(expr, { language, angle });
    return {
      print,
      speak: (expr, prefix) => speak(expr, { language, angle, prefix }),
      /** `{ text, expr, isExact }`, or null if the digits are uncertain. */
      decimal: (expr, digits = USUAL_DIGITS) => {
        const decimal = decimalOf(expr, digits);
        return decimal && { ...decimal, text: print(decimal.expr) };
      },
      explain: (failure) => explain(failure, t),
    };
  }, [t, language, angle]);
};
