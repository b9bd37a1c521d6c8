// The meaning has to survive without pauses, so every compound part ends in a
// closing word. Commas are for comfort only.
import { Expr, asWritten, takesAngle } from "../../engine/index.js";
import { inStandardForm } from "../decimals.js";
import { speech as en } from "../en/speech.js";
import { speech as nl } from "../nl/speech.js";

const isAtom = (expr) => !expr.args && !expr.text?.includes("E");
const isLetter = (expr) => !expr.args && expr.type !== "number";
const holdsFraction = (expr) =>
  Expr.contains(expr, ({ type }) => type === "quotient");
const isHalf = (top, bottom) => top.text === "1" && bottom.text === "2";

/** Like map, which Hermes cannot nest as deep as an expression goes. */
const each = (items, change) => {
  const changed = [];
  for (const item of items) changed.push(change(item, changed.length));
  return changed;
};

const speaker = (words) => {
  const [numerators, onePart, parts] = [
    words.numerators,
    words.onePart,
    words.parts,
  ].map((list) => list.split(" "));

  const inBrackets = (expr) =>
    `${words.openBracket} ${say(expr)} ${words.closeBracket}`;

  const asOperand = (expr) =>
    isAtom(expr) || expr.type === "brackets" ? say(expr) : inBrackets(expr);

  /** The closing word goes only where nothing could follow a lone atom. */
  const closed = (opening, inner, closing, isLast) =>
    isLast && isAtom(inner)
      ? `${opening} ${say(inner)}`
      : `${opening} ${say(inner)}, ${closing},`;

  const sayNumber = (expr, isLast) => {
    if (!isAtom(expr)) return say(inStandardForm(expr), isLast);
    const [whole, decimals] = expr.text.split(".");
    return decimals
      ? `${whole} ${words.point} ${decimals.split("").join(" ")}`
      : whole;
  };

  const nameOfFraction = (top, bottom) => {
    if (!/^\d+$/.test(`${top.text}${bottom.text}`)) return undefined;
    if (isHalf(top, bottom)) return words.oneHalf;
    const count = numerators[top.text - 1];
    const part = (top.text === "1" ? onePart : parts)[bottom.text - 2];
    return count && part && `${count} ${part}`;
  };

  const sayFraction = (top, bottom) => {
    if (isAtom(top) && isAtom(bottom))
      return (
        nameOfFraction(top, bottom) ??
        `${say(top)} ${words.over} ${say(bottom)},`
      );
    const body =
      holdsFraction(top) || holdsFraction(bottom)
        ? `${words.withNumerator} ${say(top)}, ${words.andDenominator}`
        : `${say(top)} ${words.over}`;
    return `${words.fraction} ${body} ${say(bottom)}, ${words.endFraction},`;
  };

  const sayTerm = (term, i, terms, isLast) => {
    const endsAll = isLast && i === terms.length - 1;
    if (i === 0) return say(term);
    return term.type === "negate"
      ? `${words.minus} ${say(term.args[0], endsAll)}`
      : `${words.plus} ${say(term, endsAll)}`;
  };

  /** 2 x, 3 x squared and one half pi need no "times". */
  const isCoefficient = (first, second) => {
    if (first.type === "negate") return isCoefficient(first.args[0], second);
    if (first.type === "quotient")
      return second.type === "pi" && Boolean(nameOfFraction(...first.args));
    const letter = second.type === "power" ? second.args[0] : second;
    return first.type === "number" && isAtom(first) && isLetter(letter);
  };

  const sayProduct = (factors, isLast) => {
    const [first, second] = factors;
    const said = each(factors, (factor, i) =>
      say(factor, isLast && i === factors.length - 1),
    );
    if (first.type === "mixed" && second.type === "pi") {
      const [whole, ...fraction] = first.args;
      if (whole.text === "1" && isHalf(...fraction))
        said.splice(0, 2, `${words.oneAndAHalf} ${said[1]}`);
    } else if (isCoefficient(first, second))
      said.splice(0, 2, `${said[0]} ${said[1]}`);
    return said.join(` ${words.times} `);
  };

  const sayArgument = (expr) =>
    expr.type === "dms" || (expr.type === "degrees" && isAtom(expr.args[0]))
      ? say(expr)
      : asOperand(expr);

  const sayCall = (name, args) =>
    `${name} ${words.of} ${each(args, sayArgument).join(` ${words.and} `)}`;

  const sayPower = (base, exponent, isLast) => {
    if (exponent.text === "2" && takesAngle(base.type))
      return sayCall(
        `${words.functions[base.type]} ${words.squared}`,
        base.args,
      );
    const said = asOperand(base);
    if (exponent.text === "2") return `${said} ${words.squared}`;
    if (exponent.text === "3") return `${said} ${words.cubed}`;
    const opening = `${said} ${words.toThePower}`;
    return closed(opening, exponent, words.endPower, isLast);
  };

  const rootOpening = (index) =>
    words.roots[index.text] ??
    `${words.rootWithIndex} ${asOperand(index)} ${words.of}`;

  const sayRecurring = ([{ text }, period], isLast) => {
    const [whole, decimals = ""] = text.split(".");
    const digits = [
      whole,
      words.point,
      ...decimals,
      words.repeating,
      ...period.text,
    ].join(" ");
    return isLast ? digits : `${digits}, ${words.endRepeating},`;
  };

  const sayAngle = (amounts) =>
    each(amounts, (amount, i) => {
      const units = amount.text === "1" ? words.angleUnit : words.angleUnits;
      return `${say(amount)} ${units.split(" ")[i]}`;
    }).join(" ");

  const sayDistribution = (type, args) => {
    const labels = words.distributions[type].split("|");
    return `${each(args, (arg, i) => `${labels[i]} ${asOperand(arg)}`).join(", ")},`;
  };

  const saySummation = ([term, counter, from, to]) => {
    const { opening, end } = words.summation;
    const limits = `${say(counter)} ${words.equals} ${say(from)} ${words.upToAndIncluding} ${say(to)}`;
    return `${opening} ${limits}, ${words.of} ${say(term)}, ${end},`;
  };

  const sayIntegral = ([integrand, variable, from, to]) => {
    const { opening, end } = words.integral;
    const limits = `${say(from)} ${words.to} ${say(to)}`;
    return `${opening} ${limits}, ${words.of} ${say(integrand)}, d ${say(variable)}, ${end},`;
  };

  const sayInequality = ({ args, relations }, isLast) =>
    each(args, (side, i) =>
      i < relations.length
        ? `${say(side)} ${words.relations[relations[i]]}`
        : say(side, isLast),
    ).join(" ");

  const sayFunction = ({ type, args, name, order }) => {
    const [first, second] = args;
    if (words.suffixes[type])
      return `${asOperand(first)} ${words.suffixes[type]}`;
    if (type === "log")
      return sayCall(`${words.logBase} ${asOperand(second)}`, [first]);
    if (type === "apply") return sayCall(sayName(name, order), args);
    if (type === "round" && second)
      return `${sayCall(words.functions.round, [first])} ${words.toPlaces} ${asOperand(second)} ${words.places}`;
    if (words.distributions[type]) return sayDistribution(type, args);
    return sayCall(words.functions[type] ?? type, args ?? []);
  };

  const sayName = (name, order = 0) => {
    const plain = name.replace(
      /[₀-₉]+/,
      (digits) => ` ${digits.normalize("NFKC")}`,
    );
    return order
      ? `${plain} ${order > 1 ? words.doublePrime : words.prime}`
      : plain;
  };

  const say = (expr, isLast = false) => {
    const { type, args } = expr;
    switch (type) {
      case "number":
        return sayNumber(expr, isLast);
      case "variable":
        return words.wordLikeLetters.includes(expr.name)
          ? `${expr.name},`
          : sayName(expr.name);
      case "pi":
      case "e":
        return type;
      case "brackets":
        return inBrackets(args[0]);
      case "sum":
        return each(args, (term, i) => sayTerm(term, i, args, isLast)).join(
          " ",
        );
      case "negate":
        return `${words.negative} ${say(args[0], isLast)}`;
      case "product":
        return sayProduct(args, isLast);
      case "quotient":
        return sayFraction(...args);
      case "mixed":
        return `${say(args[0])} ${words.and} ${sayFraction(args[1], args[2])}`;
      case "power":
        return sayPower(args[0], args[1], isLast);
      case "root":
        return closed(rootOpening(args[1]), args[0], words.endRoot, isLast);
      case "abs":
        return closed(words.abs, args[0], words.endAbs, isLast);
      case "equation":
        return `${say(args[0])} ${words.equals} ${say(args[1], isLast)}`;
      case "inequality":
        return sayInequality(expr, isLast);
      case "restriction":
        return `${say(args[0])}, ${words.where} ${say(args[1], isLast)},`;
      case "recurring":
        return sayRecurring(args, isLast);
      case "dms":
        return sayAngle(args);
      case "summation":
        return saySummation(args);
      case "integral":
        return sayIntegral(args);
      default:
        return sayFunction(expr);
    }
  };

  const prefixes = { "=": words.equals, "≈": words.approximately };

  const sayAll = (expr, prefix) =>
    [prefixes[prefix] ?? prefix, say(expr, true)]
      .filter(Boolean)
      .join(" ")
      .replace(/,+/g, ",")
      .replace(/,$/, "");

  return { sayAll, sayName };
};

const SPEAKERS = { en: speaker(en), nl: speaker(nl) };

/** An expression in words, digits and letters, after any `prefix`: "=", "≈" or a word. */
export const speak = (expr, { language, angle, prefix }) =>
  SPEAKERS[language].sayAll(asWritten(expr, { angle }), prefix);

/** The name of a function or of its derivative: "f double prime". */
export const speakName = (name, order, language) =>
  SPEAKERS[language].sayName(name, order);
