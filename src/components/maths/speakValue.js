import { Expr } from "../../engine/index.js";

/** A result's `forms` in words, after the letter `name` if it has one. */
export const speakValue = ({ name, forms }, { t, speak }) => {
  const spoken = forms.map(({ expr, prefix, angle }, i) =>
    speak(
      expr,
      name && i === 0 && prefix === "≈" ? t("speech.isApproximately") : prefix,
      angle,
    ),
  );
  return [name && speak(Expr.variable(name)), spoken.join(", ")]
    .filter(Boolean)
    .join(" ");
};
