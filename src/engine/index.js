export * as Expr from "./expr.js";
export { attempt, exactOrStop } from "./outcome.js";
export { runToEnd } from "./budget.js";
export * from "./notation/index.js";
export * as Rational from "./numbers/rational.js";
export { resolve } from "./reading/readInput.js";
export { compareCoordinates } from "./algebra/compareCoordinates.js";
export { compare } from "./algebra/comparing/compare.js";
export {
  addRowMultiple,
  determinantOf,
  inverseOf,
  scaleRow,
  swapRows,
} from "./algebra/elimination.js";
export { expand } from "./algebra/expand.js";
export { factor } from "./algebra/factor.js";
export * from "./calculating/index.js";
export { derivativeAt, derivativeOf } from "./derivatives/derivatives.js";
export * from "./features/index.js";
export { integratePolynomial } from "./integrating/integratePolynomial.js";
export * from "./investigating/index.js";
export { searchSolutions, solve } from "./solving/solve.js";
