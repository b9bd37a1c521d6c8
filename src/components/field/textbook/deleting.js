import { moveTo, MOVES } from "./moving.js";
import { DIGITS, GROUPED, isEmpty, isPrefilled } from "./places.js";
import { CARET, cut, rewrite } from "./rewrite.js";
import { itemAfter, itemBefore, stopAt, stopIn } from "./stops.js";

const isUnused = (place) => isEmpty(place) || isPrefilled(place);

/** `piece` is the text that names what went. */
const without = ({ text }, start, end, others = [], piece) => ({
  line: rewrite(text, [[start, end, CARET], ...others]),
  piece: piece ?? text.slice(start, end),
});

/** Takes away the item that has `place`, and keeps what is in that place. */
const unwrap = (line, { place, owner }) =>
  without(
    line,
    owner.start,
    place.start,
    [cut(place.end, owner.end)],
    owner.kind === "fraction"
      ? "/"
      : line.text.slice(owner.start, place.start).replace(/^\^\($/, "^"),
  );

/** At the start of a denominator. Brackets stay where two numbers would otherwise join. */
const removeBar = (line, { place, owner }) => {
  const [top] = owner.places;
  if (isEmpty(top)) return unwrap(line, { place, owner });
  const barStart = top.form === GROUPED ? top.end + 1 : top.end;
  if (isEmpty(place)) return without(line, barStart, owner.end, [], "/");
  const barEnd = place.form === GROUPED ? place.start - 1 : place.start;
  return without(line, barStart, barEnd, [], "/");
};

const atStartOfPlace = (line, field, stop) => {
  const { place, owner, offset } = stop;
  const { places, kind } = owner;
  if (place.form === DIGITS && place === places.at(-1))
    return without(line, offset - 1, offset);
  if (kind === "fraction" && place === places[1]) return removeBar(line, stop);
  if (
    place === places[0] &&
    kind !== "mixed" &&
    places.slice(1).every(isUnused)
  )
    return unwrap(line, stop);
  const isSpare =
    (kind === "call" || kind === "logarithm") &&
    place === places.at(-1) &&
    isEmpty(place);
  return isSpare ? without(line, offset - 1, offset) : MOVES.left(line, field);
};

/** Deletes what stands before the caret. Where that has places, it steps into the last. */
export const backspace = (given, field) => {
  const line = { ...given, hasMoved: false };
  const stop = stopAt(field.outline, line);
  if (stop.offset !== line.start)
    return without(line, line.start - 1, line.start);
  const item = itemBefore(stop);
  if (!item)
    return stop.owner && line.start > 0
      ? atStartOfPlace(line, field, stop)
      : undefined;
  if (!item.places) return without(line, item.start, item.end);
  const isLastBracket = item.end === line.text.length && !item.missing;
  return isLastBracket
    ? without(line, item.end - 1, item.end)
    : moveTo(line, field, stopIn(field.outline, item.places.at(-1)));
};

/** A keyboard's Delete. It steps over the edge of a place. */
export const deleteNext = (line, field) => {
  const item = itemAfter(stopAt(field.outline, line));
  return item && !item.places
    ? without(line, item.start, item.end)
    : MOVES.right(line, field);
};
