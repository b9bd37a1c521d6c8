// The canonical form can be far longer than what was typed, as for 1.05^(1/12)
// or log 2 · log 3. Then the typed shape is kept, with its parts simplified.
import * as Expr from "../../expr.js";
import { spend, unlessStopped } from "../../outcome.js";
import { E_ATOM, isSquareRoot } from "../canonical/atoms.js";
import { holdsAny } from "../canonical/held.js";
import { multiply } from "../canonical/product.js";
import * as Terms from "../canonical/terms.js";
import { fromExpr, isDecimal } from "../fromExpr.js";
import { isNegated, productOf } from "./products.js";
import { toExpr } from "./toExpr.js";

const MAX_PLAIN_TERMS = 9;
// A canonical form this short always wins: 3·ln 2 from ln 8.
const SHORT = 6;
const ALLOWANCE = 0.5;
const MAX_KEY_LENGTH = 400;
const WORTH_KEEPING = 20;
const WRITING_STEPS = 30_000;

const isSchoolFactor = ({ atom, exponent: { denominator } }) =>
  atom.type === "radical"
    ? denominator <= 3 || (denominator <= 6 && atom.base <= 3)
    : denominator === 1 && (atom.type === "pi" || atom.key === E_ATOM.key);

/** Values whose canonical form is the simplest form taught at school. */
export const isPlain = (value) =>
  Terms.hasOnly(
    value,
    value.length <= MAX_PLAIN_TERMS ? isSchoolFactor : isSquareRoot,
  );

/** Each level of a deep tree asks about all below it, so long `lengths` are kept. */
const measure = (expr, lengths) => {
  const { type, text, args } = expr;
  if (!args) return 1 + (text?.length ?? 0) / 4;
  if (lengths.has(expr)) return lengths.get(expr);
  let length = type === "degrees" || type === "inDegrees" ? 0 : 1;
  for (let i = 0; i < args.length; i++) length += measure(args[i], lengths);
  spend(args.length);
  if (length > WORTH_KEEPING) lengths.set(expr, length);
  return length;
};

/** A node with new arguments, without steps that do nothing. */
const rebuild = (type, args) => {
  const [first, second] = args;
  if (type === "percent") return Expr.quotient(first, Expr.number("100"));
  if (type === "negate" && isNegated(first)) return first.args[0];
  const isIdle =
    (type === "quotient" || type === "power") && second.text === "1";
  return isIdle ? first : { type, args };
};

/**
 * The result to show for `expr`, given the trail that `fromExpr` made of it.
 * It recurses with loops: Hermes allows few nested calls through map.
 */
export const simplest = (expr, trail, options) => {
  const valueOf = (node) => fromExpr(node, undefined, trail);
  const lengths = new Map();
  const lengthOf = (node) => measure(node, lengths);

  /** A sum or product, with its plain parts worked out into one. */
  const joinPlain = ({ type, args }) => {
    const plain = [];
    const others = [];
    for (const arg of args) {
      const value = valueOf(arg);
      if (isPlain(value) && (type === "sum" || value.length === 1))
        plain.push(value);
      else others.push(shortest(arg));
    }
    if (type === "product") {
      const factor = toExpr(plain.reduce(multiply, Terms.ONE), options);
      return productOf([factor, ...others]);
    }
    const total = Terms.addAll(plain);
    const joined = total.length === 0 ? [] : [toExpr(total, options)];
    const isFirst = isPlain(valueOf(args[0]));
    return Expr.sum(
      Expr.flatten(
        type,
        isFirst ? joined.concat(others) : others.concat(joined),
      ),
    );
  };

  const shortenArgument = (arg) => {
    if (arg.type === "degrees") return asTyped(arg);
    if (isDecimal(arg)) return arg;
    const short = shortest(arg);
    // log(100!) and 10^(−7.4) read best as they are.
    const slack = isNegated(arg) && isDecimal(arg.args[0]) ? 0 : SHORT;
    const isShorter = lengthOf(arg) + slack < lengthOf(short);
    return isShorter && !Expr.contains(arg, Expr.isBinder) ? arg : short;
  };

  const asTyped = (node) => {
    if (node.type === "sum" || node.type === "product") return joinPlain(node);
    const args = [];
    for (const arg of node.args) args.push(shortenArgument(arg));
    return rebuild(node.type, args);
  };

  const writeCanonical = (value) => {
    if (value.some(({ key }) => key.length > MAX_KEY_LENGTH)) return undefined;
    return unlessStopped(() => toExpr(value, options), WRITING_STEPS);
  };

  const shortest = (node) => {
    const value = valueOf(node);
    if (isPlain(value)) return toExpr(value, options);
    if (Expr.isBinder(node)) return toExpr(value, options);
    // Without a closed form, what was typed is the clearest.
    if (holdsAny(value)) return asTyped(node);
    const isFew = value.length <= 2;
    const early = isFew ? writeCanonical(value) : undefined;
    if (early && lengthOf(early) <= SHORT) return early;
    const typed = asTyped(node);
    const limit = lengthOf(typed) + ALLOWANCE;
    const canonical =
      isFew || value.length > 2 * limit ? early : writeCanonical(value);
    return canonical && lengthOf(canonical) <= limit ? canonical : typed;
  };

  return shortest(expr);
};
