import { decimalOrFraction } from "../../../components/answers/writeOut.js";
import { evaluate, Expr, Rational } from "../../../engine/index.js";

const LONGEST_PART = 5;
const LONGEST_SHOWN_PART = 15;

/** The engine's outcome for ±√square, such as a standard deviation. */
export const rootOf = (square, sign = 1) => {
  const root = Expr.root(Rational.toExpr(square));
  return evaluate(sign < 0 ? Expr.negate(root) : root);
};

export const correlationOf = ({ rSquared, slope }) =>
  rootOf(rSquared, Rational.sign(slope));

const hasPartLongerThan = (expr, digits) =>
  Expr.contains(
    expr,
    ({ args }) =>
      args?.length > 1 &&
      args.some((arg) =>
        Expr.contains(arg, ({ text }) => text?.length > digits),
      ),
  );

/** Whether a fraction or root says less to a reader than its decimal. */
export const isUnwieldy = (expr) => hasPartLongerThan(expr, LONGEST_PART);

/** The longer an exact form is, the less room it gets beside its decimal. */
export const readableOutcome = ({ exact, ...failure }, prefersDecimal) =>
  exact
    ? {
        exact,
        prefersDecimal: prefersDecimal || isUnwieldy(exact),
        decimalOnly: hasPartLongerThan(exact, LONGEST_SHOWN_PART),
      }
    : failure;

/** ax + b from two Exprs, without a zero term or a factor 1. */
export const lineExpr = (slope, intercept) => {
  const x = Expr.variable("x");
  const times = (factor) => {
    if (factor.type === "negate") return Expr.negate(times(factor.args[0]));
    return Expr.isSameTree(factor, Expr.ONE) ? x : Expr.product([factor, x]);
  };
  const terms = [
    ...(Expr.isSameTree(slope, Expr.ZERO) ? [] : [times(slope)]),
    ...(Expr.isSameTree(intercept, Expr.ZERO) ? [] : [intercept]),
  ];
  return Expr.sum(terms);
};

/**
 * The outcome for a regression line's right-hand side. It is exact while that
 * reads well, and otherwise `rounded` by `round`.
 */
export const lineOutcome = ({ slope, intercept, prefersDecimal }, round) => {
  const parts = [slope, intercept].map(decimalOrFraction);
  const isFraction = (part) =>
    Expr.contains(part, ({ args }) => args?.length > 1);
  const isReadable = (part) =>
    isFraction(part)
      ? !prefersDecimal && !isUnwieldy(part)
      : round(part).isExact;
  return parts.every(isReadable)
    ? { exact: lineExpr(...parts) }
    : { rounded: lineExpr(...parts.map((part) => round(part).expr)) };
};
