// Powers of one base within a term: x^(2/3)/x^(1/6) is √x, and aᵐ·aⁿ is aᵐ⁺ⁿ.
import * as Expr from "../expr.js";
import * as Integer from "../numbers/integer.js";
import * as Sparse from "./sparse.js";
import { isCount } from "../trees/shapes.js";

const { ONE, integer, product, quotient } = Expr;

/** A root of a power or of a root as { base, times, index }. √(x²) is no power of x. */
const rootOfBase = ({ args: [radicand] }, index) => {
  const [base, inner] = radicand.args ?? [];
  const count = inner && isCount(inner) && Number(inner.text);
  if (!Number.isSafeInteger(count * index) || !count)
    return { base: radicand, times: 1, index };
  if (radicand.type === "root") return { base, times: 1, index: index * count };
  return radicand.type === "power" && (count % 2 || index % 2)
    ? { base, times: count, index }
    : { base: radicand, times: 1, index };
};

/** A kernel to a whole `power` as { base, exponent }, and whether that `isShorter`. */
const asPower = ({ type, expr, index }, power) => {
  if (type === "root") {
    const root = rootOfBase(expr, index);
    const times = root.times * power;
    return {
      base: root.base,
      exponent: quotient(integer(times), integer(root.index)),
      isShorter: root.index > index || Integer.gcd(times, index) > 1,
    };
  }
  const [base, exponent] = expr.type === "power" ? expr.args : [expr, ONE];
  return {
    base,
    exponent: product([integer(power), exponent]),
    isShorter: expr.type === "power" && Math.abs(power) > 1,
  };
};

/** The kernels of a term as `groups` { base, exponents } of trees, and whether that `isChanged`. */
export const powersByBase = (ring, term) => {
  const groups = [];
  let isChanged = false;
  for (const i of Sparse.kernelsIn([term])) {
    const { base, exponent, isShorter } = asPower(
      ring.kernels[i],
      term.powers[i],
    );
    const group = groups.find((it) => Expr.isSameTree(it.base, base));
    if (group) group.exponents.push(exponent);
    else groups.push({ base, exponents: [exponent] });
    isChanged ||= Boolean(group) || isShorter;
  }
  return { groups, isChanged };
};
