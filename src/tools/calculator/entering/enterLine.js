import { addEntries, lastResultOf, toEntry } from "../roll/roll.js";
import { EMPTY_LINE } from "../work.js";
import { usesAnswer, workOut } from "./workOut.js";

/** The newest line once more, if it was a step that went on from Ans. */
const repeatedStep = ({ roll, angle, letters }, allowDerivatives) => {
  const newest = roll.at(-1);
  if (!newest || newest.error || !usesAnswer(newest)) return undefined;
  const { input: text, values = {} } = newest;
  const last = lastResultOf(roll);
  const line = workOut({
    text,
    angle,
    values,
    letters,
    last,
    allowDerivatives,
  });
  return { ...line, input: text, values };
};

/**
 * What Enter does with `line`, the worked-out text of `work`: the `changes` to
 * the work and the `result`. Undefined if there is nothing to enter.
 */
export const enterLine = ({ work, line, allowDerivatives, id }) => {
  const { text, values, letters, roll } = work;
  const result = text.trim()
    ? {
        ...line,
        input: text,
        values,
        isDecimal: Boolean(line.isDecimal || work.isDecimal),
      }
    : repeatedStep(work, allowDerivatives);
  if (!result) return undefined;
  const { input, expression, letter, exact, isDecimal } = result;

  const newest = roll.at(-1);
  const isSameFailure = !exact && newest?.error && newest.input === input;
  if (!expression || isSameFailure) return { changes: {}, result };

  const changes = {
    roll: addEntries(roll, [toEntry({ ...result, id })]),
    // A line that fails stays in the field, to be mended.
    ...(exact && EMPTY_LINE),
    ...(exact &&
      letter && { letters: { ...letters, [letter]: { exact, isDecimal } } }),
  };
  return { changes, result };
};
