import { Rational } from "../../engine/index.js";
import { loweredDigits } from "../../language/scripts.js";
import { readEntry } from "./cells.js";

const nameOfRow = (row) => `R${loweredDigits(row + 1)}`;

const multiple = (value, row, print) => {
  const size = Rational.abs(value);
  if (Rational.isOne(size)) return nameOfRow(row);
  return `${print(Rational.toExpr(size))} · ${nameOfRow(row)}`;
};

/** A step as a book writes it and in words. `print` and `speak` take a tree. */
export const describeStep = (
  { kind, row, other, factor },
  t,
  { print, speak },
) => {
  const value = readEntry(factor).exact ?? Rational.ONE;
  const isNegative = Rational.sign(value) < 0;
  const target = nameOfRow(row);
  const written = {
    swap: `${target} ↔ ${nameOfRow(other)}`,
    scale: `${target} → ${isNegative ? "−" : ""}${multiple(value, row, print)}`,
    add: `${target} → ${target} ${isNegative ? "−" : "+"} ${multiple(value, other, print)}`,
  };
  const spoken = t(`matrices.spokenSteps.${kind}`, {
    row: row + 1,
    other: other + 1,
    factor: speak(Rational.toExpr(value)),
  });
  return { written: written[kind], spoken };
};
