import { contains } from "../expr.js";
import { asWritten } from "./asWritten.js";
import { looksGrouped } from "./digitGroups.js";
import { spellingOf } from "./functions.js";
import { isDigit, marksOf } from "./marks.js";
import { withBar } from "./recurring.js";

const RADICALS = new Map([
  ["2", "√"],
  ["3", "∛"],
]);
const SUFFIXES = { factorial: "!", percent: "%", degrees: "°" };

const isLetter = (expr) =>
  expr.type === "e" || (expr.type === "variable" && expr.name.length === 1);

/** Whether two factors read back as a product with no sign between them. */
const canTouch = (left, right, rightText) => {
  if (isDigit(rightText[0]) || rightText[0] === "E") return false;
  if (right.type === "quotient" || right.type === "mixed") return false;
  if (right.type === "variable" && !isLetter(right)) return false;
  if (left.type === "negate") return canTouch(left.args[0], right, rightText);
  if (left.type === "number") return !left.text.includes("E");
  if (left.type === "brackets") return true;
  if (left.type === "pi") return !/^[a-z]{2}/i.test(rightText);
  // Two letters could spell a function's name.
  return isLetter(left) && /^[(√∛]/.test(rightText);
};

const printer = (language) => {
  const { decimal, separator } = marksOf(language);

  const call = (name, args) => {
    let text = `${name}(${print(args[0])}`;
    for (let i = 1; i < args.length; i++) text += separator + print(args[i]);
    return `${text})`;
  };

  const printProduct = ({ args: factors }) => {
    let text = print(factors[0]);
    for (let i = 1; i < factors.length; i++) {
      const next = print(factors[i]);
      text += canTouch(factors[i - 1], factors[i], next) ? next : `*${next}`;
    }
    return text;
  };

  const printSum = ({ args: terms }) => {
    let text = print(terms[0]);
    for (let i = 1; i < terms.length; i++)
      text += (terms[i].type === "negate" ? "" : "+") + print(terms[i]);
    // 2e-3 would be ambiguous.
    return text.includes("e") ? text.replace(/(\d)e(?=[+-]\d)/g, "$1*e") : text;
  };

  const printRoot = ({ args }) => {
    const radicand = args[0];
    const sign = RADICALS.get(args[1].text);
    if (!sign) return call("root", args);
    return radicand.args || radicand.name?.length > 1
      ? call(sign, [radicand])
      : sign + print(radicand);
  };

  const printMixed = ({ args }) => {
    const [whole, top, bottom] = args.map(print);
    return looksGrouped(whole, top)
      ? `(${whole}+${top}/${bottom})`
      : `${whole} ${top}/${bottom}`;
  };

  const printRecurring = ({ args: [fixed, { text }] }) =>
    print(fixed) +
    (fixed.text.includes(".") ? withBar(text) : `${decimal}(${text})`);

  const printInequality = ({ args, relations }) =>
    args.map((side, i) => print(side) + (relations[i] ?? "")).join("");

  const printSuffixed = ({ type, args }) => print(args[0]) + SUFFIXES[type];
  const between =
    (sign) =>
    ({ args }) =>
      print(args[0]) + sign + print(args[1]);

  const byType = {
    variable: ({ name }) => name,
    parameter: ({ name }) => name,
    pi: () => "π",
    e: () => "e",
    brackets: ({ args }) => `(${print(args[0])})`,
    sum: printSum,
    negate: ({ args }) => `-${print(args[0])}`,
    product: printProduct,
    quotient: between("/"),
    power: between("^"),
    equation: between("="),
    inequality: printInequality,
    restriction: ({ args }) => `${print(args[0])} {${print(args[1])}}`,
    recurring: printRecurring,
    dms: ({ args }) => args.map((part, i) => print(part) + "°′″"[i]).join(""),
    root: printRoot,
    factorial: printSuffixed,
    percent: printSuffixed,
    degrees: printSuffixed,
    mixed: printMixed,
    abs: ({ args }) =>
      contains(args[0], (part) => part.type === "abs")
        ? call("abs", args)
        : `|${print(args[0])}|`,
    log: ({ args }) => call("log", args[1].text === "10" ? [args[0]] : args),
    apply: ({ name, order, args }) => call(name + "'".repeat(order), args),
  };

  const print = (expr) => {
    const { type, text } = expr;
    if (text) return decimal === "." ? text : text.replace(".", decimal);
    return byType[type]?.(expr) ?? call(spellingOf(type, language), expr.args);
  };
  return print;
};

const PRINTERS = {
  en: printer("en"),
  nl: printer("nl"),
  neutral: printer("neutral"),
};

/** One line that reads back as the same value in the same language and angle mode. */
export const toText = (expr, { language, angle } = {}) => {
  const print = PRINTERS[language] ?? PRINTERS.en;
  return print(expr.args ? asWritten(expr, { angle, isLinear: true }) : expr);
};
