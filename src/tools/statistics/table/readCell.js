import { readNumber } from "../../../components/answers/readNumber.js";
import { decimalText } from "../../../components/answers/writeOut.js";
import { problem } from "../problem.js";
import { toStored } from "../storedNumber.js";

/** Typed text as `{ value }`, which is null when blank, or a failure. */
export const readCell = (text) => {
  if (text.trim() === "") return { value: null };
  const outcome = readNumber(text);
  if (!outcome.exact && outcome.reason !== "notRational") return outcome;
  const decimal = outcome.exact && decimalText(outcome.exact);
  const stored = decimal ? toStored(decimal) : { problem: "notDecimal" };
  return stored.problem ? problem(stored.problem) : stored;
};
