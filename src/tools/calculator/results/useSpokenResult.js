import { useRef } from "react";
import { useSpokenAfterPause } from "../../../components/field/useSpokenAfterPause.js";
import { useLanguage } from "../../../language/useLanguage.js";
import { hasPiInDegrees } from "./angles.js";
import { namedValueOf } from "./NamedValue.js";
import { useLineView } from "./useLineView.js";

/** Speaks the line and its result once typing pauses. Returns `wasSpoken()`. */
export const useSpokenResult = (line, forms) => {
  const { t } = useLanguage();
  const view = useLineView();
  const spoken = useRef(null);
  const text =
    line.exact &&
    [
      view.speakEntered(line),
      view.speakOutcome(line, forms),
      ...line.used.map((result) =>
        t("calculator.where", { maths: namedValueOf(result, view).words }),
      ),
      ...(hasPiInDegrees(line.written) ? [t("calculator.piInDegrees")] : []),
    ].join(", ");
  useSpokenAfterPause(text, () => (spoken.current = text));

  return () => Boolean(text) && spoken.current === text;
};
