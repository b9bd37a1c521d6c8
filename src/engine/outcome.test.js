import { attempt, fail, spend } from "./outcome.js";

const spending = (steps) => () => {
  spend(steps);
  return "done";
};

test("a failure becomes its outcome, and a fault in the code is not hidden", () => {
  expect(attempt(() => fail("domain", { reason: "why" }))).toEqual({
    error: "domain",
    reason: "why",
  });
  expect(() => attempt(() => null.length)).toThrow(TypeError);
});

test("an inner attempt's work counts against the outer one", () => {
  const twice = () => [attempt(spending(60)), spending(60)()];
  expect(attempt(twice, 120)).toEqual(["done", "done"]);
  expect(attempt(twice, 119)).toEqual({ noExactAnswer: true });
});

test("work that an inner attempt refuses leaves the outer one its budget", () =>
  expect(
    attempt(() => [attempt(spending(1e9), 10), spending(80)()], 100),
  ).toEqual([{ noExactAnswer: true }, "done"]));
