import * as fc from "fast-check";
import {
  compile,
  evaluate,
  parse,
  resolve,
  searchValue,
  toDecimal,
  toText,
} from "../index.js";
import { RADIANS, answer, decimalOf } from "../numbers/testing/answer.js";
import {
  Wide,
  areaBelow,
  binomialChances,
} from "../numbers/testing/distributions.js";
import { normalise } from "../numbers/testing/reference.js";

const DIGITS = 14;

const whole = (min, max) => fc.integer({ min, max });
const decimal = (min, max, places) =>
  whole(...[min, max].map((end) => Math.round(end * 10 ** places))).map((n) =>
    (n / 10 ** places).toFixed(places),
  );

const holds = (numRuns, ...property) =>
  fc.assert(fc.property(...property), { seed: 13, numRuns });

const expectDigits = (input, reference) =>
  expect([input, normalise(decimalOf(input, DIGITS, RADIANS).text)]).toEqual([
    input,
    normalise(reference.toSignificantDigits(DIGITS)),
  ]);

const expectDrawn = (input, reference) =>
  expect(compile(parse(input).exact)(0) / reference.toNumber()).toBeCloseTo(
    1,
    6,
  );

const factorial = (n) => {
  let product = new Wide(1);
  for (let k = 2; k <= n; k++) product = product.times(k);
  return product;
};

describe("long values", () => {
  test.each([
    ["800(1+0.03/365)^3650", "800(1+0.03/365)^3650"],
    ["3000!/2997!", "26973006000"],
    ["1000000!/999998!", "999999000000"],
    ["nCr(30000,15000)/nCr(30000,14999)", "15001/15000"],
    ["1.0007^8002/1.0007^8000", "100140049/100000000"],
    ["(3^20000+1)-9*3^19998", "1"],
    ["4^10000-2^20000", "0"],
    ["1/(6^9000-2^9000*3^9000)", "divisionByZero"],
    ["log(10^5000)", "5000"],
    ["1.5E-5000*2E5000", "3"],
    ["round(100*1.0001^10000,2)", "27181/100"],
    ["mod(7^9999,10)", "3"],
    ["mod(5000!+3,7)", "3"],
    ["mod(7^9999,-10)", "-7"],
    ["mod(2008!,2002!)", "0"],
    ["mod(2008!,0)", "divisionByZero"],
    ["√(-(2^20000))", "negativeRoot"],
    ["8^8^8^8", "tooLarge"],
    ["(10^30)!", "tooLarge"],
  ])("%s gives %s", (input, wanted) => expect(answer(input)).toBe(wanted));

  test("a long line of them runs in steps", () => {
    const input = `${"100+(1+0.05/365)^365*(".repeat(90)}1`;
    expect([...searchValue(input)].length).toBeGreaterThan(1);
  });

  test("what cancels to 4,000 digits is written out", () => {
    expect(answer("2^20000/2^10000")).toBe(`${2n ** 10000n}`);
    expect(answer("1500!/1400!")).toBe(answer("nPr(1500,100)"));
  });

  test("powers agree with decimal.js", () =>
    holds(
      60,
      decimal(0.9, 1.1, 5),
      whole(2000, 10 ** 9),
      whole(1, 5000),
      (base, times, other) => {
        const power = new Wide(base).pow(times);
        expectDigits(
          `${other}*(-${base})^${times}`,
          power.times(times % 2 ? -other : other),
        );
        expectDigits(
          `${other}/(1+${base}^${times})`,
          new Wide(other).div(power.plus(1)),
        );
        expectDigits(`ln(${base}^${times}+3)`, power.plus(3).ln());
        expectDigits(
          `(√2+${base})^${times}`,
          Wide.sqrt(2).plus(base).pow(times),
        );
      },
    ));

  test("factorials agree with decimal.js", () =>
    holds(12, whole(1500, 6000), whole(0, 1500), (n, k) => {
      const [all, rest] = [factorial(n), factorial(n - k)];
      expectDigits(`${n}!`, all);
      expectDigits(
        `nPr(${n},${k})/${n}^${k}`,
        all.div(rest).div(Wide.pow(n, k)),
      );
      expectDigits(
        `nCr(${n},${k})*0.3^${n}`,
        all.div(rest).div(factorial(k)).times(Wide.pow(0.3, n)),
      );
    }));

  test.each([
    ["Ans*(1+0.05/365)^365", (x) => x.times(Wide.div(7301, 7300).pow(365))],
    ["Ans*1.0001^365+100", (x) => x.times(Wide.pow(1.0001, 365)).plus(100)],
    [
      "(Ans*1.0003^500-20)/1.02",
      (x) => x.times(Wide.pow(1.0003, 500)).minus(20).div(1.02),
    ],
    ["Ans+Ans*0.05/12+10", (x) => x.times(0.05).div(12).plus(x).plus(10)],
  ])("100 steps of %s", (step, next) => {
    let tree = evaluate("1000*1.0001^2000").exact;
    let reference = Wide.pow(1.0001, 2000).times(1000);
    for (let count = 0; count < 100; count++) {
      const read = resolve(step, { scope: { Ans: tree } }).exact;
      tree = evaluate(read).exact;
      reference = next(reference);
    }
    expectDigits(tree, reference);
  });

  test.each([
    ["e^(-Ans)", (x) => x.neg().exp()],
    ["√(Ans+2)", (x) => x.plus(2).sqrt()],
    ["1/√(Ans+1)", (x) => x.plus(1).pow(-0.5)],
    ["1/(1+Ans^2)", (x) => x.pow(2).plus(1).pow(-1)],
  ])("50 steps of %s near their limit", (step, next) => {
    let tree = evaluate("0.7").exact;
    let reference = new Wide(0.7);
    for (let count = 0; count < 50; count++) {
      tree = evaluate(step, { scope: { Ans: tree } }).exact;
      reference = next(reference);
    }
    expectDigits(tree, reference);
  });
});

test.each([
  ["mod(A,√B)", (a, b) => a.minus(b.sqrt().times(a.div(b.sqrt()).floor()))],
  ["min(A,√B,π)", (a, b) => Wide.min(a, b.sqrt(), Wide.acos(-1))],
  ["max(A,ln(B))", (a, b) => Wide.max(a, b.ln())],
  ["sec(A)+csc(B)", (a, b) => a.cos().pow(-1).plus(b.sin().pow(-1))],
  ["A*cot(B)", (a, b) => a.times(b.cos()).div(b.sin())],
])("%s agrees with decimal.js", (pattern, reference) =>
  holds(25, decimal(-9, 9, 2), decimal(0.1, 40, 1), (a, b) =>
    expectDigits(
      pattern.replace("A", a).replace("B", b),
      reference(new Wide(a), new Wide(b)),
    ),
  ),
);

describe("sums", () => {
  test.each([
    ["sum(2k-1,k,1,40)", "1600"],
    ["sum(k^3,k,1,10^6)", "250000500000250000000000"],
    ["sum(1^k,k,1,100)", "100"],
    ["sum(√(k+1)-√k,k,1,99)", "9"],
    ["sum(sum(j*k,j,1,k),k,1,30)", "112840"],
    ["sum(sin(k),k,1,360)", "0"],
    ["sum(binompdf(100,0.3,k),k,0,100)", "1"],
    ["2sum(√k,k,1,80)", "2sum(√k,k,1,80)"],
    ["sum(k,k,1,0)", "0"],
    ["sum(k,k,5,1)", "sumBounds"],
    ["sum(k,k,1,2.5)", "sumBounds"],
    ["sum(0^k,k,0,50)", "zeroToZero"],
    ["sum(k/(k-40),k,1,50)", "divisionByZero"],
    ["sum(a*k,k,1,3)", "unknownName"],
    ["sum(k,2,1,3)", "summationArguments"],
    ["sum(k,k,1,10^9)", "sumTooLong"],
    ["sum(1/k,k,1,20000)", "sumTooLong"],
    ["sum(sum(1/(j+k),j,1,500),k,1,500)", "sumTooLong"],
  ])("%s gives %s", (input, wanted) => expect(answer(input)).toBe(wanted));

  test.each([
    [
      "k^4/7-3k+0.5",
      (k) =>
        Wide.pow(k, 4)
          .div(7)
          .minus(3 * k)
          .plus(0.5),
    ],
    ["50*1.0035^(2k-1)", (k) => Wide.pow(1.0035, 2 * k - 1).times(50)],
    ["(-3)^k/4^(k+1)", (k) => Wide.pow(-3, k).div(Wide.pow(4, k + 1))],
    ["k*0.997^k", (k) => Wide.pow(0.997, k).times(k)],
    ["(-1)^k/(2k+1)", (k) => Wide.div((-1) ** k, 2 * k + 1)],
    ["√(k^2+1)", (k) => Wide.sqrt(k * k + 1)],
  ])("sums of %s agree with decimal.js", (body, termAt) =>
    holds(8, whole(-20, 20), whole(3, 500), (from, count) => {
      const terms = Array.from({ length: count }, (_, i) => termAt(from + i));
      const input = `sum(${body},k,${from},${from + count - 1})`;
      expectDigits(input, Wide.sum(...terms));
      expectDrawn(input, Wide.sum(...terms));
    }),
  );

  test("a long sum runs in steps, and ordinary input in none", () => {
    const search = searchValue("sum(1/k^3,k,1,3000)");
    let yields = 0;
    let step = search.next();
    for (; !step.done; step = search.next()) yields++;
    expect(yields).toBeGreaterThan(5);
    expect(toDecimal(step.value.exact).text).toBe("1.202056848");
    expect(searchValue("1+1").next().done).toBe(true);
  });

  test("the letter of a sum hides a value, and catches no other letter", () => {
    const scope = { k: "10", f: { parameter: "x", body: "sum(x*t,t,1,3)" } };
    expect(answer("sum(k,k,1,k)", { scope })).toBe("55");
    expect(toText(resolve("f(t)", { scope }).exact)).toBe("sum(t*t₁,t₁,1,3)");
    expect(answer("f'(1)+sum(f'(k),k,1,2)", { scope })).toBe("18");
  });
});

describe("distributions", () => {
  test.each([
    ["binompdf(6,1/3,2)", "80/243"],
    ["binomcdf(4,0.5,1)", "5/16"],
    [
      "binompdf(7,1,7)+binomcdf(7,1,6)+binompdf(3,0.5,4)+binomcdf(3,0.5,-1)",
      "1",
    ],
    ["binomcdf(10,0.5,2.5)", "binomialCounts"],
    ["binompdf(10,-0.1,2)", "chanceRange"],
    ["binomcdf(10^9,0.5,7)", "tooLarge"],
    ["normalcdf(-2,2)-2normalcdf(5,9,5,2)", "0"],
    ["normalcdf(0,invNorm(0.9))", "2/5"],
    ["normalcdf(0,1,0,-1)", "spread"],
    ["invNorm(0)", "invNormRange"],
  ])("%s gives %s", (input, wanted) => expect(answer(input)).toBe(wanted));

  test("binomial chances agree with decimal.js", () =>
    holds(
      40,
      whole(2, 1500),
      decimal(0.001, 0.999, 3),
      whole(0, 999),
      (n, p, share) => {
        const k = Math.floor((n * share) / 1000);
        const chances = binomialChances(n, p);
        const atMost = Wide.sum(...chances.slice(0, k + 1));
        expectDigits(`binompdf(${n},${p},${k})`, chances[k]);
        expectDigits(`binomcdf(${n},${p},${k})`, atMost);
        expectDigits(
          `1-binomcdf(${n},${p},${k})`,
          Wide.sum(...chances.slice(k + 1)),
        );
        if (atMost.gt("1e-200"))
          expectDrawn(`binomcdf(${n},${p},${k})`, atMost);
      },
    ));

  test("normal areas agree with decimal.js", () =>
    holds(
      40,
      decimal(-12, 9, 2),
      decimal(0.01, 3, 2),
      whole(1, 30),
      (z, width, spread) => {
        const end = Wide.add(z, width);
        const [from, to] = [new Wide(z), end].map((it) =>
          it.times(spread).plus(100),
        );
        const input = `normalcdf(${from},${to},100,${spread})`;
        expectDigits(input, areaBelow(end).minus(areaBelow(z)));
        expectDrawn(input, areaBelow(end).minus(areaBelow(z)));
      },
    ));

  test("invNorm lies within half a last digit of its area", () =>
    holds(30, whole(1, 9999), whole(4, 28), (count, tens) => {
      const p = `${count}E-${tens}`;
      const z = new Wide(decimalOf(`invNorm(${p})`, DIGITS).text);
      const half = new Wide(`5e${z.e - DIGITS}`);
      expect(
        areaBelow(z.minus(half)).lt(p) && areaBelow(z.plus(half)).gt(p),
      ).toBe(true);
      expectDrawn(`invNorm(${p})`, z);
    }));

  test("a far tail keeps its digits", () =>
    expect(decimalOf("normalcdf(40,1E99)", 10).text).toBe("3.655893541E-350"));
});
