// The engine's answers as short texts, for tables of tests.
import { compare, solve, toText } from "../index.js";

export const RADIANS = { language: "en", angle: "rad" };

const textOf = (expr, options) => (expr ? toText(expr, options) : "");

const assignments = (values, options) =>
  Object.entries(values)
    .map(([name, expr]) => `${name}=${textOf(expr, options)}`)
    .join(",");

const intervalText = ({ from, to, hasFrom, hasTo }, options) =>
  `${hasFrom ? "[" : "("}${textOf(from, options)}..${textOf(to, options)}${hasTo ? "]" : ")"}`;

export const failureText = ({ error, reason }) => reason ?? error ?? "unknown";

const digitsOf = (coordinate, options) => {
  if (!coordinate) return "";
  const { exact, value } = coordinate;
  return exact ? toText(exact, options) : `≈${Number(value.toPrecision(10))}`;
};

const roundedText = (outcome, options) => {
  const { rounded, roundedSolutions, isComplete, roundedSet } = outcome;
  const write = (coordinate) => digitsOf(coordinate, options);
  const points =
    rounded?.map(write) ??
    roundedSolutions?.map((row) => Object.values(row).map(write).join());
  const parts = roundedSet?.map(
    ({ from, to, includesFrom, includesTo }) =>
      `${includesFrom ? "[" : "("}${write(from)}..${write(to)}${includesTo ? "]" : ")"}`,
  ) ?? [...points, ...(isComplete ? [] : ["…"])];
  return parts.join(" or ");
};

const RELATIONS = {
  1: ">",
  "0,1": "≥",
  "-1": "<",
  "-1,0": "≤",
  "-1,1": "≠",
  0: "=",
};

const familyText = ({ values, conditions = [] }, options) => {
  const demands = conditions.map(
    ({ expr, signs }) => `${toText(expr, options)}${RELATIONS[signs]}0`,
  );
  return (
    assignments(values, options) +
    (demands.length ? ` if ${demands.join(", ")}` : "")
  );
};

/** Equations are joined by " & ". */
export const solved = (text, options = RADIANS) => {
  const outcome = solve(text.split(" & "), options);
  if (outcome.rounded || outcome.roundedSet || outcome.roundedSolutions)
    return roundedText(outcome, options);
  if (!outcome.exact) return failureText(outcome);
  const { solutions, families, intervals, isInfinite } = outcome.exact;
  const parts = [
    ...solutions.map((values) => assignments(values, options)),
    ...families.map((family) => familyText(family, options)),
    ...intervals.map((interval) => intervalText(interval, options)),
  ];
  const listed = parts.join(" or ");
  return isInfinite ? `many ${listed}`.trim() : listed || "none";
};

export const compared = (left, right, options = RADIANS) => {
  const outcome = compare(left, right, options);
  const { exact, example, excluded } = outcome;
  if (example) return `${exact} at ${assignments(example.at, options)}`;
  if (!excluded) return exact ?? failureText(outcome);
  const parts = [
    ...excluded.points.map((point) => textOf(point, options)),
    ...excluded.intervals.map((interval) => intervalText(interval, options)),
  ];
  return `${exact} but for ${parts.join(" ")}`;
};
