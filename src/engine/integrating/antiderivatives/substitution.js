import { mapArgs, substitute } from "../../expr.js";
import * as Integer from "../../numbers/integer.js";
import * as Rational from "../../numbers/rational.js";
import * as Value from "../../numbers/value.js";
import { factorise } from "../../points/products/factorise.js";
import * as Product from "../../points/products/product.js";
import { writeProduct } from "../../points/products/write.js";
import { asLinear } from "../../symbolic/ring.js";
import { X, minus, over, raised } from "../../trees/build.js";
import { differentiate } from "../../trees/differentiate.js";
import { partsOf } from "../../trees/partsOf.js";
import { isConstant } from "../../trees/shapes.js";
import { scaled, slopeOfLine } from "./lines.js";

const MAX_MULTIPLIED_POWER = 3;

/** `expr` over the slope of `u`, tidied. */
const perUnitOf = (u, expr) =>
  writeProduct(factorise(over(expr, differentiate(u, X.name))));

/** The whole k for which `powers` are those of `unit` to the kth. */
const wholePowerOf = (unit, powers) => {
  if (powers.length !== unit.powers.length) return undefined;
  const k = Rational.divide(powers[0].exponent, unit.powers[0].exponent);
  const isSame =
    Rational.isInteger(k) &&
    Product.keyOfPowers(Product.raise(unit, k).powers) ===
      Product.keyOfPowers(powers);
  return isSame ? k : undefined;
};

/** `expr` with x for the product `unit`, and `inverse` for each x that is left. */
const inTermsOf = (expr, { unit, inverse }) => {
  let isPossible = true;
  const rewrite = (part) => {
    if (!isPossible || isConstant(part)) return part;
    const { coefficient, powers } = factorise(part);
    const k = wholePowerOf(unit, powers);
    if (k) return scaled(coefficient, raised(X, Rational.toExpr(k)));
    if (part.args) return mapArgs(part, rewrite);
    isPossible = Boolean(inverse);
    return inverse ?? part;
  };
  const rewritten = rewrite(expr);
  return isPossible ? rewritten : undefined;
};

/** The powers in a product at any depth. One that `isPlain` can be multiplied out. */
const powersIn = ({ powers }, isInside = false) =>
  powers.flatMap((power) => {
    const { terms, expr } = power.base;
    const { numerator, denominator } = power.exponent;
    const isPlain =
      !isInside &&
      denominator === 1 &&
      numerator > 0 &&
      (!terms || numerator <= MAX_MULTIPLIED_POWER);
    const inner = terms
      ? terms.flatMap((term) => powersIn(term))
      : (expr.args ?? []).flatMap((arg) => powersIn(factorise(arg), true));
    return [{ ...power, isPlain }, ...inner];
  });

/** u = ⁿ√(ax + b), from which x follows. Shifting alone must not go back and forth. */
const rootsOfLines = (product) => {
  const hard = powersIn(product).filter(({ isPlain }) => !isPlain);
  const mayShift = hard.every(({ base }) => base !== Product.VARIABLE);
  return hard.flatMap(({ base }) => {
    const line = asLinear(base.expr, X.name);
    const index = hard
      .filter((it) => it.base.key === base.key)
      .reduce((common, it) => Integer.lcm(common, it.exponent.denominator), 1);
    if (!line || (index === 1 && !mayShift)) return [];
    const [slope, offset] = [line.slope, line.offset].map((it) =>
      Value.toExpr(it),
    );
    const power = raised(X, Rational.toExpr(Rational.of(index)));
    return {
      unit: Product.fromBase(base, Rational.of(1, index)),
      inverse: over(minus(power, offset), slope),
    };
  });
};

/** Each part that is no line, and the xⁿ⁺¹ that goes with a factor xⁿ. */
const curvedParts = (product, expr) => {
  const next = Rational.add(Product.degreeOf(product), Rational.ONE);
  const inner = partsOf(expr).filter((it) => it !== expr && !isConstant(it));
  return [raised(X, Rational.toExpr(next)), ...inner]
    .reverse()
    .filter((part) => !slopeOfLine(part))
    .map((part) => ({ unit: Product.fromPowers(factorise(part).powers) }));
};

export const bySubstitution = (product, integrate) => {
  const expr = writeProduct(product);
  const tried = new Set([""]);
  for (const choice of [
    ...rootsOfLines(product),
    ...curvedParts(product, expr),
  ]) {
    const key = Product.keyOfPowers(choice.unit.powers);
    if (tried.has(key)) continue;
    tried.add(key);
    const u = writeProduct(choice.unit);
    const simpler = inTermsOf(perUnitOf(u, expr), choice);
    const found = simpler && integrate(simpler);
    if (found) return substitute(found, { x: u });
  }
  return undefined;
};
