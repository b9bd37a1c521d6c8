// The layers above know few kinds of node. The others are written in those, once.
import * as Expr from "../expr.js";
import { FUNCTIONS } from "../notation/functions.js";
import { meaningOf } from "../notation/meanings.js";
import { giveUp } from "../outcome.js";
import { isConstant } from "../trees/shapes.js";
import { fromExpr } from "./fromExpr.js";
import * as Integer from "./integer.js";
import { binomialCounts } from "./operations/binomial.js";
import { rangeOf } from "./operations/sums.js";

const { ONE, ZERO, difference, integer, node, product, quotient, sum } = Expr;

const MAX_TERMS = 200;
const MAX_TRIALS = 1000;

/** The terms of a short sum whose bounds are constant, added up. */
export const writeOut = ({ args: [body, { name }, from, to] }) => {
  if (!isConstant(from) || !isConstant(to)) return undefined;
  const { first, count } = rangeOf(fromExpr(from), fromExpr(to));
  if (count > MAX_TERMS) return undefined;
  return sum(
    Array.from({ length: count }, (_, i) =>
      Expr.substitute(body, { [name]: integer(Integer.add(first, i)) }),
    ),
  );
};

/** Adds nothing but the domain of `part`. */
const domainOf = (part) => product([ZERO, part]);

const ofBinomial = (isCumulative) => (n, p, k) => {
  if (!isConstant(n) || !isConstant(k)) return undefined;
  const [trials, most] = binomialCounts(fromExpr(n), fromExpr(k));
  const miss = difference(ONE, p);
  // 0⁰ is undefined.
  const raised = (base, times) =>
    times === 0 ? [] : [Expr.power(base, integer(times))];
  const chancesOf = (fewest, count) =>
    Array.from({ length: count }, (_, i) =>
      product([
        node("nCr", n, integer(fewest + i)),
        ...raised(p, fewest + i),
        ...raised(miss, trials - fewest - i),
      ]),
    );
  const fewest = isCumulative ? 0 : Math.max(Number(most), 0);
  const count = Math.min(Number(most), Number(trials)) - fewest + 1;
  const others = isCumulative ? Number(trials) + 1 - count : Infinity;
  const takesOtherTail = 2 * others < count;
  if (trials > MAX_TRIALS || (takesOtherTail ? others : count - 1) > MAX_TERMS)
    return undefined;
  return sum([
    domainOf(Expr.root(p)),
    domainOf(Expr.root(miss)),
    ...(takesOtherTail
      ? [ONE, ...chancesOf(count, others).map(Expr.negate)]
      : chancesOf(fewest, count)),
  ]);
};

const withPositive = (spread, tree) => {
  if (!isConstant(spread)) return sum([tree, domainOf(node("ln", spread))]);
  fromExpr(node("normalcdf", ZERO, ZERO, ZERO, spread));
  return tree;
};

const ofNormalcdf = (from, to, mean, spread = ONE) => {
  const areaTo = (x) =>
    node("normalcdf", ZERO, mean ? quotient(difference(x, mean), spread) : x);
  return from.text === "0" && !mean
    ? areaTo(to)
    : withPositive(spread, difference(areaTo(to), areaTo(from)));
};

const ofInvNorm = (p, mean, spread = ONE) =>
  mean &&
  withPositive(spread, sum([mean, product([spread, node("invNorm", p)])]));

/** For a node that has a letter in it. A constant one is a value as it stands. */
const WITH_LETTERS = {
  binompdf: ofBinomial(false),
  binomcdf: ofBinomial(true),
  normalcdf: ofNormalcdf,
  invNorm: ofInvNorm,
};

const LOWERED = new Set([
  ...Object.keys(WITH_LETTERS),
  ...Object.keys(FUNCTIONS).filter((type) => FUNCTIONS[type].meaning),
  ..."recurring dms restriction summation integral".split(" "),
]);

const isLowered = ({ type }) => LOWERED.has(type);

const lowerNode = (expr) => {
  if (!expr.args) return expr;
  const terms = expr.type === "summation" && writeOut(expr);
  if (terms) return lowerNode(terms);
  const inner = Expr.mapArgs(expr, lowerNode);
  const rule = WITH_LETTERS[expr.type];
  return (
    (rule && !isConstant(inner) ? rule(...inner.args) : meaningOf(inner)) ??
    inner
  );
};

/** As `lower`, but integrals and long sums stay. */
export const lowerAround = (expr) =>
  Expr.contains(expr, isLowered) ? lowerNode(expr) : expr;

/**
 * The same value and domain without the nodes that others define. Of the normal
 * distribution, only normalcdf(0, z) and invNorm(p) keep a letter.
 */
export const lower = (expr) => {
  const lowered = lowerAround(expr);
  return lowered !== expr && Expr.contains(lowered, Expr.isBinder)
    ? giveUp()
    : lowered;
};
