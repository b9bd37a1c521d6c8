// "y =", "h =", "TK =" or "E(v) =". A lone "x =" begins an equation instead.
const HEADING =
  /^(?!\s*x\s*=)\s*([a-df-zA-Z]|[A-Z]{2,3})\s*(?:\(\s*([a-df-zA-Z])\s*\)\s*)?=/;

/**
 * What an entry's heading says: the `parameter` across, the `output` upwards
 * and any `typedName`. Spaces replace it in the `body`, so that positions hold.
 */
export const splitHeading = ({ expr: text, letter = "x" }) => {
  const [heading = "", left = "y", inBrackets] = HEADING.exec(text) ?? [];
  const body = " ".repeat(heading.length) + text.slice(heading.length);
  const parameter = inBrackets ?? letter;
  const isQuantity = !inBrackets && left !== "y";
  // h = 15 is a level of h, and does not take the name from h = 20t − 5t².
  const isLevel = isQuantity && parameter === "x" && !body.includes("x");
  const canName = left.length === 1 && !"xy".includes(left) && !isLevel;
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
