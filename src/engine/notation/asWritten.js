import { PI, node, number } from "../expr.js";
import { FUNCTIONS, isInverse, takesAngle } from "./functions.js";
import { meaningOf } from "./meanings.js";

const HALF_TURN = number("180");

const brackets = (expr) => node("brackets", expr);

/** Whether the written form of `expr` begins with a minus sign. */
const startsNegative = ({ type, args }, isLinear) => {
  if (type === "negate") return true;
  const isLedByFirst =
    type === "sum" || type === "product" || (isLinear && type === "quotient");
  return isLedByFirst && startsNegative(args[0], isLinear);
};

const COMPOUND = new Set(["sum", "negate", "product", "quotient", "mixed"]);
const SUFFIXED = new Set(["power", "factorial", "percent", "degrees"]);

const asBase = (expr) =>
  COMPOUND.has(expr.type) ||
  SUFFIXED.has(expr.type) ||
  expr.type === "root" ||
  expr.type === "dms" ||
  expr.text?.includes("E")
    ? brackets(expr)
    : expr;

const afterSign = (expr, isLinear) =>
  expr.type === "sum" || startsNegative(expr, isLinear) ? brackets(expr) : expr;

const asLaterTerm = (term, isLinear, followsOne) => {
  const isSubtracted = term.type === "negate";
  const operand = isSubtracted ? term.args[0] : term;
  // Without brackets, 80+20% would be ambiguous. 1+20% is not.
  if (operand.type === "percent" && !followsOne)
    return isSubtracted ? node("negate", brackets(operand)) : brackets(term);
  return isSubtracted ? term : afterSign(term, isLinear);
};

const isProduct = (expr) => expr.type === "product";

const asFactors = (factors, isLinear) => {
  const flat = factors.some(isProduct)
    ? factors.flatMap((factor) => (isProduct(factor) ? factor.args : [factor]))
    : factors;
  for (let i = flat[0].type === "sum" ? 0 : 1; i < flat.length; i++)
    flat[i] = afterSign(flat[i], isLinear);
  return flat;
};

const asDividend = (top) =>
  top.type === "sum" || top.type === "mixed" ? brackets(top) : top;

const asDivisor = (bottom) =>
  bottom.args && (COMPOUND.has(bottom.type) || bottom.type === "percent")
    ? brackets(bottom)
    : bottom;

const asLinearExponent = (exponent) =>
  exponent.args && exponent.type !== "brackets" ? brackets(exponent) : exponent;

const asTerms = (terms, isLinear) => {
  for (let i = 1; i < terms.length; i++)
    terms[i] = asLaterTerm(
      terms[i],
      isLinear,
      i === 1 && terms[0].text === "1",
    );
  return terms;
};

const beforeSuffix = (args) => [asBase(args[0])];

/** By type of node: puts brackets around those of its new `args` that need them. */
const ADD_BRACKETS = {
  sum: asTerms,
  product: asFactors,
  negate: (args, isLinear) => [afterSign(args[0], isLinear)],
  quotient: (args, isLinear) =>
    isLinear ? [asDividend(args[0]), asDivisor(args[1])] : args,
  power: (args, isLinear) => [
    asBase(args[0]),
    isLinear ? asLinearExponent(args[1]) : args[1],
  ],
  factorial: beforeSuffix,
  percent: beforeSuffix,
  degrees: beforeSuffix,
};

/** Writes each node of a tree, whose angles are radians, for one angle mode. */
const writer = (isInDegrees, isLinear) => {
  const build = (type, args) => ({
    type,
    args: ADD_BRACKETS[type]?.(args, isLinear) ?? args,
  });
  const plain = (expr) => {
    const { type, args } = expr;
    let written;
    for (let i = 0; i < args.length; i++)
      if (args[i].args) (written ??= args.slice())[i] = write(args[i]);
    if (written) return build(type, written);
    // A leaf needs brackets only as a base: (2E3)².
    return SUFFIXED.has(type) ? build(type, args) : expr;
  };
  /** Multiplies a part that is written already by `above` / `below`. */
  const convert = (written, above, below) =>
    build("quotient", [build("product", [written, above]), below]);
  const degreesOf = (radians) => convert(radians, HALF_TURN, PI);
  const radiansOf = (degrees) => convert(degrees, PI, HALF_TURN);

  const writeDegreeArgument = (argument) => {
    if (argument.type !== "degrees") return degreesOf(write(argument));
    const [degrees] = argument.args;
    return degrees.type === "number" ? plain(argument) : write(degrees);
  };

  const ofAngle = (expr) =>
    isInDegrees
      ? node(expr.type, writeDegreeArgument(expr.args[0]))
      : plain(expr);
  const toAngle = (expr) =>
    isInDegrees ? radiansOf(plain(expr)) : plain(expr);

  const special = {
    apply: (expr) => ({ ...expr, args: [write(expr.args[0])] }),
    inDegrees: ({ args }) =>
      isInDegrees && isInverse(args[0].type)
        ? plain(args[0])
        : degreesOf(write(args[0])),
    degrees: (expr) => {
      const [degrees] = expr.args;
      if (isInDegrees) return radiansOf(write(degrees));
      return degrees.type === "dms" ? degrees : plain(expr);
    },
    dms: (expr) => (isInDegrees ? expr : write(meaningOf(expr))),
    inequality: (expr) => ({ ...expr, args: plain(expr).args }),
  };
  for (const type in FUNCTIONS) {
    if (takesAngle(type)) special[type] = ofAngle;
    if (isInverse(type)) special[type] = toAngle;
  }

  const write = (expr) =>
    expr.args ? (special[expr.type] ?? plain)(expr) : expr;
  return write;
};

const writersFor = (isInDegrees) => ({
  linear: writer(isInDegrees, true),
  stacked: writer(isInDegrees, false),
});

const IN_DEGREES = writersFor(true);
const IN_RADIANS = writersFor(false);

/**
 * The tree as a person writes it in the angle mode, with a "brackets" node
 * wherever one is needed: on one line if `isLinear`, else as in a textbook.
 * Printing, typesetting and speech all start from this. It is never stored.
 */
export const asWritten = (expr, { angle, isLinear } = {}) => {
  const writers = angle === "deg" ? IN_DEGREES : IN_RADIANS;
  return isLinear ? writers.linear(expr) : writers.stacked(expr);
};
