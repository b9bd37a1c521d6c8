import * as Expr from "../../expr.js";
import { spend } from "../../outcome.js";
import { E_ATOM, isInverseTrig, isRadical } from "../canonical/atoms.js";
import { isDivisor } from "../canonical/cancel.js";
import { estimateTerm } from "../canonical/estimate.js";
import { multiply, rewrite } from "../canonical/product.js";
import { rationalContent } from "../canonical/quotient.js";
import { rationalPower } from "../canonical/roots.js";
import * as Terms from "../canonical/terms.js";
import { roundRational, writeDecimal } from "../decimal.js";
import * as Integer from "../integer.js";
import { DEGREE, inDegrees } from "../operations/angles.js";
import * as Rational from "../rational.js";
import { gatherLogs, logBaseOf } from "./logGroups.js";
import {
  MAX_ROOT_INDEX,
  powersOf,
  radicalPowers,
  squareRadicand,
  withShortRadicand,
} from "./powers.js";

const ANGLE_DIGITS = 12;

const wholeExpr = Integer.toExpr;

/** 22.5° reads better than (45/2)°. */
const writeDegrees = (value, angle) => {
  const ratio = Terms.asRational(value);
  const rounded = ratio?.denominator > 1 && roundRational(ratio, ANGLE_DIGITS);
  return rounded?.isExact && !rounded.isNegative
    ? Expr.number(writeDecimal(rounded))
    : write(value, angle);
};

const writeAtom = (atom, angle) => {
  const { type, argument } = atom;
  if (type === "radical") return wholeExpr(atom.base);
  if (type === "pi") return Expr.PI;
  if (atom.held?.written) return write(atom.held.written(), angle);
  if (type === "held") return atom.held.write((value) => write(value, angle));
  if (type === "group") return write(argument, angle);
  if (type === "exp") return Expr.E;
  if (type === "ln" || angle !== "deg")
    return Expr.node(type, write(argument, angle));
  if (isInverseTrig(atom))
    return Expr.node("inDegrees", Expr.node(type, write(argument, angle)));
  const turned = writeDegrees(inDegrees(argument), angle);
  return Expr.node(type, Expr.node("degrees", turned));
};

const writePower = ({ atom, base, exponent }, angle) => {
  const below = base ? write(base, angle) : writeAtom(atom, angle);
  const size = Rational.abs(exponent);
  if (Rational.isOne(size)) return below;
  return size.numerator === 1 && size.denominator <= MAX_ROOT_INDEX
    ? Expr.root(below, wholeExpr(size.denominator))
    : Expr.power(below, Rational.toExpr(size));
};

/** e^(π·ln 2 + 3) as the factors e³ and 2^π. */
const writeExponentials = (factors, angle) => {
  const parts = gatherLogs(
    Terms.addAll(
      factors.map((it) => Terms.scale(it.atom.argument, it.exponent)),
    ),
  );
  const natural = parts.filter((it) => !it.argument).map((it) => it.term);
  const powers = parts
    .filter((it) => it.argument)
    .map((it) =>
      Expr.power(write(it.argument, angle), write([it.term], angle)),
    );
  if (natural.length === 0) return powers;
  const isE = Terms.keyOf(natural) === Terms.keyOf(Terms.ONE);
  return [isE ? Expr.E : Expr.power(Expr.E, write(natural, angle)), ...powers];
};

const isExponential = ({ atom }) => atom.type === "exp";

const withSign = (coefficient, size) =>
  coefficient.numerator < 0 ? Expr.negate(size) : size;

const NONE = [];

const timesWhole = (whole, trees) => {
  if (trees.length === 0) return wholeExpr(whole);
  if (whole === 1) return Expr.product(trees);
  const first = wholeExpr(whole);
  return Expr.product(
    trees.length === 1 ? [first, trees[0]] : [first, ...trees],
  );
};

/** The coefficient's size times the trees `above`, over the trees `below`. */
const fractionOf = ({ numerator, denominator }, above, below) => {
  spend(10);
  const size = numerator < 0 ? -numerator : numerator;
  const top = timesWhole(size, above);
  return denominator === 1 && below.length === 0
    ? top
    : Expr.quotient(top, timesWhole(denominator, below));
};

/** The term's size times the trees in `extras`, as one fraction. */
const writeFraction = (term, extras, angle) => {
  const { coefficient, factors } = withShortRadicand(term);
  spend(10 * factors.length);
  const areJoined = factors.some(
    ({ atom }) => atom.type === "exp" && atom.key !== E_ATOM.key,
  );
  const apart = areJoined
    ? factors.filter((it) => !isExponential(it))
    : factors;
  const above = [];
  const below = [];
  powersOf(apart, angle).forEach((power) =>
    (power.exponent.numerator > 0 ? above : below).push(
      writePower(power, angle),
    ),
  );
  if (areJoined)
    above.push(...writeExponentials(factors.filter(isExponential), angle));
  return fractionOf(coefficient, above.concat(extras), below);
};

/** An inverse function that is written in degrees leaves a factor π/180 behind. */
const inAngleUnit = (term, angle) => {
  if (angle !== "deg") return term;
  const inverses = term.factors.filter(({ atom }) => isInverseTrig(atom));
  return inverses.reduce(
    (scaled, { exponent }) =>
      multiply([scaled], rationalPower(DEGREE, exponent))[0],
    term,
  );
};

const writePart = ({ term, argument }, angle) => {
  const divisor = argument && term.factors.find(logBaseOf);
  const extras = [];
  if (divisor) {
    const base = logBaseOf(divisor);
    if (Terms.keyOf(base) !== Terms.keyOf(argument))
      extras.push(Expr.node("log", write(argument, angle), write(base, angle)));
  } else if (argument) extras.push(Expr.node("ln", write(argument, angle)));
  const rest = divisor
    ? Terms.termOf(
        term.coefficient,
        term.factors.filter((it) => it !== divisor),
      )
    : term;
  const size = writeFraction(inAngleUnit(rest, angle), extras, angle);
  return withSign(term.coefficient, size);
};

/** Fractions first, then roots from small to large, then the rest. */
const rankOf = ({ factors }) =>
  factors.every(isRadical)
    ? Math.min(estimateTerm({ coefficient: Rational.ONE, factors }), 1e300)
    : Number.MAX_VALUE;

/** A sum starts with a positive term if it has one: √2 − 1. */
const sumOf = (trees) => {
  const first = trees.findIndex(({ type }) => type !== "negate");
  if (first > 0) trees.unshift(...trees.splice(first, 1));
  return Expr.sum(trees);
};

const inOrder = (items, rank) => {
  if (items.length === 2)
    return rank(items[0]) > rank(items[1]) ? [items[1], items[0]] : items;
  // Hermes does not keep equal items in order.
  return items
    .map((item, at) => ({ item, at, rank: rank(item) }))
    .sort((a, b) => a.rank - b.rank || a.at - b.at)
    .map(({ item }) => item);
};

const writeParts = (parts, angle) =>
  inOrder(parts, (it) =>
    it.argument ? Number.MAX_VALUE : rankOf(it.term),
  ).map((part) => writePart(part, angle));

const writeRootTerm = (term) => {
  if (term.factors.length === 0) return Rational.toExpr(term.coefficient);
  const radicand = squareRadicand(term.factors);
  if (radicand) {
    const root = Expr.root(wholeExpr(radicand));
    return withSign(
      term.coefficient,
      fractionOf(term.coefficient, [root], NONE),
    );
  }
  const { coefficient, factors } = withShortRadicand(term);
  const roots = radicalPowers(factors).map((it) => writePower(it));
  return withSign(coefficient, fractionOf(coefficient, roots, NONE));
};

/** (1 + √5)/2 has one bar; 1 + √10/2 has no need of it. */
const writeSurd = (value) => {
  if (value.length === 1) return writeRootTerm(value[0]);
  const hasOneBar = value.every((it) => it.coefficient.denominator !== 1);
  if (!hasOneBar) return sumOf(inOrder(value, rankOf).map(writeRootTerm));
  const { denominator } = rationalContent(value);
  const above = writeSurd(Terms.scale(value, Rational.of(denominator)));
  return Expr.quotient(above, wholeExpr(denominator));
};

/** Terms over the same sum share one bar, unless they are logarithms to that base. */
const writeOverDivisor = ({ shared, rest }, angle) => {
  const parts = gatherLogs(multiply(rest, [shared]));
  if (
    shared.key === "" ||
    parts.length === 1 ||
    parts.every((it) => it.argument)
  )
    return writeParts(parts, angle);
  const { denominator } = rationalContent(rest);
  const above = write(Terms.scale(rest, Rational.of(denominator)), angle);
  const bar = Terms.withCoefficient(shared, Rational.of(1, denominator));
  return [writeFraction(bar, [above], angle)];
};

/** Multiples of one power, such as 5π/6 and 3sin 20°, are the common case. */
const writeTerm = (value, angle) => {
  const { coefficient, factors } = value[0];
  const { atom, exponent } = factors[0];
  const isSimple =
    factors.length === 1 &&
    exponent.numerator > 0 &&
    (atom.type === "pi" || atom.multiple || atom.key === E_ATOM.key);
  if (!isSimple) return writePart(gatherLogs(value)[0], angle);
  const power = writePower(factors[0], angle);
  return withSign(coefficient, fractionOf(coefficient, [power], NONE));
};

const isWrittenOtherwise = ({ atom, exponent }) =>
  atom.held?.written !== undefined && Rational.isOne(exponent);

const asOtherValue = (factor) =>
  isWrittenOtherwise(factor) && factor.atom.held.written();

const write = (value, angle) => {
  const ratio = Terms.asRational(value);
  if (ratio) return Rational.toExpr(ratio);
  if (Terms.hasOnly(value, isRadical)) return writeSurd(value);
  if (Terms.findFactor(value, isWrittenOtherwise))
    return write(rewrite(value, asOtherValue), angle);
  if (value.length === 1) return writeTerm(value, angle);
  if (!Terms.findFactor(value, isDivisor))
    return sumOf(writeParts(gatherLogs(value), angle));
  const fractions = Terms.groupBy(value, Terms.factorsWhere(isDivisor));
  return sumOf(fractions.flatMap((it) => writeOverDivisor(it, angle)));
};

/** The tree that a teacher would write for a value; `angle` is "deg" or "rad". */
export const toExpr = (value, { angle } = {}) => write(value, angle);
