import { evaluate, evaluateRational } from "../../engine/index.js";

export const hasDecimal = (text) => text.includes(".");

/**
 * The outcome of a number field's neutral text: a Rational, or with `isReal`
 * any real number as a tree. `check(exact)` may return a failure in its place.
 */
export const readNumber = (text, { check, isReal, angle } = {}) => {
  const read = isReal ? evaluate : evaluateRational;
  // Integrals are refused with derivatives, or an assessment could not bar them.
  const outcome = read(text, {
    language: "neutral",
    angle,
    allowDerivatives: false,
  });
  if (outcome.error === "notAllowed")
    return { error: "domain", reason: "integralInField" };
  return (outcome.exact && check?.(outcome.exact)) || outcome;
};

/**
 * Reads named `texts` with `read(text, name)`. Gives their `outcomes`, and once
 * none fails their `values`. Those in `optional` are left out while blank.
 */
export const readFields = (texts, read, optional = []) => {
  const entries = Object.entries(texts)
    .filter(([name, text]) => text.trim() || !optional.includes(name))
    .map(([name, text]) => [name, read(text, name)]);
  return {
    outcomes: Object.fromEntries(entries),
    values: entries.every(([, { exact }]) => exact)
      ? Object.fromEntries(entries.map(([name, { exact }]) => [name, exact]))
      : undefined,
    prefersDecimal: entries.some(
      ([name, outcome]) => outcome.prefersDecimal ?? hasDecimal(texts[name]),
    ),
  };
};
