// Random formulas in x, as text.
import * as fc from "fast-check";

const WRAPPERS = [
  (u) => `√(${u})`,
  (u) => `∛(${u})`,
  (u) => `abs(${u})`,
  (u) => `(${u})^2`,
  (u) => `(${u})^3`,
  (u) => `(${u})^(2/3)`,
  (u) => `(${u})^(-1/2)`,
  (u) => `1/(${u})`,
  (u) => `ln(${u})`,
  (u) => `log(${u},2)`,
  (u) => `2^(${u})`,
  (u) => `e^(${u})`,
  (u) => `sin(${u})`,
  (u) => `cos(${u})`,
  (u) => `tan(${u})`,
];

const LEAVES = ["x", "x", "2x", "-x", "x+1", "x-2", "1-x", "x^2-1", "x^2"];

const formulaOf = (wrappers, depth) => {
  const leaf = fc.constantFrom(...LEAVES);
  if (depth === 0) return leaf;
  const inner = formulaOf(wrappers, depth - 1);
  const operand = fc.oneof(inner, fc.constantFrom("1", "2", "3", "1/2"));
  const wrapped = fc
    .tuple(fc.constantFrom(...wrappers), inner)
    .map(([wrap, u]) => wrap(u));
  const combined = fc
    .tuple(inner, fc.constantFrom("+", "-", "*", "/"), operand)
    .map(([a, sign, b]) => `(${a})${sign}(${b})`);
  return fc.oneof(leaf, wrapped, wrapped, combined);
};

/** Two formulas that use the same few functions, as the sides of an exercise do. */
export const formulaPairs = fc
  .subarray(WRAPPERS, { minLength: 1, maxLength: 2 })
  .chain((wrappers) =>
    fc.tuple(formulaOf(wrappers, 2), formulaOf(wrappers, 2)),
  );
