import { Rational } from "../../../engine/index.js";

// BigInt is slow on phones, so sums stay in safe integers for as long as they can.
const HALF_SAFE = 2 ** 52;
const MAX_UNITS = 1e15;
const POWERS = Array.from({ length: 23 }, (_, places) => Number(`1e${places}`));

// No two decimals of up to 15 digits round to the same float.
const fits = (value, places) => {
  const units = Math.round(value * POWERS[places]);
  return Math.abs(units) < MAX_UNITS && units / POWERS[places] === value;
};

const placesFor = (value) => {
  for (let places = 0; places < POWERS.length; places++) {
    if (fits(value, places)) return places;
  }
  return undefined;
};

/** Each value as the decimal that it prints as: units[i] / 10^places[i]. */
export const toDecimals = (values) => {
  const units = new Array(values.length);
  const places = new Int16Array(values.length);
  let usual = 0;
  for (let i = 0; i < values.length; i++) {
    const value = values[i];
    const own = fits(value, usual) ? usual : placesFor(value);
    if (own === undefined) {
      const [mantissa, exponent] = value.toExponential().split("e");
      const [whole, fraction = ""] = mantissa.split(".");
      units[i] = BigInt(whole + fraction);
      places[i] = fraction.length - Number(exponent);
    } else {
      units[i] = Math.round(value * POWERS[own]);
      places[i] = usual = own;
    }
  }
  return { units, places };
};

/** Σ left·right, or Σ left without `right`, as a Rational. */
const exactSum = (left, right) => {
  const totals = new Map();
  let total;
  for (let i = 0; i < left.units.length; i++) {
    const places = left.places[i] + (right ? right.places[i] : 0);
    if (total?.places !== places) {
      total = totals.get(places) ?? { places, small: 0, large: 0n };
      totals.set(places, total);
    }
    const a = left.units[i];
    const b = right ? right.units[i] : 1;
    const isSmall =
      typeof a === "number" &&
      typeof b === "number" &&
      Math.abs(a * b) < HALF_SAFE;
    if (!isSmall) {
      total.large += BigInt(a) * BigInt(b);
      continue;
    }
    total.small += a * b;
    if (Math.abs(total.small) >= HALF_SAFE) {
      total.large += BigInt(total.small);
      total.small = 0;
    }
  }
  return [...totals.values()]
    .map(({ places, small, large }) =>
      Rational.fromDecimal(`${large + BigInt(small)}E${-places}`),
    )
    .reduce(Rational.add, Rational.ZERO);
};

const times = (left, right) => ({
  units: left.units.map((a, i) => BigInt(a) * BigInt(right.units[i])),
  places: left.places.map((places, i) => places + right.places[i]),
});

/** Sums over decimals of this `length`, each counted by its weight, if any. */
export const sumsOver = (length, weights) => {
  const w = weights && toDecimals(weights);
  const total = w ? exactSum(w) : Rational.of(length);
  const meanOf = (x) => Rational.divide(exactSum(x, w), total);
  return {
    total,
    meanOf,
    /** Σ (x − x̄)(y − ȳ). The short formula is safe because nothing is rounded. */
    centredSum: (x, y) =>
      Rational.subtract(
        exactSum(w ? times(x, w) : x, y),
        Rational.multiply(exactSum(x, w), meanOf(y)),
      ),
  };
};
