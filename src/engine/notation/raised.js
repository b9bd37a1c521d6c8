import { negate, number, product, variable } from "../expr.js";
import { failSyntax } from "./errors.js";
import { isDigit } from "./marks.js";

/** The value of a superscript such as ², ⁻³ or ²ˣ. */
export const readRaised = (reader) => {
  const token = reader.advance();
  if (token.value.length === 1 && isDigit(token.value))
    return number(token.value);
  const [, sign, digits, letter] =
    /^([-+]?)(\d*)([xn]?)$/.exec(token.value) ?? [];
  if (!digits && !letter)
    failSyntax("missingOperand", token, {
      isUnfinished: reader.next.kind === "end",
    });
  const factors = [];
  if (digits) factors.push(number(digits));
  if (letter) factors.push(variable(letter));
  return sign === "-" ? negate(product(factors)) : product(factors);
};
