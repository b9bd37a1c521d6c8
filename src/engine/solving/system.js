import { expandTree } from "../algebra/expand.js";
import { domainConditions, valueIfDefined } from "../domains/domain.js";
import * as Expr from "../expr.js";
import * as Value from "../numbers/value.js";
import { giveUp } from "../outcome.js";
import { compareValues, isZeroOrGiveUp } from "../polynomials/values.js";
import { positiveFirst } from "../symbolic/write.js";
import { isConstant } from "../trees/shapes.js";
import { samplePoints } from "../zeros/samples.js";
import { passesCheck } from "../zeros/zeroSet.js";
import { isOneCurve } from "./curve.js";
import { reduceSystem } from "./reduce.js";
import { solveSubstituted } from "./substituted.js";

const freeIn = (chain, names) =>
  names.filter((name) => !chain.some((link) => link.name === name));

/** The Values of all unknowns, given the free ones, if they solve `exprs` as typed. */
const followChain = (chain, exprs, freeValues) => {
  const values = { ...freeValues };
  for (const { name, value } of [...chain].reverse()) {
    values[name] = valueIfDefined(value, values);
    if (!values[name]) return undefined;
  }
  return exprs.every((expr) => passesCheck(expr, values)) ? values : undefined;
};

const limitsOn = (chain, exprs) =>
  [...exprs, ...chain.map(({ value }) => value)]
    .flatMap(domainConditions)
    .filter(({ expr }) => !isConstant(expr));

/** A solution that touches no limit of the domain has others all around it. */
const hasInnerSolution = (chain, exprs, names) => {
  const limits = limitsOn(chain, exprs);
  return samplePoints(freeIn(chain, names)).some((sample) => {
    const values = followChain(chain, exprs, sample);
    return (
      values &&
      limits.every(({ expr }) => !isZeroOrGiveUp(Value.fromExpr(expr, values)))
    );
  });
};

const writeFamily = (chain, names, options) => ({
  values: chain.reduceRight(
    (later, { name, value }) => ({
      [name]: positiveFirst(expandTree(Expr.substitute(value, later), options)),
      ...later,
    }),
    {},
  ),
  free: freeIn(chain, names).sort(),
});

const listSolutions = (chains, exprs, names, options) => {
  const letters = [...names].sort();
  const order = (a, b) =>
    letters.reduce((sign, name) => sign || compareValues(a[name], b[name]), 0);
  return chains
    .flatMap((chain) => followChain(chain, exprs) ?? [])
    .sort(order)
    .filter((values, i, all) => i === 0 || order(all[i - 1], values))
    .map((values) =>
      Object.fromEntries(
        letters.map((name) => [name, Value.toExpr(values[name], options)]),
      ),
    );
};

const writeChains = (chains, exprs, names, options) => {
  const open = chains.filter((chain) => chain.length < names.length);
  const closed = chains.filter((chain) => !open.includes(chain));
  const solutions = listSolutions(closed, exprs, names, options);
  if (open.length === 0) return { solutions, isInfinite: false };
  if (!open.some((chain) => hasInnerSolution(chain, exprs, names))) giveUp();
  if (open.some((chain) => limitsOn(chain, exprs).length > 0))
    return { isInfinite: true };
  const families = open.map((chain) => writeFamily(chain, names, options));
  return { solutions, families, isInfinite: true };
};

/** The outcome for all `exprs` to be zero. Unknowns that come late in `names` stay free. */
export function* solveSystem(exprs, names, options, search) {
  const { chains, ...single } = yield* reduceSystem(exprs, names, search);
  if (single.equation)
    return yield* solveSubstituted({ ...single, exprs, names }, options);
  const exact = yield* search.step(() =>
    chains
      ? writeChains(chains, exprs, names, options)
      : isOneCurve(exprs, names) && { isInfinite: true },
  );
  return exact ? { exact } : { noExactAnswer: true };
}
