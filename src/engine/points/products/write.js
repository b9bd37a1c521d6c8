import { ONE, negate } from "../../expr.js";
import * as Rational from "../../numbers/rational.js";
import * as Value from "../../numbers/value.js";
import { over, plus, raised, times } from "../../trees/build.js";
import * as Product from "./product.js";

const rankOf = ({ base, exponent }) => {
  if (!Rational.isInteger(exponent) && !base.exponential) return 2;
  return base === Product.VARIABLE ? 0 : base.terms ? 1 : 3;
};

const writePower = ({ base, exponent }) => {
  if (!base.exponential) return raised(base.expr, Rational.toExpr(exponent));
  const [radix, argument] = base.exponential;
  const coefficient = Value.fromRational(exponent);
  return raised(radix, writeProduct({ ...argument, coefficient }));
};

const isBelowLine = ({ base, exponent }) =>
  !base.exponential && Rational.sign(exponent) < 0;

const isNegative = ({ coefficient }) =>
  Value.toExpr(coefficient).type === "negate";

const isDifference = ({ base, exponent }) =>
  Rational.isOne(exponent) &&
  base.terms?.length === 2 &&
  isNegative(base.terms[1]);

/** −(x − 1) reads better as 1 − x. */
const withoutMinus = (product) => {
  const power = isNegative(product) && product.powers.find(isDifference);
  if (!power) return product;
  const expr = writeTerms(power.base.terms.map(Product.negate));
  const turned = { ...power, base: { ...power.base, expr } };
  return {
    coefficient: Value.negate(product.coefficient),
    powers: product.powers.map((it) => (it === power ? turned : it)),
  };
};

/** A prepared tree, ordered as a textbook would: −3x(x+1)√x·sin(x)/(2x²). */
export const writeProduct = (product) => {
  const { coefficient, powers } = withoutMinus(product);
  const written = Value.toExpr(coefficient);
  const size = written.type === "negate" ? written.args[0] : written;
  const [top, bottom] = size.type === "quotient" ? size.args : [size, ONE];
  const ordered = [...powers].reverse().sort((a, b) => rankOf(a) - rankOf(b));
  const above = ordered.filter((it) => !isBelowLine(it)).map(writePower);
  const below = ordered
    .filter(isBelowLine)
    .map((it) => writePower({ ...it, exponent: Rational.negate(it.exponent) }));
  const fraction = over(times(top, ...above), times(bottom, ...below));
  return size === written ? fraction : negate(fraction);
};

export const writeTerms = (terms) => {
  const isTurned =
    terms.length === 2 && isNegative(terms[0]) && !isNegative(terms[1]);
  return plus(...(isTurned ? [terms[1], terms[0]] : terms).map(writeProduct));
};

const writeGroup = ({ rest, members }) => {
  if (rest.length === 0 || members.length === 1) return writeTerms(members);
  const polynomial = members.map(({ coefficient, powers }) => ({
    coefficient,
    powers: powers.filter(({ base }) => base === Product.VARIABLE),
  }));
  return times(writeTerms(polynomial), writeProduct(Product.fromPowers(rest)));
};

/** (x²−2)sin(x) rather than x²sin(x)−2sin(x), so that each polynomial is a part of its own. */
export const writeGrouped = (terms) =>
  plus(...Product.groupByRest(terms).map(writeGroup));
