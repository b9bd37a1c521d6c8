import { hasDecimal, numberOf } from "../../../audio/numberForms.js";
import { refuse } from "../../../components/answers/refuse.js";
import {
  compile,
  evaluate,
  Expr,
  resolve,
  signOf,
} from "../../../engine/index.js";
import { PRIMES } from "../../../language/scripts.js";
import { DASHES } from "../../../theme.js";
import { exactValueOf } from "../sliders/sliders.js";
import { needsWholeNumbers } from "./curveKinds.js";
import { applied } from "./readFormula.js";

// Each frame works a formula out hundreds of times.
const MAX_NODES = 3000;
const [SOLID, ...BROKEN] = Object.keys(DASHES);
const DERIVATIVE_DASHES = [...BROKEN, SOLID];
const ABSENCES = {
  domain: "graph.undefined",
  divisionByZero: "graph.undefined",
  doesNotExist: "graph.doesNotExist",
};

/** The string that answers for a value that provably is not there. */
export const absenceOf = ({ error }) => ABSENCES[error];

const isApply = ({ type }) => type === "apply";

/** The derivative that a line is, when it reads just f′(x) or f″(x). */
const typedDerivative = (written) => {
  const { name, order } = written;
  return order > 0 && Expr.isSameTree(written, applied(name, order))
    ? { name, order }
    : {};
};

const lookOf = ({ colour, dashStyle }) => ({ colour, dash: dashStyle });

const curveOf = ({ entry, name, written, formula, axes }, order, options) => {
  const input = applied(name, order);
  const outcome = resolve(input, options);
  const expr = outcome.exact;
  if (!expr) return { failure: outcome };
  const valueAt = compile(expr, ["x"], MAX_NODES);
  if (!valueAt) return { failure: refuse("graph.errors.cannotDraw") };
  return {
    key: entry.name + PRIMES[order],
    line: entry.name,
    name,
    order,
    ...(order === 0 && { formula, ...typedDerivative(written) }),
    axes: order === 0 ? axes : { ...axes, y: "y" },
    input,
    expr,
    valueAt,
    isDiscrete: needsWholeNumbers(expr),
    prefersDecimal: hasDecimal(expr),
    look: { ...lookOf(entry), isThin: order > 0 },
  };
};

const markedOf = ({ entry, name, formula, axes }) => ({
  ...{ name, formula, axes },
  prefersDecimal: hasDecimal(formula),
  look: lookOf(entry),
});

const showUpright = (line, options) => {
  const outcome = evaluate(line.upright, options);
  return outcome.exact
    ? { upright: { ...markedOf(line), x: numberOf(outcome.exact) } }
    : { failure: outcome };
};

const showInequality = (line, options) => {
  const outcome = resolve(line.inequality, options);
  return outcome.exact
    ? { inequality: { ...markedOf(line), expr: outcome.exact } }
    : { failure: outcome };
};

const standsUpright = ({ upright, yFactor }, options) =>
  upright && (!yFactor || signOf(yFactor, options).exact === 0);

/** What one line shows: a `failure`, `value`, `upright`, `inequality`, or `curve` and `derivatives`. */
const showLine = (line, options) => {
  const { entry, written, failure, heading, typed } = line;
  if (line.inequality) return showInequality(line, options);
  if (standsUpright(line, options)) return showUpright(line, options);
  if (!written) return { failure };
  const value = !Expr.dependsOn(written, "x") && evaluate(written, options);
  // f(2) and f′(2) ask for a number, where y = f(2) and 3 ask for a line.
  const asksValue =
    value &&
    !heading &&
    typed.type !== "equation" &&
    Expr.contains(written, isApply);
  if (value.error && !(asksValue && absenceOf(value)))
    return { failure: value };
  if (asksValue) return { value };
  const curve = curveOf(line, 0, options);
  if (curve.failure) return curve;
  const derivatives = [entry.showD1 && 1, entry.showD2 && 2]
    .filter((order) => order && options.allowDerivatives && !curve.isDiscrete)
    .map((order) => ({ order, ...curveOf(line, order, options) }));
  return { curve, derivatives: derivatives.length ? derivatives : undefined };
};

const showPoint = ({ entry, x, y }, options) => {
  const [across, up] = [x, y].map(({ written, failure }) =>
    written ? evaluate(written, options) : failure,
  );
  const mark = across?.exact &&
    up?.exact && {
      name: entry.name,
      x: numberOf(across.exact),
      y: numberOf(up.exact),
      prefersDecimal: across.prefersDecimal || up.prefersDecimal,
    };
  return { entry, x: across, y: up, mark };
};

const leftOutOf = ({ line: { name, entry, isBlank }, value, failure }) => {
  if (failure) return [{ name, reason: "faulty" }];
  return isBlank || value || entry.visible ? [] : [{ name, reason: "hidden" }];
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
  const visible = rows.filter(({ line }) => line.entry.visible);
  return {
    rows,
    curves: visible
      .flatMap(({ curve = [], derivatives = [] }) =>
        [curve, derivatives].flat(),
      )
      .filter(({ failure }) => !failure),
    uprights: visible.flatMap(({ upright = [] }) => upright),
    inequalities: visible.flatMap(({ inequality = [] }) => inequality),
    leftOut: rows.flatMap(leftOutOf),
    points: read.points.map((point) => showPoint(point, options)),
    options,
  };
};
