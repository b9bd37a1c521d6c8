// Encloses the values of a base while x stays in an interval. The polynomial
// parts of a sum are taken around the interval's middle, which overshoots far
// less than adding up their terms.
import * as Rational from "../numbers/rational.js";
import { giveUp, spend } from "../outcome.js";
import * as Interval from "./interval.js";
import { factorise } from "./products/factorise.js";
import * as Product from "./products/product.js";
import * as Real from "./real.js";

const MAX_DEGREE = 40;
const STEPS_PER_OPERATION = 2;

const folded = (combine, parts) =>
  parts.reduce((left, right) => (x) => combine(left(x), right(x)));

const raised = (range, exponent) => {
  if (Rational.isOne(exponent)) return range;
  const real = Real.fromRational(exponent);
  return (x) => Interval.power(range(x), real);
};

const asGroup = ({ coefficient, powers }) => ({
  coefficients: [Real.fromValue(coefficient)],
  powers,
});

/** Terms that differ only in their power of x, as polynomials with `coefficients` times `powers`. */
const asPolynomials = ({ members }) => {
  const lowest = members[members.length - 1];
  const degrees = members.map((term) =>
    Rational.subtract(Product.degreeOf(term), Product.degreeOf(lowest)),
  );
  if (!degrees.every(Rational.isInteger) || degrees[0].numerator > MAX_DEGREE)
    return members.map(asGroup);
  const coefficients = [];
  members.forEach(({ coefficient }, i) => {
    coefficients[degrees[i].numerator] = Real.fromValue(coefficient);
  });
  return [{ coefficients, powers: lowest.powers }];
};

const polynomial = (coefficients) => {
  const [constant, linear] = coefficients;
  if (coefficients.length === 1) return () => constant;
  if (coefficients.length === 2)
    return (x) => Interval.add(constant, Interval.multiply(linear, x));
  const floats = Array.from(coefficients, (real) =>
    real ? Interval.middle(real) : 0,
  );
  return (x) => {
    spend(floats.length ** 2 / 16);
    return Interval.polynomial(floats, x);
  };
};

/** Compiles a base or a product to a function of intervals. Equal bases share their work. */
export const rangeCompiler = () => {
  const compiled = new Map();

  const ofPower = ({ base, exponent }) => {
    if (!base.exponential) return raised(rangeOf(base), exponent);
    // As one exponential, so that e^(x/1000) does not overflow with e^x.
    const [radix, argument] = base.exponential;
    const rate = Real.multiply(
      Real.fromRational(exponent),
      Real.apply("ln", Real.fromConstant(radix)),
    );
    const range = ofProduct(argument);
    return (x) => Interval.exp(Interval.multiply(rate, range(x)));
  };

  const ofGroup = ({ coefficients, powers }) =>
    folded(Interval.multiply, [
      polynomial(coefficients),
      ...powers.map(ofPower),
    ]);

  const ofProduct = (product) => ofGroup(asGroup(product));

  const ofBase = ({ expr, terms }) => {
    if (terms)
      return folded(
        Interval.add,
        Product.groupByRest(terms).flatMap(asPolynomials).map(ofGroup),
      );
    const [first, second] = expr.args.map((arg) => ofProduct(factorise(arg)));
    if (expr.type === "power")
      return (x) => Interval.power(first(x), second(x));
    const apply =
      expr.own?.enclose ?? Interval.FUNCTIONS[expr.type] ?? giveUp();
    const argument = second ?? first;
    return (x) => apply(argument(x));
  };

  const remembered = (base) => {
    let range;
    const steps = STEPS_PER_OPERATION * (2 + 2 * (base.terms?.length ?? 1));
    let last = {};
    let result;
    return (x) => {
      if (x.low !== last.low || x.high !== last.high || x.sign !== last.sign) {
        spend(steps);
        range ??= ofBase(base);
        result = range(x);
        last = x;
      }
      return result;
    };
  };

  const rangeOf = (base) => {
    if (base === Product.VARIABLE) return (x) => x;
    if (!compiled.has(base.key)) compiled.set(base.key, remembered(base));
    return compiled.get(base.key);
  };

  return { rangeOf, ofProduct };
};

/** A function that encloses the values of a prepared tree on an interval. */
export const compileRange = (expr) =>
  rangeCompiler().ofProduct(factorise(expr));
