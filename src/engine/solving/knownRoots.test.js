// Equations built around chosen solutions must be solved, and give just those.
import * as fc from "fast-check";
import { expand, solve, toFloat, toText } from "../index.js";
import { RADIANS } from "../testing/answers.js";

const whole = fc.integer({ min: -9, max: 9 });
const positive = fc.integer({ min: 1, max: 9 });
const nonZero = whole.filter(Boolean);

const expanded = (text) => toText(expand(text, RADIANS).exact, RADIANS);

const expectRoots = (equation, roots) => {
  const { exact } = solve([equation], RADIANS);
  const wanted = [...new Set(roots.map((root) => root + 0))].sort(
    (a, b) => a - b,
  );
  expect(exact).toMatchObject({ isInfinite: false });
  expect(exact.solutions.map(({ x }) => toFloat(x))).toEqual(
    wanted.map((root) => expect.closeTo(root, 9)),
  );
};

const always = (...parts) =>
  fc.assert(fc.property(...parts), { seed: 4, numRuns: 100 });

test("a polynomial with fractions and a pair of surds for roots", () =>
  always(
    fc.array(fc.tuple(whole, positive), { maxLength: 4 }),
    whole,
    whole,
    (fractions, mean, square) => {
      const factors = fractions.map(([top, bottom]) => `(${bottom}x-(${top}))`);
      const surds =
        square < 0 ? [] : [-1, 1].map((s) => mean + s * square ** 0.5);
      expectRoots(
        `${expanded([...factors, `((x-(${mean}))^2-(${square}))`].join("*"))}=0`,
        [...fractions.map(([top, bottom]) => top / bottom), ...surds],
      );
    },
  ));

test("a quotient, whose pole is never a solution", () =>
  always(whole, whole, whole, nonZero, (a, b, pole, k) => {
    const top = expanded(`(x-(${a}))*(x-(${b}))+(${k})*(x-(${pole}))`);
    expectRoots(
      `(${top})/(x-(${pole}))=${k}`,
      [a, b].filter((root) => root !== pole),
    );
  }));

test("a square root, where squaring adds a false solution", () =>
  always(whole, whole, nonZero, whole, (a, b, slope, offset) => {
    const line = `(${slope})*x+(${offset})`;
    expectRoots(
      `√(${expanded(`(${line})^2-(${slope})^2*(x-(${a}))*(x-(${b}))`)})=${line}`,
      [a, b].filter((root) => slope * root + offset >= 0),
    );
  }));

test("a sum of two square roots", () =>
  always(whole, positive, positive, positive, positive, (x, a, b, p, q) => {
    const root = (slope, value) => `√(${slope}x+(${value ** 2 - slope * x}))`;
    expectRoots(`${root(a, p)}+${root(b, q)}=${p + q}`, [x]);
  }));

test("a quadratic in a power, which is never negative", () =>
  always(whole, whole, fc.constantFrom(2, 3, 10, 1.5), (a, b, base) =>
    expectRoots(
      `${base * base}^x-(${a + b})*${base}^x+(${a * b})=0`,
      [a, b].filter((it) => it > 0).map((it) => Math.log(it) / Math.log(base)),
    ),
  ));

test("a sum of logarithms, whose other root is outside the domain", () =>
  always(
    whole,
    positive,
    positive,
    fc.constantFrom(2, 3, 10),
    (x, p, q, base) => {
      const log = (inside) => `log(${inside},${base})`;
      expectRoots(
        `${log(`x+(${p - x})`)}+${log(`x+(${q - x})`)}=${log(p * q)}`,
        [x],
      );
    },
  ));

const pointsOf = (equations) =>
  solve(equations, RADIANS).exact.solutions.map((solution) =>
    Object.values(solution).map((value) => toFloat(value)),
  );

test("a circle and a line through two of its points", () =>
  always(whole, whole, positive, whole, whole, (x, y, dx, dy, lean) => {
    const [a, b] = [x + dx + lean * dy, y + dy - lean * dx];
    const circle = `(x-(${a}))^2+(y-(${b}))^2=${(x - a) ** 2 + (y - b) ** 2}`;
    const line = `(${dy})*x-${dx}y=${dy * x - dx * y}`;
    expect(pointsOf([circle, line])).toEqual([
      [x, y],
      [x + 2 * dx, y + 2 * dy],
    ]);
  }));

test("a linear system of up to four unknowns", () => {
  const four = (item) => fc.array(item, { minLength: 4, maxLength: 4 });
  always(
    fc.integer({ min: 2, max: 4 }),
    four(whole),
    four(four(whole)),
    (size, all, rows) => {
      const values = all.slice(0, size);
      // A diagonal that outweighs the rest keeps the solution single.
      const equations = values.map((_, i) => {
        const row = values.map((__, j) => rows[i][j] + (i === j ? 40 : 0));
        const total = row.reduce((sum, c, j) => sum + c * values[j], 0);
        return `${row.map((c, j) => `(${c})*${"abcd"[j]}`).join("+")}=${total}`;
      });
      expect(pointsOf(equations.reverse())).toEqual([values]);
    },
  );
});
