// One report can be spoken in words or written in signs. A voice holds all that
// differs between the two. A number is `{ value, exact }`, as the engine gives it.
import { Expr, toText } from "../engine/index.js";
import { intervalParts, speakInterval } from "../language/intervals.js";
import { PRIMES } from "../language/scripts.js";
import { speak, speakName } from "../language/speech/speak.js";
import { formsOfNumber, isSimpleMultipleOfPi } from "./numberForms.js";

// A slope or an area is not read off an axis, so it gets about five digits.
const AMOUNT_SHARE = 1e-4;
const LONGEST_SHORT_TEXT = 7;

const isNegative = ({ type }) => type === "negate";

const timesLetter = (size, letter) => {
  if (size.type === "quotient")
    return Expr.quotient(timesLetter(size.args[0], letter), size.args[1]);
  if (size.text === "1") return letter;
  return Expr.product(Expr.flatten("product", [size, letter]));
};

/** The tree of slope × letter + intercept, without a needless 1 or 0. */
const lineOf = (slope, letter, intercept) => {
  const size = isNegative(slope) ? slope.args[0] : slope;
  const term = timesLetter(size, Expr.variable(letter));
  const terms = [
    size.text !== "0" && (isNegative(slope) ? Expr.negate(term) : term),
    intercept.text !== "0" && intercept,
  ];
  return Expr.sum(Expr.flatten("sum", terms.filter(Boolean)));
};

/**
 * `axes` holds the name of each axis, and `resolution` the smallest difference
 * that matters on it. `isBrief` leaves out long exact forms, as after a sweep.
 */
export const createVoice = (settings) => {
  const { t, language, angle, axes, resolution } = settings;
  const { isWritten, isBrief, prefersDecimal, format } = settings;
  const signs = isWritten
    ? { equals: "=", about: "≈", isAbout: "≈", pause: "" }
    : {
        equals: t("speech.equals"),
        about: t("speech.approximately"),
        isAbout: t("audio.isApproximately"),
        pause: ",",
      };

  const tree = (expr) =>
    isWritten
      ? toText(expr, { language, angle }).replace(/-/g, "−").replace(/\*/g, "·")
      : speak(expr, { language, angle });

  const formsOn = (axis, number, finer = 1) => {
    const forms = formsOfNumber(number, {
      resolution: (resolution[axis] ?? number.value * AMOUNT_SHARE) / finer,
      prefersDecimal,
      isBrief,
      format,
    });
    const [main] = forms;
    const isEnough =
      isBrief && (main.isRounded || isSimpleMultipleOfPi(main.expr));
    return isEnough ? [main] : forms;
  };

  const follow = (main, second) => {
    // An equals sign after a rounded value would be false.
    if (main.isRounded) return `, ${t("maths.exactly")} ${tree(second.expr)}`;
    const sign = second.isRounded ? signs.about : signs.equals;
    return `${signs.pause} ${sign} ${tree(second.expr)}`;
  };

  const phrase = ([main, second], beforeExact, beforeRounded) => {
    const opening = main.isRounded ? beforeRounded : beforeExact;
    const rest = second ? follow(main, second) : "";
    return `${opening} ${tree(main.expr)}${rest}`.trim();
  };

  const alone = (forms) => phrase(forms, "", signs.about);
  const stated = (name, forms) =>
    `${name} ${phrase(forms, signs.equals, signs.isAbout)}`;

  const shortest = (forms) =>
    alone([
      !forms[0].isRounded && toText(forms[0].expr).length > LONGEST_SHORT_TEXT
        ? forms.at(-1)
        : forms[0],
    ]);

  const interval = (axis, { from, to, includesFrom, includesTo }) => {
    const ends = { from, to, hasFrom: includesFrom, hasTo: includesTo };
    // An end is mostly a feature too, and is given in both its forms there.
    const say = (end) => {
      const forms = formsOn(axis, end);
      return isWritten ? alone([forms[0]]) : shortest(forms);
    };
    if (!isWritten) return speakInterval(axes[axis], ends, say, t);
    return intervalParts(axes[axis], ends)
      .map((part) => (typeof part === "string" ? part : say(part)))
      .join(" ");
  };

  const line = ({ slope, intercept }) => {
    const parts = [slope, intercept].map((part) => formsOn(undefined, part));
    const formAt = (index) => {
      const [a, b] = parts.map((forms) => forms.at(index));
      const isRounded = a.isRounded || b.isRounded;
      return { expr: lineOf(a.expr, axes.x, b.expr), isRounded };
    };
    const [first, last] = [formAt(0), formAt(-1)];
    if (first.isRounded === last.isRounded) return stated(axes.y, [first]);
    return stated(axes.y, [first, last]);
  };

  return {
    axes,
    /** The forms of a number on an axis, so many times `finer` than is spoken. */
    formsOn,
    /** The voice for a line or value that has letters or decimals of its own. */
    about: (subject) =>
      createVoice({
        ...settings,
        axes: subject.axes ?? axes,
        prefersDecimal: subject.prefersDecimal,
      }),
    brief: () => createVoice({ ...settings, isBrief: true }),
    t: (key, values) =>
      t(`audio.${key}`, { xAxis: axes.x, yAxis: axes.y, ...values }),
    /** "negative 2", or "approximately 0 point 7 4". */
    number: (axis, number) => alone(formsOn(axis, number)),
    /** "x equals negative 2". */
    coordinate: (axis, number) => stated(axes[axis], formsOn(axis, number)),
    /** "Slope equals 6". */
    amount: (name, number) => stated(name, formsOn(undefined, number)),
    /** "(2, ≈ 1.41)", short enough to stand beside a point. */
    pair: (point) =>
      t("audio.pair", {
        x: shortest(formsOn("x", point.x)),
        y: shortest(formsOn("y", point.y)),
      }),
    /** "x ≤ 3", for an interval with at least one end. */
    interval,
    /** "y equals 2 x plus 1". */
    line,
    name: ({ name, order = 0 }) =>
      isWritten ? name + PRIMES[order] : speakName(name, order, language),
    /** Any tree, such as a curve's `formula`. */
    tree,
  };
};
