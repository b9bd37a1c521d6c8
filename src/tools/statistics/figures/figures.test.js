import { Decimal } from "decimal.js";
import * as fc from "fast-check";
import {
  decimalOrFraction,
  decimalText,
} from "../../../components/answers/writeOut.js";
import { Rational, toDecimal, toText } from "../../../engine/index.js";
import { decimalOf } from "../../../language/decimals.js";
import { isStorable } from "../storedNumber.js";
import { classify, readClassSetting } from "./classify.js";
import { regress } from "./regress.js";
import { stackDots } from "./stackDots.js";
import { summarise } from "./summarise.js";
import {
  correlationOf,
  isUnwieldy,
  lineExpr,
  lineOutcome,
  rootOf,
} from "./toExpr.js";

const textOf = (value) => toText(decimalOrFraction(value));
const lineOf = ({ slope, intercept }) =>
  `y=${toText(lineExpr(Rational.toExpr(slope), Rational.toExpr(intercept)))}`;
const histogram = (values, start, width) =>
  classify(summarise(values), {
    start: readClassSetting(start).exact,
    width: readClassSetting(width).exact,
  });

describe("summary", () => {
  test("follows the school conventions", () => {
    const summary = summarise([9, 2, 4, null, 11, 4, 5, 7]);
    const { mean, lowerQuartile, median, upperQuartile, range } = summary;
    expect(
      [mean, lowerQuartile, median, upperQuartile, range].map(textOf),
    ).toEqual(["6", "4", "5", "9", "9"]);
    expect(summary.modes).toEqual([4]);
    expect(toText(rootOf(summary.populationVariance).exact)).toBe("2√105/7");
    expect(toText(rootOf(summary.sampleVariance).exact)).toBe("√10");
  });

  test("averages the middle values exactly", () => {
    const { lowerQuartile, median, upperQuartile } = summarise([
      0.1, 0.2, 0.4, 0.7,
    ]);
    expect([lowerQuartile, median, upperQuartile].map(textOf)).toEqual([
      "0.15",
      "0.3",
      "0.55",
    ]);
  });

  test("leaves out what does not exist", () => {
    expect(summarise([null])).toBeUndefined();
    expect(summarise([3])).toMatchObject({
      lowerQuartile: undefined,
      sampleVariance: undefined,
      modes: [3],
    });
    expect(summarise([1, 1, 2, 2]).modes).toEqual([]);
    expect(summarise([1, 1, 2, 2, 3]).modes).toEqual([1, 2]);
  });

  test("loses nothing on values that differ in their last digit", () => {
    const { sampleVariance } = summarise([1e13 + 0.1, 1e13 + 0.2, 1e13 + 0.3]);
    expect(textOf(sampleVariance)).toBe("0.01");
  });

  test("agrees with decimal.js on any values", () => {
    const Exact = Decimal.clone({ precision: 600 });
    const value = fc.oneof(
      fc.integer({ min: -1e8, max: 1e8 }).map((units) => units / 100),
      fc.double({ min: -1e3, max: 1e3, noNaN: true }),
      fc.double({ noNaN: true }),
    );
    fc.assert(
      fc.property(
        fc.array(value.filter(isStorable), { minLength: 2, maxLength: 40 }),
        (values) => {
          const sum = Exact.sum(...values);
          const squares = Exact.sum(
            ...values.map((one) => new Exact(one).pow(2)),
          );
          const { mean, populationVariance } = summarise(values);
          const times = (figure, factor) =>
            decimalText(Rational.multiply(figure, Rational.of(factor)));
          const count = values.length;
          expect(sum.eq(times(mean, count))).toBe(true);
          expect(
            squares
              .times(count)
              .minus(sum.pow(2))
              .eq(times(populationVariance, count ** 2)),
          ).toBe(true);
        },
      ),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe("regression", () => {
  test("gives the exact line and correlation", () => {
    const fit = regress([1, 2, 3, 4, 5], [2, 4, 5, 4, 5]);
    expect([fit.slope, fit.intercept]).toEqual([
      Rational.of(3, 5),
      Rational.of(11, 5),
    ]);
    expect(toText(correlationOf(fit).exact)).toBe("√15/5");
    expect(toDecimal(correlationOf(fit).exact, { digits: 3 }).text).toBe(
      "0.775",
    );
  });

  test("pairs values by row", () => {
    const fit = regress([1, 2, 3, 4, 5], [3, null, 7, 9]);
    expect([
      fit.xs.length,
      lineOf(fit),
      toText(correlationOf(fit).exact),
    ]).toEqual([3, "y=2x+1", "1"]);
  });

  test("a falling line has a negative correlation", () => {
    const fit = regress([1, 2], [-1, -2]);
    expect([lineOf(fit), toText(correlationOf(fit).exact)]).toEqual([
      "y=-x",
      "-1",
    ]);
  });

  test("says what does not exist", () => {
    const level = regress([1, 2, 3], [5, 5, 5]);
    expect([lineOf(level), level.rSquared, level.failure.key]).toEqual([
      "y=5",
      undefined,
      "statistics.problems.constantY",
    ]);
    expect(regress([5, 5, 5], [1, 2, 3])).toMatchObject({
      xs: [5, 5, 5],
      ys: [1, 2, 3],
      failure: { key: "statistics.problems.constantX" },
    });
    expect(regress([1, null], [1, 2]).failure.key).toBe(
      "statistics.problems.tooFewPairs",
    );
  });
});

test("only long fractions and roots count as unwieldy", () => {
  const values = [
    Rational.of(11_839, 70),
    Rational.of(-12_345_678, 100),
    Rational.of(1_000_000, 7),
  ];
  expect(values.map((value) => isUnwieldy(decimalOrFraction(value)))).toEqual([
    false,
    false,
    true,
  ]);
});

test("a dot plot stacks close values only when there are many, and loses none", () => {
  const stacksOf = (count) =>
    stackDots(summarise(Array.from({ length: count }, (_, i) => i * i)).counts);
  expect(stacksOf(50)).toHaveLength(50);
  expect(stacksOf(1000).length).toBeLessThanOrEqual(50);
  expect(stacksOf(1000).reduce((sum, { count }) => sum + count, 0)).toBe(1000);
});

describe("histogram", () => {
  test("puts a value on a boundary in the class that starts there", () => {
    const { classes } = histogram([0.1, 0.2, 0.3, 0.3, 0.7], "0", "0.1");
    expect(classes.map(({ count }) => count)).toEqual([0, 1, 1, 2, 0, 0, 0, 1]);
    expect([classes[3].from, classes[3].to].map(textOf)).toEqual([
      "0.3",
      "0.4",
    ]);
  });

  test.each([
    ["0", "0", "widthNotPositive"],
    ["2", "1", "startTooHigh"],
    ["0", "0.001", "tooManyClasses"],
  ])("refuses start %s and width %s", (start, width, problem) => {
    const { failures } = histogram([1, 5], start, width);
    expect(Object.values(failures)).toMatchObject([
      { key: `statistics.problems.${problem}` },
    ]);
  });

  test("chooses classes that hold every value", () => {
    const values = fc.array(fc.double({ noNaN: true }).filter(isStorable), {
      minLength: 1,
    });
    fc.assert(
      fc.property(values, (list) => {
        const counts = histogram(list, "", "").classes.map(
          ({ count }) => count,
        );
        expect(counts.reduce((sum, count) => sum + count)).toBe(list.length);
      }),
      { seed: 1 },
    );
  });
});

test.each([
  [[1, 2, 3, 4], [2.04, 4.03, 6.02, 8.01], { exact: "1.99x+0.05" }],
  [[0, 3], [1, 2], { exact: "1/3*x+1" }],
  [[0, 3], [1.5, 2.5], { rounded: "0.3333x+1.5" }],
])("the line through %j and %j reads %j", (xs, ys, expected) => {
  const outcome = lineOutcome(regress(xs, ys), (expr) => decimalOf(expr, 4));
  const [[form, text]] = Object.entries(expected);
  expect(toText(outcome[form])).toBe(text);
});

describe("frequencies", () => {
  test("0 to 4 with 6, 11, 8, 3 and 2 has mean 22/15", () => {
    const { count, mean, median, modes } = summarise(
      [0, 1, 2, 3, 4],
      [6, 11, 8, 3, 2],
    );
    expect([count, textOf(mean), textOf(median), modes]).toEqual([
      30,
      "22/15",
      "1",
      [1],
    ]);
  });

  test("whole counts give what the written-out list gives", () => {
    const value = fc.integer({ min: -30, max: 30 }).map((n) => n / 4);
    const rows = fc.array(fc.tuple(value, value, fc.nat(4)), { maxLength: 8 });
    fc.assert(
      fc.property(rows, (table) => {
        const [xs, ys, counts] = [0, 1, 2].map((i) =>
          table.map((row) => row[i]),
        );
        const long = (values) =>
          values.flatMap((it, i) => Array(counts[i]).fill(it));
        const summary = summarise(xs, counts);
        expect(summary).toEqual(summarise(long(xs)));
        if (summary)
          expect(classify(summary, {})).toEqual(
            classify(summarise(long(xs)), {}),
          );
        const { slope, intercept, rSquared } = regress(xs, ys, counts);
        const plain = regress(long(xs), long(ys));
        expect([slope, intercept, rSquared]).toEqual([
          plain.slope,
          plain.intercept,
          plain.rSquared,
        ]);
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  test("counts of millions are not written out", () => {
    const { median, upperQuartile } = summarise([1, 2], [5e12, 5e12]);
    expect([median, upperQuartile].map(textOf)).toEqual(["1.5", "2"]);
  });

  test("other weights give only the mean and σ", () => {
    const summary = summarise([4, 8], [0.25, 0.75]);
    expect([summary.mean, summary.populationVariance].map(textOf)).toEqual([
      "7",
      "3",
    ]);
    expect([summary.count, summary.median, summary.sampleVariance]).toEqual(
      Array(3).fill(undefined),
    );
  });

  test.each([
    [[3, -1], "negativeFrequency"],
    [[3], "noFrequency"],
    [[3, 1e16], "tooManyValues"],
  ])("%j is refused: %s", (frequencies, name) => {
    expect(summarise([4, 8], frequencies).key).toBe(
      `statistics.problems.${name}`,
    );
  });
});
