import { commonMeasure } from "../../numbers/canonical/quotient.js";
import { scale } from "../../numbers/canonical/terms.js";
import { signOrGiveUp } from "../../numbers/operations/arithmetic.js";
import * as Rational from "../../numbers/rational.js";
import * as Value from "../../numbers/value.js";
import { spend } from "../../outcome.js";
import * as Product from "./product.js";
import { writeGrouped } from "./write.js";

const MAX_EXPANDED_POWER = Rational.of(12);

const lesser = (a, b) => (Rational.compare(a, b) <= 0 ? a : b);

/** Adds like terms, and sorts by falling power of x with the constant last. */
export const collect = (products) => {
  spend(5 * products.length);
  const terms = new Map();
  for (const { coefficient, powers } of products) {
    const key = Product.keyOfPowers(powers);
    const earlier = terms.get(key)?.coefficient;
    const total = earlier ? Value.add(earlier, coefficient) : coefficient;
    terms.set(key, {
      coefficient: total,
      powers,
      key,
      isSum: Boolean(earlier),
    });
  }
  return [...terms.values()]
    .filter(({ coefficient, isSum }) =>
      isSum
        ? Value.decideSign(coefficient) !== 0
        : !Value.isWrittenZero(coefficient),
    )
    .sort(
      (a, b) =>
        Rational.compare(Product.degreeOf(b), Product.degreeOf(a)) ||
        (a.key < b.key ? 1 : -1),
    );
};

const canExpand = ({ base, exponent }) =>
  base.terms &&
  Rational.compare(exponent, Rational.ONE) >= 0 &&
  Rational.compare(exponent, MAX_EXPANDED_POWER) <= 0;

/** The terms of a product once its whole powers of sums are multiplied out. */
export const multiplyOut = (product) => {
  let terms = [product];
  for (const { base, exponent } of product.powers.filter(canExpand)) {
    const inverse = Product.fromBase(base, Rational.of(-1));
    const shares = base.terms.map((term) => Product.multiply(term, inverse));
    for (let left = Rational.floor(exponent).numerator; left > 0; left--)
      terms = collect(
        terms.flatMap((term) =>
          shares.map((share) => Product.multiply(term, share)),
        ),
      );
  }
  return terms;
};

const divideTerms = (terms, divisor) => {
  const ratio = Value.asRational(divisor);
  if (ratio && Rational.isOne(ratio)) return terms;
  return terms.map(({ coefficient, powers }) => ({
    coefficient: ratio
      ? scale(coefficient, Rational.invert(ratio))
      : Value.divide(coefficient, divisor),
    powers,
  }));
};

const rationalsIn = (terms) =>
  terms.map(({ coefficient }) => Value.asRational(coefficient));

/** What to divide by so that multiples of one sum get the same terms. */
const contentOf = (terms) => {
  const first = terms[0].coefficient;
  const sign = signOrGiveUp(first);
  const ratios = Value.asRational(first)
    ? []
    : rationalsIn(divideTerms(terms, first));
  const isCommon = ratios.length > 0 && ratios.every(Boolean);
  const rationals = isCommon ? ratios : rationalsIn(terms).filter(Boolean);
  const unit = isCommon ? first : Value.fromRational(Rational.of(sign));
  return Value.multiply(unit, Value.fromRational(commonMeasure(rationals)));
};

const asBase = (loose) => {
  const content = contentOf(loose);
  const terms = divideTerms(loose, content);
  const key = `(${terms.map(Product.keyOfProduct).join(" + ")})`;
  spend(key.length / 8);
  const base = { key, expr: writeGrouped(terms), terms };
  return {
    ...Product.fromBase(base),
    coefficient: content,
  };
};

/** A sum as one product: common factors and all denominators come out, the rest is multiplied out. */
export const addProducts = (products) => {
  const terms = collect(products);
  if (terms.length <= 1) return terms[0] ?? Product.ZERO;
  const common = terms
    .map(({ powers }) => powers)
    .reduce((a, b) => Product.joinPowers(a, b, lesser));
  const rest = terms.map(({ coefficient, powers }) => ({
    coefficient,
    powers: Product.joinPowers(powers, common, Rational.subtract),
  }));
  return Product.multiply(
    Product.fromPowers(common),
    rest.some(({ powers }) => powers.some(canExpand))
      ? addProducts(rest.flatMap(multiplyOut))
      : asBase(common.length > 0 ? collect(rest) : rest),
  );
};
