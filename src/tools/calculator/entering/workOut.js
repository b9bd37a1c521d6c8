import { ANSWER, CONTINUES } from "../../../components/field/line.js";
import {
  Expr,
  parse,
  resolve,
  runToEnd,
  searchValue,
} from "../../../engine/index.js";
import { reusableValue } from "../results/forms.js";

const ANSWERS = /ans/gi;
const LONE_ANSWER = /(^|[^a-z])ans/i;
const STORES = /^\s*([a-zA-Z])\s*=/;
// With a value of their own, 2E+1 and 3e would change their meaning unseen.
const RESERVED_LETTERS = ["e", "E"];

/**
 * Whether a key on an empty line goes on from the last result. The pad has (−)
 * for a sign, and a/b opens an empty fraction.
 */
export const continuesAnswer = ({ id, text = "" }) =>
  id === "minus" || (id !== "fraction" && CONTINUES.test(text));

const shift = ({ start, end }, by) => ({
  start: Math.max(0, start + by),
  end: Math.max(1, end + by),
});

const mapValues = (object, change) =>
  Object.fromEntries(
    Object.entries(object).map(([name, value]) => [name, change(value)]),
  );

/** The results that a line can name: stored letters, and Ans as `input` spells it. */
const namedResults = (input, letters, last) => {
  const spellings = (last && input.match(ANSWERS)) || [];
  const answers = spellings.map((name) => [name, last]);
  return { ...letters, ...Object.fromEntries(answers) };
};

function* calculate(
  input,
  { angle, values, letters = {}, last, allowDerivatives },
) {
  const named = namedResults(input, letters, last);
  const scope = { ...values, ...mapValues(named, reusableValue) };
  const options = { language: "neutral", angle, scope, allowDerivatives };
  const read = resolve(input, { ...options, variables: [] });
  const expression = read.exact;
  if (!expression)
    return !last && LONE_ANSWER.test(input)
      ? { failure: { error: "domain", reason: "noAnswerYet" } }
      : { failure: read };

  const written = Expr.substitute(parse(input, options).exact, values);
  const used = Expr.variablesOf(written).map((name) => ({
    ...named[name],
    name,
  }));
  const line = { expression, written, used, angle };
  const outcome = yield* searchValue(input, options);
  if (!outcome.exact) return { ...line, failure: outcome };
  const isDecimal =
    Boolean(outcome.prefersDecimal) ||
    expression.type === "round" ||
    used.some((result) => result.isDecimal);
  return { ...line, exact: outcome.exact, isDecimal };
}

/**
 * Reads and evaluates the input line, in steps. `values` are the long values that it
 * names, `letters` the stored results and `last` the last line with a result.
 *
 * Unless the line could not be read, the result has `written`, the line as it
 * was entered; `used`, the results that it names; and `expression`, which has
 * those filled in. `letter` is where `v=…` stores the result.
 */
export function* searchLine({ text, ...context }) {
  if (!text.trim()) return {};
  const [head = "", letter] = text.match(STORES) ?? [];
  if (RESERVED_LETTERS.includes(letter)) {
    const position = { start: 0, end: head.length - 1 };
    const reason = "reservedLetter";
    return { failure: { error: "syntax", reason, name: letter, position } };
  }
  const body = text.slice(head.length).replace(/=\s*$/, "");
  if (letter && !body.trim())
    return {
      failure: { error: "syntax", reason: "unfinished", isUnfinished: true },
    };

  const lead = !letter && context.last && CONTINUES.test(body) ? ANSWER : "";
  const { failure, ...line } = yield* calculate(lead + body, context);
  if (!failure) return { ...line, letter };
  return {
    ...line,
    letter,
    failure: {
      ...failure,
      position:
        failure.position && shift(failure.position, head.length - lead.length),
      readings: failure.readings?.map((reading) => head + reading),
    },
  };
}

/** The same at once. */
export const workOut = (request) => runToEnd(searchLine(request));

export const usesAnswer = ({ written }) =>
  Boolean(written) &&
  Expr.variablesOf(written).some((name) => name.match(ANSWERS));
