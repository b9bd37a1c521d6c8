export {
  evaluate,
  evaluateRational,
  searchValue,
  signOf,
  toFloat,
} from "./evaluate.js";
export { primeFactorsOf, recurringDecimalOf, toDecimal } from "./forms.js";
export { isSameNumber } from "./isSameNumber.js";
