// The canonical form can be far longer than what was typed, as for 1.05^(1/12)
// or log 2 · log 3. Then the typed shape is kept, with its parts simplified.
import * as Expr from "../../expr.js";
import { attempt } from "../../outcome.js";
import { E_ATOM, isRadical } from "../canonical/atoms.js";
import { multiply } from "../canonical/product.js";
import { isSquareRoot } from "../canonical/roots.js";
import * as Terms from "../canonical/terms.js";
import { fromExpr, isDecimal } from "../fromExpr.js";
import * as Rational from "../rational.js";
import { toExpr } from "./toExpr.js";

const MAX_PLAIN_TERMS = 8;
// How much longer the canonical form may be: 3·ln 2 wins from ln 8.
const ALLOWANCE = 2.5;
const SHORT = 2 + ALLOWANCE;
const WRITING_STEPS = 30_000;

const isSchoolRoot = (factor) =>
  isRadical(factor) &&
  (factor.exponent.denominator <= 3 ||
    (factor.exponent.denominator <= 6 && factor.atom.base <= 3));

const isSchoolFactor = (factor) =>
  isSchoolRoot(factor) ||
  ((factor.atom.type === "pi" || factor.atom.key === E_ATOM.key) &&
    Rational.isInteger(factor.exponent));

/** Values whose canonical form is the simplest form taught at school. */
const isPlain = (value) =>
  Terms.hasOnly(
    value,
    value.length <= MAX_PLAIN_TERMS ? isSchoolFactor : isSquareRoot,
  );

const lengthOf = ({ type, text, args }) => {
  if (!args) return 1 + (text?.length ?? 0) / 4;
  const own = type === "degrees" || type === "inDegrees" ? 0 : 1;
  return args.reduce((total, arg) => total + lengthOf(arg), own);
};

const flatten = (type, trees) =>
  trees.flatMap((tree) => (tree.type === type ? tree.args : [tree]));

const shorten = (expr, trail, options) => {
  const valueOf = (node) => fromExpr(node, undefined, trail);
  const isPlainNode = (node) =>
    !trail.irrationals.has(node) || isPlain(valueOf(node));

  const joinPlain = ({ type, args }) => {
    const others = args.filter((arg) => !isPlainNode(arg)).map(shortest);
    const plain = args.filter(isPlainNode).map(valueOf);
    if (type === "sum") {
      const total = Terms.addAll(plain);
      const trees = total.length === 0 ? [] : [toExpr(total, options)];
      const isFirst = isPlainNode(args[0]);
      return Expr.sum(
        flatten(type, isFirst ? [...trees, ...others] : [...others, ...trees]),
      );
    }
    const trees = [
      toExpr(plain.reduce(multiply, Terms.ONE), options),
      ...others,
    ];
    const isNegated = (tree) => tree.type === "negate";
    const sizes = flatten(
      type,
      trees.map((tree) => (isNegated(tree) ? tree.args[0] : tree)),
    );
    const size = Expr.product(sizes.filter((tree) => tree.text !== "1"));
    return trees.filter(isNegated).length % 2 ? Expr.negate(size) : size;
  };

  const shortenArgument = (arg) => {
    if (arg.type === "degrees") return asTyped(arg);
    if (!arg.args && isDecimal(arg)) return arg;
    const short = shortest(arg);
    // log(100!) and 10^(−7.4) read best as they are.
    const slack = isDecimal(arg.type === "negate" ? arg.args[0] : arg) ? 0 : 6;
    return lengthOf(arg) + slack < lengthOf(short) ? arg : short;
  };

  const asTyped = (node) => {
    if (node.type === "sum" || node.type === "product") return joinPlain(node);
    const tree = Expr.mapArgs(node, shortenArgument);
    const [first, second] = tree.args ?? [];
    if (tree.type === "percent")
      return Expr.quotient(first, Expr.number("100"));
    if (tree.type === "negate" && first.type === "negate") return first.args[0];
    const isIdle = tree.type === "quotient" || tree.type === "power";
    return isIdle && second.text === "1" ? first : tree;
  };

  const shortest = (node) => {
    const value = valueOf(node);
    if (isPlain(value)) return toExpr(value, options);
    const write = () => attempt(() => toExpr(value, options), WRITING_STEPS);
    const early = value.length === 1 ? write() : undefined;
    if (early?.type && lengthOf(early) <= SHORT) return early;
    const typed = asTyped(node);
    const limit = lengthOf(typed) + ALLOWANCE;
    const canonical = early ?? (value.length < 2 * limit ? write() : undefined);
    return canonical?.type && lengthOf(canonical) <= limit ? canonical : typed;
  };

  return shortest(expr);
};

/** The result to show for `expr`, given the value and the trail that `fromExpr` made of it. */
export const simplest = (expr, value, trail, options) => {
  const ratio = Terms.asRational(value);
  if (ratio) return Rational.toExpr(ratio);
  return isPlain(value)
    ? toExpr(value, options)
    : shorten(expr, trail, options);
};
