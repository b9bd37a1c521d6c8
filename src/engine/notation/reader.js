import { fail } from "../outcome.js";
import { withoutSpaces } from "./digitGroups.js";
import { failAmbiguous, failSyntax } from "./errors.js";
import {
  BY_CONTEXT,
  NEIGHBOURS,
  NO_OPERATOR,
  SUFFIXES,
  SUM,
} from "./levels.js";
import { marksOf } from "./marks.js";
import { notePlace } from "./places.js";
import { tokenize } from "./tokens.js";

const MAX_NESTING = 100;
const NO_TOKEN = {};

/** After these, the 2 of 2 1/3 is taken before the fraction is seen. */
const TIGHT = new Set(["/", "^", "radical", "function"]);

const THOUSANDS = /[1-9]\d{0,2}([,;]\d{3})+(\s\d{3})*(?!\d)/y;
const RAISED_LOG_SO_FAR = /^[⁰¹²³⁴-⁹]+(lo?)?$/;

/** The parser's place in the tokens. */
export class Reader {
  /**
   * `grammar` holds the operator rules that operands call back into. `places`
   * receives the nodes' positions.
   */
  constructor(text, options, grammar, places) {
    this.text = text;
    this.options = options;
    this.grammar = grammar;
    this.places = places;
    this.tokens = tokenize(text, options);
    this.index = 0;
    this.next = this.tokens[0];
    // How tightly `next` binds to what came before it.
    this.level = NO_OPERATOR;
    this.last = null;
    this.nesting = 0;
    this.isInsideBars = false;
  }

  /** The token so many places from `next`, or one of no kind. */
  peek(ahead) {
    return this.tokens[this.index + ahead] ?? NO_TOKEN;
  }

  advance() {
    const last = this.next;
    const next = this.tokens[++this.index];
    this.last = last;
    this.next = next;
    this.level = next.level === BY_CONTEXT ? this.levelInContext() : next.level;
    return last;
  }

  levelInContext() {
    if (this.next.kind === "|")
      return this.isInsideBars ? NO_OPERATOR : NEIGHBOURS;
    return this.isAfterSpace() && this.startsRaisedPrefix()
      ? NEIGHBOURS
      : SUFFIXES;
  }

  take(kind) {
    return this.next.kind === kind && this.advance();
  }

  isAfterSpace() {
    return this.next.start > this.last.end;
  }

  /** Whether the next superscript is the 2 of ²log or the 4 of ⁴√. */
  startsRaisedPrefix() {
    if (this.next.kind !== "superscript") return false;
    const { kind, value } = this.peek(1);
    return kind === "radical" ? value === "2" : value === "log";
  }

  /** Whether the number just read may begin a mixed number. */
  allowsMixedNumber() {
    return !TIGHT.has(this.peek(-2).kind);
  }

  checkNesting(extra) {
    if (this.nesting + extra > MAX_NESTING) this.failOnDepth();
  }

  failOnDepth() {
    const { start, end } = this.last;
    fail("tooLarge", { reason: "tooDeep", position: { start, end } });
  }

  /** Reads from the operator level `loosest` up, one level deeper. A bracket counts its own. */
  nested(loosest) {
    const { nesting } = this;
    if (this.next.kind !== "(" && ++this.nesting > MAX_NESTING)
      this.failOnDepth();
    const expr = this.grammar.read(this, loosest);
    this.nesting = nesting;
    return expr;
  }

  /** Reads the inside of brackets or bars. */
  enclosed(isInsideBars) {
    const outer = this.isInsideBars;
    this.isInsideBars = isInsideBars;
    if (++this.nesting > MAX_NESTING) this.failOnDepth();
    const expr = this.grammar.read(this, SUM);
    this.nesting--;
    this.isInsideBars = outer;
    return expr;
  }

  /** A bracket still open at the end closes by itself. */
  closeBracket() {
    const { kind } = this.next;
    if (kind === ")") this.advance();
    else if (kind === "=") failSyntax("unclosedBracket", this.next);
    else if (kind !== "end") this.failOnLeftover();
  }

  /** Notes that `expr` was read from `start` up to here. */
  placed(expr, start) {
    notePlace(this.places, expr, start, this.last.end);
    return expr;
  }

  textFrom(start) {
    return this.text.slice(start, this.last.end);
  }

  /** Offers `replacements` for the text from `start` up to here. */
  failAmbiguous(reason, start, replacements) {
    const place = { start, end: this.last.end };
    failAmbiguous(reason, this.text, place, replacements);
  }

  /**
   * Stops if the last number and the next separator look like 1,000. Clear
   * thousands have one reading, unless they `mayBeArguments`.
   */
  checkThousands(mayBeArguments) {
    const { start, end } = this.last;
    THOUSANDS.lastIndex = start;
    const typed = THOUSANDS.exec(this.text)?.[0];
    const groups = typed?.split(/[,;]/);
    if (groups?.[0].length !== end - start) return;
    const place = { start, end: start + typed.length };
    const mark = marksOf(this.options.language).decimal;
    if (groups.length > 2 || this.text[place.end] === mark) {
      if (mayBeArguments && /[,;][1-9]/.test(typed))
        failSyntax("thousandsSeparator", place);
      failAmbiguous("thousands", this.text, place, [
        withoutSpaces(groups.join("")),
      ]);
    }
    failAmbiguous("thousands", this.text, place, [
      withoutSpaces(groups.join("")),
      groups.join(mark),
    ]);
  }

  /** Stops at a token that cannot follow a complete operand. */
  failOnLeftover() {
    const { next } = this;
    if (next.kind === "separator") {
      this.checkThousands();
      failSyntax("straySeparator", next);
    }
    if (next.kind === ")") failSyntax("unopenedBracket", next);
    if (next.kind === "=") failSyntax("unexpectedEquals", next);
    failSyntax("unexpected", next, { name: this.text[next.start] });
  }

  failOnMissingOperand() {
    const { next, last } = this;
    if (next.kind !== "end")
      failSyntax("missingOperand", next, {
        isUnfinished: RAISED_LOG_SO_FAR.test(this.text.slice(next.start)),
      });
    failSyntax(last ? "unfinished" : "empty", last ?? next, {
      isUnfinished: true,
    });
  }
}
