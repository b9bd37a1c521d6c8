import * as Rational from "../numbers/rational.js";
import * as Value from "../numbers/value.js";
import { giveUp } from "../outcome.js";
import { rootBounds } from "../polynomials/root.js";

const FIRST_LEAP = 32;

/** `expr` at a Rational, worked out exactly and then rounded, so its sign is right. */
export const heightAt = (expr, x) =>
  Value.toNumber(Value.fromExpr(expr, { x: Value.fromRational(x) }));

/** The one of 2^leap equal cells in which the secant meets the axis. */
const secantCell = ([left, right], leap) => {
  const cells = 2 ** leap;
  const share = left.height / (left.height - right.height) || 0;
  const index = Math.min(Math.floor(share * cells), cells - 1);
  const width = Rational.subtract(right.x, left.x);
  return [index, index + 1].map((i) =>
    Rational.add(left.x, Rational.multiply(width, Rational.of(i, cells))),
  );
};

const shareBits = ([left, right], bits) => {
  const size = Math.min(
    ...[left, right].map(({ x }) => Math.abs(Rational.toNumber(x))),
  );
  return (
    Rational.toNumber(Rational.subtract(right.x, left.x)) < size * 2 ** -bits
  );
};

/** Two Rationals around a zero without a closed form that share `bits` bits. */
export const narrow = (point, bits) => {
  if (point.root) return rootBounds(point.root, bits);
  const { expr } = point.source ?? giveUp();
  const visit = (x) => ({ x, height: heightAt(expr, x) });
  const holdsZero = ([a, b]) => Math.sign(a.height) * Math.sign(b.height) < 0;
  let ends = [point.low, point.high].map(Rational.fromDecimal).map(visit);
  if (!holdsZero(ends)) giveUp();

  for (let leap = FIRST_LEAP; !shareBits(ends, bits);) {
    const cell = secantCell(ends, leap).map(visit);
    if (holdsZero(cell)) {
      ends = cell;
      leap = Math.min(2 * leap, FIRST_LEAP);
    } else if (leap > 1) leap /= 2;
    else {
      ends =
        [
          [ends[0], cell[0]],
          [cell[1], ends[1]],
        ].find(holdsZero) ?? giveUp();
    }
  }
  return ends.map(({ x }) => x);
};
