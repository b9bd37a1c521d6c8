import { parse } from "../../../engine/index.js";
import { hasPiInDegrees, hasUnnamedUnit } from "./angles.js";

const treeOf = (input, angle) => parse(input, { angle }).exact;

test.each([
  ["sin(30)", "deg", false],
  ["sin(30°15′)", "deg", false],
  ["sin(30°)", "rad", false],
  ["2+3", "deg", false],
  ["sin(30)", "rad", true],
  ["cos(90-20)", "deg", true],
  ["sin(30)+asin(0.5)", "deg", true],
  ["sin(30°)+cos(2)", "rad", true],
])("%s in %s needs its unit spoken: %s", (input, angle, expected) => {
  expect(hasUnnamedUnit(treeOf(input, angle))).toBe(expected);
});

test.each([
  ["cos(π/3-π/4)", "deg", true],
  ["integral(sin(x),x,0,π)", "deg", true],
  ["cos(π/3)", "rad", false],
  ["π*5^2*sin(40)", "deg", false],
])("%s in %s takes π for degrees: %s", (input, angle, expected) => {
  expect(hasPiInDegrees(treeOf(input, angle))).toBe(expected);
});
