import { dependsOn, mapArgs, node, product, variablesOf } from "../expr.js";

const integralOf = (body, rest) => {
  const { name } = rest[0];
  const hasOther = (part) => variablesOf(part).some((it) => it !== name);
  const inner = (part) => integralOf(part, rest);
  const { type, args } = body;
  if (!hasOther(body)) return node("integral", body, ...rest);
  if (!dependsOn(body, name)) return product([body, inner(product([]))]);
  if (type === "sum" || type === "negate") return mapArgs(body, inner);

  const isFactor = (part) => hasOther(part) && !dependsOn(part, name);
  const [above, below = []] = (type === "quotient" ? args : [body]).map((it) =>
    it.type === "product" ? it.args : [it],
  );
  const keeping = (test) =>
    node("quotient", product(above.filter(test)), product(below.filter(test)));
  return product([
    keeping(isFactor),
    node(
      "integral",
      keeping((it) => !isFactor(it)),
      ...rest,
    ),
  ]);
};

/** ∫(a·t² + t) dt as a·∫t² dt + ∫t dt, because an integrand may hold no other letter. */
export const takeOutFactors = (expr) =>
  expr.type === "integral"
    ? integralOf(expr.args[0], expr.args.slice(1))
    : mapArgs(expr, takeOutFactors);
