import { evaluate, resolve } from "../../engine/index.js";
import { reusableValue, startsAsDecimal } from "./forms.js";

const ANSWER = "Ans";

// A typed minus starts a negative number, ²log is a Dutch logarithm and ³√ a root.
const CONTINUES = /^\s*([+*×·/÷:^ˆ!%]|[⁻⁰¹²³⁴-⁹]+(?![⁰¹²³⁴-⁹]|\s*[l√]))/i;
const ANSWERS = /ans/gi;
const LONE_ANSWER = /(^|[^a-z])ans/i;

/** Whether a key on an empty line goes on from the last result. The pad has (−) for a sign. */
export const continuesAnswer = ({ id, text = "" }) =>
  id === "minus" || CONTINUES.test(text);

const shift = ({ start, end }, by) => ({
  start: Math.max(0, start - by),
  end: Math.max(1, end - by),
});

/**
 * Reads and evaluates the input line. `values` are the long values that it
 * names, and `last` is the last line with a result, if any.
 * `expression` is how the line was read, and is missing if it could not be.
 */
export const workOut = ({ text, angle, values, last }) => {
  const lead = last && CONTINUES.test(text) ? ANSWER : "";
  const input = lead + text.replace(/=\s*$/, "");
  const spellings = input.match(ANSWERS) ?? [];
  const usesAnswer = spellings.length > 0;
  const answer = last && usesAnswer && reusableValue(last);
  const answers =
    answer && Object.fromEntries(spellings.map((name) => [name, answer]));
  const options = {
    language: "neutral",
    angle,
    scope: { ...values, ...answers },
  };

  const read = resolve(input, { ...options, variables: [] });
  const expression = read.exact;
  const outcome = expression ? evaluate(input, options) : read;
  if (outcome.exact) {
    const isDecimal =
      (usesAnswer && last?.isDecimal) || startsAsDecimal(expression, outcome);
    return { expression, exact: outcome.exact, isDecimal };
  }
  if (!last && LONE_ANSWER.test(input))
    return { failure: { error: "domain", reason: "noAnswerYet" } };
  const position = outcome.position && shift(outcome.position, lead.length);
  return { expression, failure: { ...outcome, position } };
};
