import { fail, giveUp, spend } from "../outcome.js";
import { E, PI } from "./canonical/atoms.js";
import { powerOfRational } from "./canonical/roots.js";
import * as Terms from "./canonical/terms.js";
import * as Angles from "./operations/angles.js";
import * as Arithmetic from "./operations/arithmetic.js";
import * as Whole from "./operations/wholeNumbers.js";
import { tidy } from "./proofs/tidy.js";
import * as Rational from "./rational.js";

const HUNDREDTH = Rational.of(1, 100);

export const isDecimal = ({ text }) =>
  text?.length > 1 && (text.includes(".") || text.includes("E"));

const { abs, add, divide, ln, log, multiply, power, root } = Arithmetic;
const { sin, cos, tan, asin, acos, atan, degrees, inDegrees } = Angles;

const OPERATIONS = {
  ...{ abs, ln, log, power, root },
  ...{ sin, cos, tan, asin, acos, atan, degrees, inDegrees },
  ...Whole,
  quotient: divide,
  negate: Terms.negate,
  percent: (value) => Terms.scale(value, HUNDREDTH),
  mixed: (whole, above, below) => add(whole, divide(above, below)),
};

/** The value of a node of this type whose arguments have these values. */
export const applyFunction = (type, args) => {
  if (type === "sum") return tidy(Terms.addAll(args));
  if (type === "product") return args.reduce(multiply);
  const operation = OPERATIONS[type] ?? giveUp();
  return args.length === 1 ? operation(args[0]) : operation(...args);
};

const leafValue = ({ type, name }, values) => {
  if (type === "pi") return PI;
  if (type === "e") return E;
  return values?.[name] ?? fail("syntax", { reason: "unknownName", name });
};

/** What `fromExpr` met: the node it stopped at, a decimal, and the values that are no fractions. */
export const newTrail = () => ({
  node: undefined,
  hasDecimal: false,
  irrationals: undefined,
});

const fold = (combine) => (ratios) => {
  let result = ratios[0];
  for (let i = 1; i < ratios.length; i++) result = combine(result, ratios[i]);
  return result;
};

const powerOf = (base, exponent) => {
  if (base.numerator !== 0 && exponent.denominator === 1)
    return Rational.power(base, exponent.numerator);
  return base.numerator > 0 ? powerOfRational(base, exponent) : undefined;
};

// Most input is fractions, and these skip building values for it. They leave
// the edges of their domain to the general operations.
const ON_RATIONALS = {
  sum: fold(Rational.add),
  product: fold(Rational.multiply),
  quotient: fold(Rational.divide),
  negate: (ratios) => Rational.negate(ratios[0]),
  degrees: (ratios) => Terms.scale(Angles.DEGREE, ratios[0]),
  power: (ratios) => powerOf(ratios[0], ratios[1]),
  root: (ratios) =>
    ratios[1].numerator > 0
      ? powerOf(ratios[0], Rational.invert(ratios[1]))
      : undefined,
};

const asValue = (result) =>
  result.denominator ? Terms.fromRational(result) : result;

/** Returns a Rational where it can, else a value. */
const walk = (expr, values, trail) => {
  const { args, type } = expr;
  if (!args) {
    trail.node = expr;
    if (type !== "number") return leafValue(expr, values);
    trail.hasDecimal ||= isDecimal(expr);
    return Rational.fromDecimal(expr.text);
  }
  const known = trail.irrationals?.get(expr);
  if (known) return known;
  spend(3 * args.length);
  const inner = [];
  let areRational = true;
  for (let i = 0; i < args.length; i++) {
    inner[i] = walk(args[i], values, trail);
    if (!inner[i].denominator) areRational = false;
  }
  trail.node = expr;
  let value = areRational ? ON_RATIONALS[type]?.(inner) : undefined;
  if (value?.denominator) return value;
  if (!value) {
    for (let i = 0; i < inner.length; i++) inner[i] = asValue(inner[i]);
    value = applyFunction(type, inner);
  }
  const plain = Terms.asRational(value);
  if (!plain) (trail.irrationals ??= new Map()).set(expr, value);
  return plain ?? value;
};

/** The value of a tree, with `values` for its variables. */
export const fromExpr = (expr, values, trail = newTrail()) =>
  asValue(walk(expr, values, trail));
