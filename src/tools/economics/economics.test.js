import * as fc from "fast-check";
import { evaluate, Expr, Rational, toText } from "../../engine/index.js";
import { analyseBudget } from "./budget.js";
import { analyseCosts } from "./costs.js";
import { analyseMarket } from "./market.js";

const textOf = ({ exact, approximately }) =>
  exact ? toText(exact) : (approximately?.toFixed(4) ?? "unknown");

/** Each group as its results and then its verdict. */
const answersOf = ({ groups }) =>
  groups.map(({ results = [], verdict }) =>
    [...results.map(({ outcome }) => textOf(outcome)), verdict]
      .filter(Boolean)
      .join(" "),
  );

const budget = (income, priceA, priceB, change) =>
  analyseBudget({
    income,
    priceA,
    priceB,
    newIncome: "",
    newPriceA: "",
    newPriceB: "",
    ...change,
  });

const market = ([demandSlope, demandBase], [supplySlope, supplyBase], shifts) =>
  analyseMarket({
    demandSlope,
    demandBase,
    supplySlope,
    supplyBase,
    demandShift: "",
    supplyShift: "",
    ...shifts,
  });

describe("the budget line", () => {
  test("turns when one price rises", () => {
    const answer = budget("60", "4", "2.50", { newPriceA: "5" });
    expect(answersOf(answer)).toEqual(["15 24", "12 24"]);
    expect(answer.scene.lines).toHaveLength(2);
  });

  test.each([
    ["0", "notPositive"],
    ["-3", "notPositive"],
    ["1E400", "tooManyDigits"],
    ["1E-400", "tooManyDigits"],
  ])("refuses a price of %s", (price, reason) => {
    const { outcomes, scene } = budget("60", price, "2");
    expect(outcomes.priceA.key).toBe(`economics.errors.${reason}`);
    expect(scene).toBeUndefined();
  });
});

describe("the market", () => {
  test("shows both equilibria of a shift, with price upright", () => {
    const answer = market(["-2", "100"], ["3", "-25"], { demandShift: "10" });
    expect(answersOf(answer)).toEqual(["25 50", "27 56"]);
    expect(answer.scene.lines.map(({ key }) => key)).toEqual([
      "demand",
      "supply",
      "newDemand",
    ]);
    expect(answer.scene.marks).toMatchObject([
      { x: 50, y: 25 },
      { x: 56, y: 27 },
    ]);
  });

  test("a crossing at a negative quantity is no equilibrium", () => {
    const { groups, scene } = market(["-2", "10"], ["3", "-30"]);
    expect(groups[0].verdict).toBe("negativeQuantity");
    expect(groups[0].values).toEqual({
      price: Rational.of(8),
      quantity: Rational.of(-6),
    });
    expect(scene.marks).toEqual([]);
  });

  test.each([
    [["-2", "10"], ["3", "30"], "negativePrice"],
    [["2", "10"], ["2", "30"], "parallel"],
    [["0", "10"], ["0", "10"], "sameLine"],
    [["-3", "100"], ["0", "50"], "50/3 50"],
  ])("%j with %j gives %s", (demand, supply, answer) => {
    expect(answersOf(market(demand, supply))).toEqual([answer]);
  });

  test("an equilibrium lies on both lines and inside the picture", () => {
    const positive = fc.integer({ min: 1, max: 5000 });
    fc.assert(
      fc.property(positive, positive, positive, positive, (a, b, c, d) => {
        const { groups, scene } = market(
          [`-${a}/7`, `${b}`],
          [`${c}`, `-${d}`],
        );
        const [{ results, verdict }] = groups;
        expect(verdict === "negativeQuantity").toBe(7 * b * c < a * d);
        if (verdict) return;
        const [price, quantity] = results.map(({ outcome }) => outcome.exact);
        for (const { expr } of scene.lines)
          expect(
            evaluate(Expr.substitute(expr, { x: quantity })).exact,
          ).toEqual(price);
        expect(scene.marks[0].x).toBeLessThan(scene.window.xMax);
        expect(scene.marks[0].y).toBeLessThan(scene.window.yMax);
      }),
      { seed: 6, numRuns: 200 },
    );
  });
});

describe("a percentage", () => {
  test.each([
    [{ newIncome: "+10%" }, "33/2 33"],
    [{ newPriceA: "−25%" }, "20 30"],
    [{ newIncome: "+100/3%" }, "20 40"],
    [{ newIncome: "+33⅓%" }, "20 40"],
    [{ newIncome: "+10％" }, "33/2 33"],
    [{ newIncome: "60*110%" }, "33/2 33"],
  ])("in %j changes the old amount", (change, answer) => {
    expect(answersOf(budget("60", "4", "2", change))[1]).toBe(answer);
  });

  test.each([
    [{ demandShift: "10%" }, "675/26 1375/26"],
    [{ supplyShift: "-50%" }, "225/7 250/7"],
  ])("in %j scales the quantity at every price", (shift, answer) => {
    expect(answersOf(market(["-2", "100"], ["3", "-25"], shift))[1]).toBe(
      answer,
    );
  });

  test.each([
    ["5%+5%", ["+10%", "0.1"]],
    ["2*5%", ["+10%", "0.1"]],
    ["(150%)", ["+150%", "1.5"]],
    ["-(10%)/3", ["−10/3%", "-1/30"]],
  ])("in the sum %s is asked about", (demandShift, readings) => {
    const { outcomes } = market(["-2", "100"], ["3", "-25"], { demandShift });
    expect(outcomes.demandShift).toMatchObject({ readings });
  });

  test("without a sign or without an old amount is asked about", () => {
    const { outcomes, groups } = budget("10%", "4", "2", {
      newIncome: "10%",
      newPriceA: "150%",
      newPriceB: "-100%",
    });
    expect(groups).toBeUndefined();
    expect(outcomes).toMatchObject({
      income: { key: "economics.errors.percentOfWhat" },
      newIncome: { readings: ["+10%", "−10%"] },
      newPriceA: { readings: ["+150%"] },
      newPriceB: { key: "economics.errors.nothingLeft" },
    });
  });
});

test("decimals lead where they were typed", () => {
  expect(budget("60", "4", "2").prefersDecimal).toBe(false);
  expect(budget("123.456", "3.75", "2").prefersDecimal).toBe(true);
  expect(analyseCosts({ revenue: "2.5q", cost: "9" }).prefersDecimal).toBe(
    true,
  );
});

describe("costs and revenue", () => {
  test.each([
    ["12q", "7q+1002", "1002/5 201", "keepsRising"],
    ["12q", "7q+1000", "200 201", "keepsRising"],
    ["5q", "6q+200", "alwaysLoss", "-200 0 smallestLoss"],
    ["−2q²+40q", "4q+90", "3 15 4", "72 9"],
    ["10Q-Q^2", "25", "5 noWholeProfit", "0 5"],
    ["10q-q^2", "4", "5-√21 5+√21 1", "21 5"],
    ["9q", "q^2", "0 9 1", "81/4 9/2"],
    ["6√q", "q", "0 36 1", "9 9"],
    ["3q", "3q", "alwaysEven", "0 constantProfit"],
    ["3q", "3q+5", "alwaysLoss", "-5 constantProfit"],
    ["3q+9", "2q", "alwaysProfit", "keepsRising"],
    ["30q", "q^3-6q^2+15q+30", "1.3994 7.4704 2", "70 5"],
    ["q", "q^3-6q^2+10q+1", "alwaysLoss", "-1 0 3 smallestLoss"],
    ["0.001q", "5000000", "5000000000 5000000001", "keepsRising"],
    ["20√q", "q+64", "16 256 17", "36 100"],
  ])("TR = %s, TC = %s", (revenue, cost, breakEven, greatest) => {
    expect(answersOf(analyseCosts({ revenue, cost }))).toEqual([
      breakEven,
      greatest,
    ]);
  });

  test.each([
    ["9000√q", "q", "9000²/4 units", "20250000 20250000"],
    ["500q/(q+5)", "100", "a ceiling", "keepsRising"],
    ["100/(q+1)+50q/(q+20)", "10", "an earlier top", "90 0"],
  ])("TR = %s, TC = %s is followed to %s", (revenue, cost, _, greatest) => {
    expect(answersOf(analyseCosts({ revenue, cost }))[1]).toBe(greatest);
  });

  test("a broken profit gets no verdict that was not proven", () => {
    const [, greatest] = answersOf(
      analyseCosts({ revenue: "1/(q-5)^2", cost: "q" }),
    );
    expect(greatest).toBe("unknown");
  });

  test("a profit of 0 on part of the way is not always even", () => {
    const [breakEven] = answersOf(
      analyseCosts({ revenue: "|q-5|+q", cost: "5" }),
    );
    expect(breakEven).toBe("unknown");
  });

  test.each([
    ["√(−q)", "1"],
    ["50", "100ceil(√q/2000)"],
  ])(
    "TR = %s, TC = %s breaks off at 0 and gets no verdict",
    (revenue, cost) => {
      expect(answersOf(analyseCosts({ revenue, cost }))).toEqual([
        "unknown",
        "unknown",
      ]);
    },
  );

  test("another letter is an error in its own field", () => {
    const { outcomes } = analyseCosts({ revenue: "pq", cost: "3q" });
    expect(outcomes.revenue.name).toBe("p");
    expect(outcomes.cost.error).toBeUndefined();
  });
});
