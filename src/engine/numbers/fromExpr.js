import { contains } from "../expr.js";
import { meaningOf } from "../notation/meanings.js";
import { fail, giveUp, spend } from "../outcome.js";
import { E, PI } from "./canonical/atoms.js";
import { separateBases } from "./canonical/cancel.js";
import * as Terms from "./canonical/terms.js";
import * as Integer from "./integer.js";
import * as Angles from "./operations/angles.js";
import * as Arithmetic from "./operations/arithmetic.js";
import { binomcdf, binompdf } from "./operations/binomial.js";
import { invNorm, normalcdf } from "./operations/normal.js";
import { ON_FRACTIONS, ON_MANY_FRACTIONS } from "./operations/onFractions.js";
import * as Whole from "./operations/wholeNumbers.js";
import { tidy } from "./proofs/tidy.js";
import * as Rational from "./rational.js";

const BELOW_100 = Array.from({ length: 100 }, (_, whole) => Rational.of(whole));
const HUNDREDTH = Rational.of(1, 100);

export const isDecimal = ({ text }) =>
  text?.length > 2 && (text.includes(".") || text.includes("E"));

const { abs, add, divide, ln, log, max, min, multiply, power, root } =
  Arithmetic;
const { sin, cos, tan, asin, acos, atan, degrees, inDegrees } = Angles;
const { floor, ceil, round, factorial, nCr, nPr, gcd, lcm, mod } = Whole;

const OPERATIONS = {
  ...{ abs, ln, log, max, min, power, root },
  ...{ sin, cos, tan, asin, acos, atan, degrees, inDegrees },
  ...{ floor, ceil, round, factorial, nCr, nPr, gcd, lcm, mod },
  ...{ binomcdf, binompdf, invNorm, normalcdf },
  sum: add,
  product: multiply,
  quotient: divide,
  negate: Terms.negate,
  percent: (value) => Terms.scale(value, HUNDREDTH),
  mixed: (whole, above, below) => add(whole, divide(above, below)),
};

const RULES = Object.fromEntries(
  Object.entries(OPERATIONS).map(([type, onValues]) => [
    type,
    { onValues, onFractions: ON_FRACTIONS[type] },
  ]),
);

export const hasOperation = (type) => type in RULES;

/** The value of a node of this type whose arguments have these values. */
export const applyFunction = (type, args) => {
  if (type === "sum") return tidy(Terms.addAll(args));
  if (type === "product") return args.reduce(multiply);
  return (RULES[type] ?? giveUp()).onValues(...args);
};

const namedValue = ({ type, name }, values) => {
  if (type === "pi") return PI;
  if (type === "e") return E;
  return values?.[name] ?? fail("syntax", { reason: "unknownName", name });
};

/** What `fromExpr` met: the node it stopped at, a decimal, and the `known` values that are no fractions. */
export const newTrail = () => ({
  node: null,
  hasDecimal: false,
  known: null,
  isLong: false,
});

const readLeaf = (leaf, values, trail) => {
  const { text } = leaf;
  trail.node = leaf;
  if (!text) return namedValue(leaf, values);
  if (!isDecimal(leaf)) return Rational.of(Integer.fromText(text));
  trail.hasDecimal = true;
  return Rational.fromDecimal(text);
};

const isUnsplit = ({ atom }) => typeof atom.base === "bigint";

/** √(p²·q) is too long to factor, but p and q are there to be read. */
const splitAsTyped = (value, expr) => {
  const hints = [];
  contains(expr, ({ text }) => {
    if (text?.length > 3) hints.push(Rational.fromDecimal(text).numerator);
    return false;
  });
  return separateBases(value, hints);
};

/** A sum or integral stops here, unless the caller has made its value known. */
const walkMeaning = (expr, values, trail) => {
  trail.node = expr;
  const value = walk(meaningOf(expr) ?? giveUp(), values, trail);
  if (!value.denominator) (trail.known ??= new Map()).set(expr, value);
  return value;
};

const asValue = (result) =>
  result.denominator ? Terms.fromRational(result) : result;

/** For a node with more than two arguments. */
const walkMany = (expr, values, trail) => {
  const { args, type } = expr;
  const results = new Array(args.length);
  let areRational = true;
  for (let i = 0; i < args.length; i++) {
    const result = walk(args[i], values, trail);
    if (!result.denominator) areRational = false;
    results[i] = result;
  }
  trail.node = expr;
  return (
    (areRational && ON_MANY_FRACTIONS[type]?.(results)) ||
    applyFunction(type, results.map(asValue))
  );
};

/** Noting a value costs more than finding 2√3 or π/6 again. */
const isWorthNoting = ({ atom }) =>
  atom.type === "radical" ? typeof atom.base === "bigint" : atom.type !== "pi";

/** Returns a Rational where it can, else a value. */
const walk = (expr, values, trail) => {
  const { args } = expr;
  if (args === undefined) {
    const { text } = expr;
    // One or two digits are most of what is typed.
    return text?.length <= 2 ? BELOW_100[+text] : readLeaf(expr, values, trail);
  }
  const known = trail.known?.get(expr);
  if (known) return known;
  const rule = RULES[expr.type];
  if (rule === undefined) return walkMeaning(expr, values, trail);
  const count = args.length;
  spend(3 * count);
  let value;
  let areRational = false;
  if (count > 2) value = walkMany(expr, values, trail);
  else {
    const a = walk(args[0], values, trail);
    const b = count > 1 ? walk(args[1], values, trail) : undefined;
    trail.node = expr;
    areRational = a.denominator && (b === undefined || b.denominator);
    value =
      (areRational && rule.onFractions?.(a, b)) ||
      rule.onValues(asValue(a), b && asValue(b));
  }
  if (value.denominator) return value;
  const plain = Terms.asRational(value);
  if (plain) return plain;
  if (value.length <= 2 && !Terms.findFactor(value, isWorthNoting))
    return value;
  if (areRational && args[0].args && Terms.findFactor(value, isUnsplit))
    value = splitAsTyped(value, expr);
  (trail.known ??= new Map()).set(expr, value);
  return value;
};

/** The value of a tree, with `values` for its variables. */
export const fromExpr = (expr, values, trail = newTrail()) =>
  asValue(walk(expr, values, trail));
