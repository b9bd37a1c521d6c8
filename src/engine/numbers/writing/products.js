// Multiplies trees that are each written already.
import * as Expr from "../../expr.js";
import * as Integer from "../integer.js";
import * as Rational from "../rational.js";

export const isNegated = ({ type }) => type === "negate";

const isWhole = ({ text }) => /^\d+$/.test(text);

const withoutOnes = (trees) =>
  Expr.product(trees.filter(({ text }) => text !== "1"));

/** A tree as the `whole` number that it starts with, times the `rest` of its factors. */
const splitWhole = (tree) => {
  const factors = Expr.flatten("product", [tree]);
  return isWhole(factors[0])
    ? { whole: Integer.fromText(factors[0].text), rest: factors.slice(1) }
    : { whole: 1, rest: factors };
};

/** A tree as a `ratio` times the factors `above`, over those `below`. */
const splitRatio = (tree) => {
  const [top, bottom] = (
    tree.type === "quotient" ? tree.args : [tree, Expr.ONE]
  ).map(splitWhole);
  return {
    ratio: Rational.of(top.whole, bottom.whole),
    above: top.rest,
    below: bottom.rest,
  };
};

const asOneFraction = (parts) => {
  const { numerator, denominator } = parts
    .map(({ ratio }) => ratio)
    .reduce(Rational.multiply);
  const top = withoutOnes([
    Integer.toExpr(numerator),
    ...parts.flatMap(({ above }) => above),
  ]);
  const bottom = withoutOnes([
    Integer.toExpr(denominator),
    ...parts.flatMap(({ below }) => below),
  ]);
  return bottom.text === "1" ? top : Expr.quotient(top, bottom);
};

/** With one sign in front. Where several trees have a rational factor, those become one. */
export const productOf = (trees) => {
  const sizes = trees.map((tree) => (isNegated(tree) ? tree.args[0] : tree));
  const parts = sizes.map(splitRatio);
  const size =
    parts.filter(({ ratio }) => !Rational.isOne(ratio)).length > 1
      ? asOneFraction(parts)
      : withoutOnes(Expr.flatten("product", sizes));
  return trees.filter(isNegated).length % 2 ? Expr.negate(size) : size;
};
