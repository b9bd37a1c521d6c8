export { integratePolynomial } from "./linearArguments.js";
