// Each move returns `{ line, from, to }`, or nothing where the caret cannot go.
import { lineOutline, readingOf } from "./lineOutline.js";
import {
  BARE,
  DIGITS,
  GROUPED,
  isEmpty,
  isPrefilled,
  levelOf,
  missingClosers,
} from "./places.js";
import { CARET, cut, put, rewrite } from "./rewrite.js";
import {
  itemAfter,
  itemBefore,
  pathOf,
  stopAt,
  stopIn,
  stopsOf,
} from "./stops.js";

const LONE_OPERAND = /^\((?:[\d.]+|[a-zπ])\)(?=$|[-−+*×÷/);=])/i;

/** The changes that put the caret at `stop`, and keep it there whatever is typed. */
const enter = ({ place, owner, index, offset }) => {
  const closers = missingClosers(place);
  const isAtEnd = index === place.items.length;
  const caret = put(offset, isAtEnd ? closers + CARET : CARET);
  const isUnclosed = owner?.missing && place === owner.places.at(-1);
  if (isUnclosed && isAtEnd) return [caret, put(offset, owner.missing)];
  if (place.form !== BARE) return [caret];
  const closing = put(place.end, isAtEnd ? ")" : `${closers})`);
  return [put(place.start, "("), caret, closing];
};

/** The changes that take the brackets off a lone number or letter that the caret leaves. */
const leave = ({ place, owner }, text) =>
  place.form === GROUPED &&
  owner.kind !== "root" &&
  LONE_OPERAND.test(text.slice(place.start - 1))
    ? [cut(place.start - 1, place.start), cut(place.end, place.end + 1)]
    : [];

const readingOfLine = ({ text }, isFormula) => {
  const outline = lineOutline(text, isFormula);
  return outline && readingOf(outline, text);
};

export const moveTo = (line, { outline, isFormula }, to) => {
  const from = stopAt(outline, line);
  const entered = enter(to);
  const left = from.place === to.place ? [] : leave(from, line.text);
  const kept = rewrite(line.text, entered);
  const tidy = rewrite(line.text, [...entered, ...left]);
  const isSame =
    left.length > 0 &&
    readingOfLine(kept, isFormula) === readingOfLine(tidy, isFormula);
  const hasMoved = to.place.form !== DIGITS;
  return { line: { ...(isSame ? tidy : kept), hasMoved }, from, to };
};

const step = (by) => (line, field) => {
  const stops = stopsOf(field.outline);
  const from = stopAt(field.outline, line);
  const isAtOpenBox = by > 0 && from.place.form === BARE && isEmpty(from.place);
  const wasPassed = by > 0 && from.offset > line.start;
  const to = isAtOpenBox || wasPassed ? from : stops[stops.indexOf(from) + by];
  if (!to) return undefined;
  const isFilledIn = by > 0 && to.index === 0 && isPrefilled(to.place);
  return moveTo(line, field, isFilledIn ? stopIn(field.outline, to.place) : to);
};

/** The nearest of `places` that lies past `level`, in the direction `by`. */
const nearestPast = (places, level, by) =>
  [level + by, level + 2 * by]
    .map((wanted) => places.find((place) => levelOf(place) === wanted))
    .find(Boolean);

const stopPast = (outline, from, by) => {
  for (const { place, owner, outer } of pathOf(from).slice(0, -1)) {
    const level = levelOf(place);
    const sibling = nearestPast(owner.places, level, by);
    if (sibling) return stopIn(outline, sibling);
    if (level === -by) return stopIn(outline, outer.place, outer.index + 1);
  }
  if (from.place.form === BARE && levelOf(from.place) === by) return from;
  // At the end of the line, Up is for the lines before it.
  const isAtEnd = from === stopsOf(outline).at(-1);
  const beside = [itemAfter(from), !isAtEnd && itemBefore(from)];
  const places = beside.flatMap((item) => item?.places ?? []);
  const place = nearestPast(places, 0, by);
  return place && stopIn(outline, place);
};

const climb = (by) => (line, field) => {
  const to = stopPast(field.outline, stopAt(field.outline, line), by);
  return to && moveTo(line, field, to);
};

export const MOVES = {
  left: step(-1),
  right: step(1),
  up: climb(1),
  down: climb(-1),
};
