export {
  evaluate,
  evaluateRational,
  signOf,
  toDecimal,
  toFloat,
} from "./evaluate.js";
export { isSameNumber } from "./isSameNumber.js";
