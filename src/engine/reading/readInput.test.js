import { evaluate, resolve, toText } from "../index.js";

const fn = (body) => ({ parameter: "x", body });
const resolved = (input, scope) => toText(resolve(input, { scope }).exact);

test("values and functions are written out as units", () => {
  const scope = { a: "-3", f: fn("a*x^2"), g: fn("f(x+1)") };
  expect(resolved("a^2", scope)).toBe("(-3)^2");
  expect(resolved("g(t)", scope)).toBe("-3(t+1)^2");
});

test("a parameter hides a value of the same name", () =>
  expect(resolved("f(5)+x", { x: "7", f: fn("x^2") })).toBe("5^2+7"));

test("a constant function of an undefined value is undefined", () =>
  expect(evaluate("f(1/0)", { scope: { f: fn("3") } }).error).toBe(
    "divisionByZero",
  ));

test("a loop is named", () => {
  const scope = { f: fn("g(x)+1"), g: fn("2f(x)") };
  expect(resolve("f(1)", { scope })).toEqual({ error: "circular", name: "f" });
});

test("an error in a definition names it, and offers no readings", () =>
  expect(resolve("f(1)", { scope: { f: fn("1/2x") } })).toEqual({
    error: "syntax",
    reason: "faultyDefinition",
    name: "f",
  }));

test("a forbidden derivative cannot hide in a definition", () => {
  const scope = { f: fn("x^2"), g: fn("f'(x)") };
  const outcome = resolve("g(x)", { scope, allowDerivatives: false });
  expect(outcome.error).toBe("notAllowed");
});

test("functions that double at every step are refused", () => {
  const scope = { f: fn("x+x") };
  const input = `${"f(".repeat(60)}x`;
  expect(resolve(input, { scope }).error).toBe("tooLarge");
});

test("a letter without a value is an error, unless a name is being typed", () => {
  const read = (input) => resolve(input, { variables: ["x"] });
  expect(read("x+k+1")).toMatchObject({
    reason: "unknownName",
    name: "k",
    position: { start: 2, end: 3 },
    isUnfinished: false,
  });
  expect(read("x+co").isUnfinished).toBe(true);
});

test("a tree too deep for JSON on a phone is refused, however it was built", () => {
  const options = { angle: "deg" };
  const cosineOf = (a) => resolve("cos(a)", { ...options, scope: { a } });
  const deep = resolve(`${"cos(".repeat(100)}1`, options).exact;
  let outcome = cosineOf(deep);
  expect(outcome.exact.type).toBe("cos");
  for (let i = 0; i < 20 && outcome.exact; i++)
    outcome = cosineOf(outcome.exact);
  expect(outcome).toEqual({ error: "tooLarge", reason: "tooDeep" });
});
