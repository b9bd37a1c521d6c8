import { isZeroThroughout } from "../algebra/comparing/zeroThroughout.js";
import { difference, mapArgs, substitute, sum } from "../expr.js";
import { prepare } from "../points/prepare.js";
import { canonicalRing } from "../symbolic/canonical.js";
import { applyRules } from "../symbolic/relations.js";
import { toFraction } from "../symbolic/ring.js";
import { splitPhases } from "../symbolic/waves.js";
import { writeFraction } from "../symbolic/write.js";
import { X } from "../trees/build.js";
import { isWave } from "../trees/shapes.js";

/** By the addition formulas at any depth, so that sin(π − x) is seen to be sin x. */
const withoutPhases = (expr) => {
  if (!isWave(expr)) return mapArgs(expr, withoutPhases);
  const ring = canonicalRing([X.name]);
  const split = applyRules(ring, toFraction(ring, expr), [splitPhases]);
  return prepare(writeFraction(ring, split));
};

/** Whether what lies left of the middle of the `ends` cancels what lies right of it. */
export const isOddAroundMiddle = ({ expr, ends }) => {
  const mirrored = substitute(expr, { x: difference(sum(ends), X) });
  return isZeroThroughout(withoutPhases(sum([expr, mirrored])));
};
