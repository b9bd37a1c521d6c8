import * as Integer from "../numbers/integer.js";
import * as Rational from "../numbers/rational.js";
import * as Value from "../numbers/value.js";
import { giveUp } from "../outcome.js";
import * as Point from "../points/point.js";
import * as Real from "../points/real.js";
import { closedRoots } from "../polynomials/closedForm.js";
import { trim } from "../polynomials/polynomial.js";
import { compareRootTo } from "../polynomials/root.js";
import { rationalRatio, wholeProportion } from "../polynomials/values.js";
import { isNeverNegative } from "../symbolic/signs.js";
import * as Sparse from "../symbolic/sparse.js";
import { raised, writePolynomial } from "../symbolic/write.js";
import { isWave } from "../trees/shapes.js";
import { UNKNOWN } from "./pieces.js";

/** Hands `p` back to the search as a tree. */
export const zerosOfPolynomial = (search, ring, p) =>
  search.preimage(writePolynomial(ring, p), Value.ZERO);

/** The real roots of a polynomial with Values for coefficients. */
const polynomialPoints = (coefficients) => {
  const lead = coefficients[coefficients.length - 1];
  const whole = wholeProportion(
    coefficients.map((c) => rationalRatio(c, lead)),
  );
  return whole
    ? Point.rootsOf(whole)
    : (closedRoots(coefficients) ?? giveUp()).map(Point.exactly);
};

/** Whether kernel^stride never takes the value of this irrational root. */
const isOutOfReach = (kernel, stride, root) => {
  const isBelow = (whole) => compareRootTo(root, Rational.of(whole)) < 0;
  if (isWave(kernel) && (isBelow(-1) || !isBelow(1))) return true;
  return (stride % 2 === 0 || isNeverNegative(kernel)) && isBelow(0);
};

/** The zeros of a polynomial in one kernel, in which that kernel is the unknown. */
export const zerosInOneKernel = (search, ring, p) => {
  const [index] = Sparse.kernelsIn(p);
  const kernel = ring.kernels[index];
  const stride = p.reduce(
    (common, term) => Integer.gcd(common, Sparse.powerIn(term, index)),
    0,
  );
  const deflated = p.map(({ powers, coefficient }) => ({
    powers: trim(powers.map((power) => power / stride)),
    coefficient,
  }));
  const unknown = raised(kernel.expr, stride);
  return polynomialPoints(Sparse.coefficientsIn(deflated, index)).flatMap(
    (point) => {
      if (unknown.type === "variable") return [{ point }];
      const value = Real.exactOf(point);
      if (value) return search.preimage(unknown, value);
      return isOutOfReach(kernel, stride, point.root) ? [] : [UNKNOWN];
    },
  );
};
