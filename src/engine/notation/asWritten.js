import { PI, node, number, product, quotient } from "../expr.js";
import { INVERSES, isInverse } from "./functions.js";

const HALF_TURN = number("180");

const degreesOf = (radians) => quotient(product([radians, HALF_TURN]), PI);
const radiansOf = (degrees) => quotient(product([degrees, PI]), HALF_TURN);

const brackets = (expr) => node("brackets", expr);

/** Whether the written form of `expr` begins with a minus sign. */
const startsNegative = (expr, isLinear) => {
  if (expr.type === "negate") return true;
  const isLedByFirst =
    expr.type === "sum" ||
    expr.type === "product" ||
    (isLinear && expr.type === "quotient");
  return isLedByFirst && startsNegative(expr.args[0], isLinear);
};

const COMPOUND = new Set(["sum", "negate", "product", "quotient", "mixed"]);
const SUFFIXED = new Set(["power", "factorial", "percent", "degrees"]);

const asBase = (expr) =>
  COMPOUND.has(expr.type) ||
  SUFFIXED.has(expr.type) ||
  expr.type === "root" ||
  expr.text?.includes("E")
    ? brackets(expr)
    : expr;

const afterSign = (expr, isLinear) =>
  expr.type === "sum" || startsNegative(expr, isLinear) ? brackets(expr) : expr;

const asLaterTerm = (term, isLinear) => {
  const isSubtracted = term.type === "negate";
  const operand = isSubtracted ? term.args[0] : term;
  // Without brackets, 80+20% would be ambiguous.
  if (operand.type === "percent")
    return isSubtracted ? node("negate", brackets(operand)) : brackets(term);
  return isSubtracted ? term : afterSign(term, isLinear);
};

const asFactors = (factors, isLinear) =>
  factors
    .flatMap((factor) => (factor.type === "product" ? factor.args : [factor]))
    .map((factor, i) =>
      i === 0 && factor.type !== "sum" ? factor : afterSign(factor, isLinear),
    );

const asLinearQuotient = ([top, bottom]) => [
  top.type === "sum" || top.type === "mixed" ? brackets(top) : top,
  COMPOUND.has(bottom.type) ? brackets(bottom) : bottom,
];

const asLinearExponent = (exponent) =>
  exponent.args && exponent.type !== "brackets" ? brackets(exponent) : exponent;

const addBrackets = (type, args, isLinear) => {
  switch (type) {
    case "sum":
      return args.map((term, i) => (i ? asLaterTerm(term, isLinear) : term));
    case "negate":
      return [afterSign(args[0], isLinear)];
    case "product":
      return asFactors(args, isLinear);
    case "quotient":
      return isLinear ? asLinearQuotient(args) : args;
    case "power":
      return [asBase(args[0]), isLinear ? asLinearExponent(args[1]) : args[1]];
    case "factorial":
    case "percent":
    case "degrees":
      return [asBase(args[0])];
    default:
      return args;
  }
};

/** Writes each node of a tree, whose angles are radians, for one angle mode. */
const writer = ({ angle, isLinear }) => {
  const build = (expr, args) => {
    const written = addBrackets(expr.type, args, isLinear);
    return expr.name
      ? { ...expr, args: written }
      : { type: expr.type, args: written };
  };
  const plain = (expr) => {
    const { args } = expr;
    const written = [];
    for (let i = 0; i < args.length; i++) written[i] = write(args[i]);
    return build(expr, written);
  };
  /** Applies a conversion to a part that is written already. */
  const convert = (conversion, written) => {
    const { args } = conversion(written);
    const top = build(args[0], args[0].args);
    return build({ type: "quotient" }, [top, args[1]]);
  };

  const writeDegreeArgument = (argument) => {
    if (argument.type !== "degrees") return convert(degreesOf, write(argument));
    const [degrees] = argument.args;
    return degrees.type === "number" ? plain(argument) : write(degrees);
  };

  const write = (expr) => {
    if (!expr.args) return expr;
    const [first] = expr.args;
    if (expr.type === "inDegrees")
      return angle === "deg" && isInverse(first.type)
        ? plain(first)
        : convert(degreesOf, write(first));
    if (angle !== "deg") return plain(expr);
    if (INVERSES[expr.type]) return build(expr, [writeDegreeArgument(first)]);
    if (isInverse(expr.type)) return convert(radiansOf, plain(expr));
    if (expr.type === "degrees") return convert(radiansOf, write(first));
    return plain(expr);
  };
  return write;
};

const writersFor = (angle) => ({
  linear: writer({ angle, isLinear: true }),
  stacked: writer({ angle, isLinear: false }),
});

const WRITERS = { deg: writersFor("deg"), rad: writersFor("rad") };

/**
 * The tree as a person writes it in the angle mode, with a "brackets" node
 * wherever one is needed: on one line if `isLinear`, else as in a textbook.
 * Printing, typesetting and speech all start from this. It is never stored.
 */
export const asWritten = (expr, { angle, isLinear } = {}) =>
  WRITERS[angle === "deg" ? "deg" : "rad"][isLinear ? "linear" : "stacked"](
    expr,
  );
