import { Decimal } from "decimal.js";
import * as fc from "fast-check";
import { compile, parse, solve, toFloat } from "../index.js";
import { RADIANS } from "../testing/answers.js";
import { formulaPairs } from "../testing/formulas.js";

const Precise = Decimal.clone({ precision: 30 });

test("aˣ = bx + c has two solutions, with the digits that decimal.js finds", () => {
  const small = (min, max) => fc.integer({ min, max });
  fc.assert(
    fc.property(small(101, 400), small(1, 9), small(2, 99), (percent, b, c) => {
      const rate = new Precise(percent).div(100).ln();
      const { rounded, isComplete } = solve(
        `${percent / 100}^x=${b}x+${c}`,
        RADIANS,
      );
      expect([rounded.length, isComplete]).toEqual([2, true]);
      for (const { value } of rounded) {
        const power = rate.mul(value).exp();
        const height = power.sub(new Precise(value).mul(b)).sub(c);
        const newton = new Precise(value).sub(
          height.div(power.mul(rate).sub(b)),
        );
        expect(value.toPrecision(12)).toBe(newton.toNumber().toPrecision(12));
      }
    }),
    { seed: 1, numRuns: 60 },
  );
});

const stretchesOf = ({ exact, roundedSet }) =>
  roundedSet?.map(({ from, to }) => [from?.value, to?.value]) ??
  (exact && (exact.intervals.length > 0 || !exact.isInfinite)
    ? exact.intervals.map(({ from, to }) =>
        [from, to].map((end) => end && toFloat(end)),
      )
    : undefined);

test.each([[{}], [{ from: -6, to: 6 }]])(
  "with %j an inequality holds where floats say that it does",
  (window) => {
    let checked = 0;
    fc.assert(
      fc.property(formulaPairs, ([left, right]) => {
        const stretches = stretchesOf(
          solve(`${left}>${right}`, { ...RADIANS, ...window }),
        );
        if (!stretches) return;
        const [f, g] = [left, right].map((it) =>
          compile(parse(it, RADIANS).exact),
        );
        checked++;
        for (let x = -5.9713; x < 6; x += 0.1327) {
          const gap = f(x) - g(x);
          const isClear =
            Number.isNaN(f(x) + g(x)) ||
            Math.abs(gap) > 1e-9 * (1 + Math.abs(f(x)));
          const isListed = stretches.some(
            ([from = -Infinity, to = Infinity]) => from < x && x < to,
          );
          if (isClear && isListed !== gap > 0) throw new Error(`wrong at ${x}`);
        }
      }),
      { seed: 2, numRuns: 100 },
    );
    expect(checked).toBeGreaterThan(60);
  },
);
