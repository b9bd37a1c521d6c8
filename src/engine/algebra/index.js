export {
  addRowMultiple,
  determinantOf,
  inverseOf,
  scaleRow,
  swapRows,
} from "./elimination.js";
export { compare } from "./comparing/compare.js";
export { expand } from "./expand.js";
export { factor } from "./factor.js";
export { integratePolynomial } from "./integrate.js";
export { coefficientsOf } from "./coefficients.js";
export { solve } from "./solving/solve.js";
