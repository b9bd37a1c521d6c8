import { outsideDomain } from "./arithmetic.js";
import { asInteger } from "./wholeNumbers.js";

/** [n, k] as Integers. Any whole k has a probability, if only 0. */
export const binomialCounts = (n, k) => {
  const counts = [n, k].map((value) => asInteger(value, "binomialCounts"));
  return counts[0] < 0 ? outsideDomain("binomialCounts") : counts;
};
