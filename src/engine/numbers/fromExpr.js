import { fail, giveUp, spend } from "../outcome.js";
import { E, PI } from "./canonical/atoms.js";
import * as Terms from "./canonical/terms.js";
import * as Angles from "./operations/angles.js";
import * as Arithmetic from "./operations/arithmetic.js";
import * as Whole from "./operations/wholeNumbers.js";
import { tidy } from "./proofs/tidy.js";
import * as Rational from "./rational.js";

const HUNDREDTH = Rational.of(1, 100);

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

const leafValue = (expr, values) => {
  if (expr.type === "number")
    return Terms.fromRational(Rational.fromDecimal(expr.text));
  if (expr.type === "pi") return PI;
  if (expr.type === "e") return E;
  return (
    values?.[expr.name] ??
    fail("syntax", { reason: "unknownName", name: expr.name })
  );
};

/** The value of a node of this type whose arguments have these values. */
export const applyFunction = (type, args) => {
  if (type === "sum") return tidy(Terms.addAll(args));
  if (type === "product") return args.reduce(multiply);
  const operation = OPERATIONS[type] ?? giveUp();
  return operation(...args);
};

/**
 * The value of a tree, with `values` for its variables. `trail`, if given, gets
 * the node being worked on as `node` and each node's value in the Map `values`.
 */
export const fromExpr = (expr, values, trail) => {
  const known = trail?.values.get(expr);
  if (known) return known;
  spend(3);
  const args = expr.args?.map((arg) => fromExpr(arg, values, trail));
  if (trail) trail.node = expr;
  const value = args ? applyFunction(expr.type, args) : leafValue(expr, values);
  trail?.values.set(expr, value);
  return value;
};
