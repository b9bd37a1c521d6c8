// A line is the condition { expr, signs } that its solutions meet.
import { contains, difference, isBinder, node } from "../expr.js";
import { marginsOf } from "../notation/meanings.js";
import { isDecimal } from "../numbers/fromExpr.js";
import { lowerAround } from "../numbers/lower.js";
import { fail, giveUp, stopWith } from "../outcome.js";
import { checkConstants, lettersOf, readEach } from "../reading/readChecked.js";
import { readWindow } from "../reading/readCurve.js";
import { readTree } from "../reading/readInput.js";
import { nonNegative, positive, zero } from "../trees/conditions.js";

const ALLOWED = {
  allowEquation: true,
  allowInequality: true,
  allowRestriction: true,
};

const restricted = (line, inequality) => ({
  ...line,
  expr: node("restriction", line.expr, inequality),
});

const lineOf = (tree) => {
  const { type, args, relations } = tree;
  if (type === "equation") return zero(difference(...args));
  if (type === "restriction")
    return { ...restricted(lineOf(args[0]), args[1]), bounds: args[1] };
  if (type !== "inequality")
    fail("syntax", { reason: "needsEquals", isUnfinished: true });
  const [{ margin, mayBeZero }, second] = marginsOf(tree);
  const line = (mayBeZero ? nonNegative : positive)(margin);
  // The second half of a chain limits the domain of the first.
  return second
    ? restricted(line, { type, args: args.slice(1), relations: [relations[1]] })
    : line;
};

const readLine = (input, options) => {
  const line = lineOf(readTree(input, Object.assign({}, options, ALLOWED)));
  line.expr = lowerAround(line.expr);
  line.hasIntegral = contains(line.expr, isBinder);
  if (!line.hasIntegral) checkConstants(line.expr);
  return line;
};

/** The window of a restriction such as {0≤x≤2π}, if it has one. */
const windowWithin = ({ args: [first, middle, last], relations }) => {
  if (middle.type !== "variable") return undefined;
  const [from, to] = "<≤".includes(relations[0])
    ? [first, last]
    : [last, first];
  const window = last && readWindow({ from, to });
  return window?.from && window;
};

const readInterval = (options) => {
  const window = readWindow(options);
  return window.from ? window : stopWith({ ...window, isInInterval: true });
};

/** { lines, names, window, isInequality, prefersDecimal }, or it stops at a fault. */
export const readTask = (inputs, options) => {
  const lines = readEach([inputs].flat(), (input) => readLine(input, options));
  const names = lettersOf(lines.map(({ expr }) => expr));
  const { unknown, from } = options;
  const isInequality = lines.some(({ signs }) => signs.includes(1));
  const isAlongLine = isInequality || from !== undefined;
  const refuse = (reason) => fail("syntax", { reason });
  if (!names.includes(unknown ?? names[0])) refuse("needsUnknown");
  if ((isAlongLine || unknown) && lines.length > 1) refuse("needsOneLine");
  if (isAlongLine && names.length > 1) refuse("needsOneUnknown");
  if (lines.some((it) => it.hasIntegral) && lines.length * names.length > 1)
    giveUp();
  const { bounds } = lines[0];
  return {
    lines,
    names,
    window:
      from !== undefined
        ? readInterval(options)
        : bounds && windowWithin(bounds),
    isInequality,
    prefersDecimal: lines.some(({ expr }) => contains(expr, isDecimal)),
  };
};
