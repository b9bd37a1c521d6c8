import * as fc from "fast-check";
import * as Integer from "./integer.js";
import { splitInteger } from "./primes.js";
import * as Rational from "./rational.js";

const check = (...parts) =>
  fc.assert(fc.property(...parts), { seed: 7, numRuns: 1000 });

// Sizes on both sides of each switch between floats and bigints.
const big = fc
  .constantFrom(4n, 26n, 27n, 40n, 41n, 53n, 54n, 80n, 200n)
  .chain((bits) => fc.bigInt(-(2n ** bits), 2n ** bits));
const positive = big.map((n) => (n < 0n ? -n : n) + 1n);

const euclid = (a, b) => (b === 0n ? (a < 0n ? -a : a) : euclid(b, a % b));

const lowestTerms = (above, below) => ({
  numerator: Integer.of(above / euclid(above, below)),
  denominator: Integer.of(below / euclid(above, below)),
});

it("fractions agree with plain BigInt arithmetic", () =>
  check(big, positive, big, positive, (a, b, c, d) => {
    const x = Rational.of(Integer.of(a), Integer.of(b));
    const y = Rational.of(c, d);
    expect(Rational.add(x, y)).toEqual(lowestTerms(a * d + c * b, b * d));
    expect(Rational.multiply(x, y)).toEqual(lowestTerms(a * c, b * d));
    expect(Rational.power(x, 3)).toEqual(lowestTerms(a * a * a, b * b * b));
    expect(Rational.compare(x, y)).toBe(Integer.sign(a * d - c * b));
    expect(Rational.floor(x)).toEqual(lowestTerms(a - (((a % b) + b) % b), b));
  }));

it("long divisions agree with BigInt's own", () => {
  const ofBits = (...sizes) =>
    fc
      .constantFrom(...sizes)
      .chain((bits) => fc.bigInt(-(2n ** bits), 2n ** bits));
  const divisors = ofBits(8n, 60n, 700n, 3000n).filter((n) => n !== 0n);
  check(ofBits(60n, 900n, 5000n), divisors, (a, b) => {
    const [x, y] = [Integer.of(a), Integer.of(b)];
    expect(Integer.quotient(x, y)).toBe(Integer.of(a / b));
    expect(Integer.remainder(x, y)).toBe(Integer.of(a % b));
  });
});

it("powers agree with BigInt's own", () =>
  check(big, fc.nat(120), (base, exponent) => {
    expect(Integer.power(Integer.of(base), exponent)).toBe(
      Integer.of(base ** BigInt(exponent)),
    );
  }));

it("gcd agrees with Euclid's", () =>
  check(big, big, positive, (a, b, common) => {
    expect(Integer.gcd(Integer.of(a * common), Integer.of(b * common))).toBe(
      Integer.of(euclid(a, b) * common),
    );
  }));

it("floorRoot is right on both sides of a perfect power", () =>
  check(positive, fc.integer({ min: 2, max: 9 }), (root, index) => {
    const power = Integer.power(Integer.of(root), index);
    expect(Integer.floorRoot(power, index)).toBe(Integer.of(root));
    expect(Integer.floorRoot(Integer.add(power, -1), index)).toBe(
      Integer.of(root - 1n),
    );
  }));

it("exactRoot tells a perfect power from the number after it", () =>
  check(positive, fc.integer({ min: 2, max: 9 }), (root, index) => {
    const power = Integer.power(Integer.of(root), index);
    expect(Integer.exactRoot(power, index)).toBe(Integer.of(root));
    expect(Integer.exactRoot(Integer.add(power, 1), index)).toBeUndefined();
  }));

it("bitLength counts the binary digits", () =>
  check(positive, fc.nat(600), (n, places) => {
    const shifted = n << BigInt(places);
    expect(Integer.bitLength(-shifted)).toBe(shifted.toString(2).length);
  }));

it("splitInteger keeps the product", () =>
  check(positive, positive, (a, b) => {
    const n = Integer.of(a * a * b);
    const powers = splitInteger(n).map((it) =>
      Integer.power(it.base, it.count),
    );
    expect(powers.reduce(Integer.multiply, 1)).toBe(n);
  }));

it.each([
  ["0.1", 1, 10],
  ["-12.50", -25, 2],
  [".5", 1, 2],
  ["6.25E-2", 1, 16],
  [1e21, 10n ** 21n, 1],
  ["-0", 0, 1],
])("reads the decimal %s exactly", (decimal, numerator, denominator) => {
  expect(Rational.fromDecimal(decimal)).toEqual({ numerator, denominator });
});

it("a float survives the way through a fraction", () =>
  check(fc.double({ min: 1e-300, max: 1e300, noNaN: true }), (float) => {
    const back = Rational.toNumber(Rational.fromDecimal(float));
    expect(Math.abs(back / float - 1)).toBeLessThanOrEqual(Number.EPSILON);
  }));
