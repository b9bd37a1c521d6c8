// A key types `text` (in the neutral notation) before the caret and `after`
// behind it, or runs an `action`. Its name is the string `field.keys.<id>`;
// a key that `isLiteral` is named by its face.
import { spellingOf } from "../../engine/index.js";
import { LANGUAGES } from "../../language/i18n.js";

const literal = (text) => ({ text, isLiteral: true });

/** `signature` names the string that lists its places in the list of functions. */
const call = (name, more) => ({
  text: `${name}(`,
  face: name,
  signature: "one",
  ...more,
});

/** `after` holds the places after the first. */
const callOf = (name, signature, after = ";", more) =>
  call(name, { signature, after, ...more });

const inverse = (name) => call(`a${name}`, { face: name, raised: "−1" });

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
  less: operator("<"),
  atMost: operator("≤"),
  greater: operator(">"),
  atLeast: operator("≥"),
  openBrace: { text: "{" },
  closeBrace: { text: "}" },
  prime: { text: "′", face: "f′", isCalculus: true },
  percent: { text: "%" },
  factorial: { text: "!", face: "n!" },
  degree: { text: "°", face: "° ′ ″" },
  square: { text: "²", face: "x", raised: "2" },
  power: { text: "^", face: "x", raised: "n" },
  timesTenTo: { text: "E", face: "×10", raised: "n" },
  pi: { text: "π" },
  euler: { text: "e" },
  sqrt: call("√", { icon: "square-root" }),
  cbrt: call("cbrt", { face: "√x", index: "3" }),
  root: callOf("root", "root", ";", { face: "√x", index: "n" }),
  abs: call("abs", { face: "|x|" }),
  sin: call("sin"),
  cos: call("cos"),
  tan: call("tan"),
  asin: inverse("sin"),
  acos: inverse("cos"),
  atan: inverse("tan"),
  sec: call("sec"),
  csc: call("csc"),
  cot: call("cot"),
  ln: call("ln"),
  exp: { text: "e^(", face: "e", raised: "x" },
  log: call("log"),
  logBase: callOf("log", "log", ";", { lowered: "a" }),
  nCr: callOf("nCr", "choice"),
  nPr: callOf("nPr", "choice"),
  gcd: callOf("gcd", "two"),
  lcm: callOf("lcm", "two"),
  mod: callOf("mod", "two"),
  min: callOf("min", "two"),
  max: callOf("max", "two"),
  round: call("round"),
  roundTo: callOf("round", "round"),
  floor: call("floor"),
  ceil: call("ceil"),
  binompdf: callOf("binompdf", "binomial", ";;"),
  binomcdf: callOf("binomcdf", "binomial", ";;"),
  normalcdf: callOf("normalcdf", "normal", ";;;"),
  invNorm: callOf("invNorm", "inverseNormal", ";;"),
  summation: callOf("summation", "summation", ";k;;"),
  integral: callOf("integral", "integral", ";x;;", { isCalculus: true }),
  left: { action: "left", icon: "arrow-left" },
  right: { action: "right", icon: "arrow-right" },
  up: { action: "up", icon: "arrow-up" },
  down: { action: "down", icon: "arrow-down" },
  list: { action: "list", face: "f(x)…" },
  backspace: { action: "backspace", icon: "backspace-outline" },
  clear: { action: "clear", face: "AC" },
  enter: { action: "submit", icon: "keyboard-return", look: "primary" },
  answer: { text: "Ans" },
  hide: { action: "hide", icon: "keyboard-close-outline" },
  second: { layer: "second", face: "2nd" },
  functions: { layer: "functions", face: "sin <" },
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
  // No key types the decimal mark of the other language, but it needs a name.
  .set(",", { id: "otherMark" })
  .set("*", KEYS.times)
  .set(":", KEYS.divide)
  .set("-", KEYS.minus)
  .set("'", KEYS.prime)
  .set("√", KEYS.sqrt)
  .set("∛(", KEYS.cbrt)
  .set("exp(", KEYS.exp)
  .set("round(", KEYS.round)
  .set("log(", KEYS.log);

/** The texts of several characters that one key types, longest first. */
export const WORDS = [...BY_TEXT.keys()]
  .filter((text) => text.length > 1)
  .sort((a, b) => b.length - a.length);

const PIECE = new RegExp(
  `${WORDS.join("|").replace(/[(^]/g, "\\$&")}|\\d+|\\S`,
  "g",
);

const nameOfPiece = (piece, t) =>
  BY_TEXT.has(piece) ? nameOfKey(BY_TEXT.get(piece), t) : piece;

/** Speaks neutral text, which need not be valid, as the keys that type it. */
export const speakKeys = (text, t) =>
  (text.match(PIECE) ?? [text])
    .map((piece) => nameOfPiece(piece, t))
    .join(" ")
    // Before another word, a lone "a" would be read as the article.
    .replace(/\b(a) /gi, "$1, ");
