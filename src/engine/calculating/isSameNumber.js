import { difference, isSameTree } from "../expr.js";
import { signOf } from "./evaluate.js";

const FLOAT_ERROR = 1e-9;

/**
 * Whether two `{ value, exact }` are proven equal. Close floats are no proof,
 * but they spare the slow proof for numbers that differ.
 */
export const isSameNumber = (a, b) =>
  Math.abs(a.value - b.value) <= FLOAT_ERROR * Math.abs(a.value) &&
  Boolean(a.exact && b.exact) &&
  (isSameTree(a.exact, b.exact) ||
    signOf(difference(a.exact, b.exact)).exact === 0);
