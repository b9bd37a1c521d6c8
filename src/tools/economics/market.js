import { Rational } from "../../engine/index.js";
import {
  firstQuadrant,
  isAboveAxis,
  resultOf,
  straightLine,
} from "./drawing.js";
import { readAmounts } from "./readAmounts.js";

const { add, subtract, multiply, divide, negate, invert } = Rational;
const { equals, isZero, sign, toNumber } = Rational;

// A side of the market is Q = slope · P + base.

const LOOKS = {
  demand: { colour: 0 },
  supply: { colour: 1, dash: "longDash" },
  newDemand: { colour: 0, dash: "dashed" },
  newSupply: { colour: 1, dash: "dashDot" },
};

const crossingOf = (demand, supply) => {
  if (equals(demand.slope, supply.slope))
    return {
      verdict: equals(demand.base, supply.base) ? "sameLine" : "parallel",
    };
  const price = divide(
    subtract(supply.base, demand.base),
    subtract(demand.slope, supply.slope),
  );
  const quantity = add(multiply(demand.slope, price), demand.base);
  if (sign(price) < 0) return { price, quantity, verdict: "negativePrice" };
  if (sign(quantity) < 0)
    return { price, quantity, verdict: "negativeQuantity" };
  return { price, quantity };
};

const groupOf = ({ key, price, quantity, verdict }) =>
  verdict
    ? {
        key,
        verdict,
        values: price && { price, quantity },
      }
    : {
        key,
        results: [resultOf("price", price), resultOf("quantity", quantity)],
      };

/** A percentage scales the quantity at every price, and an amount adds to it. */
const shifted = (side, key, { exact, factor } = {}) => {
  if (!exact || isZero(exact)) return side;
  return factor
    ? {
        key,
        slope: multiply(side.slope, factor),
        base: multiply(side.base, factor),
      }
    : { key, slope: side.slope, base: add(side.base, exact) };
};

const priceAtZero = ({ slope, base }) => negate(divide(base, slope));

/** Price is on the vertical axis, so a fixed quantity is an upright line. */
const drawnLine = (side, { yMax }) => {
  const line = { key: side.key, look: LOOKS[side.key] };
  if (!isZero(side.slope))
    return {
      ...line,
      ...straightLine(invert(side.slope), priceAtZero(side)),
    };
  return {
    ...line,
    points: [0, yMax].map((y) => ({ x: toNumber(side.base), y })),
  };
};

// Lines go on past an equilibrium, and past the price where supply starts.
const ROOM = 1.4;

const windowAround = (sides, marks) => {
  const sloping = sides.filter(({ slope }) => !isZero(slope));
  const topPrice = (side) =>
    toNumber(priceAtZero(side)) * (sign(side.slope) > 0 ? ROOM : 1);
  return firstQuadrant(
    [
      ...sides.map(({ base }) => toNumber(base)),
      ...marks.map(({ x }) => x * ROOM),
    ],
    [...sloping.map(topPrice), ...marks.map(({ y }) => y * ROOM)],
  );
};

export const analyseMarket = (texts) => {
  const {
    values: amounts,
    outcomes,
    prefersDecimal,
  } = readAmounts(texts, {
    changes: ["demandShift", "supplyShift"],
  });
  if (!amounts) return { outcomes };
  const [demand, supply] = ["demand", "supply"].map((key) => ({
    key,
    slope: amounts[`${key}Slope`],
    base: amounts[`${key}Base`],
  }));
  const newDemand = shifted(demand, "newDemand", outcomes.demandShift);
  const newSupply = shifted(supply, "newSupply", outcomes.supplyShift);
  const sides = [...new Set([demand, supply, newDemand, newSupply])];
  const crossings = [{ key: "equilibrium", ...crossingOf(demand, supply) }];
  if (sides.length > 2)
    crossings.push({
      key: "newEquilibrium",
      ...crossingOf(newDemand, newSupply),
    });

  const marks = crossings
    .map(({ price, quantity, verdict }, index) =>
      verdict
        ? undefined
        : {
            x: toNumber(quantity),
            y: toNumber(price),
            label: ["E", "E′"][index],
            hasGuides: true,
          },
    )
    .filter(Boolean);
  const window = windowAround(sides, marks);
  return {
    outcomes,
    prefersDecimal,
    groups: crossings.map(groupOf),
    scene: {
      window,
      lines: sides.map((side) => drawnLine(side, window)),
      marks,
      isMeaningful: isAboveAxis,
    },
  };
};
