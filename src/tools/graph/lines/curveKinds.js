// What a curve's tree, in x, tells about how to draw and speak it.
import { hasDecimal } from "../../../audio/numberForms.js";
import { Expr, takesAngle } from "../../../engine/index.js";

// For each function of whole numbers, the arguments that must be whole.
const WHOLE_ARGUMENTS = {
  factorial: [0],
  nCr: [0, 1],
  nPr: [0, 1],
  gcd: [0, 1],
  lcm: [0, 1],
  binompdf: [0, 2],
  binomcdf: [0, 2],
  summation: [2, 3],
};
const ROUNDINGS = ["floor", "ceil", "round"];

const holds = (expr, types) =>
  Expr.contains(expr, ({ type }) => types.includes(type));

const movesFreely = (expr) =>
  Expr.dependsOn(expr, "x") && !holds(expr, ROUNDINGS);

export const needsWholeNumbers = (expr) =>
  Expr.contains(expr, ({ type, args }) =>
    WHOLE_ARGUMENTS[type]?.some((i) => movesFreely(args[i])),
  );

// The period of sin(πx) or sin(0.52x) is no neat multiple of π.
const isPlainAngle = (angle) =>
  Expr.dependsOn(angle, "x") &&
  !(angle.type === "sum" ? angle.args : [angle]).some(
    (term) =>
      Expr.dependsOn(term, "x") &&
      (holds(term, ["degrees"]) || hasDecimal(term) || scalesByPi(term)),
  );

const scalesByPi = ({ type, args = [] }) =>
  type === "pi" || (type !== "sum" && args.some(scalesByPi));

export const isWaveInRadians = (expr) =>
  Expr.contains(
    expr,
    ({ type, args }) => takesAngle(type) && isPlainAngle(args[0]),
  );
