// Finds the places in any text, finished or not, by the engine's order of
// operations. An item is a token, or `{ kind, start, end, places }`; `missing`
// is the closing bracket that the text leaves out.
import {
  ARGUMENTS,
  BARE,
  DIGITS,
  ENCLOSED,
  GROUPED,
  SHAPES,
} from "./places.js";
import { isSign, isSuffix, startsOperand, tokensOf } from "./tokens.js";

const MIXED = /^\d+\s+([1-9]\d*)\/(\d*)(?![\d.,E])/;
const POWER_OF_TEN = /^E[-−+]?\d+/;
const POWER_OF_TEN_SO_FAR = /^E[-−+]?\d*/;
const DIGIT = /.\u0305?/g;
const ROOT_INDEXES = { "∛": "3", "∜": "4", cbrt: "3" };

const placeOf = (name, form, items, at) => ({
  name,
  form,
  items,
  start: items[0]?.start ?? at,
  end: items.at(-1)?.end ?? at,
});

/** The place that `items` fill. Brackets around all of them are not drawn. */
const asPlace = (name, items, at) =>
  items.length === 1 && items[0].kind === "brackets"
    ? { ...items[0].places[0], name, form: GROUPED }
    : placeOf(name, BARE, items, at);

const missingOf = (items) =>
  items.length === 1 && items[0].kind === "brackets"
    ? items[0].missing
    : undefined;

/** A number as one item for each digit, so that the caret can go between them. */
const digitsOf = ({ text, start }) =>
  [...text.matchAll(DIGIT)].map(({ 0: digit, index }) => ({
    kind: "number",
    text: digit,
    start: start + index,
    end: start + index + digit.length,
  }));

class Outliner {
  constructor(text, { isFormula, doubt }) {
    this.text = text;
    this.isFormula = isFormula;
    this.doubt = doubt;
    this.tokens = tokensOf(text, !isFormula);
    this.index = 0;
    /** The closing signs that are waited for, the innermost last. */
    this.closers = [];
  }

  get next() {
    return this.tokens[this.index];
  }

  /** The first token from `index` on that is no space. */
  solid(index = this.index) {
    let at = index;
    while (this.tokens[at].kind === "space") at++;
    return this.tokens[at];
  }

  /** The last token before `next` that is no space and passes `test`. */
  lastBefore(test = () => true) {
    for (let at = this.index - 1; at >= 0; at--)
      if (this.tokens[at].kind !== "space" && test(this.tokens[at]))
        return this.tokens[at];
    return undefined;
  }

  take() {
    return this.tokens[this.index++];
  }

  takeWhile(test) {
    const taken = [];
    while (this.next.kind !== "end" && test(this.next)) taken.push(this.take());
    return taken;
  }

  spaces() {
    return this.takeWhile(({ kind }) => kind === "space");
  }

  signs() {
    return this.takeWhile(
      (token) => isSign(token) || (token.kind === "space" && this.hasMore()),
    );
  }

  hasMore() {
    return isSign(this.solid()) || startsOperand(this.solid());
  }

  /** The items of the text up to `end`, which must be where a token ends. */
  upTo(end) {
    return this.takeWhile((token) => token.start < end).flatMap((token) =>
      token.kind === "number" ? digitsOf(token) : token,
    );
  }

  isInDoubt({ start }) {
    return (
      Boolean(this.doubt) && start >= this.doubt.start && start < this.doubt.end
    );
  }

  /** Whether f(x) comes next, which is one operand only if f is a function. */
  mayBeApplied() {
    return (
      this.isFormula &&
      ["(", "prime", "doublePrime"].includes(this.solid().kind) &&
      this.lastBefore(({ kind }) => kind !== "subscript")?.kind === "letter"
    );
  }

  endsRow() {
    const { kind } = this.next;
    if (kind === ")") return this.closers.some((closer) => closer !== "|");
    if (kind === "separator") return this.closers.at(-1) === ";";
    return kind === "end";
  }

  row() {
    const items = [];
    while (!this.endsRow()) {
      const term = this.term();
      items.push(...term);
      const closesBars =
        this.closers.at(-1) === "|" && this.solid().kind === "|";
      if (term.length && closesBars) return [...items, ...this.spaces()];
      if (!term.length) items.push(this.take());
    }
    return items;
  }

  /** Factors with no sign between them, and any divisors after a slash. */
  term() {
    const { start } = this.next;
    // After ÷ a minus sign belongs to the numerator.
    const signs = this.lastBefore()?.kind === "÷" ? this.signs() : [];
    if (this.next.kind === "space") return signs;
    let stacked = [...signs, ...this.neighbours().items];
    const flat = [...stacked];
    // At the start of the calculator's line, a slash divides the last result.
    let isClear = stacked.length > 0 || Boolean(this.lastBefore());
    while (this.solid().kind === "/") {
      const bar = [...this.spaces(), this.take(), ...this.spaces()];
      const at = this.next.start;
      const below = this.signs();
      const { items, count } = this.neighbours();
      below.push(...items);
      flat.push(...bar, ...below);
      isClear &&= count <= 1 && !bar.some((token) => this.isInDoubt(token));
      const places = [
        asPlace("numerator", stacked, start),
        asPlace("denominator", below, at),
      ];
      const end = this.next.start;
      const missing = missingOf(below);
      stacked = [{ kind: "fraction", start, end, places, missing }];
    }
    return isClear ? stacked : flat;
  }

  neighbours() {
    const items = this.factor();
    let count = Math.min(items.length, 1);
    while (count && this.goesOn()) {
      items.push(...this.spaces(), ...this.factor());
      count++;
    }
    return { items, count };
  }

  goesOn() {
    const next = this.solid();
    if (next.kind === "|") return this.closers.at(-1) !== "|";
    return startsOperand(next) || next.kind === "superscript";
  }

  /** Whether the superscripts that come next are the 2 of ²log or the 4 of ⁴√. */
  startsPrefix() {
    let at = this.index;
    while (["superscript", "space"].includes(this.tokens[at].kind)) at++;
    const { text, name } = this.tokens[at];
    return (
      this.solid().kind === "superscript" && (text === "√" || name === "log")
    );
  }

  /** An operand with its suffixes and exponent, which know where it starts. */
  factor() {
    const baseStart = this.next.start;
    const items = this.operand();
    while (isSuffix(this.solid())) {
      if (this.next.kind === "space" && this.startsPrefix()) return items;
      items.push(...this.spaces(), { ...this.take(), baseStart });
    }
    if (this.solid().kind !== "^") return items;
    // Side by side, the exponents of 3²^2 would read as 22.
    const isDoubled = items.at(-1)?.kind === "superscript";
    items.push(...this.spaces());
    const power = this.script("power", "exponent", this.factor, isDoubled);
    return [...items, ...power.map((item) => ({ ...item, baseStart }))];
  }

  /** A sign such as ^ or √, and the one place after it, whose items `read` takes. */
  script(kind, name, read, isFlat) {
    const sign = this.take();
    const spaces = this.spaces();
    const at = this.next.start;
    const items = [...this.signs(), ...read.call(this)];
    if (isFlat || this.isInDoubt(sign) || this.mayBeApplied())
      return [sign, ...spaces, ...items];
    return [
      {
        kind,
        start: sign.start,
        end: this.next.start,
        index: ROOT_INDEXES[sign.text],
        places: [asPlace(name, items, at)],
        missing: missingOf(items),
      },
    ];
  }

  operand() {
    const { kind } = this.next;
    if (this.startsPrefix() && kind !== "space") {
      const prefix = this.takeWhile((token) =>
        ["superscript", "space"].includes(token.kind),
      );
      const marked = prefix.map((token) => ({ ...token, isPrefix: true }));
      return [...marked, ...this.operand()];
    }
    if (!startsOperand(this.next)) return [];
    if (kind === "number") return this.number();
    if (kind === "(") return [this.enclosure("brackets", ")")];
    if (kind === "|") return [this.enclosure("bars", "|", ["bars"])];
    if (kind === "radical")
      return this.script("root", "radicand", this.operand);
    if (kind === "function") return this.call();
    return [
      this.take(),
      ...this.takeWhile((next) => next.kind === "subscript"),
    ];
  }

  number() {
    const { start, end } = this.next;
    const rest = this.text.slice(start);
    const before = this.lastBefore();
    const isTaken = ["/", "^", "radical", "function"].includes(before?.kind);
    const mixed = !isTaken && !this.isInDoubt(this.next) && MIXED.exec(rest);
    const isDivisor = this.lastBefore((token) => !isSign(token))?.kind === "÷";
    const digits = this.upTo(end);
    if (mixed) return [...digits, this.mixed(mixed, start)];
    const pattern = this.isFormula ? POWER_OF_TEN : POWER_OF_TEN_SO_FAR;
    const tens = pattern.exec(this.text.slice(end));
    if (!tens || this.next.kind !== "letter") return digits;
    const [letter, ...exponent] = this.upTo(end + tens[0].length);
    // Written with ×, these would be another calculation.
    if (isDivisor || isSuffix(this.solid()) || this.solid().kind === "^")
      return [...digits, { ...letter, kind: "word" }, ...exponent];
    const places = [placeOf("exponent", DIGITS, exponent, letter.end)];
    const item = { kind: "tens", start: end, end: this.next.start, places };
    return [...digits, { ...item, baseStart: start }];
  }

  /** The fraction of a mixed number, with the space before it. */
  mixed({ 0: whole, 1: top, 2: bottom }, baseStart) {
    const { start } = this.next;
    const end = baseStart + whole.length;
    this.spaces();
    const above = this.upTo(this.next.start + top.length);
    this.take();
    const places = [
      placeOf("numerator", DIGITS, above),
      placeOf("denominator", DIGITS, bottom ? this.upTo(end) : [], end),
    ];
    return { kind: "mixed", start, end, places, baseStart };
  }

  /** Brackets or bars. The `closer` ";" stands for a bracket that has separators before it. */
  enclosure(kind, closer, names = []) {
    const { start } = this.next;
    const places = [];
    this.closers.push(closer);
    do {
      const at = this.take().end;
      places.push(placeOf(names[places.length], ENCLOSED, this.row(), at));
    } while (closer === ";" && this.next.kind === "separator");
    this.closers.pop();
    const sign = closer === "|" ? "|" : ")";
    const missing = this.next.kind === sign ? undefined : sign;
    if (!missing) this.take();
    return { kind, start, end: this.next.start, places, missing };
  }

  call() {
    const word = this.take();
    const { name, text, start } = word;
    if (this.next.kind !== "(") return [word, ...this.bareArgument(name)];
    const call = this.enclosure("call", ";", ARGUMENTS[name]);
    const isComplete = call.places.length === ARGUMENTS[name]?.length;
    const kind = (isComplete && SHAPES[name]) || "call";
    return [{ ...call, kind, name, text, start, index: ROOT_INDEXES[name] }];
  }

  /** What follows the name in sin 30, sin^2(x) and log_2 8. */
  bareArgument(name) {
    const items = this.takeWhile(({ kind }) => kind === "subscript");
    if (name === "log" && this.next.kind === "_")
      items.push(...this.script("lowered", "base", this.operand));
    items.push(...this.takeWhile(({ kind }) => kind === "superscript"));
    if (this.next.kind === "^")
      items.push(...this.script("power", "exponent", this.operand));
    const isEnclosed = this.solid().kind === "(";
    items.push(...this.signs());
    items.push(
      ...(isEnclosed ? [this.enclosure("call", ";")] : this.operand()),
    );
    return items;
  }
}

/**
 * The whole line as a place. A formula has no Ans, and may name functions and
 * use the letter E. Nothing that starts within `doubt` is stacked or raised.
 */
export const outline = (text, options) =>
  placeOf(undefined, ENCLOSED, new Outliner(text, options).row(), 0);
