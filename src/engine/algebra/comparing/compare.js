import { attemptBriefly } from "../../budget.js";
import { domainConditions, valueIfDefined } from "../../domains/domain.js";
import { difference } from "../../expr.js";
import * as Value from "../../numbers/value.js";
import { attempt, giveUp, unlessStopped } from "../../outcome.js";
import * as Real from "../../points/real.js";
import { compareValues } from "../../polynomials/values.js";
import { lettersOf, readChecked, readEach } from "../../reading/readChecked.js";
import { describeSet } from "../../zeros/describe.js";
import {
  cutsOf,
  pointsAlongAxes,
  samplePoints,
  survey,
} from "../../zeros/samples.js";
import { compareDomains, haveSameDemands } from "./domains.js";
import { isIdentity } from "./identity.js";

const IDENTITY_STEPS = 150_000;
const AXES_STEPS = 100_000;
const STEPS_PER_POINT = 20_000;

/** { point, values, kind }; the kind is missing if nothing could be decided. */
const tryPoint = (sides, point) =>
  attempt(() => {
    const values = sides.map((side) => valueIfDefined(side, point));
    const defined = values.filter(Boolean).length;
    if (defined < 2) return { point, values, kind: defined ? "one" : "none" };
    return { point, values, kind: compareValues(...values) ? "apart" : "same" };
  }, STEPS_PER_POINT);

/** Returns a search for the first point of a kind, which tries each point once. */
const pointFinder = (sides, names) => {
  const cuts = () => sides.flatMap(cutsOf);
  const sources = [
    () => samplePoints(names),
    () =>
      unlessStopped(
        () => cuts().flatMap((it) => pointsAlongAxes([it], names, 1)),
        AXES_STEPS,
      ),
    () => unlessStopped(() => pointsAlongAxes(cuts(), names, 2), AXES_STEPS),
  ];
  const tried = [];
  const waiting = [];
  return (kind) => {
    for (let i = 0; ; i++) {
      while (i === tried.length && !waiting.length && sources.length)
        waiting.push(...(sources.shift()() ?? []));
      if (i === tried.length && !waiting.length) return undefined;
      tried[i] ??= tryPoint(sides, waiting.shift());
      if (tried[i].kind === kind) return tried[i];
    }
  };
};

/** The difference keeps its sign on each cell, so one point a cell settles it. */
const counterexampleInCells = (sides, name) => {
  const exprs = [difference(...sides), ...sides.flatMap(cutsOf)];
  const { cells, isExhaustive } = survey(exprs, name);
  const tried = cells.map(({ sample }) =>
    Real.exactOf(sample)
      ? tryPoint(sides, { [name]: Real.exactOf(sample) })
      : {},
  );
  const found = tried.find(({ kind }) => kind === "apart");
  const isScattered = sides
    .flatMap(domainConditions)
    .some((it) => it.isPartial);
  const isSettled =
    isExhaustive && !isScattered && tried.every(({ kind }) => kind);
  return found || isSettled ? found : giveUp();
};

const writeExample = ({ point, values }, options) => {
  const write = (value) => value && Value.toExpr(value, options);
  const [left, right] = values.map(write);
  const entries = Object.keys(point)
    .sort()
    .map((name) => [name, write(point[name])]);
  return { at: Object.fromEntries(entries), left, right };
};

const judge = (sides, names, options) => {
  const find = pointFinder(sides, names);
  const withExample = (exact, found) => ({
    exact,
    example: found && writeExample(found, options),
  });
  const isSingle = names.length === 1;

  if (
    attempt(() => isIdentity(difference(...sides), names), IDENTITY_STEPS) !==
    true
  ) {
    const apart =
      find("apart") ??
      (isSingle ? counterexampleInCells(sides, names[0]) : giveUp());
    if (apart) return withExample("different", apart);
  }
  if (haveSameDemands(sides)) return { exact: "equal" };

  const gap = isSingle && unlessStopped(() => compareDomains(sides, names[0]));
  if (!gap)
    return withExample(
      "equalWhereDefined",
      (find("same") && find("one")) ?? giveUp(),
    );
  if (gap.points.length + gap.stretches.length === 0) return { exact: "equal" };
  if (!gap.isOverlap) return withExample("different", find("one") ?? giveUp());
  const excluded =
    !gap.isPeriodic && unlessStopped(() => describeSet(gap, options));
  return excluded
    ? { exact: "equalWhereDefined", excluded: { name: names[0], ...excluded } }
    : withExample("equalWhereDefined", find("one"));
};

/**
 * "different" comes with an `example` { at, left, right }, a side being missing
 * where it is undefined. "equalWhereDefined" comes with all that is `excluded`,
 * { name, points, intervals }, or else with an example if there is one.
 */
export const compare = (left, right, options) =>
  attemptBriefly(() => {
    const sides = readEach([left, right], (input) =>
      readChecked(input, options),
    );
    return judge(sides, lettersOf(sides).sort(), options);
  });
