import { hasDecimal } from "../../components/answers/readNumber.js";
import { treeOf } from "../../components/answers/writeOut.js";
import { Rational } from "../../engine/index.js";
import { loweredDigits } from "../../language/scripts.js";
import { readEntry } from "./cells.js";

const nameOfRow = (row) => `R${loweredDigits(row + 1)}`;

const multiple = (value, row, write) => {
  const size = Rational.abs(value);
  if (Rational.isOne(size)) return nameOfRow(row);
  return `${write(size)} · ${nameOfRow(row)}`;
};

/** A step as a book writes it and in words. `print` and `speak` take a tree. */
export const describeStep = (
  { kind, row, other, factor },
  t,
  { print, speak },
) => {
  const value = readEntry(factor).exact ?? Rational.ONE;
  const write = (size) => print(treeOf(size, hasDecimal(factor)));
  const isNegative = Rational.sign(value) < 0;
  const target = nameOfRow(row);
  const written = {
    // The selector keeps a phone from drawing the arrow as an emoji.
    swap: `${target} ↔\ufe0e ${nameOfRow(other)}`,
    scale: `${target} → ${isNegative ? "−" : ""}${multiple(value, row, write)}`,
    add: `${target} → ${target} ${isNegative ? "−" : "+"} ${multiple(value, other, write)}`,
  };
  const spoken = t(`matrices.spokenSteps.${kind}`, {
    row: row + 1,
    other: other + 1,
    factor: speak(treeOf(value, hasDecimal(factor))),
  });
  return { written: written[kind], spoken };
};
