// The findings of one curve. A finding is a feature whose numbers are still
// Reals: { type, point, height, … }. A missing height is worked out last.
import * as Real from "../points/real.js";
import {
  findZeros,
  hasAllSigns,
  pointsOf,
  tabulatePieces,
} from "../signs/findZeros.js";
import { piecesOf } from "../signs/pieces.js";
import { joinSpans } from "../signs/spans.js";
import { X } from "../trees/build.js";
import { differentiate } from "../trees/differentiate.js";
import { examineJoint } from "./joints.js";

const EXTREMA = { 1: "minimum", [-1]: "maximum" };

const extremumBetween = (left, right) =>
  left === right ? EXTREMA[left] : undefined;

/** Whether the curve lies above (1) or below (−1) its value on one side of a joint. */
const liesBeside = (limit, value, trend) =>
  limit === value ? trend : Real.compare(limit, value);

const extremumAt = ({ value, left, right }, place) => {
  if (!value || !left || !right || !place.left || !place.right) return null;
  const above = liesBeside(left, value, -place.left.sign);
  return (
    extremumBetween(above, liesBeside(right, value, place.right.sign)) ?? null
  );
};

function* findAtJoint(expr, place, search) {
  const { point } = place;
  if (point.infinity)
    return { joint: { value: null }, findings: [], isComplete: true };
  const pieces = [place.left?.piece, place.right?.piece];
  const joint = yield* search.step(() => examineJoint(expr, point, pieces));
  if (!joint) return { findings: [], isComplete: false };
  const extremum = yield* search.step(() => extremumAt(joint, place));
  const bend = joint.bend ? yield* search.step(joint.bend) : null;
  const findings = [extremum, bend]
    .filter(Boolean)
    .map((type) => ({ type, point, height: joint.value }));
  const isOneOfMany =
    joint.breakType === "isolatedPoint" &&
    pieces.some((piece) => piece?.isScattered);
  if (joint.breakType && !isOneOfMany)
    findings.push({ type: joint.breakType, point, joint });
  return {
    joint: {
      ...joint,
      hasTangent: bend === null || bend === "verticalTangent",
    },
    findings,
    isComplete: extremum !== undefined && bend !== undefined,
  };
}

const domainOf = (pieces, joints) => {
  const isDefinedAt = (point) => Boolean(joints.get(point).value);
  const isProven = ({ formula, isScattered, from, to }) =>
    formula !== undefined && !isScattered && joints.get(from) && joints.get(to);
  if (!pieces.every(isProven)) return undefined;
  const lonePoints = [...joints]
    .filter(([, joint]) => joint.value)
    .map(([point]) => ({ from: point, to: point }))
    .filter(
      ({ from }) =>
        !pieces.some(
          (it) => it.formula && (it.from === from || it.to === from),
        ),
    );
  return joinSpans(
    pieces,
    (a, b) => a.formula && b.formula && isDefinedAt(a.to),
  )
    .filter(({ formula }) => formula)
    .concat(lonePoints)
    .sort((a, b) => a.from.low - b.from.low)
    .map(({ from, to }) => ({
      from,
      to,
      includesFrom: isDefinedAt(from),
      includesTo: isDefinedAt(to),
    }));
};

/** The longest spans of a table with one proven sign, joined only where `canPass(point)`. */
export const runsOf = (table, canPass) =>
  joinSpans(table, (a, b) => a.sign === b.sign && canPass(a.to)).filter(
    ({ sign }) => sign !== undefined,
  );

/** Everything about one prepared tree in the search's window. */
export function* examineCurve(expr, search, stepsPerStage) {
  search.allow(stepsPerStage);
  const pieces = yield* piecesOf(expr, search);
  search.allow(stepsPerStage);
  const zeros = yield* findZeros(expr, pieces, search);
  search.allow(stepsPerStage);
  const slopeOf = ({ formula }) => differentiate(formula, X.name);
  const slopes = yield* tabulatePieces(pieces, slopeOf, search);

  search.allow(stepsPerStage);
  const findings = [
    ...zeros.zeros.map((zero) => ({
      type: "zero",
      height: Real.ZERO,
      ...zero,
    })),
    ...zeros.stretches.map(({ from, ...stretch }) => ({
      type: "zeroStretch",
      point: from,
      ...stretch,
    })),
  ];
  const joints = new Map();
  const hasAllTrends = hasAllSigns(slopes);
  let isComplete = zeros.isComplete && hasAllTrends;
  for (const place of pointsOf(slopes)) {
    const { point, left, right } = place;
    if (place.isJoint) {
      const found = yield* findAtJoint(expr, place, search);
      joints.set(point, found.joint);
      findings.push(...found.findings);
      isComplete &&= found.isComplete;
    } else {
      const type = extremumBetween(-left.sign, right.sign);
      if (type) findings.push({ type, point, formulas: [left.piece.formula] });
    }
  }

  const isUnbroken = (point) =>
    !joints.has(point) || joints.get(point)?.breakType === null;
  return {
    expr,
    pieces,
    findings,
    isComplete,
    domain: domainOf(pieces, joints),
    joints,
    trends: runsOf(slopes, isUnbroken),
    hasAllTrends,
  };
}
