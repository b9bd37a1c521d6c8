import * as Integer from "../../numbers/integer.js";
import * as Rational from "../../numbers/rational.js";
import * as Value from "../../numbers/value.js";
import { spend } from "../../outcome.js";
import * as Product from "./product.js";
import { writeTerms } from "./write.js";

const MAX_EXPANDED_POWER = Rational.of(12);

const lesser = (a, b) => (Rational.compare(a, b) <= 0 ? a : b);
const degreeOf = (term) => Product.exponentOf(term, Product.VARIABLE);

/** Adds like terms, and sorts by falling power of x with the constant last. */
export const collect = (products) => {
  spend(5 * products.length);
  const terms = new Map();
  for (const { coefficient, powers } of products) {
    const key = Product.keyOfPowers(powers);
    const earlier = terms.get(key)?.coefficient;
    const total = earlier ? Value.add(earlier, coefficient) : coefficient;
    terms.set(key, { coefficient: total, powers, key });
  }
  return [...terms.values()]
    .filter(({ coefficient }) => Value.decideSign(coefficient) !== 0)
    .sort(
      (a, b) =>
        Rational.compare(degreeOf(b), degreeOf(a)) || (a.key < b.key ? 1 : -1),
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

/** What to divide by so that multiples of one sum get the same terms. */
const contentOf = (terms) => {
  const rationals = terms
    .map(({ coefficient }) => Value.asRational(coefficient))
    .filter(Boolean);
  const size = Rational.of(
    rationals.reduce((a, b) => Integer.gcd(a, b.numerator), 0) || 1,
    rationals.reduce((a, b) => Integer.lcm(a, b.denominator), 1),
  );
  const isNegative = Value.decideSign(terms[0].coefficient) < 0;
  return isNegative ? Rational.negate(size) : size;
};

const asBase = (loose) => {
  const content = contentOf(loose);
  const inverse = Product.constant(
    Value.fromRational(Rational.invert(content)),
  );
  const terms = loose.map((term) => Product.multiply(term, inverse));
  const key = `(${terms.map(Product.keyOfProduct).join(" + ")})`;
  spend(key.length / 8);
  const base = { key, expr: writeTerms(terms), terms };
  return {
    ...Product.fromBase(base),
    coefficient: Value.fromRational(content),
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
