import * as fc from "fast-check";
import { contains, negate, node, number } from "../expr.js";
import { compile, parse, toText } from "./index.js";
import { anyTree } from "./testing/trees.js";

test.each([
  ["-(3/4)", "-3/4"],
  ["(3*√(2))/2", "3√2/2"],
  ["(5*pi)/6", "5π/6"],
  ["2*cbrt(3)", "2∛3"],
  ["a*sin(x)", "a*sin(x)"],
  ["p*i", "p*i"],
  ["2*e-3", "2*e-3"],
  ["2*e-x", "2e-x"],
  ["sin²(x)", "sin(x)^2"],
  ["log₂(x)+log(x)", "log(x,2)+log(x)"],
  ["⁵√x", "root(x,5)"],
  ["(1/2)x", "1/2*x"],
  ["1/(2x)", "1/(2x)"],
  ["e^(2x)", "e^(2x)"],
  ["5--2", "5-(-2)"],
  ["80+(20%)", "80+(20%)"],
  ["1/(2%)", "1/(2%)"],
  ["2*x*(x-3)*(x+3)", "2x(x-3)(x+3)"],
  ["2 12/125", "2 12/125"],
  ["||x|-2|", "abs(|x|-2)"],
])("%s prints as %s", (input, text) =>
  expect(toText(parse(input).exact)).toBe(text),
);

test("a mixed number does not print as thousands", () => {
  const mixed = node("mixed", ...["1", "123", "250"].map(number));
  expect(toText(negate(mixed))).toBe("-(1+123/250)");
});

test("Dutch has a decimal comma and semicolons", () =>
  expect(toText(parse("log(1.5,2)").exact, { language: "nl" })).toBe(
    "log(1,5;2)",
  ));

test.each([
  ["nl", "ggd(4;kgv(2;3))"],
  ["en", "gcd(4,lcm(2,3))"],
  ["neutral", "gcd(4;lcm(2;3))"],
])("in %s, gcd and lcm print as %s", (language, text) =>
  expect(toText(parse("gcd(4,kgv(2,3))").exact, { language })).toBe(text),
);

test.each([
  ["sin(20)", "deg", "rad", "sin(20°)"],
  ["sin(x+1)", "deg", "deg", "sin(x+1)"],
  ["sin(1)", "rad", "deg", "sin(1*180/π)"],
  ["asin(x)", "deg", "deg", "asin(x)"],
  ["asin(x)", "deg", "rad", "asin(x)*180/π"],
  ["asin(x)", "rad", "deg", "asin(x)*π/180"],
])("%s typed in %s prints in %s as %s", (input, typedIn, angle, text) =>
  expect(toText(parse(input, { angle: typedIn }).exact, { angle })).toBe(text),
);

test("any tree types back with the same value", () => {
  const valueOf = (expr) =>
    compile(expr, ["x", "a", "p", "i", "E"])(0.7, 1.3, 2, 3, 0.4);
  const options = fc.record({
    language: fc.constantFrom("en", "nl", "neutral"),
    angle: fc.constantFrom("deg", "rad"),
  });
  fc.assert(
    fc.property(anyTree, options, (tree, chosen) => {
      const text = toText(tree, chosen);
      const retyped = parse(text, chosen);
      expect({ text, error: retyped.error }).toEqual({ text });
      const [before, after] = [tree, retyped.exact].map(valueOf);
      // Floats say little of values that are huge or at the edge of a domain.
      const isTame = !contains(
        tree,
        (part) => !(Math.abs(valueOf(part)) < 1e4),
      );
      if (isTame && !Number.isNaN(after))
        expect([text, after]).toEqual([text, expect.closeTo(before, 4)]);
    }),
    { seed: 11, numRuns: 10_000 },
  );
});
