import { E, PI, node, number, quotient, root } from "../expr.js";
import { checkRadicand } from "./ambiguities.js";
import { readCall, readName } from "./calls.js";
import { failSyntax } from "./errors.js";
import { OPERAND } from "./levels.js";
import { fractionParts } from "./mixedNumbers.js";
import { readRaised } from "./raised.js";

const readBrackets = (reader) => {
  reader.advance();
  const inner = reader.enclosed(false);
  reader.closeBracket();
  return inner;
};

const readBars = (reader) => {
  const opening = reader.advance();
  const inner = reader.enclosed(true);
  if (!reader.take("|"))
    failSyntax("unclosedBar", opening, {
      isUnfinished: reader.next.kind === "end",
    });
  return node("abs", inner);
};

const readRoot = (reader, start, index) => {
  const sign = reader.advance();
  const radicandStart = reader.next.start;
  const radicand = reader.nested(OPERAND);
  checkRadicand(reader, radicand, start, radicandStart);
  return root(radicand, index ?? number(sign.value));
};

const readConstant = (reader) => (reader.advance().kind === "pi" ? PI : E);

const readFraction = (reader) => quotient(...fractionParts(reader.advance()));

/** ²log 8 and ⁴√16. */
const readPrefixed = (reader, start) => {
  if (!reader.startsRaisedPrefix()) return reader.failOnMissingOperand();
  const raised = readRaised(reader);
  const read = reader.next.kind === "radical" ? readRoot : readCall;
  return read(reader, start, raised);
};

/** By the kind of their first token. Each takes the reader and where that token starts. */
export const OPERANDS = {
  "(": readBrackets,
  "|": readBars,
  name: readName,
  function: readCall,
  radical: readRoot,
  pi: readConstant,
  e: readConstant,
  fraction: readFraction,
  superscript: readPrefixed,
};
