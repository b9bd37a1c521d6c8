// Cuts a window into pieces: spans on which a prepared tree has one smooth
// `formula`, without abs, floor or derivative nodes. The formula is null where
// the tree is undefined, and missing where neither could be proven. A piece
// that `isScattered` may be defined at single points, as x^x is left of 0.
import { guardsOf } from "../domains/guards.js";
import { negate, node, power } from "../expr.js";
import { spend } from "../outcome.js";
import { constantAt, valueAt } from "../points/atPoint.js";
import * as Point from "../points/point.js";
import { X } from "../trees/build.js";
import {
  atParameter,
  differentiate,
  slopeFormula,
} from "../trees/differentiate.js";
import { isConstant, mayBeRough } from "../trees/shapes.js";
import { signTable } from "./signTable.js";
import { joinSpans, overlay, uniform } from "./spans.js";

// Hermes runs out of stack at about 200 nested generators, and each level takes three.
const MAX_DEPTH = 24;

/** Replaces each piece that has a formula by the pieces that `cutPiece` makes of it. */
function* refine(pieces, cutPiece) {
  const refined = [];
  for (const piece of pieces)
    refined.push(...(piece.formula ? yield* cutPiece(piece) : [piece]));
  return refined;
}

/** The formula of a tree in x that is constant on a span. */
const steadyFormula = (expr, span) => {
  const point = Point.inside(span);
  return valueAt(expr, point) && constantAt(expr, point);
};

/** What a node with smooth arguments comes to where its guard has one sign. */
const branchOf = (formula, guard, span, inX) => {
  if (span.sign === undefined) return {};
  if (guard.isPartial && span.sign === 0) return {};
  if (!guard.signs.includes(span.sign)) return { formula: null };
  if (span.sign === 0 || formula.type === "floor")
    return { formula: steadyFormula(inX(formula), span) };
  if (formula.type !== "abs") return { formula };
  return { formula: span.sign > 0 ? formula.args[0] : negate(formula.args[0]) };
};

/** A negative base has powers only at scattered points, unless its exponent stays the same. */
function* cutNegativePower({ args: [base, exponent] }, span, inX, search) {
  const { from, to } = span;
  // It may be a fraction in disguise, and leave the whole span defined.
  if (isConstant(exponent)) return [{ from, to }];
  const times = yield* search.step(() => inX(exponent));
  const isFixed = times && (yield* isSteady(times, span, search));
  if (isFixed === false)
    return [{ from, to, formula: null, isScattered: true }];
  const fixed =
    isFixed && (yield* search.step(() => steadyFormula(times, span)));
  if (!fixed) return [{ from, to }];
  const formula = power(base, fixed);
  return yield* cutByGuards({ from, to, formula }, inX, search);
}

function* cutByGuards(piece, inX, search) {
  const { formula, from, to } = piece;
  const guards = yield* search.step(() => guardsOf(formula));
  let pieces = [guards ? piece : { from, to }];
  for (const guard of guards ?? [])
    pieces = yield* refine(pieces, function* (part) {
      if (part.formula !== formula) return [part];
      const test = yield* search.step(() => inX(guard.expr));
      const branches = [];
      for (const span of test
        ? yield* signTable(test, part, search)
        : uniform(part)) {
        if (guard.isPartial && span.sign < 0) {
          branches.push(
            ...(yield* cutNegativePower(formula, span, inX, search)),
          );
          continue;
        }
        const branch = yield* search.step(() =>
          branchOf(formula, guard, span, inX),
        );
        branches.push({ from: span.from, to: span.to, ...branch });
      }
      return branches;
    });
  return pieces;
}

/** Whether a smooth formula in x is constant on a span, as x − x is; undefined if unproven. */
function* isSteady(formula, span, search) {
  if (!formula.args) return isConstant(formula);
  const slope = yield* search.step(() => differentiate(formula, X.name));
  if (!slope) return undefined;
  if (yield* search.step(() => Point.signAt(slope, Point.inside(span))))
    return false;
  const table = yield* signTable(slope, span, search);
  if (table.some(({ sign }) => sign)) return false;
  return table.every(({ sign }) => sign === 0) || undefined;
}

// The body is cut in terms of its own parameter, which stands for the argument.
function* cutDerivative(body, piece, inX, search) {
  const at = piece.formula;
  const atInX = yield* search.step(() => inX(at));
  const isAtOnePoint = atInX && (yield* isSteady(atInX, piece, search));
  if (isAtOnePoint === undefined) return [{ from: piece.from, to: piece.to }];
  if (isAtOnePoint) {
    const steady = () => steadyFormula(node("derivative", body, atInX), piece);
    return [{ ...piece, formula: yield* search.step(steady) }];
  }
  const bodyInX = (part) => inX(atParameter(part, at));
  return yield* refine(
    yield* cut(body, piece, bodyInX, search),
    function* (inner) {
      const slope = () => atParameter(slopeFormula(inner.formula), at);
      return [{ ...inner, formula: yield* search.step(slope) }];
    },
  );
}

/** Adds the formula of a `part` to the arguments that a piece has so far. */
const withArg = ({ formula, isScattered }, part) => {
  if (!formula) return { formula, isScattered };
  if (!part.formula)
    return { formula: part.formula, isScattered: part.isScattered };
  spend(1 + formula.args.length / 50);
  return {
    formula: { ...formula, args: formula.args.concat(part.formula) },
  };
};

/** `inX` turns a part of `expr` into a tree in x. */
function* cut(expr, { from, to }, inX, search) {
  if (!mayBeRough(expr)) return [{ from, to, formula: expr }];
  if (search.spent >= search.limit) return [{ from, to }];
  if (expr.type === "derivative")
    return yield* refine(
      yield* cut(expr.args[1], { from, to }, inX, search),
      (piece) => cutDerivative(expr.args[0], piece, inX, search),
    );

  let pieces = [{ from, to, formula: { ...expr, args: [] } }];
  for (const arg of expr.args) {
    const defined = joinSpans(pieces, (a, b) => a.formula && b.formula);
    const parts = yield* refine(defined, (run) => cut(arg, run, inX, search));
    const joined =
      pieces.length === 1
        ? parts.map((part) => ({ ...part, ...withArg(pieces[0], part) }))
        : yield* search.step(() => overlay(pieces, parts, withArg));
    if (!joined) return [{ from, to }];
    pieces = joined;
  }
  return yield* refine(pieces, (piece) => cutByGuards(piece, inX, search));
}

/** How many levels deep `cut` goes into a tree. */
const depthOf = (expr) =>
  mayBeRough(expr) ? 1 + Math.max(...expr.args.map(depthOf)) : 0;

export function* piecesOf(expr, search, { from, to } = search.window) {
  const depth = yield* search.step(() => depthOf(expr));
  if (!(depth <= MAX_DEPTH)) return [{ from, to }];
  return yield* cut(expr, { from, to }, (part) => part, search);
}
