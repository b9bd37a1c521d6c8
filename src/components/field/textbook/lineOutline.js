import { Expr, parse } from "../../../engine/index.js";
import { ANSWER, CONTINUES } from "../line.js";
import { ANY_LINE } from "../speakText.js";
import { outline } from "./outline.js";
import { BARE } from "./places.js";

const LONGEST = 1000;
const DEEPEST = 24;
const PRIMES = /(?<=[a-z])['’′″]+/gi;

const spellItem = (item, text) => {
  if (!item.places) return item.text;
  let spelled = "";
  let at = item.start;
  for (const place of item.places) {
    const inside = readingOf(place, text);
    spelled += text.slice(at, place.start);
    spelled += place.form === BARE ? `(${inside})` : inside;
    at = place.end;
  }
  spelled += text.slice(at, item.end) + (item.missing ?? "");
  return item.kind === "fraction" ? `(${spelled})` : spelled;
};

/** What the drawing of `place` says: its text, with brackets around all that is stacked, raised or roofed. */
export const readingOf = (place, text) =>
  place.items.map((item) => spellItem(item, text)).join("");

const depthOf = ({ items }) =>
  1 + Math.max(0, ...items.flatMap(({ places }) => places?.map(depthOf) ?? []));

/** Without its primes, f′(x) can be read by someone who does not know f. */
const readFormula = (text) =>
  parse(
    text.replace(PRIMES, (primes) => " ".repeat(primes.length)),
    { ...ANY_LINE, scope: undefined },
  );

const readCalculation = (text) => parse(text.replace(/=\s*$/, ""), ANY_LINE);

const readContinued = (text) => {
  const outcome = readCalculation(ANSWER + text);
  const { start, end } = outcome.position ?? {};
  return {
    ...outcome,
    position: { start: start - ANSWER.length, end: end - ANSWER.length },
  };
};

const readerOf = (text, isFormula) => {
  if (isFormula) return readFormula;
  return CONTINUES.test(text) ? readContinued : readCalculation;
};

const checkedOutline = (text, isFormula) => {
  const read = readerOf(text, isFormula);
  const { exact, error, position } = read(text);
  if (error === "tooLarge") return undefined;
  const doubt = error === "ambiguous" ? position : undefined;
  const line = outline(text, { isFormula, doubt });
  if (depthOf(line) > DEEPEST) return undefined;
  const reading = readingOf(line, text);
  if (!exact || reading === text) return line;
  const drawn = read(reading).exact;
  return drawn && Expr.isSameTree(exact, drawn) ? line : undefined;
};

let last = {};

/**
 * The outline to draw `text` by. There is none where the engine would read the
 * drawing otherwise than the text, or where it is too long or too deep.
 */
export const lineOutline = (text, isFormula) => {
  if (text.length > LONGEST) return undefined;
  if (last.text !== text || last.isFormula !== isFormula)
    last = { text, isFormula, line: checkedOutline(text, isFormula) };
  return last.line;
};
