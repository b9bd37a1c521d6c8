import { evaluateRational } from "../../../engine/index.js";
import { decimalText } from "../figures/toExpr.js";
import { toStored } from "../storedNumber.js";

/** Typed text as `{ value }`, the engine's failure, or a `problem` of its own. */
export const readCell = (text) => {
  if (text.trim() === "") return { value: null };
  const outcome = evaluateRational(text, { language: "neutral" });
  if (outcome.reason === "notRational") return { problem: "notDecimal" };
  if (!outcome.exact) return outcome;
  const decimal = decimalText(outcome.exact);
  return decimal === undefined ? { problem: "notDecimal" } : toStored(decimal);
};
