import { insert } from "../../../components/field/editing.js";
import { Expr, parse, toText } from "../../../engine/index.js";
import { loweredDigits } from "../../../language/scripts.js";

const LONGEST_TEXT = 80;

const OPENS = /(^|[-−+*×·/÷:^(;])\s*$/;
const CLOSES = /^\s*($|[-−+*×·/÷:^²³!%°);])/;
// After 2E- a number would be the power of ten; before ²log or ³√ it would take the raised digit.
const ENDS_IN_E = /\de[-−+]$/i;
const STARTS_WITH_INDEX = /^[⁰¹²³⁴-⁹]+\s*[l√]/i;
const STARTS_NUMBER = /^\s*[\d.,]/;

const read = (text, angle) => parse(text, { language: "neutral", angle }).exact;

/** Text for `tree`; where it can, one that survives a change of angle mode. */
const textOf = (tree, angle) => {
  // In radians, degrees are written with their sign, which holds in both modes.
  const signed = toText(tree, { language: "neutral", angle: "rad" });
  if (angle === "rad" || signed.length > LONGEST_TEXT) return signed;
  const [inDegrees, inRadians] = [read(signed, "deg"), read(signed, "rad")];
  return inDegrees && Expr.isSameTree(inDegrees, inRadians)
    ? signed
    : toText(tree, { language: "neutral", angle });
};

const nameAt = (number) => `R${loweredDigits(number)}`;

const giveName = (tree, values, text) => {
  const used = Object.entries(values).filter(([name]) => text.includes(name));
  const known = used.find(([, value]) => Expr.isSameTree(value, tree));
  let number = 1;
  while (text.includes(nameAt(number))) number += 1;
  const name = known?.[0] ?? nameAt(number);
  return { name, values: { ...Object.fromEntries(used), [name]: tree } };
};

/** A plain number, a constant or one simple call, such as sin(40°). */
const HOLDS_TOGETHER = /^([\d.]+|[πe]|[a-z]{2,}\([^()]*\))$/i;

/**
 * Puts `tree` at the caret as one unit. A long tree goes in as a name, which
 * the returned `values` define.
 */
export const insertUnit = ({ line, tree, angle, values }) => {
  const text = textOf(tree, angle);
  const named = text.length > LONGEST_TEXT && giveName(tree, values, line.text);
  const before = line.text.slice(0, line.start);
  const after = line.text.slice(line.end);
  const standsAlone =
    (named || HOLDS_TOGETHER.test(text)) &&
    OPENS.test(before) &&
    CLOSES.test(after) &&
    !ENDS_IN_E.test(before);
  const unit = named ? named.name : text;

  return {
    line: insert(
      line,
      standsAlone ? unit : `(${unit})`,
      STARTS_NUMBER.test(after) || STARTS_WITH_INDEX.test(after) ? "×" : "",
    ),
    values: named ? named.values : values,
  };
};
