// Solutions are gathered as a list of pieces, each one of:
//   { point }            see points.js
//   { offset, period }   offset + k·period for every whole k; with `tails`, only
//                        known to hold far enough out on those sides (−1, 1)
//   { conditions }       every x that meets them all
//   UNKNOWN              there may be more
// Pieces may reach outside the domain, which is applied last.
import { allows } from "../../calculus/guards.js";
import { dependsOn } from "../../expr.js";
import * as Integer from "../../numbers/integer.js";
import * as Value from "../../numbers/value.js";
import { attempt } from "../../outcome.js";
import { degree, lead } from "../integer/polynomial.js";
import { toRationalFunction } from "../rationalFunction.js";
import { commonPeriod, membersWithin, periodOf } from "./periods.js";
import { holdsAt } from "./points.js";

export const UNKNOWN = {};
export const EVERYWHERE = { conditions: [] };

export const at = (value) => ({ point: { value } });

/** The pieces that `work` finds; if it is stopped, there may be any. */
export const orUnknown = (work) => {
  const pieces = attempt(work);
  return Array.isArray(pieces) ? pieces : [UNKNOWN];
};

/** The sign that a rational function settles on towards −∞ or +∞. */
const signFarOut = ({ numerator, denominator }, side) =>
  numerator.length === 0
    ? 0
    : Integer.sign(lead(numerator)) *
      side ** (degree(numerator) + degree(denominator));

const restrictTails = (family, condition, name) => {
  const ratio = toRationalFunction(condition.expr, name);
  if (!ratio || ratio.excluded.some((p) => p.length === 0)) return [UNKNOWN];
  const tails = (family.tails ?? [-1, 1]).filter((side) =>
    allows(condition, signFarOut(ratio, side)),
  );
  return [tails.length ? { ...family, tails } : UNKNOWN];
};

const restrictFamily = (family, condition, name) => {
  const own = dependsOn(condition.expr, name)
    ? periodOf(condition.expr, name)
    : family.period;
  const period = own && commonPeriod([family.period, own]);
  if (!period) return restrictTails(family, condition, name);
  return membersWithin(family, Value.ZERO, period, { isHalfOpen: true })
    .filter((value) => holdsAt(condition, name, { value }))
    .map((offset) => ({ ...family, offset, period }));
};

const restrictPiece = (piece, condition, name) => {
  if (piece.point) return holdsAt(condition, name, piece.point) ? [piece] : [];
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
