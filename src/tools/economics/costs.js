import { ticks } from "d3-array";
import { readFields } from "../../components/answers/readNumber.js";
import { compile, evaluate, Expr, resolve } from "../../engine/index.js";
import { roundAbove } from "./drawing.js";
import { studyProfit } from "./profit.js";

const QUANTITY_LETTERS = ["q", "Q", "x"];
const X = Expr.variable("x");
const UNKNOWN = { noExactAnswer: true };
const USUAL_QUANTITY = 80;
const ROOM = 1.25;

const LOOKS = {
  revenue: { colour: 0 },
  cost: { colour: 1, dash: "dashed" },
  profit: { colour: 2, dash: "dashDot" },
};
const PROFIT_INDEX = 2;

const readFormula = (text, allowDerivatives) => {
  const outcome = resolve(text, {
    language: "neutral",
    angle: "rad",
    allowDerivatives,
    variables: QUANTITY_LETTERS,
  });
  if (!outcome.exact) return outcome;
  if (Expr.variablesOf(outcome.exact).length === 0)
    return evaluate(outcome.exact);
  return { exact: Expr.substitute(outcome.exact, { q: X, Q: X }) };
};

const resultOf = (key, { value, exact }) => ({
  key,
  outcome: exact ? { exact } : { approximately: value },
});

const breakEvenGroup = ({
  breakEvens,
  isProven,
  isAlwaysEven,
  firstProfit,
}) => {
  const results = breakEvens.map((place) => resultOf("breakEvenAt", place));
  if (!isProven)
    return results.length > 0
      ? { results, verdict: "mayBeMore" }
      : { results: [{ key: "breakEvenAt", outcome: UNKNOWN }] };
  if (isAlwaysEven) return { verdict: "alwaysEven" };
  if (results.length === 0 && !firstProfit?.noExactAnswer)
    return { verdict: firstProfit ? "alwaysProfit" : "alwaysLoss" };
  if (!firstProfit) return { results, verdict: "noWholeProfit" };
  return {
    results: [...results, { key: "firstProfit", outcome: firstProfit }],
  };
};

const greatestGroup = ({ tops, constant, isRising }) => {
  if (isRising) return { verdict: "keepsRising" };
  if (constant)
    return {
      results: [resultOf("profitAmount", constant)],
      verdict: "constantProfit",
    };
  if (!tops) return { results: [{ key: "profitAmount", outcome: UNKNOWN }] };
  return {
    results: [
      resultOf("profitAmount", tops[0].y),
      ...tops.map(({ x }) => resultOf("atQuantity", x)),
    ],
    verdict: tops[0].y.value < 0 ? "smallestLoss" : undefined,
  };
};

/** Shows every result, all revenue and cost, and a little of the losses. */
const windowAround = (quantities, [revenue, cost, profit]) => {
  const furthest = Math.max(0, ...quantities);
  const xMax = roundAbove([furthest > 0 ? furthest * ROOM : USUAL_QUANTITY]);
  const samples = ticks(0, xMax, 40);
  const yMax = roundAbove([...samples.map(revenue), ...samples.map(cost)]);
  const losses = samples.map((x) => -profit(x)).filter((loss) => loss > 0);
  const yMin = losses.length > 0 ? -Math.min(roundAbove(losses), yMax / 2) : 0;
  return { xMin: 0, xMax, yMin, yMax };
};

export const analyseCosts = (texts, { allowDerivatives } = {}) => {
  const { outcomes, values, prefersDecimal } = readFields(texts, (text) =>
    readFormula(text, allowDerivatives),
  );
  if (!values) return { outcomes };
  const { revenue, cost } = values;
  const formulas = { revenue, cost, profit: Expr.difference(revenue, cost) };
  const study = studyProfit(formulas.profit);
  const floats = Object.values(formulas).map((expr) => compile(expr));
  const marks = [
    ...study.breakEvens.map(({ value }) => ({ x: value, y: floats[0](value) })),
    ...(study.tops ?? []).map(({ x, y }) => ({
      x: x.value,
      y: y.value,
      colour: LOOKS.profit.colour,
    })),
  ].map((mark) => ({ ...mark, hasGuides: true }));

  return {
    outcomes,
    prefersDecimal,
    groups: [
      { key: "breakEven", ...breakEvenGroup(study) },
      { key: "greatestProfit", ...greatestGroup(study) },
    ],
    scene: {
      window: windowAround(
        marks.map(({ x }) => x),
        floats,
      ),
      lines: Object.entries(formulas).map(([key, expr]) => ({
        key,
        expr,
        look: LOOKS[key],
      })),
      marks,
      // Only revenue and cost crossing each other means anything.
      isMeaningful: ({ functions }) =>
        functions.length === 1 || !functions.includes(PROFIT_INDEX),
    },
  };
};
