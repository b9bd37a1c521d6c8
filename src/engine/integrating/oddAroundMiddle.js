import { isZeroThroughout } from "../algebra/comparing/zeroThroughout.js";
import {
  difference,
  mapArgs,
  node,
  product,
  substitute,
  sum,
} from "../expr.js";
import * as Value from "../numbers/value.js";
import { asLinear } from "../symbolic/ring.js";
import { X } from "../trees/build.js";
import { isConstant, isWave } from "../trees/shapes.js";

/** By the addition formulas at any depth, so that sin(π − x) is seen to be sin x. */
const withoutPhases = (expr) => {
  const line =
    isWave(expr) && !isConstant(expr) && asLinear(expr.args[0], X.name);
  if (!line) return mapArgs(expr, withoutPhases);
  const phase = Value.toExpr(line.offset);
  const angle = product([Value.toExpr(line.slope), X]);
  const term = (ofAngle, ofPhase) =>
    product([node(ofAngle, angle), node(ofPhase, phase)]);
  return expr.type === "sin"
    ? sum([term("sin", "cos"), term("cos", "sin")])
    : difference(term("cos", "cos"), term("sin", "sin"));
};

/** Whether what lies left of the middle of the `ends` cancels what lies right of it. */
export const isOddAroundMiddle = ({ expr, ends }) => {
  const mirrored = substitute(expr, { x: difference(sum(ends), X) });
  return isZeroThroughout(withoutPhases(sum([expr, mirrored])));
};
