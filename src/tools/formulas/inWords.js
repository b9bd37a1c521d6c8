import { toText } from "../../engine/index.js";

const FRACTIONS = { "1/2": "½", "1/3": "⅓", "2/3": "⅔" };
const RAISED = { 2: "²", 3: "³" };

// A sign stays with the word after it when a line breaks.
const spaced = (sign) => ` ${sign}\u00a0`;

/**
 * A formula as running text that can wrap, which typeset maths cannot.
 * `wordFor` gives a letter's meaning; `divide` is the language's division sign.
 */
export const inWords = (expr, { wordFor, divide }) => {
  const bracketIf = (isNeeded, part) =>
    isNeeded ? `(${write(part)})` : write(part);
  const writers = {
    equation: ({ args }) => args.map(write).join(spaced("=")),
    variable: ({ name }) => wordFor(name),
    number: ({ text }) => text,
    pi: () => "π",
    degrees: ({ args }) => `${write(args[0])}°`,
    sum: ({ args: [first, ...others] }) =>
      write(first) +
      others
        .map((term) =>
          term.type === "negate"
            ? spaced("−") + write(term.args[0])
            : spaced("+") + write(term),
        )
        .join(""),
    product: ({ args }) =>
      args
        .map((factor) =>
          bracketIf(
            factor.type === "sum" ||
              (factor.type === "quotient" && factor.args[0].type !== "number"),
            factor,
          ),
        )
        .join(spaced("×")),
    quotient: (part) =>
      part.args[0].type === "number"
        ? (FRACTIONS[toText(part)] ?? toText(part))
        : part.args.map(write).join(spaced(divide)),
    power: ({ args: [base, exponent] }) =>
      bracketIf(write(base).includes(" "), base) + RAISED[exponent.text],
    root: ({ args: [radicand] }) =>
      `√${bracketIf(radicand.type !== "number", radicand)}`,
  };
  const write = (part) =>
    writers[part.type]?.(part) ?? `${part.type}(${write(part.args[0])})`;
  return write(expr);
};
