import {
  ONE,
  flatten,
  mapArgs,
  product,
  quotient,
  sizeOf,
} from "../../expr.js";
import { toText } from "../../notation/toText.js";
import { fail } from "../../outcome.js";
import { holdsDerivative } from "../../trees/shapes.js";
import { holdsAny } from "../canonical/held.js";
import { toExpr } from "../writing/toExpr.js";

// A result is stored, and a line that uses Ans twice doubles a kept expression.
const MAX_CHARACTERS = 20_000;
const READABLE_SIZE = 100;

/** The same in fewer levels, so that a long chain of Ans steps can be stored. */
const flattened = (expr) => {
  const { type, args } = mapArgs(expr, flattened);
  if (type === "sum" || type === "product")
    return { type, args: flatten(type, args) };
  if (type === "quotient" && args[0].args)
    return product(flatten("product", [args[0], quotient(ONE, args[1])]));
  return args ? { type, args } : expr;
};

/** A long value stays as it was typed, unless most of that has cancelled. */
export const writeLong = (typed, value, options) => {
  const canonical = toExpr(value, options);
  if (!holdsAny(value) || holdsDerivative(typed)) return canonical;
  const size = sizeOf(typed);
  const shortest = 2 * sizeOf(canonical) < size ? canonical : typed;
  const kept = size > READABLE_SIZE ? flattened(shortest) : shortest;
  return toText(kept).length > MAX_CHARACTERS
    ? fail("tooLarge", { reason: "tooLong" })
    : kept;
};
