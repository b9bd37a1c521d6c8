import * as Integer from "../integer.js";
import { outsideDomain } from "./arithmetic.js";
import { asInteger } from "./wholeNumbers.js";

/** The `first` of the `count` whole numbers that a sum runs over. From 1 to 0 there are none. */
export const rangeOf = (from, to) => {
  const first = asInteger(from, "sumBounds");
  const count = Integer.subtract(
    Integer.add(asInteger(to, "sumBounds"), 1),
    first,
  );
  return count < 0 ? outsideDomain("sumBounds") : { first, count };
};
