// What calculus and solving know of each smooth function of one argument u.
// A new one also needs an interval in points/interval.js.
//   slope(u, du)  its derivative
//   guards(u)     the conditions for it to be defined, if there are any
//   inverse(y)    for a one-to-one function, the u at which it is y,
//   reaches(y)    and the conditions for there to be one
//   sameSign(u)   a simpler tree with its sign
//   isNumeric     its values are no closed forms, so its equations get decimals
import {
  E,
  ONE,
  PI,
  TWO,
  ZERO,
  difference,
  negate,
  node,
  power,
  product,
  quotient,
  sum,
} from "../expr.js";
import {
  minus,
  opposite,
  over,
  plus,
  raised,
  squareRoot,
  times,
} from "./build.js";
import { nonNegative, nonZero, positive } from "./conditions.js";

const HALF = quotient(ONE, TWO);
const RIGHT_ANGLE = quotient(PI, TWO);

/** The normal distribution's area is taken from 0, which is its first argument. */
export const argumentsFor = (type, u, zero = ZERO) =>
  type === "normalcdf" ? [zero, u] : [u];

export const argumentAmong = (args) => args[args.length - 1];

const applied = (type) => (u) => node(type, ...argumentsFor(type, u));
const [sin, cos, tan] = ["sin", "cos", "tan"].map(applied);
const same = (u) => u;
const squared = (u) => raised(u, TWO);
const within = (size, condition) => (u) =>
  [difference(size, u), sum([size, u])].map(condition);

const arcsineSlope = (u, du) => over(du, squareRoot(minus(ONE, squared(u))));

const bellAt = (z) =>
  quotient(
    power(E, negate(quotient(squared(z), TWO))),
    squareRoot(product([TWO, PI])),
  );

export const FUNCTIONS = {
  ln: {
    slope: (u, du) => over(du, u),
    guards: (u) => [positive(u)],
    inverse: (y) => power(E, y),
    sameSign: (u) => difference(u, ONE),
    hasAlgebraicSlope: true,
  },
  sin: { slope: (u, du) => times(du, cos(u)) },
  cos: { slope: (u, du) => opposite(times(du, sin(u))) },
  tan: {
    slope: (u, du) => over(du, squared(cos(u))),
    guards: (u) => [nonZero(cos(u))],
  },
  asin: {
    slope: arcsineSlope,
    guards: within(ONE, nonNegative),
    inverse: sin,
    reaches: within(RIGHT_ANGLE, nonNegative),
    sameSign: same,
    hasAlgebraicSlope: true,
  },
  acos: {
    slope: (u, du) => opposite(arcsineSlope(u, du)),
    guards: within(ONE, nonNegative),
    inverse: cos,
    reaches: (y) => [y, difference(PI, y)].map(nonNegative),
    sameSign: (u) => difference(ONE, u),
    hasAlgebraicSlope: true,
  },
  atan: {
    slope: (u, du) => over(du, plus(ONE, squared(u))),
    inverse: tan,
    reaches: within(RIGHT_ANGLE, positive),
    sameSign: same,
    hasAlgebraicSlope: true,
  },
  normalcdf: {
    slope: (u, du) => times(du, bellAt(u)),
    inverse: (y) => node("invNorm", sum([y, HALF])),
    reaches: within(HALF, positive),
    isNumeric: true,
    sameSign: same,
  },
  invNorm: {
    slope: (u, du) => over(du, bellAt(node("invNorm", u))),
    guards: (u) => [u, difference(ONE, u)].map(positive),
    inverse: (y) => sum([applied("normalcdf")(y), HALF]),
    sameSign: (u) => difference(u, HALF),
    isNumeric: true,
  },
};

/**
 * An `area` node, an integral without a closed form, brings its `own` entry. That
 * also has `enclose(interval)` and `valueAt(real)`; its `name` tells it from others.
 */
export const functionOf = ({ type, own }) => own ?? FUNCTIONS[type];
