import { readNumber } from "../../../components/answers/readNumber.js";
import { refuse } from "../../../components/answers/refuse.js";
import { evaluateRational, Expr, Rational } from "../../../engine/index.js";

const LARGEST_DENOMINATOR = 1e15;

const check = (value) => {
  if (Rational.sign(value) < 0 || Rational.compare(value, Rational.ONE) > 0)
    return refuse("counting.problems.notAProbability");
  if (value.denominator > LARGEST_DENOMINATOR)
    return refuse("counting.problems.tooPrecise");
};

export const readProbability = (text) => readNumber(text, { check });

const isTyped = ({ branches }, pattern) =>
  branches.some(
    (branch) => pattern.test(branch.probability) || isTyped(branch, pattern),
  );

export const hasDecimals = (tree) => isTyped(tree, /[.%]/);

/**
 * Gives `{}` for a tree without probabilities, `{ probabilityOf }` for a path,
 * or the first `fault`: its `place`, and the `sum` there if that is known.
 */
export const weighTree = (tree) => {
  if (!isTyped(tree, /\S/)) return {};
  const values = new Map();
  const valueOf = ({ probability }) => {
    if (!values.has(probability)) {
      values.set(probability, readProbability(probability).exact);
    }
    return values.get(probability);
  };

  const findFault = ({ branches }, place) => {
    if (branches.length === 0) return undefined;
    if (!branches.every(valueOf)) return { place };
    const sum = branches.map(valueOf).reduce(Rational.add);
    if (!Rational.isOne(sum)) return { place, sum };
    return branches.reduce(
      (fault, branch, index) => fault ?? findFault(branch, [...place, index]),
      undefined,
    );
  };
  const fault = findFault(tree, []);
  if (fault) return { fault };
  return {
    probabilityOf: ({ branches }) =>
      branches.map(valueOf).reduce(Rational.multiply),
  };
};

/** An outcome, since a sum of many different fractions can grow too large. */
export const sumOf = (probabilities) => {
  const outcome = evaluateRational(
    Expr.sum(probabilities.map(Rational.toExpr)),
  );
  return outcome.exact ? { exact: Rational.toExpr(outcome.exact) } : outcome;
};
