// The slow ways to a value: sums, integrals and long numbers, in steps under one budget.
import { contains, isBinder, variablesOf } from "../expr.js";
import { searchIntegral } from "../integrating/searchIntegral.js";
import { toText } from "../notation/toText.js";
import { fromExpr, isDecimal, newTrail } from "../numbers/fromExpr.js";
import { fromLongExpr, settlePart } from "../numbers/long/fromLongExpr.js";
import { attempt, costOfLastAttempt, spend } from "../outcome.js";
import { searchSum } from "./searchSum.js";

const ALL_STEPS = 4_000_000;
const STEPS_AT_ONCE = 1_000_000;
const STEPS_BETWEEN_RESTS = 10_000;
const STEPS_PER_RUN = 30;
const STEPS_PER_INTEGRAL = 100_000;
const NODES_AT_ONCE = 60;
const REMEMBERED = 32;

/** The latest sums and integrals by their text, since a result's decimal and Ans ask for them again. */
const remembered = new Map();

const remember = (key, outcome) => {
  remembered.delete(key);
  remembered.set(key, outcome);
  if (remembered.size > REMEMBERED)
    remembered.delete(remembered.keys().next().value);
};

/** The sums and integrals in `expr` that are not inside another. */
const bindersIn = (expr, found = []) => {
  if (isBinder(expr)) found.push(expr);
  else if (expr.args) for (const arg of expr.args) bindersIn(arg, found);
  return found;
};

/** Cuts a large tree into `parts`, inner ones first. Returns the number of nodes in none of them. */
const cutUp = (expr, parts) => {
  if (!expr.args || isBinder(expr)) return 1;
  let size = 1;
  for (const arg of expr.args) size += cutUp(arg, parts);
  if (size < NODES_AT_ONCE) return size;
  parts.push(expr);
  return 0;
};

export class Worker {
  constructor() {
    this.spent = 0;
    this.restedAt = 0;
    // How often the sums around the present one will ask for it.
    this.repeats = 1;
  }

  /** `{ exact }` with what `work` returns, or what stopped it. */
  run(work, steps = STEPS_AT_ONCE) {
    const outcome = attempt(
      () => {
        spend(STEPS_PER_RUN);
        return { exact: work() };
      },
      Math.min(steps, ALL_STEPS - this.spent),
    );
    this.spent += costOfLastAttempt();
    return outcome;
  }

  /** Whether it is time to yield. */
  needsRest() {
    if (this.spent - this.restedAt < STEPS_BETWEEN_RESTS) return false;
    this.restedAt = this.spent;
    return true;
  }

  *search(binder) {
    if (binder.type === "summation") return yield* searchSum(binder, this);
    this.spent += STEPS_PER_INTEGRAL;
    if (this.spent > ALL_STEPS) return { noExactAnswer: true };
    const { value, ...failure } = yield* searchIntegral(binder);
    return value ? { exact: value } : failure;
  }

  *totalOf(binder) {
    const [name] = variablesOf(binder);
    if (name) return { error: "syntax", reason: "unknownName", name };
    const key = this.repeats === 1 && toText(binder);
    const outcome = remembered.get(key) ?? (yield* this.search(binder));
    if (key && outcome.exact) remember(key, outcome);
    return outcome;
  }

  /** `{ exact }`, the value of a tree, or a failure. `trail.isLong` tells whether it took long numbers. */
  *valueOf(tree, trail = newTrail()) {
    const totals = [];
    for (const binder of bindersIn(tree)) {
      const outcome = yield* this.totalOf(binder);
      trail.node = binder;
      if (!outcome.exact) return { ...outcome };
      trail.hasDecimal ||= contains(binder, isDecimal);
      totals.push([binder, outcome.exact]);
    }
    if (!trail.isLong) {
      trail.known = new Map(totals);
      const outcome = this.run(() => fromExpr(tree, undefined, trail));
      if (outcome.error !== "tooLarge") return outcome;
      trail.isLong = true;
    }
    trail.known = new Map(totals);
    const parts = [];
    cutUp(tree, parts);
    for (const part of parts) {
      const outcome = this.run(() => settlePart(part, trail));
      if (!outcome.exact) return outcome;
      if (this.needsRest()) yield;
    }
    return this.run(() => fromLongExpr(tree, trail));
  }
}
