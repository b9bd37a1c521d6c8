import { toText } from "../engine/index.js";
import { approximation, roundedFloat } from "./decimals.js";

test.each([
  [2714417.6, 6, "2.71442E6"],
  [-2714417.6, 7, "-2714418"],
  [0.7390851332, 2, "0.74"],
  [0.12499999999999, 2, "0.125"],
  [1.23456e-9, 3, "1.23E-9"],
  [0, 3, "0"],
])("%d in %d digits is about %s", (value, digits, text) =>
  expect(toText(approximation(value, digits))).toBe(text),
);

test("a round float is written out", () =>
  expect(toText(roundedFloat(-0.1 * 3e7, 15))).toBe("-3000000"));
