import { parse } from "../../../engine/index.js";

// "y =", "h =", "TK =" or "E(v) =". A lone "x =" begins an equation instead.
const HEADING =
  /^(?!\s*x\s*=)\s*([a-df-zA-Z]|[A-Z]{2,3})\s*(?:\(\s*([a-df-zA-Z])\s*\)\s*)?=/;
const WORD_HEADING = /^\s*([a-zA-Z]{2,12})\s*=/;

/** "cost" and "pH" are names; "xy", "logy", "pi" and "sin" are maths. */
const isName = (word) => {
  const { exact, position } = parse(word);
  if (!exact) return position?.end - position?.start !== word.length;
  if (/[xy]/.test(word)) return word.length > 3 && exact.type === "product";
  return exact.type !== "pi";
};

const matchHeading = (text) => {
  const word = WORD_HEADING.exec(text);
  return HEADING.exec(text) ?? (word && isName(word[1]) ? word : []);
};

/**
 * What an entry's heading says: the `parameter` across, the `output` upwards
 * and any `typedName`. Spaces replace it in the `body`, so that positions hold.
 */
export const splitHeading = ({ expr: text, letter = "x" }) => {
  const [heading = "", left = "y", inBrackets] = matchHeading(text);
  const body = " ".repeat(heading.length) + text.slice(heading.length);
  const parameter = inBrackets ?? letter;
  const isQuantity = !inBrackets && left !== "y";
  // h = 15 is a level of h, and does not take the name from h = 20t − 5t².
  const isLevel = isQuantity && parameter === "x" && !body.includes("x");
  const canName = !["x", "y"].includes(left) && !isLevel;
  const isUsual = parameter === "x" && !isQuantity && /[a-z]/.test(left);
  return {
    heading,
    body,
    parameter,
    output: isUsual ? "y" : left,
    typedName: canName ? left : undefined,
    isQuantity,
    hasParameter: Boolean(inBrackets),
  };
};
