import { signOrGiveUp } from "../numbers/operations/arithmetic.js";
import * as Value from "../numbers/value.js";
import { fromRationals } from "../polynomials/polynomial.js";
import { realRoots } from "../polynomials/realRoots.js";
import * as Sparse from "./sparse.js";

const MAX_SEARCHED_DEGREE = 12;

export const isNeverNegative = ({ type, index }) =>
  type === "exponential" ||
  type === "abs" ||
  (type === "root" && index % 2 === 0);

const everyKernel = ({ kernels }, { powers }, test) =>
  powers.every((power, i) => power === 0 || test(kernels[i], power));

/** 1 or −1 if every term stays on that side of zero, zero included. */
export const termwiseSign = (ring, p) => {
  const sign = signOrGiveUp(p[0].coefficient);
  const keepsSign = (term) =>
    everyKernel(
      ring,
      term,
      (kernel, power) => power % 2 === 0 || isNeverNegative(kernel),
    ) && signOrGiveUp(term.coefficient) === sign;
  return p.every(keepsSign) ? sign : undefined;
};

/** Whether the terms alone show that `p` is never zero. */
export const isPlainlyNonZero = (ring, p) =>
  p.some((term) =>
    everyKernel(ring, term, ({ type }) => type === "exponential"),
  ) && Boolean(termwiseSign(ring, p));

/** Whether `p` is in one kernel and has no real root in it. */
export const hasNoRealRoot = (p) => {
  const [index, ...others] = Sparse.kernelsIn(p);
  const degree = Sparse.degreeIn(p, index);
  if (others.length || degree % 2 || degree > MAX_SEARCHED_DEGREE) return false;
  const rationals = Sparse.coefficientsIn(p, index).map(Value.asRational);
  return (
    !rationals.includes(undefined) &&
    realRoots(fromRationals(rationals)).length === 0
  );
};
