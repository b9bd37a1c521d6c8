// The methods of a school book. They only suggest: signs and domains are not
// tracked here, so the caller must check the result.
import * as Rational from "../../numbers/rational.js";
import { addProducts, multiplyOut } from "../../points/products/addProducts.js";
import { factorise } from "../../points/products/factorise.js";
import * as Product from "../../points/products/product.js";
import { writeProduct } from "../../points/products/write.js";
import { canonicalRing } from "../../symbolic/canonical.js";
import { applyRules } from "../../symbolic/relations.js";
import { toFraction } from "../../symbolic/ring.js";
import { linearise } from "../../symbolic/waves.js";
import { writeTerms } from "../../symbolic/write.js";
import { X, minus, opposite, over, plus, times } from "../../trees/build.js";
import { differentiate } from "../../trees/differentiate.js";
import { FUNCTIONS } from "../../trees/functions.js";
import { isConstant, isWave } from "../../trees/shapes.js";
import {
  ofGrowthAndWave,
  ofPowerOfLine,
  scaled,
  slopeOfLine,
} from "./lines.js";
import { partialFractionsOf } from "./partialFractions.js";
import { ofPowerOfQuadratic } from "./quadratics.js";
import { bySubstitution } from "./substitution.js";
import { byRatioOfWaves } from "./waveRatios.js";

const MAX_DEPTH = 7;
const MAX_MULTIPLIED_POWER = 12;

const isCount = ({ exponent }) =>
  Rational.isInteger(exponent) && exponent.numerator > 0;

const write = (powers) => writeProduct(Product.fromPowers(powers));

const partition = (powers, test) => [
  powers.filter(test),
  powers.filter((power) => !test(power)),
];

const termByTerm = (terms, integrate) => {
  const found = [];
  for (const term of terms) {
    found.push(integrate(term));
    if (found.includes(undefined)) return undefined;
  }
  return plus(...found);
};

const byPartialFractions = ({ powers }, integrate) => {
  const isSmall = powers.every(
    ({ base, exponent }) =>
      !base.terms || exponent.numerator <= MAX_MULTIPLIED_POWER,
  );
  const terms = isSmall && partialFractionsOf(write(powers));
  return terms ? termByTerm(terms, integrate) : undefined;
};

const byProductToSum = ({ powers }, integrate) => {
  const [waves, others] = partition(
    powers,
    (it) =>
      isWave(it.base.expr) && isCount(it) && slopeOfLine(it.base.expr.args[0]),
  );
  const count = waves.reduce(
    (sum, it) => sum + Number(it.exponent.numerator),
    0,
  );
  if (count < 2 || others.some(({ base }) => isWave(base.expr)))
    return undefined;
  const ring = canonicalRing([X.name]);
  const { top } = applyRules(ring, toFraction(ring, write(waves)), [linearise]);
  const terms = writeTerms(ring, top).map((it) => times(it, write(others)));
  return termByTerm(terms, integrate);
};

/** Terms that differ only in their power of x stay together where they can. */
const byMultiplyingOut = (product, integrate) => {
  const terms = multiplyOut(product);
  if (terms.length < 2) return undefined;
  const groups = Product.groupByRest(terms).map(({ members }) => members);
  const parts = groups.length > 1 ? groups.map(addProducts) : terms;
  return termByTerm(parts.map(writeProduct), integrate);
};

/** The factors that get simpler as a derivative, and the others. */
const partsOf = (product) => {
  const parts = partition(
    product.powers,
    (it) => FUNCTIONS[it.base.expr.type]?.hasAlgebraicSlope && isCount(it),
  );
  return parts[0].length > 0
    ? parts
    : partition(
        product.powers,
        (it) => it.base === Product.VARIABLE && isCount(it),
      );
};

const byParts = (product, integrate) => {
  const [first, others] = partsOf(product).map(write);
  const second = isConstant(first) ? undefined : integrate(others);
  const rest = second && integrate(times(differentiate(first, X.name), second));
  return rest && minus(times(first, second), rest);
};

const METHODS = [
  ofPowerOfLine,
  ofGrowthAndWave,
  ofPowerOfQuadratic,
  byPartialFractions,
  bySubstitution,
  byProductToSum,
  byMultiplyingOut,
  byRatioOfWaves,
  byParts,
];

/** The terms as typed, each with the constants that multiply them all. */
const typedTermsOf = (expr) => {
  const { type, args } = expr;
  if (isConstant(expr)) return [expr];
  if (type === "sum") return args.flatMap(typedTermsOf);
  if (type === "negate") return typedTermsOf(args[0]).map(opposite);
  if (type === "quotient" && isConstant(args[1]))
    return typedTermsOf(args[0]).map((term) => over(term, args[1]));
  if (type !== "product") return [expr];
  const [fixed, moving] = partition(args, isConstant);
  return moving.length > 1
    ? [expr]
    : typedTermsOf(moving[0]).map((term) => times(...fixed, term));
};

const ofProduct = ({ coefficient, powers }, integrate) => {
  if (powers.length === 0) return scaled(coefficient, X);
  for (const method of METHODS) {
    const found = method(Product.fromPowers(powers), integrate);
    if (found) return scaled(coefficient, found);
  }
  return undefined;
};

/** A likely antiderivative of a prepared, smooth formula, or undefined. */
export const suggestAntiderivative = (formula) => {
  const known = new Map();

  const ofTerm = (term, depth) => {
    const product = factorise(term);
    const key = Product.keyOfProduct(product);
    if (!known.has(key) && depth < MAX_DEPTH) {
      // A method that comes back to its own question gets no answer.
      known.set(key, undefined);
      known.set(
        key,
        ofProduct(product, (part) => ofSum(part, depth + 1)),
      );
    }
    return known.get(key);
  };

  const ofSum = (expr, depth) => {
    const terms = typedTermsOf(expr);
    const found =
      terms.length > 1 && termByTerm(terms, (term) => ofTerm(term, depth));
    return found || ofTerm(expr, depth);
  };

  return ofSum(formula, 0);
};
