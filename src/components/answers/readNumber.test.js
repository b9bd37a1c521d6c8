import { Rational } from "../../engine/index.js";
import { explain } from "../../language/explain.js";
import { translator } from "../../language/i18n.js";
import { readFields, readNumber } from "./readNumber.js";
import { refuse } from "./refuse.js";

const read = (text) => readNumber(text);

test("a root is a number only where reals are asked for", () => {
  expect(readNumber("√2").reason).toBe("notRational");
  expect(readNumber("√2", { isReal: true }).error).toBeUndefined();
});

test("a check's refusal is explained like the engine's failures", () => {
  const check = (value) =>
    Rational.sign(value) < 0 && refuse("maths.interval.atLeast", { end: 0 });
  expect(readNumber("3", { check }).exact).toEqual(Rational.of(3));
  expect(explain(readNumber("-3", { check }), translator("en"))).toBe(
    "at least 0",
  );
});

test("fields have values once all can be read, and optional ones may be blank", () => {
  expect(readFields({ a: "1", b: " " }, read).values).toBeUndefined();
  expect(readFields({ a: "1", b: "3/" }, read, ["b"]).values).toBeUndefined();
  expect(readFields({ a: "0", b: " " }, read, ["b"]).values).toEqual({
    a: Rational.ZERO,
  });
});

test("one typed decimal makes decimals lead", () => {
  expect(readFields({ a: "1/2", b: "3" }, read).prefersDecimal).toBe(false);
  expect(readFields({ a: "1/2", b: "3.75" }, read).prefersDecimal).toBe(true);
});

test("an integral is refused, since an assessment may bar it", () => {
  expect(readNumber("integral(x;x;0;2)").reason).toBe("integralInField");
});
