// Charts of integer polynomials and their quotients, from their exact roots.
import { closedForm } from "../../algebra/closedForm.js";
import { degree, lead } from "../../algebra/integer/polynomial.js";
import { realRoots } from "../../algebra/integer/realRoots.js";
import { floatBracket, rootToNumber } from "../../algebra/integer/root.js";
import { toRationalFunction } from "../../algebra/rationalFunction.js";
import * as Integer from "../../numbers/integer.js";
import { giveUp, unlessStopped } from "../../outcome.js";
import { X } from "../build.js";
import { floatRoot } from "../reals/floatRoot.js";
import * as Interval from "../reals/interval.js";
import * as Real from "../reals/real.js";
import * as Point from "./point.js";
import { cutAt, uniform } from "./spans.js";

const STEPS_TO_MULTIPLY_OUT = 1500;
// Past these, it is cheaper to keep the factors as they were typed.
const MAX_DEGREE = 6;
const MAX_COEFFICIENT = 1000;

const isInFloats = (p) => p.every((c) => typeof c === "number");

const intervalOf = (root) => {
  const bracket = isInFloats(root.polynomial) && floatBracket(root);
  return (
    (bracket && floatRoot(root.polynomial, ...bracket)) ||
    Interval.around(rootToNumber(root))
  );
};

const pointOf = (root) => {
  const point = root.rational
    ? Real.fromRational(root.rational)
    : Real.fromInterval(intervalOf(root), () => closedForm(root) ?? giveUp());
  return Object.assign(point, { root, sources: [] });
};

/** The `zeros` of a polynomial that is not 0, and its `finalSign` right of them all. */
export const rootsOf = (polynomial, search) => {
  const key = polynomial.join();
  if (!search.roots.has(key))
    search.roots.set(key, {
      zeros: realRoots(polynomial).map(pointOf),
      finalSign: Integer.sign(lead(polynomial)),
    });
  return search.roots.get(key);
};

export const chartOfRoots = ({ zeros, finalSign }, span) => {
  const chart = cutAt(span, zeros);
  const beyond = zeros.filter((zero) => Point.compare(zero, span.to) >= 0);
  const flip = (sign, { root }) => (root.multiplicity % 2 ? -sign : sign);
  let sign = beyond.reduce(flip, finalSign);
  for (let i = chart.length - 1; i >= 0; i--) {
    chart[i].sign = sign;
    if (i > 0) sign = flip(sign, chart[i].from);
  }
  return chart;
};

const isSmall = (p) =>
  degree(p) <= 2 ||
  (degree(p) <= MAX_DEGREE &&
    p.every((c) => c < MAX_COEFFICIENT && c > -MAX_COEFFICIENT));

/** The chart of a small rational function on a span without poles, else undefined. */
export const rationalChart = (formula, span, search) => {
  const { numerator, denominator } =
    unlessStopped(
      () => toRationalFunction(formula, X.name),
      STEPS_TO_MULTIPLY_OUT,
    ) ?? {};
  if (!numerator || !isSmall(numerator) || !isInFloats(denominator))
    return undefined;
  if (numerator.length === 0) return uniform(span, 0);
  const sign =
    degree(denominator) > 0
      ? Interval.polynomial(denominator, Point.inside(span)).sign
      : 1;
  if (!sign) return undefined;
  const { zeros, finalSign } = rootsOf(numerator, search);
  return chartOfRoots({ zeros, finalSign: sign * finalSign }, span);
};
