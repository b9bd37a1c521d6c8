// Solutions are gathered as a list of pieces, each one of:
//   { point }            see points/point.js
//   { offset, period }   offset + k·period for every whole k; with `limits`, only
//                        the infinitely many that meet those conditions
//   { conditions }       every x that meets them all
//   UNKNOWN              there may be more
// Pieces may reach outside the domain, which is applied last.
import { dependsOn } from "../expr.js";
import * as Integer from "../numbers/integer.js";
import * as Rational from "../numbers/rational.js";
import * as Value from "../numbers/value.js";
import { unlessStopped } from "../outcome.js";
import { holdsAt } from "../points/holdsAt.js";
import { narrow } from "../points/narrow.js";
import * as Point from "../points/point.js";
import { degree, lead } from "../polynomials/polynomial.js";
import { toRationalFunction } from "../polynomials/rationalFunction.js";
import { commonPeriod, membersWithin, periodOf } from "./periods.js";

export const UNKNOWN = {};
export const EVERYWHERE = { conditions: [] };

export const at = (value) => ({ point: Point.exactly(value) });

/** The pieces that `work` finds; if it is stopped, there may be any. */
export const orUnknown = (work) => unlessStopped(work) ?? [UNKNOWN];

/** The sign that a rational function settles on towards −∞ or +∞. */
const signFarOut = ({ numerator, denominator }, side) =>
  numerator.length === 0
    ? 0
    : Integer.sign(lead(numerator)) *
      side ** (degree(numerator) + degree(denominator));

/** The members that meet all `limits`, which change sign only near zero and fail far out. */
const membersMeeting = (family, limits) => {
  const ends = limits
    .flatMap(({ ratio }) => [ratio.numerator, ...ratio.excluded])
    .flatMap(Point.rootsOf)
    .flatMap((point) => narrow(point, 1))
    .sort(Rational.compare)
    .map(Value.fromRational);
  if (ends.length === 0) return [];
  return membersWithin(family, ends[0], ends[ends.length - 1])
    .map(at)
    .filter(({ point }) => limits.every((it) => holdsAt(it, point)));
};

const restrictByRatio = (family, condition, name) => {
  const ratio = toRationalFunction(condition.expr, name);
  if (!ratio || ratio.excluded.some((p) => p.length === 0)) return [UNKNOWN];
  const limits = [...(family.limits ?? []), { ...condition, ratio }];
  const isEndless = [-1, 1].some((side) =>
    limits.every((it) => it.signs.includes(signFarOut(it.ratio, side))),
  );
  if (isEndless) return [{ ...family, limits }];
  return limits.some(({ isPartial }) => isPartial)
    ? [UNKNOWN]
    : membersMeeting(family, limits);
};

const restrictFamily = (family, condition, name) => {
  const own = dependsOn(condition.expr, name)
    ? periodOf(condition.expr, name)
    : family.period;
  const period = own && commonPeriod([family.period, own]);
  if (!period) return restrictByRatio(family, condition, name);
  return membersWithin(family, Value.ZERO, period, { isHalfOpen: true })
    .filter((value) => holdsAt(condition, Point.exactly(value)))
    .map((offset) => ({ ...family, offset, period }));
};

const restrictPiece = (piece, condition, name) => {
  if (piece.point) return holdsAt(condition, piece.point) ? [piece] : [];
  if (piece.period) return restrictFamily(piece, condition, name);
  if (piece.conditions)
    return [{ conditions: [...piece.conditions, condition] }];
  return [piece];
};

/** The part of `pieces` where `condition` holds. */
export const restrict = (pieces, condition, name) =>
  pieces.flatMap((piece) =>
    orUnknown(() => restrictPiece(piece, condition, name)),
  );
