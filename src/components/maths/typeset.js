import {
  asWritten,
  Expr,
  marksOf,
  spellingOf,
  takesAngle,
  toText,
} from "../../engine/index.js";
import { inStandardForm } from "../../language/decimals.js";
import { loweredDigits, PRIMES, raisedDigits } from "../../language/scripts.js";
import {
  fenced,
  fraction,
  overlined,
  pair,
  radical,
  row,
  shifted,
  smaller,
  text,
  withLimits,
  withLimitsBeside,
} from "./boxes.js";
import { integralSign, sumSign } from "./signs.js";

const NO_BREAK = "\u00a0";
const THIN = "\u2009";
const THIN_NO_BREAK = "\u202f";
const MINUS = "−";
// Anything deeper is set on one line: a phone cannot nest views without limit.
const DEEPEST_TREE = 30;
const LONGEST_UNGROUPED = 12;
const LONGEST_UNBROKEN = 18;

const SUFFIXES = { factorial: "!", percent: "%", degrees: "°" };
const ANGLE_MARKS = "°′″";
const NAMES = { asin: "sin⁻¹", acos: "cos⁻¹", atan: "tan⁻¹" };

const isShortWhole = (expr) => /^\d{1,6}$/.test(expr.text);

/** A short whole exponent needs no view of its own. */
const superscriptOf = (expr) => {
  if (isShortWhole(expr)) return raisedDigits(expr.text);
  if (expr.type === "negate" && isShortWhole(expr.args[0]))
    return `⁻${raisedDigits(expr.args[0].text)}`;
  return undefined;
};

/** Long numbers are set in threes, and very long ones may wrap there. */
const groupDigits = (digits, isDecimals) => {
  if (digits.length <= LONGEST_UNGROUPED) return digits;
  const first = isDecimals ? 3 : digits.length % 3 || 3;
  const groups = [
    digits.slice(0, first),
    ...digits.slice(first).match(/.{1,3}/g),
  ];
  return groups.join(digits.length > LONGEST_UNBROKEN ? THIN : THIN_NO_BREAK);
};

const leading = (expr) =>
  expr.type === "power" || SUFFIXES[expr.type] ? leading(expr.args[0]) : expr;

const isLongName = (expr) =>
  expr.type === "variable" && /^.[^₀-₉]/.test(expr.name);

const NEEDS_SIGN_BEFORE = [
  "number",
  "quotient",
  "mixed",
  "log",
  "recurring",
  "dms",
];

/** Whether two factors would be misread with nothing between them. */
const needsTimes = (left, right) => {
  if (left.type === "negate") return needsTimes(left.args[0], right);
  const start = leading(right);
  if (NEEDS_SIGN_BEFORE.includes(start.type)) return true;
  if (left.type === "dms") return true;
  if (SUFFIXES[left.type] || left.text?.includes("E")) return true;
  if (isLongName(left) || isLongName(start)) return true;
  if (start.type === "brackets") return start.args[0].type === "negate";
  // An exponent before a root sign would pass for its index.
  if (start.type === "root")
    return ["root", "power"].includes(left.type) || start.args[1].text !== "2";
  return false;
};

const isShortNumber = (box) => /^\d[\d.,]{0,11}$/.test(box?.spans?.[0].value);

const pairCoefficients = (boxes) => {
  const paired = [];
  for (const box of boxes) {
    const hasCoefficient =
      box.kind === "radical" && isShortNumber(paired.at(-1));
    paired.push(hasCoefficient ? pair(paired.pop(), box) : box);
  }
  return paired;
};

const typesetter = (language) => {
  const { decimal, separator } = marksOf(language);
  const times = language === "nl" ? "·" : "×";

  const block = (expr, size) => row(set(expr, size));
  const sign = (symbol, size) => text(`${NO_BREAK}${symbol} `, size);

  const setNumber = (expr, size) => {
    if (expr.text.includes("E")) return set(inStandardForm(expr), size);
    const parts = expr.text.split(".");
    return [
      text(
        parts.map((part, i) => groupDigits(part, i > 0)).join(decimal),
        size,
      ),
    ];
  };

  const setTerm = (term, i, size) => {
    if (i === 0) return set(term, size);
    return term.type === "negate"
      ? [sign(MINUS, size), ...set(term.args[0], size)]
      : [sign("+", size), ...set(term, size)];
  };

  const setFactor = (factor, left, size) => {
    const boxes = set(factor, size);
    if (!left) return boxes;
    if (needsTimes(left, factor)) return [sign(times, size), ...boxes];
    const isWord = boxes[0].spans?.[0].value.match(/^[a-z]{2}/i);
    return isWord ? [text(THIN, size), ...boxes] : boxes;
  };

  const setFraction = (top, bottom, size) => {
    const partSize = smaller(size, 0.85);
    return fraction(block(top, partSize), block(bottom, partSize), size);
  };

  const script = (expr, size) => block(expr, smaller(size, 0.7));

  /** An exponent beside `boxes`, as high as their top. */
  const setRaised = (exponent, boxes, size) => {
    const last = boxes[boxes.length - 1];
    const superscript = last?.kind !== "fence" && superscriptOf(exponent);
    if (superscript) return text(superscript, size);
    const inner = script(exponent, size);
    const top = last?.kind === "fence" ? last.above - size * 0.7 : 0;
    return shifted(
      inner,
      top + Math.max(size * 0.36, inner.below - size * 0.2),
    );
  };

  const setCall = (name, args, size) => {
    const items = args.flatMap((arg, i) =>
      i ? [text(`${separator} `, size), ...set(arg, size)] : set(arg, size),
    );
    return [...name, ...fenced(row(items), "()", size)];
  };

  /** Dutch books put the base at the upper left: ²log. */
  const nameOfLog = (base, size) => {
    const log = text("log", size);
    if (base.text === "10") return [log];
    if (language === "nl") return [setRaised(base, [], size), log];
    return isShortWhole(base)
      ? [log, text(loweredDigits(base.text), size)]
      : [log, shifted(script(base, size), -size * 0.3)];
  };

  const setPower = ([base, exponent], size) => {
    const isTrigonometric = takesAngle(base.type);
    if (isTrigonometric && isShortWhole(exponent)) {
      const name = text(base.type + superscriptOf(exponent), size);
      return setCall([name], base.args, size);
    }
    const isCall = base.args && base.type !== "brackets" && base.type !== "abs";
    const boxes = isCall
      ? fenced(block(base, size), "()", size)
      : set(base, size);
    return [...boxes, setRaised(exponent, boxes, size)];
  };

  const setRecurring = ([start, period], size) => [
    ...setNumber(start, size),
    text(start.text.includes(".") ? "" : decimal, size),
    overlined(period.text, size),
  ];

  const setSummation = ([term, counter, from, to], size) => {
    const small = smaller(size, 0.6);
    const start = row([
      ...set(counter, small),
      text("=", small),
      ...set(from, small),
    ]);
    // The brackets tell Σ(k) + 1 from Σ(k + 1).
    return [
      withLimits(sumSign(size), block(to, small), start, size),
      ...fenced(block(term, size), "()", size),
    ];
  };

  const setIntegral = ([integrand, variable, from, to], size) => {
    const [bottom, top] = [from, to].map((limit) =>
      block(limit, smaller(size, 0.6)),
    );
    return [
      withLimitsBeside(integralSign(size), top, bottom, size),
      ...set(
        integrand.type === "sum" ? Expr.node("brackets", integrand) : integrand,
        size,
      ),
      text(`${THIN}d`, size),
      ...set(variable, size),
    ];
  };

  const setFunction = ({ type, args, name, order }, size) => {
    if (SUFFIXES[type])
      return [...set(args[0], size), text(SUFFIXES[type], size)];
    if (type === "log")
      return setCall(nameOfLog(args[1], size), [args[0]], size);
    const label =
      type === "apply"
        ? text(name + PRIMES[order], size, true)
        : text(NAMES[type] ?? spellingOf(type, language), size);
    return setCall([label], args ?? [], size);
  };

  const set = (expr, size) => {
    const { type, args } = expr;
    switch (type) {
      case "number":
        return setNumber(expr, size);
      case "variable":
        return [text(expr.name, size, !isLongName(expr))];
      case "pi":
        return [text("π", size)];
      case "e":
        return [text("e", size)];
      case "brackets":
        return fenced(block(args[0], size), "()", size);
      case "abs":
        return fenced(block(args[0], size), "||", size);
      case "sum":
        return args.flatMap((term, i) => setTerm(term, i, size));
      case "negate":
        return [text(MINUS, size), ...set(args[0], size)];
      case "product":
        return pairCoefficients(
          args.flatMap((factor, i) => setFactor(factor, args[i - 1], size)),
        );
      case "quotient":
        return [setFraction(args[0], args[1], size)];
      case "mixed":
        return [...set(args[0], size), setFraction(args[1], args[2], size)];
      case "power":
        return setPower(args, size);
      case "root": {
        const index = args[1].text === "2" ? null : block(args[1], size * 0.55);
        return [radical(block(args[0], size), index, size)];
      }
      case "equation":
        return [...set(args[0], size), sign("=", size), ...set(args[1], size)];
      case "inequality":
        return args.flatMap((side, i) => [
          ...(i ? [sign(expr.relations[i - 1], size)] : []),
          ...set(side, size),
        ]);
      case "restriction":
        return [
          ...set(args[0], size),
          text(" {", size),
          ...set(args[1], size),
          text("}", size),
        ];
      case "recurring":
        return setRecurring(args, size);
      case "dms":
        return args.flatMap((amount, i) => [
          ...set(amount, size),
          text(ANGLE_MARKS[i], size),
        ]);
      case "summation":
        return setSummation(args, size);
      case "integral":
        return setIntegral(args, size);
      default:
        return setFunction(expr, size);
    }
  };
  return set;
};

const isDeeperThan = ({ args }, depth) =>
  depth === 0 || (args?.some((arg) => isDeeperThan(arg, depth - 1)) ?? false);

const TYPESETTERS = { en: typesetter("en"), nl: typesetter("nl") };

/** The boxes of `expr` as a textbook sets it, after any `prefix` such as "≈". */
export const typeset = (expr, { language, angle, size, prefix }) => {
  const boxes = isDeeperThan(expr, DEEPEST_TREE)
    ? [text(toText(expr, { language, angle }), size)]
    : TYPESETTERS[language](asWritten(expr, { angle }), size);
  return row(prefix ? [text(prefix + NO_BREAK, size), ...boxes] : boxes);
};
