export { integratePolynomial } from "./integratePolynomial.js";
