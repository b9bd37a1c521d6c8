// Tables of integer polynomials and their quotients, from their exact roots.
import * as Integer from "../numbers/integer.js";
import { unlessStopped } from "../outcome.js";
import * as Interval from "../points/interval.js";
import * as Point from "../points/point.js";
import { degree, isInFloats, lead } from "../polynomials/polynomial.js";
import { toRationalFunction } from "../polynomials/rationalFunction.js";
import { X } from "../trees/build.js";
import { cutAt, uniform } from "./spans.js";

const STEPS_TO_MULTIPLY_OUT = 1500;
// Past these, it is cheaper to keep the factors as they were typed.
const MAX_DEGREE = 6;
const MAX_COEFFICIENT = 1000;

/** The `zeros` of a polynomial that is not 0, and its `finalSign` right of them all. */
export const rootsOf = (polynomial, search) => {
  const key = polynomial.join();
  if (!search.roots.has(key))
    search.roots.set(key, {
      zeros: Point.rootsOf(polynomial),
      finalSign: Integer.sign(lead(polynomial)),
    });
  return search.roots.get(key);
};

export const tableOfRoots = ({ zeros, finalSign }, span) => {
  const table = cutAt(span, zeros);
  const beyond = zeros.filter((zero) => Point.compare(zero, span.to) >= 0);
  const flip = (sign, { root }) => (root.multiplicity % 2 ? -sign : sign);
  let sign = beyond.reduce(flip, finalSign);
  for (let i = table.length - 1; i >= 0; i--) {
    table[i].sign = sign;
    if (i > 0) sign = flip(sign, table[i].from);
  }
  return table;
};

const isSmall = (p) =>
  degree(p) <= 2 ||
  (degree(p) <= MAX_DEGREE &&
    p.every((c) => c < MAX_COEFFICIENT && c > -MAX_COEFFICIENT));

/** The table of a small rational function on a span without poles, else undefined. */
export const rationalTable = (formula, span, search) => {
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
  return tableOfRoots({ zeros, finalSign: sign * finalSign }, span);
};
