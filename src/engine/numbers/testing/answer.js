import { evaluate, toDecimal, toText } from "../../index.js";

export const DEGREES = { language: "en", angle: "deg" };
export const RADIANS = { language: "en", angle: "rad" };

/** The printed result, or the failure's reason or kind. */
export const answer = (input, options = DEGREES) => {
  const { exact, reason, error } = evaluate(input, options);
  return exact ? toText(exact, options) : (reason ?? error ?? "noExactAnswer");
};

/** The decimal of the result as it is stored. */
export const decimalOf = (input, digits, options = DEGREES) => {
  const stored = JSON.parse(JSON.stringify(evaluate(input, options).exact));
  return toDecimal(stored, { ...options, digits });
};
