// Rearranges a formula. Every step keeps all solutions, except at values of the
// other letters where the unknown drops out, as t does from 0·t = 0.
import {
  isExponential,
  splitExponential,
} from "../../algebra/exponentialKernels.js";
import { domainConditions, ifDefined } from "../../domains/domain.js";
import * as Expr from "../../expr.js";
import { isDecimal } from "../../numbers/fromExpr.js";
import * as Integer from "../../numbers/integer.js";
import { giveUp } from "../../outcome.js";
import { factorSparse } from "../../symbolic/factorSparse.js";
import { createRing, opaque, toFraction } from "../../symbolic/ring.js";
import * as Sparse from "../../symbolic/sparse.js";
import {
  raised,
  writeFraction,
  writePolynomial,
} from "../../symbolic/write.js";
import {
  nonNegative,
  nonZero,
  positive,
  zero,
} from "../../trees/conditions.js";
import { partsOf } from "../../trees/partsOf.js";
import { placesOf, special, undo, when } from "../../zeros/undo.js";
import { joinConditions, takeApart } from "./conditions.js";
import { asFraction, tidy } from "./tidy.js";

const { ZERO, dependsOn, difference, negate, product, quotient, sum } = Expr;

const ARITHMETIC = ["sum", "product", "quotient"];
const FACTOR_STEPS = 50_000;

/** A power whose base may be negative is undone with conditions of its own. */
const domainOf = (expr) =>
  domainConditions(expr).filter(({ isPartial }) => !isPartial);

const ofLinear = (c, b) => when(quotient(negate(c), b), nonZero(b));

const ofQuadratic = (c, b, a) => {
  const discriminant = difference(
    raised(b, 2),
    product([Expr.integer(4), a, c]),
  );
  const root = Expr.root(discriminant);
  const rootWith = (part, condition) =>
    when(
      quotient(sum([negate(b), part]), product([Expr.TWO, a])),
      nonZero(a),
      condition(discriminant),
    );
  const linear = ofLinear(c, b);
  return [
    rootWith(negate(root), positive),
    rootWith(root, nonNegative),
    special(when(linear.value, zero(a), ...linear.conditions)),
  ];
};

/** { operand, cases } for a polynomial that is linear or quadratic in a power of one kernel. */
const undoPolynomial = (ring, p, index) => {
  const terms = Sparse.termsIn(p, index);
  const stride = terms.reduce((common, it) => Integer.gcd(common, it.power), 0);
  const degree = terms[0].power / stride;
  if (degree > 2) giveUp();
  const coefficients = [0, 1, 2].map((times) =>
    writePolynomial(
      ring,
      terms.find(({ power }) => power === times * stride)?.coefficient ?? [],
    ),
  );
  return {
    operand: raised(ring.kernels[index].expr, stride),
    cases:
      degree === 1 ? [ofLinear(...coefficients)] : ofQuadratic(...coefficients),
  };
};

const followedBy = (first, next) => ({
  value: next.value,
  conditions: [...first.conditions, ...next.conditions],
  isSpecial: first.isSpecial || next.isSpecial,
  hasCounter:
    first.hasCounter && next.hasCounter
      ? giveUp()
      : first.hasCounter || next.hasCounter,
});

const goOn = ({ operand, cases }, task) =>
  cases.flatMap((first) =>
    casesOf(operand, first.value, task).map((next) => followedBy(first, next)),
  );

/** The cases with more `conditions`, which hold the unknown. */
const meeting = (cases, conditions, { name }) =>
  cases.map((found) => ({
    ...found,
    conditions: [
      ...found.conditions,
      ...conditions.map((it) => ({
        ...it,
        expr: Expr.substitute(it.expr, { [name]: found.value }),
      })),
    ],
  }));

/** 2^(x + 1) is 2·2ˣ, and 4ˣ is (2ˣ)². */
const inOneExponential = (expr, { name }) => {
  const isSplit = (part) => dependsOn(part, name) && isExponential(part);
  const [first, ...others] = partsOf(expr).filter(isSplit);
  if (others.every((it) => Expr.isSameTree(it, first))) return expr;
  const convert = (ring, part) =>
    (isSplit(part) ? splitExponential : opaque)(ring, part);
  const ring = createRing([], convert, { keepsIrrationals: true });
  return writeFraction(ring, toFraction(ring, expr));
};

/** The unknown is in several operands, so the equation is cleared of fractions and factored. */
const byFactors = (expr, task) => {
  const { name } = task;
  const { ring, fraction } = asFraction(inOneExponential(expr, task), task);
  const unknownsIn = (p) =>
    Sparse.kernelsIn(p).filter((i) => dependsOn(ring.kernels[i].expr, name));
  const factors = factorSparse(fraction.top, FACTOR_STEPS).factors.map(
    ({ polynomial }) => polynomial,
  );
  const known = factors
    .filter((p) => unknownsIn(p).length === 0)
    .map((p) => nonZero(writePolynomial(ring, p)));
  const cases = factors.flatMap((p) => {
    const [index, ...others] = unknownsIn(p);
    if (others.length) giveUp();
    return index === undefined
      ? []
      : goOn(undoPolynomial(ring, p, index), task);
  });
  const limits = domainOf(expr).filter((it) => dependsOn(it.expr, name));
  const given = when(ZERO, ...known);
  return meeting(
    cases.map((it) => followedBy(given, it)),
    limits,
    task,
  );
};

/** The values of the unknown for which `expr` is `y`. */
const casesOf = (expr, y, task) => {
  if (!expr.args) return [when(y)];
  const places = placesOf(expr, task.name);
  if (places.length === 1)
    return goOn(undo(expr, places[0], y, task.turns), task);
  return ARITHMETIC.includes(expr.type)
    ? byFactors(difference(expr, y), task)
    : giveUp();
};

/** A case as a list of one family, or of none if its conditions cannot hold. */
function* familiesOf(
  { value, conditions: own, isSpecial, hasCounter },
  task,
  search,
) {
  const plain = [];
  for (const condition of own) {
    const parts = yield* search.step(
      () => ifDefined(() => takeApart(condition, task)) ?? null,
    );
    if (!parts) return parts === null ? [] : undefined;
    plain.push(...parts);
  }
  const conditions = yield* search.step(() => joinConditions(plain));
  if (!conditions) return conditions === null ? [] : undefined;
  const family = () => ({
    values: { [task.name]: tidy(value, task) },
    conditions,
    ...(hasCounter && { counter: task.turns.name }),
    ...(isSpecial && { isSpecial }),
  });
  return yield* search.step(() => ifDefined(() => [family()]) ?? []);
}

/** The formulas for `options.unknown` that make `expr` zero, each with its conditions; or undefined. */
export function* solveForLetter(expr, { unknown: name, angle }, search) {
  const counter = [..."knmj"].find((it) => !dependsOn(expr, it));
  if (!counter) return undefined;
  const prefersDecimal = Expr.contains(expr, isDecimal);
  const task = { name, angle, prefersDecimal, turns: Expr.variable(counter) };
  const cases = yield* search.step(() => {
    const given = domainOf(expr).filter((it) => !dependsOn(it.expr, name));
    return goOn({ operand: expr, cases: [when(ZERO, ...given)] }, task);
  });
  const families = [];
  for (const found of cases ?? []) {
    const own = yield* familiesOf(found, task, search);
    if (!own) return undefined;
    families.push(...own);
  }
  return families.length > 0 ? { families, isInfinite: true } : undefined;
}
