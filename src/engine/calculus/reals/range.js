import { giveUp, spend } from "../../outcome.js";
import { isConstant } from "../guards.js";
import * as Interval from "./interval.js";
import * as Real from "./real.js";

const STEPS_PER_NODE = 2;

const folded = (combine) => (parts) =>
  parts.reduce((left, right) => (x) => combine(left(x), right(x)));

const OF_SEVERAL = {
  sum: folded(Interval.add),
  product: folded(Interval.multiply),
  quotient: folded((a, b) => Interval.multiply(a, Interval.invert(b))),
  power: folded(Interval.power),
};

/** A function that encloses the values of `expr` while its variable stays in an interval. */
export const compileRange = (expr) => {
  let size = 0;
  const compile = (part) => {
    size++;
    if (isConstant(part)) {
      const constant = Real.fromConstant(part);
      return () => constant;
    }
    if (!part.args) return (x) => x;
    const parts = part.args.map(compile);
    if (part.type === "power" && part.args[0].type === "e")
      return (x) => Interval.exp(parts[1](x));
    if (parts.length > 1) return (OF_SEVERAL[part.type] ?? giveUp)(parts);
    const apply = Interval[part.type] ?? giveUp();
    return (x) => apply(parts[0](x));
  };
  const range = compile(expr);
  return (x) => {
    spend(size * STEPS_PER_NODE);
    return range(x);
  };
};
