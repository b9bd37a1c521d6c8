// Brings a system down to chains of assignments [{ name, value }], in which each
// value is a tree in the unknowns that come later or stay free.
import { eliminate } from "../algebra/elimination.js";
import { ifDefined } from "../domains/domain.js";
import * as Expr from "../expr.js";
import * as Value from "../numbers/value.js";
import { giveUp } from "../outcome.js";
import { isZeroOrGiveUp } from "../polynomials/values.js";
import { canonicalRing } from "../symbolic/canonical.js";
import { simplify } from "../symbolic/relations.js";
import { kernelsOf, toFraction } from "../symbolic/ring.js";
import { isPlainlyNonZero } from "../symbolic/signs.js";
import * as Sparse from "../symbolic/sparse.js";
import { writePolynomial } from "../symbolic/write.js";
import * as Steps from "./steps.js";

const FIELD = { ...Value, isZero: isZeroOrGiveUp };
const DIRECT_STEPS = [Steps.solveLoneUnknown, Steps.isolateUnknown];
const BRANCHING_STEPS = [
  Steps.splitFactors,
  Steps.undoFunction,
  Steps.divideOutUnknown,
];

const isLinearTerm = (ring, term) =>
  Sparse.totalDegree(term) <= 1 &&
  kernelsOf(ring, [term]).every(({ type }) => type === "variable");

/** Adds and subtracts rows, to clear the monomials that pass `goesFirst` from most. */
const combineRows = (rows, goesFirst) => {
  const monomials = Sparse.collect(
    rows.flat().map(({ powers }) => ({ powers, coefficient: Value.ONE })),
  );
  const columns = [
    ...monomials.filter(goesFirst),
    ...monomials.filter((term) => !goesFirst(term)),
  ];
  const cellOf = (row, column) =>
    row.find((term) => Sparse.byDescendingPowers(term, column) === 0)
      ?.coefficient ?? Value.ZERO;
  const matrix = rows.map((row) => columns.map((it) => cellOf(row, it)));
  const reduced = eliminate(matrix, columns.length, FIELD);
  return reduced.rows
    .slice(0, reduced.pivots.length)
    .map((cells) =>
      Sparse.proven(
        Sparse.collect(
          cells.map((coefficient, i) => ({ ...columns[i], coefficient })),
        ),
      ),
    );
};

const takeStep = (ring, rows, steps) => {
  if (rows.some((row) => isPlainlyNonZero(ring, row))) return [];
  for (const step of steps)
    for (const row of rows) {
      const cases = step(ring, row);
      if (!cases) continue;
      const others = rows
        .filter((other) => other !== row)
        .map((other) => writePolynomial(ring, other));
      return cases.map(({ name, value, equations }) =>
        equations
          ? { links: [], equations: [...equations, ...others] }
          : {
              links: [{ name, value }],
              equations: others.map((it) =>
                Expr.substitute(it, { [name]: value }),
              ),
            },
      );
    }
  return undefined;
};

const reduceLinear = (ring, rows) => {
  const reduced = combineRows(rows, () => true);
  if (reduced.some(Sparse.asConstant)) return [];
  return [{ links: reduced.map((row) => Steps.isolateUnknown(ring, row)[0]) }];
};

/** The cases that replace a system: new `links` of a chain, and any `equations` left. */
const reduceOnce = (equations, names) => {
  const ring = canonicalRing(names);
  const rows = ifDefined(() =>
    equations.map((it) =>
      Sparse.proven(simplify(ring, toFraction(ring, it)).top),
    ),
  )?.filter((row) => row.length > 0);
  if (!rows) return [];
  if (rows.length === 0) return [{ links: [] }];
  if (rows.flat().every((term) => isLinearTerm(ring, term)))
    return reduceLinear(ring, rows);

  const hasLetter = (name) => (term) =>
    kernelsOf(ring, [term]).some(({ expr }) => Expr.dependsOn(expr, name));
  const orders = [(term) => !isLinearTerm(ring, term), ...names.map(hasLetter)];
  const systems = [rows, ...orders.map((order) => combineRows(rows, order))];
  for (const steps of [DIRECT_STEPS, BRANCHING_STEPS])
    for (const system of systems) {
      const cases = takeStep(ring, system, steps);
      if (cases) return cases;
    }
  return giveUp();
};

/**
 * `{ chains }` for trees that are to be zero. Failing that, perhaps the whole system as
 * `{ links, equation }`: one equation that is left in the last unknown.
 */
export function* reduceSystem(equations, names, search) {
  const chains = [];
  const waiting = [{ links: [], equations }];
  let single;
  while (waiting.length > 0) {
    const { links, equations: left } = waiting.shift();
    const isOnlyCase = waiting.length + chains.length === 0;
    if (isOnlyCase && left?.length === 1 && links.length === names.length - 1)
      single ??= { links, equation: left[0] };
    const cases = left ? yield* search.step(() => reduceOnce(left, names)) : [];
    if (!cases) return single ?? {};
    if (!left) chains.push(links);
    waiting.unshift(
      ...cases.map((it) => ({ ...it, links: [...links, ...it.links] })),
    );
  }
  return { chains };
}
