import { guardsOf } from "../domains/guards.js";
import {
  contains,
  dependsOn,
  mapArgs,
  substitute,
  sum,
  variable,
} from "../expr.js";
import { fail, giveUp } from "../outcome.js";
import { inspect } from "../points/atPoint.js";
import { prepare } from "../points/prepare.js";
import * as Real from "../points/real.js";
import { X } from "../trees/build.js";
import { atParameter, expandDerivatives } from "../trees/differentiate.js";
import { isConstant } from "../trees/shapes.js";

const UNKNOWN_AREA = variable("∫");

const replaceIntegrals = (expr, replace) =>
  expr.type === "integral"
    ? replace(expr)
    : mapArgs(expr, (arg) => replaceIntegrals(arg, replace));

const integrandAtBounds = ({ args: [body, { name }, ...bounds] }) =>
  sum(bounds.map((bound) => sum([bound, substitute(body, { [name]: bound })])));

const isGuardedByArea = (part) =>
  Boolean(part.args) &&
  !isConstant(part) &&
  guardsOf(part).some(({ expr }) => dependsOn(expr, UNKNOWN_AREA.name));

/**
 * A `derivative` node at a constant place whose body has integrals, as a tree
 * to work out. The rules hold if the integrands are smooth at their bounds, and
 * so is the rest of the body whatever the integrals come to.
 */
export const slopeOfIntegrals = (derivative) => {
  const [inner, at] = derivative.args;
  const body = atParameter(expandDerivatives(inner), X);
  if (
    contains(
      replaceIntegrals(body, () => UNKNOWN_AREA),
      isGuardedByArea,
    )
  )
    giveUp();
  const formula = expandDerivatives(derivative);
  const place = { ...Real.fromConstant(prepare(at)) };
  const standIn = prepare(replaceIntegrals(body, integrandAtBounds));
  const { isSmooth } = inspect(standIn, place) ?? fail("doesNotExist");
  return isSmooth ? formula : giveUp();
};
