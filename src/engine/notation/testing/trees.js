import * as fc from "fast-check";
import { E, PI, node, number, variable } from "../../expr.js";

const leaf = fc.oneof(
  fc
    .constantFrom("1", "2", "3", "7", "12", "0.5", "1.250", "2E3", "4.5E-2")
    .map(number),
  fc.constantFrom("x", "a", "p", "i", "E").map(variable),
  fc.constantFrom(PI, E),
  fc.constant(node("mixed", number("2"), number("1"), number("3"))),
);

const UNARY =
  "negate abs sin cos tan asin acos atan degrees inDegrees ln percent factorial";

/** Random trees of any shape, also those that the parser never makes. */
export const { tree: anyTree } = fc.letrec((tie) => {
  const withArgs = (types, minLength, maxLength = minLength) =>
    fc.record({
      type: fc.constantFrom(...types.split(" ")),
      args: fc.array(tie("tree"), { minLength, maxLength }),
    });
  return {
    tree: fc.oneof(
      { maxDepth: 4 },
      leaf,
      withArgs(UNARY, 1),
      withArgs("negate", 1),
      withArgs("sum product", 2, 3),
      withArgs("sum product", 2),
      withArgs("quotient power root log", 2),
      tie("tree").map((radicand) => node("root", radicand, number("2"))),
    ),
  };
});
