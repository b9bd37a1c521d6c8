import { Expr, isInverse, takesAngle } from "../../../engine/index.js";

const isAngleCall = ({ type }) => takesAngle(type) || isInverse(type);

export const hasAngles = (expr) => Expr.contains(expr, isAngleCall);

/** Only a number is written and spoken with its degree sign. */
const namesItsUnit = ({ type, args }) =>
  type === "degrees" && ["number", "dms"].includes(args[0].type);

/** Whether a listener could not tell the unit of some angle in `expr`. */
export const hasUnnamedUnit = (expr) =>
  Expr.contains(
    expr,
    (part) => isAngleCall(part) && !namesItsUnit(part.args[0]),
  );

const hasPart = (expr, wanted) =>
  Expr.contains(expr, ({ type }) => type === wanted);

/** cos(π/3) in degrees has a value, but hardly ever the one that was meant. Nor has ∫ sin x up to π. */
export const hasPiInDegrees = (expr) =>
  Expr.contains(
    expr,
    (part) =>
      ["degrees", "integral"].includes(part.type) &&
      hasPart(part, "degrees") &&
      hasPart(part, "pi"),
  );
