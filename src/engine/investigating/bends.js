import { examineCurve, runsOf } from "../features/curve.js";
import { factorise } from "../points/products/factorise.js";
import { writeProduct } from "../points/products/write.js";
import { hasAllSigns, pointsOf, tabulatePieces } from "../signs/findZeros.js";
import { X } from "../trees/build.js";
import { differentiate } from "../trees/differentiate.js";

const slopeOf = (formula) => differentiate(formula, X.name);

const secondDerivativeOf = ({ formula }) =>
  slopeOf(writeProduct(factorise(slopeOf(formula))));

/**
 * `examineCurve` with the `bends`, which are the spans where f″ keeps its sign.
 * An inflection point is where that sign flips and the curve has a tangent.
 */
export function* examineWithBends(expr, search, steps) {
  const curve = yield* examineCurve(expr, search, steps);
  const { pieces, joints, findings } = curve;
  search.allow(steps);
  const table = yield* tabulatePieces(pieces, secondDerivativeOf, search);
  const hasTangent = (point) => {
    const joint = joints.get(point);
    return !joints.has(point) || (joint?.hasTangent && !joint.breakType);
  };
  const inflections = pointsOf(table)
    .filter(({ left, right }) => left?.sign * right?.sign < 0)
    .filter(({ point }) => hasTangent(point))
    .map(({ point, left }) => ({
      type: "inflection",
      point,
      height: joints.get(point)?.value,
      formulas: [left.piece.formula],
    }));
  const hasAllBends = hasAllSigns(table);
  return {
    ...curve,
    findings: [...findings, ...inflections],
    isComplete: curve.isComplete && hasAllBends,
    bends: runsOf(table, hasTangent),
    hasAllBends,
  };
}
