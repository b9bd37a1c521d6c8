import {
  ONE,
  ZERO,
  difference,
  node,
  number,
  product,
  quotient,
  root,
  sum,
} from "../expr.js";
import { FUNCTIONS } from "./functions.js";

const SIXTY_FOLD = [ONE, number("60"), number("3600")];

/** 0.16̅ is 0.1 + 6/90. */
const ofRecurring = ([fixed, { text }]) => {
  const places = fixed.text.split(".")[1]?.length ?? 0;
  const below = "9".repeat(text.length) + "0".repeat(places);
  return sum([fixed, quotient(number(text), number(below))]);
};

/** For each relation of an inequality, what it says is positive, or `mayBeZero`. */
export const marginsOf = ({ args, relations }) =>
  relations.map((relation, i) => ({
    margin: "<≤".includes(relation)
      ? difference(args[i + 1], args[i])
      : difference(args[i], args[i + 1]),
    mayBeZero: "≤≥".includes(relation),
  }));

/** 0·√u and 0·ln u add nothing but their domain. */
const ofRestriction = ([formula, inequality]) =>
  sum([
    formula,
    ...marginsOf(inequality).map(({ margin, mayBeZero }) =>
      product([ZERO, mayBeZero ? root(margin) : node("ln", margin)]),
    ),
  ]);

const MEANINGS = {
  recurring: ofRecurring,
  dms: (parts) => sum(parts.map((part, i) => quotient(part, SIXTY_FOLD[i]))),
  restriction: ofRestriction,
};

/** The same value and domain in other nodes, if this one is defined by them. */
export const meaningOf = ({ type, args }) =>
  MEANINGS[type]?.(args) ?? FUNCTIONS[type]?.meaning?.(...args);
