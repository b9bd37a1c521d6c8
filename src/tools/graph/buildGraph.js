import {
  compile,
  evaluate,
  Expr,
  resolve,
  toFloat,
} from "../../engine/index.js";
import { PRIMES } from "../../language/scripts.js";
import { DASHES } from "../../theme.js";
import { exactValueOf } from "./sliders.js";

const X = Expr.variable("x");
// Each frame works a formula out hundreds of times.
const MAX_NODES = 3000;
const [SOLID, ...BROKEN] = Object.keys(DASHES);
const DERIVATIVE_DASHES = [...BROKEN, SOLID];

export const applied = (name, order) => ({
  type: "apply",
  name,
  order,
  args: [X],
});

const isApply = ({ type }) => type === "apply";

/** The derivative that a line is, when it reads just f′(x) or f″(x). */
const typedDerivative = (written) =>
  isApply(written) && written.order > 0 && Expr.isSameTree(written.args[0], X)
    ? { name: written.name, order: written.order }
    : {};

const curveOf = ({ entry, name, written }, order, options) => {
  const input = applied(name, order);
  const outcome = resolve(input, options);
  if (!outcome.exact) return { failure: outcome };
  const valueAt = compile(outcome.exact, ["x"], MAX_NODES);
  if (!valueAt) return { failure: { error: "tooLarge", reason: "cannotDraw" } };
  return {
    key: entry.name + PRIMES[order],
    name,
    order,
    ...(order === 0 && { formula: written, ...typedDerivative(written) }),
    input,
    expr: outcome.exact,
    valueAt,
    look: { colour: entry.colour, dash: entry.dashStyle, isThin: order > 0 },
  };
};

/** What one line shows: a `failure`, a `value`, a `curve`, `derivatives`. */
const showLine = (line, options) => {
  const { entry, written, failure, hasHeading } = line;
  if (!written) return { failure };
  const curve = curveOf(line, 0, options);
  if (curve.failure) return curve;
  const isConstant = !Expr.dependsOn(written, "x");
  const value = isConstant ? evaluate(written, options) : undefined;
  if (value?.error) return { failure: value };
  // f(2) and f′(2) ask for a number, where y = f(2) and 3 ask for a line.
  if (isConstant && !hasHeading && Expr.contains(written, isApply))
    return { value };
  const derivatives = [entry.showD1 && 1, entry.showD2 && 2]
    .filter((order) => order && options.allowDerivatives)
    .map((order) => ({ order, ...curveOf(line, order, options) }));
  return { curve, derivatives: derivatives.length ? derivatives : undefined };
};

const showPoint = ({ entry, x, y }, options) => {
  const [across, up] = [x, y].map(({ written, failure }) =>
    written ? evaluate(written, options) : failure,
  );
  const mark = across?.exact &&
    up?.exact && {
      x: toFloat(across.exact),
      y: toFloat(up.exact),
      label: entry.name,
    };
  return { entry, x: across, y: up, mark };
};

const leftOutOf = ({ line: { name, entry }, curve, failure }) => {
  if (failure) return [{ name, reason: "faulty" }];
  return curve && !entry.visible ? [{ name, reason: "hidden" }] : [];
};

/** Puts the sliders' values into what `readLines` read. */
export const buildGraph = (read, sliders) => {
  const values = sliders.map((slider) => [slider.name, exactValueOf(slider)]);
  const scope = { ...Object.fromEntries(values), ...read.options.scope };
  const options = { ...read.options, scope };
  const rows = read.lines.map((line) => ({ line, ...showLine(line, options) }));
  // Thin lines take the dashes in turn, so that none differs by colour alone.
  rows
    .flatMap(({ derivatives = [] }) => derivatives.filter(({ look }) => look))
    .forEach(({ look }, index) => {
      look.dash = DERIVATIVE_DASHES[index % DERIVATIVE_DASHES.length];
    });
  return {
    rows,
    curves: rows
      .filter(({ line, curve }) => curve && line.entry.visible)
      .flatMap(({ curve, derivatives = [] }) => [curve, ...derivatives])
      .filter(({ failure }) => !failure),
    leftOut: rows.flatMap(leftOutOf),
    points: read.points.map((point) => showPoint(point, options)),
    options,
  };
};
