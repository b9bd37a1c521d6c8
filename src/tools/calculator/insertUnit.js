import { insert } from "../../components/field/editing.js";
import { Expr, parse, toText } from "../../engine/index.js";

const LONGEST_TEXT = 80;
const SUBSCRIPTS = "₀₁₂₃₄₅₆₇₈₉";

const OPENS = /(^|[-−+*×·/÷:^(;])\s*$/;
const CLOSES = /^\s*($|[-−+*×·/÷:^²³!%°);])/;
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

const nameAt = (number) =>
  `R${String(number).replace(/\d/g, (digit) => SUBSCRIPTS[digit])}`;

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
    CLOSES.test(after);
  const unit = named ? named.name : text;

  return {
    line: insert(
      line,
      standsAlone ? unit : `(${unit})`,
      STARTS_NUMBER.test(after) ? "×" : "",
    ),
    values: named ? named.values : values,
  };
};
