// Encloses an integral cell by cell: a Taylor polynomial around the middle, and
// a bound on the next derivative over the whole cell. Nothing rests on samples,
// so no peak is too narrow to count.
import * as Long from "../../numbers/intervals/interval.js";
import { giveUp, spend, unlessStopped } from "../../outcome.js";
import * as Interval from "../../points/interval.js";
import * as Real from "../../points/real.js";
import { FLOATS, LONGS, lengthen } from "./arithmetics.js";
import { MAX_LENGTH, taylorSeries } from "./taylor.js";

// Even, so that the last power keeps its sign on a cell.
const DEGREE = MAX_LENGTH - 1;
// Later terms are so small that floats do for them.
const LONG_TERMS = 5;
// Float intervals get no narrower than this.
const LEAST_WIDTH = 1e-290;
const STEPS_PER_TERM = 8;

const widthOf = ({ low, high }) => high - low;
const atFloat = (float) => Real.fromInterval(Interval.exactly(float));

/** On a cell, x = centre + radius × s. */
const frameOf = ({ from, to }, { ofReal, add, negate, divide }) => {
  const [centre, radius] = [
    from.low / 2 + to.high / 2,
    to.high / 2 - from.low / 2,
  ].map((float) => ofReal(atFloat(float)));
  const ends = [from, to].map((end) =>
    divide(add(ofReal(end), negate(centre)), radius),
  );
  return { centre, radius, ends };
};

const integralOfSeries = (terms, { radius, ends }, arithmetic) => {
  const { ofReal, add, negate, multiply, divide } = arithmetic;
  spend(STEPS_PER_TERM * terms.length);
  const shares = terms.map((term, k) => divide(term, ofReal(Real.of(k + 1))));
  const [start, end] = ends.map((s) =>
    multiply(
      shares.reduceRight((total, share) => add(multiply(total, s), share)),
      s,
    ),
  );
  return multiply(add(end, negate(start)), radius);
};

/** The integral of the Taylor terms from degree `first` up to `end`. */
const integralOfTerms = (cell, first, end, arithmetic) => {
  const frame = frameOf(cell, arithmetic);
  const x = [frame.centre, frame.radius];
  const terms = taylorSeries(cell.formula, x, end, arithmetic);
  terms.fill(arithmetic.ofReal(Real.ZERO), 0, first);
  return integralOfSeries(terms, frame, arithmetic);
};

/** The integral lies in `bound`, plus the `polynomial` part where there is one. */
const measure = ({ formula, from, to }) => {
  const cell = { formula, from, to };
  const { radius, ends } = frameOf(cell, FLOATS);
  const x = [Interval.between(from.low, to.high), radius];
  const terms = taylorSeries(formula, x, MAX_LENGTH, FLOATS);
  const weighed = (term, degree) => {
    const next = Real.of(degree + 1);
    const [start, end] = ends.map((s) => Interval.power(s, next));
    const span = FLOATS.divide(Interval.add(end, Interval.negate(start)), next);
    return [term, span, radius].reduce(Interval.multiply);
  };
  const plain = weighed(terms[0], 0);
  const rest = weighed(terms[DEGREE] ?? Real.ZERO, DEGREE);
  const isSmooth = widthOf(rest) < widthOf(plain) || terms.length === 1;
  const polynomial = isSmooth && integralOfTerms(cell, 0, DEGREE, FLOATS);
  if (!(polynomial && widthOf(polynomial) < Infinity))
    return { ...cell, bound: plain, middle: Interval.middle(plain), blur: 0 };
  return {
    ...cell,
    bound: rest,
    polynomial: lengthen(polynomial),
    middle: Interval.middle(polynomial),
    blur: widthOf(polynomial),
  };
};

const inLongNumbers = (cell) => {
  try {
    const polynomial = LONGS.add(
      integralOfTerms(cell, 0, LONG_TERMS, LONGS),
      lengthen(integralOfTerms(cell, LONG_TERMS, DEGREE, FLOATS)),
    );
    const { low, high, exponent } = polynomial;
    const blur = Long.toNumber(Long.exactly(high - low, exponent));
    return { ...cell, polynomial, blur, isLong: true };
  } catch (thrown) {
    if (thrown === Long.TOO_WIDE) giveUp();
    throw thrown;
  }
};

/** Cells that say more than this one: its halves, or itself with less rounding. */
const improve = (cell, isFloatEnough) => {
  if (!cell.isLong && cell.blur > widthOf(cell.bound))
    return isFloatEnough ? giveUp() : [inLongNumbers(cell)];
  const float = cell.from.high / 2 + cell.to.low / 2;
  if (!(cell.from.high < float && float < cell.to.low)) giveUp();
  const cut = atFloat(float);
  return [
    { ...cell, to: cut },
    { ...cell, from: cut },
  ].map(measure);
};

/** The index of the widest cell, or undefined once all together have `bits` bits. */
const worstOf = (cells, bits, addedTo) => {
  spend(cells.length / 3);
  let [total, width, widest, worst] = [addedTo, 0, -1, undefined];
  for (let i = 0; i < cells.length; i++) {
    const { middle, blur, bound } = cells[i];
    const own = blur + bound.high - bound.low;
    total += middle;
    width += own;
    if (own > widest) [widest, worst] = [own, i];
  }
  const wanted = Math.max(Math.abs(total) * 2 ** -bits, LEAST_WIDTH);
  return width < Infinity && width <= wanted ? undefined : worst;
};

const enclosureOf = ({ bound, polynomial = Long.ZERO }) =>
  widthOf(bound) < Infinity ? LONGS.add(polynomial, lengthen(bound)) : giveUp();

/**
 * A generator function of `bits` that gives a long interval around the integral
 * over these pieces, as narrow as the search allows. Each call goes on from the last.
 * The bits are those of the sum, if the integral will be `addedTo` a float.
 */
export const startQuadrature = (
  pieces,
  search,
  { isFloatEnough, addedTo = 0 } = {},
) => {
  const waiting = [...pieces];
  const cells = [];
  return function* enclose(bits) {
    for (; waiting.length > 0; waiting.shift()) {
      const cell = yield* search.step(() => measure(waiting[0]));
      if (!cell) return undefined;
      cells.push(cell);
    }
    const improveWorst = () => {
      const worst = worstOf(cells, bits, addedTo);
      return (
        worst !== undefined &&
        cells.splice(worst, 1, ...improve(cells[worst], isFloatEnough))
      );
    };
    while (yield* search.step(improveWorst));
    return unlessStopped(() => cells.map(enclosureOf).reduce(LONGS.add));
  };
};
