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
import { ON_FRACTIONS } from "./operations/onFractions.js";
import * as Whole from "./operations/wholeNumbers.js";
import { tidy } from "./proofs/tidy.js";
import * as Rational from "./rational.js";

const BELOW_100 = Array.from({ length: 100 }, (_, whole) => Rational.of(whole));
const SHORT_LEAF = 4;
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
  quotient: divide,
  negate: Terms.negate,
  percent: (value) => Terms.scale(value, HUNDREDTH),
  mixed: (whole, above, below) => add(whole, divide(above, below)),
};

const spreading = (operation) => (args) =>
  args.length === 1 ? operation(args[0]) : operation(...args);

/** By type of node. Each takes a list: `onValues` of any values, `onFractions` of Rationals. */
const RULES = Object.fromEntries(
  [
    ...Object.entries(OPERATIONS).map(([type, it]) => [type, spreading(it)]),
    ["sum", (terms) => tidy(Terms.addAll(terms))],
    ["product", (factors) => factors.reduce(multiply)],
  ].map(([type, onValues]) => [
    type,
    { onValues, onFractions: ON_FRACTIONS[type] },
  ]),
);

export const hasOperation = (type) => type in RULES;

/** The value of a node of this type whose arguments have these values. */
export const applyFunction = (type, args) =>
  (RULES[type] ?? giveUp()).onValues(args);

const namedValue = ({ type, name }, values) => {
  if (type === "pi") return PI;
  if (type === "e") return E;
  return values?.[name] ?? fail("syntax", { reason: "unknownName", name });
};

/** What `fromExpr` met: the node it stopped at, a decimal, and the `known` values that are no fractions. */
export const newTrail = () => ({
  node: undefined,
  hasDecimal: false,
  known: undefined,
  isLong: false,
});

const readLeaf = (leaf, values, trail) => {
  const { text } = leaf;
  // One or two digits are most of what is typed.
  if (text?.length <= 2) return BELOW_100[+text];
  trail.node = leaf;
  if (!text) return namedValue(leaf, values);
  if (!isDecimal(leaf)) return Rational.of(Integer.fromText(text));
  trail.hasDecimal = true;
  return Rational.fromDecimal(text);
};

const isShortLeaf = ({ text }) => text?.length <= SHORT_LEAF;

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

/** Returns a Rational where it can, else a value. */
const walk = (expr, values, trail) => {
  const known = trail.known?.get(expr);
  if (known) return known;
  const { args, type } = expr;
  const rule = RULES[type];
  if (!rule) return walkMeaning(expr, values, trail);
  const count = args.length;
  spend(3 * count);
  const inner = new Array(count);
  let areRational = true;
  for (let i = 0; i < count; i++) {
    const arg = args[i];
    const result = (arg.args ? walk : readLeaf)(arg, values, trail);
    if (!result.denominator) areRational = false;
    inner[i] = result;
  }
  trail.node = expr;
  let value = areRational && rule.onFractions?.(inner);
  if (!value) {
    for (let i = 0; i < count; i++)
      if (inner[i].denominator) inner[i] = Terms.fromRational(inner[i]);
    value = rule.onValues(inner);
  }
  if (value.denominator) return value;
  const plain = Terms.asRational(value);
  if (plain) return plain;
  if (areRational && args[0].args && Terms.findFactor(value, isUnsplit))
    value = splitAsTyped(value, expr);
  // Noting a value costs more than finding √2 or 30° again.
  if (!areRational || !isShortLeaf(args[0]))
    (trail.known ??= new Map()).set(expr, value);
  return value;
};

/** The value of a tree, with `values` for its variables. */
export const fromExpr = (expr, values, trail = newTrail()) => {
  const result = (expr.args ? walk : readLeaf)(expr, values, trail);
  return result.denominator ? Terms.fromRational(result) : result;
};
