// { top, bottom }: two sparse polynomials. The bottom is nonzero wherever the
// expression that it came from is defined.
import { signOrGiveUp } from "../numbers/operations/arithmetic.js";
import * as Value from "../numbers/value.js";
import { fail } from "../outcome.js";
import { rationalRatio } from "../polynomials/values.js";
import * as Sparse from "./sparse.js";

export const fromPolynomial = (top) => ({ top, bottom: Sparse.ONE });

export const constant = (value) => fromPolynomial(Sparse.constant(value));

const ZERO = fromPolynomial(Sparse.ZERO);
export const ONE = fromPolynomial(Sparse.ONE);

export const isPolynomial = ({ bottom }) => bottom === Sparse.ONE;

export const asConstant = (f) =>
  isPolynomial(f) ? Sparse.asConstant(f.top) : undefined;

export const of = (top, bottom) => {
  if (bottom === Sparse.ONE) return { top, bottom };
  if (bottom.length === 0) fail("divisionByZero");
  if (top.length === 0) return ZERO;
  const common = Sparse.commonPowers([...bottom, ...top]);
  const [above, below] = [top, bottom].map((p) =>
    Sparse.withoutPowers(p, common),
  );
  const divisor = Sparse.asConstant(below);
  return divisor
    ? fromPolynomial(Sparse.scale(above, Value.divide(Value.ONE, divisor)))
    : { top: above, bottom: below };
};

export const add = (a, b) =>
  a.bottom === b.bottom || Sparse.equals(a.bottom, b.bottom)
    ? of(Sparse.add(a.top, b.top), a.bottom)
    : of(
        Sparse.add(
          Sparse.multiply(a.top, b.bottom),
          Sparse.multiply(b.top, a.bottom),
        ),
        Sparse.multiply(a.bottom, b.bottom),
      );

export const sum = (terms) =>
  terms.every(isPolynomial)
    ? fromPolynomial(Sparse.sum(terms.map(({ top }) => top)))
    : terms.reduce(add);

export const negate = ({ top, bottom }) => ({
  top: Sparse.negate(top),
  bottom,
});

export const subtract = (a, b) => add(a, negate(b));

export const multiply = (a, b) =>
  of(Sparse.multiply(a.top, b.top), Sparse.multiply(a.bottom, b.bottom));

export const product = (factors) => factors.reduce(multiply, ONE);

export const scale = (f, value) => of(Sparse.scale(f.top, value), f.bottom);

const invert = ({ top, bottom }) => of(bottom, top);

export const divide = (a, b) => multiply(a, invert(b));

export const power = (f, exponent) =>
  exponent < 0
    ? power(invert(f), -exponent)
    : of(Sparse.power(f.top, exponent), Sparse.power(f.bottom, exponent));

/** Opposite for f and −f, which are not zero. */
export const leadSign = ({ top, bottom }) =>
  signOrGiveUp(top[0].coefficient) * signOrGiveUp(bottom[0].coefficient);

const crossed = (a, b) => [
  Sparse.multiply(a.top, b.bottom),
  Sparse.multiply(b.top, a.bottom),
];

export const equals = (a, b) => Sparse.equals(...crossed(a, b));

/** The Rational `a / b`, if it is one. `b` is not zero. */
export const ratio = (a, b) => {
  const [left, right] = crossed(a, b);
  const lead = left[0]?.coefficient ?? Value.ZERO;
  const found = rationalRatio(lead, right[0].coefficient);
  if (!found || Value.isWrittenZero(lead)) return found;
  const scaled = Sparse.scale(right, Value.fromRational(found));
  return Sparse.equals(left, scaled) ? found : undefined;
};

/** `p` with each power of one kernel replaced by the fraction `replace(power)`. */
export const substitute = (p, index, replace) =>
  sum(
    Sparse.termsIn(p, index).map(({ power: times, coefficient }) =>
      multiply(fromPolynomial(coefficient), times ? replace(times) : ONE),
    ),
  );

/** Applies `change`, from polynomial to fraction, above and below the bar. */
export const mapParts = (f, change) =>
  isPolynomial(f) ? change(f.top) : divide(change(f.top), change(f.bottom));
