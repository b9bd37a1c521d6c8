import { integer, substitute } from "../expr.js";
import { encloseAt, encloseSum } from "../numbers/canonical/enclose.js";
import { hold, holdsAny } from "../numbers/canonical/held.js";
import * as Terms from "../numbers/canonical/terms.js";
import * as Integer from "../numbers/integer.js";
import * as Interval from "../numbers/intervals/interval.js";
import { rangeOf } from "../numbers/operations/sums.js";
import { tidy } from "../numbers/proofs/tidy.js";
import { giveUp, unlessStopped } from "../outcome.js";
import { closedSumOf } from "./closedSums.js";

const MAX_COUNT = 1_000_000;
const MAX_COUNT_ONE_BY_ONE = 10_000;
const FEW = 12;
const MAX_WRITTEN_TERMS = 9;
const MAX_DENOMINATOR_BITS = 700;
const JOINING_STEPS = 30_000;
// Enough for the first round of 20 digits.
const FIRST_BITS = 100;
const TOO_MANY = { error: "tooLarge", reason: "sumTooLong" };

const isShort = (value) =>
  value.length <= MAX_WRITTEN_TERMS &&
  value.every(
    ({ coefficient }) =>
      Integer.bitLength(coefficient.denominator) <= MAX_DENOMINATOR_BITS,
  );

/** Adds `term` to the last of `parts` while that stays short. */
const addToParts = (parts, term) => {
  const last = parts[parts.length - 1];
  const joined =
    last && isShort(term) && unlessStopped(() => Terms.add(last, term));
  if (joined && isShort(joined)) parts[parts.length - 1] = joined;
  else parts.push(term);
  return parts;
};

/** Holds the sum of `parts`. Its first enclosure is found here, in steps. */
function* holdSum(expr, parts, worker) {
  const bits = FIRST_BITS + Integer.bitLength(parts.length);
  let first = Interval.ZERO;
  for (const part of parts) {
    const added = worker.run(() =>
      Interval.add(first, encloseAt(part, bits) ?? giveUp(), bits),
    );
    if (!added.exact) return added;
    first = added.exact;
    if (worker.needsRest()) yield;
  }
  const enclose = (wanted) =>
    wanted <= FIRST_BITS
      ? first
      : parts.reduce(
          (total, part) =>
            Interval.add(total, encloseSum(part, wanted), wanted),
          Interval.ZERO,
        );
  return worker.run(() => hold(expr, enclose));
}

function* addOneByOne(expr, { first, count }, worker) {
  const [body, { name }] = expr.args;
  const parts = [];
  for (let i = 0; i < count; i++) {
    const at = { [name]: integer(Integer.add(first, i)) };
    const term = yield* worker.valueOf(substitute(body, at));
    if (!term.exact) return term;
    const added = worker.run(() => addToParts(parts, term.exact));
    if (!added.exact) return added;
    if (worker.needsRest()) yield;
  }
  const total = worker.run(() => tidy(Terms.addAll(parts)), JOINING_STEPS);
  const isWritten =
    total.exact && isShort(total.exact) && !holdsAny(total.exact);
  return isWritten ? total : yield* holdSum(expr, parts, worker);
}

/** `{ exact }`, the value of a sum without free letters, or a failure. `worker` is a `Worker`. */
export function* searchSum(expr, worker) {
  const [body, { name }, ...bounds] = expr.args;
  const ends = [];
  for (const bound of bounds) {
    const end = yield* worker.valueOf(bound);
    if (!end.exact) return end;
    ends.push(end.exact);
  }
  const { exact: range, ...failure } = worker.run(() => rangeOf(...ends));
  if (!range) return failure;
  if (range.count > MAX_COUNT) return TOO_MANY;

  const formula =
    range.count > FEW && worker.run(() => closedSumOf(body, name, range)).exact;
  const closed = formula && (yield* worker.valueOf(formula));
  if (closed?.exact)
    return isShort(closed.exact) && !holdsAny(closed.exact)
      ? closed
      : yield* holdSum(expr, [closed.exact], worker);
  const { repeats } = worker;
  worker.repeats *= range.count;
  const total =
    worker.repeats > MAX_COUNT_ONE_BY_ONE
      ? TOO_MANY
      : yield* addOneByOne(expr, range, worker);
  worker.repeats = repeats;
  return total;
}
