// ln(1+e^x) is an ordinary number where e^x is too large for a float. Such a value
// is worked out again with each part as `{ sign, size }`, the logarithm of its size.
import { dependsOn } from "../expr.js";
import { power, signOfNegativePower } from "./floats.js";

const fromFloat = (float) => ({
  sign: Math.sign(float),
  size: Math.log(Math.abs(float)),
});

const toFloat = ({ sign, size }) => sign * Math.exp(size);

const UNDEFINED = fromFloat(NaN);

const isPower = ({ type }) => type === "power" || type === "root";

const add = (a, b) => {
  if (a.size < b.size) return add(b, a);
  if (b.sign === 0) return a;
  const rest = fromFloat(1 + a.sign * b.sign * Math.exp(b.size - a.size));
  return multiply(a, rest);
};

const multiply = (a, b) => ({ sign: a.sign * b.sign, size: a.size + b.size });

const raise = ({ sign, size }, exponent) => {
  if (sign === 0) return fromFloat(power(0, exponent));
  return {
    sign: sign > 0 ? 1 : signOfNegativePower(exponent),
    size: size * exponent,
  };
};

const ln = ({ sign, size }) => (sign > 0 ? size : NaN);

const RULES = {
  sum: (...terms) => terms.reduce(add),
  product: (...factors) => factors.reduce(multiply),
  negate: ({ sign, size }) => ({ sign: -sign, size }),
  abs: ({ sign, size }) => ({ sign: Math.abs(sign), size }),
  quotient: (top, bottom) => multiply(top, raise(bottom, -1)),
  power: (base, exponent) => raise(base, toFloat(exponent)),
  root: (radicand, index) => raise(radicand, 1 / toFloat(index)),
  ln: (x) => fromFloat(ln(x)),
  log: (x, base) => fromFloat(ln(x) / ln(base)),
};

/** `compilePart(part)` gives a part's ordinary function, which is trusted while it is finite and not 0. */
export const compileWidely = (expr, name, compilePart) => {
  const widely = (part) => {
    const plain = compilePart(part);
    const rule = RULES[part.type];
    if (!rule) return (x) => fromFloat(plain(x));
    const args = [];
    for (const arg of part.args) args.push(widely(arg));
    // A negative base has no curve under an exponent that moves.
    const isMoving = isPower(part) && dependsOn(part.args[1], name);
    return (x) => {
      const float = plain(x);
      if (float && Number.isFinite(float)) return fromFloat(float);
      const parts = args.map((arg) => arg(x));
      const isUndefined =
        parts.some(({ sign, size }) => Number.isNaN(sign + size)) ||
        (isMoving && parts[0].sign < 0);
      return isUndefined ? UNDEFINED : rule(...parts);
    };
  };
  const whole = widely(expr);
  return (x) => toFloat(whole(x));
};
