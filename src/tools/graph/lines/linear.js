import { Expr } from "../../../engine/index.js";

const isZero = (expr) => expr.text === "0";

const times = (factors) => {
  if (factors.some(isZero)) return Expr.ZERO;
  return Expr.product(factors.filter((factor) => factor !== Expr.ONE));
};

const negated = (expr) => {
  if (isZero(expr)) return expr;
  return expr.type === "negate" ? expr.args[0] : Expr.negate(expr);
};

const changeBoth = (parts, change) =>
  parts && { factor: change(parts.factor), rest: change(parts.rest) };

/** `expr` as `factor` × letter + `rest`, if it is written as one of the first degree in that letter. */
export const linearParts = (expr, letter) => {
  const hasLetter = (part) => Expr.dependsOn(part, letter);
  if (!hasLetter(expr)) return { factor: Expr.ZERO, rest: expr };
  const { type, args } = expr;
  if (type === "variable") return { factor: Expr.ONE, rest: Expr.ZERO };
  if (type === "negate")
    return changeBoth(linearParts(args[0], letter), negated);
  if (type === "quotient" && !hasLetter(args[1]))
    return changeBoth(linearParts(args[0], letter), (part) =>
      Expr.quotient(part, args[1]),
    );
  if (type === "product" && args.filter(hasLetter).length === 1) {
    const others = args.filter((arg) => !hasLetter(arg));
    // The other factors stay beside a 0, since they may be undefined.
    return changeBoth(linearParts(args.find(hasLetter), letter), (part) =>
      others.some(({ args }) => args)
        ? Expr.product([...others, part])
        : times([...others, part]),
    );
  }
  if (type !== "sum") return undefined;
  const terms = args.map((arg) => linearParts(arg, letter));
  if (!terms.every(Boolean)) return undefined;
  const total = (part) =>
    Expr.sum(terms.map((term) => term[part]).filter((it) => !isZero(it)));
  return { factor: total("factor"), rest: total("rest") };
};

/** The value of the letter for which `factor` × letter + `rest` is 0. */
export const rootOf = ({ factor, rest }) =>
  factor === Expr.ONE ? negated(rest) : Expr.quotient(negated(rest), factor);
