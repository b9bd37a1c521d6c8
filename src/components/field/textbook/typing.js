// What a key types is text like any other. These rules add the brackets that
// keep the rest of the line as it was drawn.
import { insert, lineAt } from "../line.js";
import { outline as outlineOf } from "./outline.js";
import {
  BARE,
  GROUPED,
  isBracketed,
  isEmpty,
  isPrefilled,
  missingClosers,
} from "./places.js";
import { CARET, put, rewrite } from "./rewrite.js";
import { itemAfter, itemBefore, pathOf, stopAt, stopsOf } from "./stops.js";
import { isOperator, isSuffix, startsOperand, tokenAt } from "./tokens.js";

const STACKED = ["fraction", "mixed", "tens"];

const around = ({ start, end }) => [put(start, "("), put(end, ")")];

/** The stop, on the way out from `stop`, in the nearest brackets. */
const inBrackets = (stop) =>
  pathOf(stop).find(({ place, owner }) => owner && isBracketed(place));

/** The next argument, if a key has left it waiting and the caret ends this one. */
const skipSeparator = ({ text, start }, stop) => {
  const inCall = pathOf(stop).find(({ owner }) => owner?.name);
  if (!inCall) return undefined;
  const { place, owner } = inCall;
  const next = owner.places[owner.places.indexOf(place) + 1];
  const isWaiting = next && (isEmpty(next) || isPrefilled(next));
  return isWaiting && /^\)*$/.test(text.slice(start, place.end))
    ? lineAt(text, next.end)
    : undefined;
};

/** In brackets that are closed already, a closing bracket must not be one too many. */
const closeBracket = ({ text, start }, stop, outline) => {
  const { place, owner } = inBrackets(stop) ?? {};
  if (!place || text[place.end] !== ")") return undefined;
  if (start === place.end)
    return lineAt(
      text,
      stopsOf(outline).find(({ offset }) => offset > start).offset,
    );
  const closing = put(start, `)${CARET}`);
  return place.form === GROUPED || owner.kind === "root"
    ? rewrite(text, [put(place.start, "("), closing])
    : rewrite(text, [closing, [place.end, place.end + 1, ""]]);
};

const followsOperand = ({ place, index }) => {
  const last = place.items
    .slice(0, index)
    .filter(({ kind }) => kind !== "space")
    .at(-1);
  return Boolean(last) && !isOperator(last);
};

const openFraction = ({ text, start }, { place }) => {
  const sign = startsOperand(tokenAt(text, start)) ? "×" : "";
  const fraction = put(start, `(${CARET})/()${sign}`);
  if (place.form !== BARE) return rewrite(text, [fraction]);
  const [opening, closing] = around(place);
  return rewrite(text, [opening, fraction, closing]);
};

/** The changes that keep `typed` out of the item that the caret was moved past. */
const keepApartFromLast = (stop, typed) => {
  const item = itemBefore(stop);
  if (!item?.places) return [];
  const first = tokenAt(typed, 0);
  const place = item.places.at(-1);
  const isStacked = STACKED.includes(item.kind);
  if (isSuffix(first) || first.kind === "^") {
    const whole = { start: item.baseStart ?? item.start, end: item.end };
    return isStacked || item.kind === "power" ? around(whole) : [];
  }
  if (!startsOperand(first)) return [];
  const needsSign = isStacked || first.kind === "number";
  if (needsSign) return [put(item.end, "×")];
  return place.form === BARE ? around(place) : [];
};

/** The changes that keep `typed` out of the numerator that follows the caret. */
const keepApartFromNext = (stop, typed) => {
  const item = itemAfter(stop);
  const last = tokenAt(typed, typed.length - 1);
  if (item?.kind !== "fraction" || isOperator(last) || last.kind === "(")
    return [];
  return [
    put(item.start, "("),
    put(item.end, `${missingClosers({ items: [item] })})`),
  ];
};

/** Where the bracket that `key` opens is closed. At the end of the line it can stay open. */
const closerOf = ({ text, start }, stop, key) => {
  if (!key.text.endsWith("(") || start === text.length) return [];
  const isFunction = key.text.length > 1;
  if (key.after || (isFunction && !startsOperand(tokenAt(text, start))))
    return [put(start, ")")];
  const { place } = inBrackets(stop) ?? {};
  return place && place.end < text.length ? [put(place.end, ")")] : [];
};

/** `line` after `key`, which has the `text` to type and may have more for `after` the caret. */
export const type = (line, { outline, opensFraction }, key) => {
  const { text, after = "" } = key;
  const stop = stopAt(outline, line);
  if (line.start < line.end || stop.offset !== line.start)
    return insert(line, text, after);
  const special =
    (text === ";" && skipSeparator(line, stop)) ||
    (text === ")" && closeBracket(line, stop, outline)) ||
    (text === "/" &&
      opensFraction &&
      !followsOperand(stop) &&
      openFraction(line, stop));
  if (special) return special;
  return rewrite(line.text, [
    ...(line.hasMoved ? keepApartFromLast(stop, text) : []),
    put(line.start, text + CARET + after),
    ...(line.hasMoved ? keepApartFromNext(stop, text) : []),
    ...closerOf(line, stop, key),
  ]);
};

/** An empty denominator or exponent would take a term that follows it as its own. */
export const keepPlaceOpen = (line) => {
  const { text, start } = line;
  const isExposed = /^[/^][-−+]$/.test(text.slice(start - 1, start + 1));
  return isExposed ? insert(line, "(", ")") : line;
};

/** Brackets around a power like 3² before the caret, so that another exponent raises all of it. */
export const bracketLastPower = (line) => {
  const { text, start, end } = line;
  if (
    start < end ||
    start === 0 ||
    tokenAt(text, start - 1).kind !== "superscript"
  )
    return line;
  const { baseStart = start } =
    itemBefore(stopAt(outlineOf(text, {}), line)) ?? {};
  if (baseStart >= start) return line;
  return rewrite(text, [put(baseStart, "("), put(start, `)${CARET}`)]);
};
