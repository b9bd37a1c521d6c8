export {
  evaluate,
  evaluateRational,
  signOf,
  toDecimal,
  toFloat,
} from "./evaluate.js";
export * as Rational from "./rational.js";
