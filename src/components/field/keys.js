// A key types `text` (in the neutral notation) before the caret and `after`
// behind it, or runs an `action`. Its name is the string `field.keys.<id>`;
// a key that `isLiteral` is named by its face.
import { spellingOf } from "../../engine/index.js";
import { LANGUAGES } from "../../language/i18n.js";

const literal = (text) => ({ text, isLiteral: true });

const call = (name, face = name, raised) => ({
  text: `${name}(`,
  face,
  raised,
});

const callOfTwo = (...parts) => ({ ...call(...parts), after: ";" });

const operator = (text) => ({ text, look: "operator" });

const digits = [..."0123456789"].map((digit) => [
  digit,
  { ...literal(digit), look: "digit" },
]);

const letters = [..."abcdefghijklmnopqrstuvwxyz"]
  .flatMap((letter) => [letter, letter.toUpperCase()])
  .map((letter) => [letter, { ...literal(letter), look: "letter" }]);

const DEFINITIONS = {
  ...Object.fromEntries([...digits, ...letters]),
  point: { text: ".", look: "digit" },
  sign: { text: "-", face: "(−)", look: "digit" },
  plus: operator("+"),
  minus: operator("−"),
  times: operator("×"),
  divide: operator("÷"),
  fraction: { text: "/", face: "a/b" },
  mixed: { text: " ", face: "1½" },
  open: { text: "(" },
  close: { text: ")" },
  separator: { text: ";", face: "a; b" },
  equals: { text: "=" },
  prime: { text: "′", face: "f′" },
  percent: { text: "%" },
  factorial: { text: "!", face: "n!" },
  degree: { text: "°", face: "x°" },
  square: { text: "²", face: "x", raised: "2" },
  power: { text: "^", face: "x", raised: "n" },
  timesTenTo: { text: "E", face: "×10", raised: "n" },
  pi: { text: "π" },
  euler: { text: "e" },
  sqrt: { ...call("√"), icon: "square-root" },
  cbrt: call("∛", "³√x"),
  root: callOfTwo("root", "ⁿ√x"),
  abs: call("abs", "|x|"),
  sin: call("sin"),
  cos: call("cos"),
  tan: call("tan"),
  asin: call("asin", "sin", "−1"),
  acos: call("acos", "cos", "−1"),
  atan: call("atan", "tan", "−1"),
  ln: call("ln"),
  exp: call("exp", "e", "x"),
  log: call("log"),
  logBase: callOfTwo("log", "logₐ"),
  nCr: callOfTwo("nCr"),
  nPr: callOfTwo("nPr"),
  gcd: callOfTwo("gcd"),
  lcm: callOfTwo("lcm"),
  round: call("round"),
  floor: call("floor", "⌊x⌋"),
  ceil: call("ceil", "⌈x⌉"),
  left: { action: "left", icon: "chevron-left" },
  right: { action: "right", icon: "chevron-right" },
  backspace: { action: "backspace", icon: "backspace-outline" },
  clear: { action: "clear", face: "AC" },
  enter: { action: "submit", icon: "keyboard-return", look: "primary" },
  answer: { text: "Ans" },
  hide: { action: "hide", icon: "keyboard-close-outline" },
  second: { layer: "second", face: "2nd" },
  functions: { layer: "functions", face: "sin…" },
  letters: { layer: "letters", face: "abc" },
  capitals: { layer: "capitals", icon: "apple-keyboard-shift" },
  digits: { layer: "main", face: "123" },
};

export const KEYS = Object.fromEntries(
  Object.entries(DEFINITIONS).map(([id, key]) => [
    id,
    { id, face: key.text, ...key },
  ]),
);

export const nameOfKey = (key, t) =>
  key.isLiteral ? key.face : t(`field.keys.${key.id}`);

/** A function's key types its name as `language` spells it. */
export const textOfKey = ({ text }, language) =>
  text?.replace(/^\w+(?=\()/, (name) => spellingOf(name, language));

const BY_TEXT = new Map(
  Object.values(KEYS)
    .filter((key) => key.text)
    .flatMap((key) =>
      LANGUAGES.map((language) => [textOfKey(key, language), key]),
    ),
)
  .set("*", KEYS.times)
  .set(":", KEYS.divide)
  .set("-", KEYS.minus)
  .set("'", KEYS.prime)
  .set("√", KEYS.sqrt)
  .set("log(", KEYS.log);

/** The texts of several characters that one key types, longest first. */
export const WORDS = [...BY_TEXT.keys()]
  .filter((text) => text.length > 1)
  .sort((a, b) => b.length - a.length);

const PIECE = new RegExp(
  `${WORDS.join("|").replaceAll("(", "\\(")}|\\d+|\\S`,
  "g",
);

/** Speaks neutral text, which need not be valid, as the keys that type it. */
export const speakKeys = (text, t) =>
  (text.match(PIECE) ?? [text])
    .map((piece) =>
      BY_TEXT.has(piece) ? nameOfKey(BY_TEXT.get(piece), t) : piece,
    )
    .join(" ");
