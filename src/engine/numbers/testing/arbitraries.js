import * as fc from "fast-check";
import * as Expr from "../../expr.js";

const whole = (min, max) => fc.integer({ min, max }).map(Expr.integer);

const nodeOf = (type, ...args) =>
  fc.tuple(...args).map((trees) => Expr.node(type, ...trees));

const fraction = nodeOf("quotient", whole(-9, 9), whole(1, 6));

const schoolAngle = fc
  .tuple(fc.integer({ min: -30, max: 30 }), fc.constantFrom(9, 10, 15, 20))
  .map(([count, step]) => Expr.node("degrees", Expr.integer(count * step)));

/** Few different leaves, so that parts often cancel. */
const surdLeaf = fc.oneof(
  whole(-3, 12),
  fraction,
  nodeOf("root", whole(1, 12), fc.constantFrom(Expr.TWO)),
  nodeOf("root", whole(-9, 16), fc.constant(Expr.number("3"))),
);

const leaf = fc.oneof(
  { arbitrary: surdLeaf, weight: 5 },
  fc.constantFrom(Expr.PI, Expr.E, Expr.number("0.25"), Expr.number("1.5")),
  nodeOf("ln", whole(1, 12)),
  ...["sin", "cos", "tan"].map((type) => nodeOf(type, schoolAngle)),
);

const arithmetic = (part) => [
  nodeOf("sum", part, part),
  nodeOf("sum", part, nodeOf("negate", part), part),
  nodeOf("product", part, part),
  nodeOf("quotient", part, part),
  nodeOf("power", part, whole(-2, 4)),
];

const FUNCTIONS = "abs floor ceil sin cos tan asin acos atan ln".split(" ");

const anyOperation = (part) => [
  ...arithmetic(part),
  nodeOf("power", part, fraction),
  nodeOf("power", part, part),
  nodeOf("root", part, whole(2, 5)),
  nodeOf("log", part, part),
  ...[1, 2, 3].map(() =>
    fc.constantFrom(...FUNCTIONS).chain((type) => nodeOf(type, part)),
  ),
];

const grow = (leaves, operations, depth) =>
  depth === 0
    ? leaves
    : fc.oneof(leaves, ...operations(grow(leaves, operations, depth - 1)));

/** Arithmetic on square and cube roots. */
export const surdTree = (depth) => grow(surdLeaf, arithmetic, depth);

/** Any function of anything, often undefined. */
export const anyTree = (depth) => grow(leaf, anyOperation, depth);
