// What stands only at the top of a line: an equation, an inequality, a restriction.
import { node } from "../expr.js";
import { failSyntax } from "./errors.js";
import { SUM } from "./levels.js";

const MAX_RELATIONS = 2;

const readSide = (reader) => reader.grammar.read(reader, SUM);

const isRising = (relation) => relation === "<" || relation === "≤";

const readInequality = (reader, first) => {
  const relations = [];
  const args = [first];
  while (reader.next.kind === "relation") {
    const token = reader.advance();
    relations.push(token.value);
    if (
      relations.length > MAX_RELATIONS ||
      isRising(token.value) !== isRising(relations[0])
    )
      failSyntax("relationChain", token);
    args.push(readSide(reader));
  }
  return { type: "inequality", relations, args };
};

/** Like a bracket, a brace still open at the end closes by itself. */
const readRestriction = (reader, formula) => {
  const { start } = reader.advance();
  const first = readSide(reader);
  if (reader.next.kind !== "relation")
    failSyntax(
      "needsInequality",
      { start, end: reader.next.end },
      { isUnfinished: reader.next.kind === "end" },
    );
  const inequality = readInequality(reader, first);
  reader.take("}");
  return node("restriction", formula, inequality);
};

export const readLine = (reader) => {
  let line = reader.grammar.read(reader, SUM);
  if (reader.next.kind === "end") return line;
  const { allowEquation, allowInequality, allowRestriction } = reader.options;
  if (allowInequality && reader.next.kind === "relation")
    line = readInequality(reader, line);
  else if (allowEquation && reader.take("=")) {
    line = node("equation", line, readSide(reader));
    if (reader.next.kind === "=") failSyntax("secondEquals", reader.next);
  }
  if (allowRestriction && reader.next.kind === "{")
    line = readRestriction(reader, line);
  if (reader.next.kind !== "end") reader.failOnLeftover();
  return line;
};
