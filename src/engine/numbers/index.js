export * as Rational from "./rational.js";
