import { multiply } from "../canonical/product.js";
import { rationalContent, wholePower } from "../canonical/quotient.js";
import * as Terms from "../canonical/terms.js";
import * as Integer from "../integer.js";
import * as Rational from "../rational.js";

const MAX_EXTRA_BITS = 600;
const MAX_POWER_OF_SUM = 4;

const isLog = ({ atom, exponent }) =>
  atom.type === "ln" && Rational.isOne(exponent);

const isTooLong = (logs) => {
  let bits = 0;
  for (const term of logs) {
    const { base } = Terms.loneAtom(term);
    const times = Integer.abs(term.coefficient.numerator);
    if (times > (base ? MAX_EXTRA_BITS : MAX_POWER_OF_SUM)) return true;
    if (base) bits += (times - 1) * Integer.log2(base);
  }
  return bits > MAX_EXTRA_BITS;
};

/** A sum of multiples of logarithms as times·ln(argument), if the argument stays short. */
const joinLogs = (logs) => {
  if (!logs.every((term) => Terms.loneAtom(term)?.type === "ln"))
    return undefined;
  const content = rationalContent(logs);
  const isNegative = logs.every((term) => term.coefficient.numerator < 0);
  const times = isNegative ? Rational.negate(content) : content;
  const whole = Terms.scale(logs, Rational.invert(times));
  if (isTooLong(whole)) return undefined;
  const powers = whole.map((term) =>
    wholePower(Terms.loneAtom(term).argument, term.coefficient.numerator),
  );
  return { times, argument: powers.reduce(multiply) };
};

/**
 * Writes a value as a list of { term, argument }: the term times ln(argument),
 * or the term alone. 2·ln 2 + ln 5 comes back as one ln 20.
 */
export const gatherLogs = (value) => {
  if (!Terms.findFactor(value, isLog)) return value.map((term) => ({ term }));
  const whole = joinLogs(value);
  if (whole)
    return [
      { term: Terms.fromRational(whole.times)[0], argument: whole.argument },
    ];
  const hasLog = ({ factors }) => factors.some(isLog);
  const withLog = value.filter(hasLog);
  const others = value.filter((term) => !hasLog(term));
  const besideLog = ({ factors }) => {
    const log = factors.find(isLog);
    return factors.filter((factor) => factor !== log);
  };
  const gathered = Terms.groupBy(withLog, besideLog).flatMap(
    ({ shared, rest }) => {
      const together = joinLogs(rest);
      const logs = together ? [together] : rest.map((it) => joinLogs([it]));
      return logs.map(({ times, argument }) => ({
        term: Terms.withCoefficient(shared, times),
        argument,
      }));
    },
  );
  return [...others.map((term) => ({ term })), ...gathered];
};

/** The base b, if the factor is 1 / ln b. */
export const logBaseOf = ({ atom, exponent }) => {
  if (exponent.numerator !== -1 || exponent.denominator !== 1) return undefined;
  if (atom.type === "ln") return atom.argument;
  const joined = atom.type === "group" && joinLogs(atom.argument);
  return joined && Rational.isOne(joined.times) ? joined.argument : undefined;
};
