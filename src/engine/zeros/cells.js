// The number line, cut at some points.
import * as Rational from "../numbers/rational.js";
import { narrow } from "../points/narrow.js";
import * as Point from "../points/point.js";
import * as Real from "../points/real.js";

const COARSE_BITS = 16;

const wholeAbove = (ratio) => Rational.add(Rational.floor(ratio), Rational.ONE);

const wholeBelow = (ratio) =>
  Rational.negate(wholeAbove(Rational.negate(ratio)));

/** A simple number strictly between two points; a missing one is infinitely far. */
export const rationalBetween = (left, right) => {
  if (!left)
    return right ? wholeBelow(narrow(right, COARSE_BITS)[0]) : Rational.ONE;
  if (!right) return wholeAbove(narrow(left, COARSE_BITS)[1]);
  const [low, high] = Point.separate(left, right).gap;
  for (let grid = Rational.ONE; ; grid = Rational.add(grid, grid)) {
    const next = Rational.divide(
      wholeAbove(Rational.multiply(low, grid)),
      grid,
    );
    if (Rational.compare(next, high) < 0) return next;
  }
};

/** Alternately an open gap { from, to } and a { point }, each with a `sample` in it. */
export const cellsAround = (points, window) => {
  const gap = (from, to) => ({
    from,
    to,
    sample: Real.fromRational(rationalBetween(from, to)),
  });
  const cells = points.flatMap((point, i) => [
    ...(i > 0 || !window ? [gap(points[i - 1], point)] : []),
    { point, sample: point },
  ]);
  return window ? cells : [...cells, gap(points[points.length - 1], undefined)];
};

/** The cells that pass `test`, as lone points and stretches { from, to, hasFrom, hasTo }. */
export const joinCells = (cells, test) => {
  const runs = [];
  let wasTaken = false;
  for (const cell of cells) {
    const isTaken = test(cell);
    if (isTaken && wasTaken) runs[runs.length - 1].push(cell);
    else if (isTaken) runs.push([cell]);
    wasTaken = isTaken;
  }
  const isLone = (run) => run.length === 1 && run[0].point;
  const toStretch = (run) => {
    const [first, last] = [run[0], run[run.length - 1]];
    return {
      from: first.point ?? first.from,
      to: last.point ?? last.to,
      hasFrom: Boolean(first.point),
      hasTo: Boolean(last.point),
    };
  };
  return {
    points: runs.filter(isLone).map(([{ point }]) => point),
    stretches: runs.filter((run) => !isLone(run)).map(toStretch),
  };
};
