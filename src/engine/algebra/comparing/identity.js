import { domainConditions } from "../../domains/domain.js";
import { signOrGiveUp } from "../../numbers/operations/arithmetic.js";
import { canonicalRing } from "../../symbolic/canonical.js";
import { fromPolynomial } from "../../symbolic/fraction.js";
import { splitFraction } from "../../symbolic/functions.js";
import { mergePowers } from "../../symbolic/powers.js";
import {
  applyRules,
  reducePowers,
  simplify,
} from "../../symbolic/relations.js";
import { toFraction } from "../../symbolic/ring.js";
import { proven } from "../../symbolic/sparse.js";
import { linearise, splitPhases } from "../../symbolic/waves.js";

/** Where √x or ln x is defined, |x| is x. */
const learnSign = (ring, { expr, signs, isPartial }) => {
  if (signs.includes(-1) || isPartial) return;
  const f = simplify(ring, toFraction(ring, expr));
  if (f.top.length === 0) return;
  const { constant, factors } = splitFraction(f);
  if (factors.length === 1 && factors[0].multiplicity % 2)
    ring.signs.push({ ...factors[0], sign: signOrGiveUp(constant) });
};

/** Whether the laws of algebra make `expr` zero wherever it is defined. */
export const isIdentity = (expr, names, { splitsRoots = true } = {}) => {
  const ring = canonicalRing(names, { splitsRoots });
  for (const condition of domainConditions(expr)) learnSign(ring, condition);
  const { top } = simplify(ring, fromPolynomial(toFraction(ring, expr).top));
  const rules = [mergePowers, linearise, splitPhases, reducePowers];
  return proven(applyRules(ring, fromPolynomial(top), rules).top).length === 0;
};
