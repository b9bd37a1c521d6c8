import { Rational } from "../../engine/index.js";
import {
  firstQuadrant,
  isAboveAxis,
  resultOf,
  straightLine,
} from "./drawing.js";
import { readAmounts } from "./readAmounts.js";

const { divide, multiply, negate, toNumber } = Rational;

const CHANGES = {
  newIncome: "income",
  newPriceA: "priceA",
  newPriceB: "priceB",
};

const LOOKS = {
  budgetLine: { colour: 0 },
  newBudgetLine: { colour: 1, dash: "dashed" },
};

const lineOf = (key, income, priceA, priceB) => ({
  key,
  mostA: divide(income, priceA),
  mostB: divide(income, priceB),
  slope: negate(divide(priceA, priceB)),
});

/** What an income buys of good A (across) and good B (up). */
export const analyseBudget = (texts) => {
  const {
    values: amounts,
    outcomes,
    prefersDecimal,
  } = readAmounts(texts, {
    changes: Object.keys(CHANGES),
    areTotals: true,
  });
  if (!amounts) return { outcomes };
  const { income, priceA, priceB } = amounts;
  const after = Object.entries(CHANGES).map(([name, old]) => {
    const { exact = amounts[old], factor } = outcomes[name] ?? {};
    return factor ? multiply(amounts[old], factor) : exact;
  });
  const lines = [lineOf("budgetLine", income, priceA, priceB)];
  if (Object.keys(CHANGES).some((name) => amounts[name]))
    lines.push(lineOf("newBudgetLine", ...after));

  return {
    outcomes,
    prefersDecimal,
    groups: lines.map(({ key, mostA, mostB }) => ({
      key,
      results: [resultOf("mostA", mostA), resultOf("mostB", mostB)],
    })),
    scene: {
      window: firstQuadrant(
        lines.map(({ mostA }) => toNumber(mostA)),
        lines.map(({ mostB }) => toNumber(mostB)),
      ),
      lines: lines.map(({ key, slope, mostB }) => ({
        key,
        ...straightLine(slope, mostB),
        look: LOOKS[key],
      })),
      marks: lines.flatMap(({ key, mostA, mostB }) => [
        { x: toNumber(mostA), y: 0, colour: LOOKS[key].colour },
        { x: 0, y: toNumber(mostB), colour: LOOKS[key].colour },
      ]),
      isMeaningful: isAboveAxis,
    },
  };
};
