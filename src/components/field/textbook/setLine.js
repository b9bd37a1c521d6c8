// From an outline to figures, as a textbook sets them.
import { fromNeutral, marksOf } from "../../../engine/index.js";
import { ruleWidth, smaller } from "../../maths/boxes.js";
import { integralSign, radicalSign, sumSign } from "../../maths/signs.js";
import {
  arranged,
  fenced,
  gap,
  glyph,
  heightOf,
  inRow,
  lifted,
  padded,
  rule,
  stacked,
  stroke,
} from "./figures.js";
import { isEmpty } from "./places.js";
import { isOperator, isSign } from "./tokens.js";

const SCRIPT = 0.7;
const FRACTION_PART = 0.88;
const PRINTED = { "-": "−", pi: "π", prime: "′", doublePrime: "″" };
const INVERSES = { asin: "sin", acos: "cos", atan: "tan" };

const scriptSize = (size) => smaller(size, SCRIPT);

/** `figure` as the exponent of something that reaches `baseTop` above the axis. */
const raised = (figure, size, baseTop = 0) =>
  lifted(
    figure,
    Math.max(size * 0.38, baseTop - size * 0.3, figure.below - size * 0.1),
  );

const lowered = (figure, size) =>
  lifted(figure, -Math.max(size * 0.32, figure.above - size * 0.1));

const isRaised = ({ kind }) => ["superscript", "power", "tens"].includes(kind);

/** `options` are the `language`, and `labelOf` the name of an empty place. */
const setter = ({ language, labelOf }) => {
  const { separator } = marksOf(language);
  const isDutch = language === "nl";

  const startsRaised = (item) =>
    item.isPrefix ||
    (item.kind === "root" && (item.index || item.places.length > 1)) ||
    (item.kind === "logarithm" && isDutch);

  /** Whether a raised number between two factors could be taken for part of either. */
  const needsDot = (last, item) => {
    if (!last || isOperator(last) || last.isPrefix || last.kind === "function")
      return false;
    const takesPrefix =
      item.kind === "root" || (isDutch && item.name === "log");
    return startsRaised(item) || (isRaised(last) && takesPrefix);
  };

  const setOperator = (item, last, size) => {
    const { kind, text } = item;
    if (kind === "separator")
      return inRow([glyph(separator, size), gap(size * 0.25)]);
    const sign = glyph(text === "*" ? "×" : (PRINTED[kind] ?? text), size);
    const isUnary = isSign(item) && (!last || isOperator(last));
    const isTight = isUnary || kind === "/" || text === "}";
    return isTight ? sign : padded(sign, size * 0.16);
  };

  const setDigit = ({ text }, size) => {
    const digit = glyph(fromNeutral(text[0], language), size);
    if (text.length === 1) return digit;
    return arranged([
      [digit, 0],
      [rule(digit.width, size), 0, -size * 0.5],
    ]);
  };

  const setToken = (item, last, size, baseTop) => {
    const { kind, text } = item;
    const small = () => glyph(text.normalize("NFKC"), scriptSize(size));
    if (isOperator(item)) return setOperator(item, last, size);
    if (kind === "number") return setDigit(item, size);
    if (!text.trim()) return gap(size * 0.22, size);
    if (kind === "superscript")
      return raised(small(), size, item.isPrefix ? 0 : baseTop);
    if (kind === "subscript") return lowered(small(), size);
    if (kind === "function") return padded(glyph(text, size), size * 0.06);
    const isItalic = kind === "letter" && text !== "e";
    const isPi = kind === "word" && /^pi$/i.test(text);
    return glyph(isPi ? "π" : (PRINTED[kind] ?? text), size, { isItalic });
  };

  const setBox = (place, size) => {
    const label = labelOf(place.name);
    const inside = label
      ? padded(
          glyph(label, smaller(size, 0.75), { isFaint: true }),
          size * 0.16,
        )
      : gap(size * 0.62);
    const box = { ...inRow([gap(0, size), inside]), isBox: true };
    return padded(box, size * 0.06);
  };

  /** Its `edges` are where the caret stands before each item, and after the last. */
  const setPlace = (place, size) => {
    if (isEmpty(place))
      return { ...setBox(place, size), place, size, edges: [size * 0.18] };
    const figures = [gap(0, size)];
    const edges = [0];
    let [last, baseTop] = [undefined, 0];
    for (const item of place.items) {
      const set = item.places ? SHAPES[item.kind] : undefined;
      const own = set
        ? set(item, size, baseTop)
        : setToken(item, last, size, baseTop);
      const figure = needsDot(last, item)
        ? inRow([gap(size * 0.1), glyph("·", size * 0.8), own])
        : own;
      figures.push({ ...figure, item });
      edges.push(edges.at(-1) + figure.width);
      if (!isRaised(item)) baseTop = figure.above;
      if (item.kind !== "space") last = item;
    }
    return { ...inRow(figures), place, size, edges };
  };

  const setFraction = ({ places }, size) => {
    const [top, bottom] = places.map((place) =>
      setPlace(place, smaller(size, FRACTION_PART)),
    );
    const bar = rule(Math.max(top.width, bottom.width) + size * 0.3, size);
    return padded(stacked(top, bar, bottom, size * 0.1), size * 0.14);
  };

  const setRoot = ({ places, index }, size) => {
    const inner = padded(setPlace(places[0], size), size * 0.08);
    const above = inner.above + 2 * ruleWidth(size);
    const shape = radicalSign(size, above + inner.below, inner.width);
    const sign = stroke(shape, above, size);
    const root = arranged([
      [sign, 0],
      [inner, shape.width],
    ]);
    const indexSize = smaller(size, 0.55);
    const small = places[1]
      ? setPlace(places[1], indexSize)
      : index && glyph(index, indexSize);
    if (!small) return inRow([root, gap(size * 0.14)]);
    const onHook = lifted(small, above - shape.hook + small.below);
    return inRow([onHook, gap(-shape.width * 0.4), root, gap(size * 0.14)]);
  };

  const setArguments = ({ missing }, places, size) => {
    const parts = places.flatMap((place, i) => [
      ...(i ? [setOperator({ kind: "separator" }, undefined, size)] : []),
      setPlace(place, size),
    ]);
    return fenced(inRow(parts), "()", size, Boolean(missing));
  };

  const setName = ({ name, text }, size) => {
    if (!text) return [];
    const word = glyph(INVERSES[name] ?? text, size);
    const inverse = raised(glyph("−1", scriptSize(size)), size);
    return [gap(size * 0.08), word, ...(INVERSES[name] ? [inverse] : [])];
  };

  /** Dutch books put the base at the upper left. */
  const setLogarithm = (item, size) => {
    const base = setPlace(item.places[1], scriptSize(size));
    const word = glyph("log", size);
    const name = isDutch
      ? [raised(base, size), word]
      : [word, lowered(base, size)];
    return inRow([...name, setArguments(item, item.places.slice(0, 1), size)]);
  };

  /** Under Σ and ∫, a sum needs brackets to show where it ends. */
  const setBody = (place, size) => {
    const body = setPlace(place, size);
    const isSum = place.items.slice(1).some(isSign);
    return isSum ? fenced(body, "()", size) : body;
  };

  const setSummation = ({ places: [term, ...limits] }, size) => {
    const small = smaller(size, 0.6);
    const [counter, from, to] = limits.map((place) => setPlace(place, small));
    const shape = sumSign(size);
    const sign = stroke(shape, shape.height / 2, size);
    const start = inRow([counter, glyph("=", small), from]);
    // The brackets tell Σ(k) + 1 from Σ(k + 1).
    const body = fenced(setPlace(term, size), "()", size);
    return inRow([
      padded(stacked(to, sign, start, size * 0.06), size * 0.08),
      body,
    ]);
  };

  const setIntegral = ({ places: [integrand, variable, ...limits] }, size) => {
    const [from, to] = limits.map((place) =>
      setPlace(place, smaller(size, 0.6)),
    );
    const shape = integralSign(size);
    const reach = shape.height / 2 - size * 0.25;
    const sign = arranged([
      [stroke(shape, shape.height / 2, size), 0],
      [to, shape.width + size * 0.05, -Math.max(reach, to.below)],
      [from, shape.width * 0.75, Math.max(reach, from.above)],
    ]);
    return inRow([
      sign,
      padded(setBody(integrand, size), size * 0.18),
      glyph("d", size),
      setPlace(variable, size),
      gap(size * 0.14),
    ]);
  };

  const setExponent = ({ places }, size, baseTop) =>
    inRow([
      gap(size * 0.04),
      raised(setPlace(places[0], scriptSize(size)), size, baseTop),
      gap(size * 0.08),
    ]);

  const SHAPES = {
    fraction: setFraction,
    mixed: setFraction,
    root: setRoot,
    power: setExponent,
    logarithm: setLogarithm,
    summation: setSummation,
    integral: setIntegral,
    tens: (item, size) =>
      inRow([glyph("×", size), glyph("10", size), setExponent(item, size)]),
    lowered: ({ places }, size) =>
      lowered(setPlace(places[0], scriptSize(size)), size),
    brackets: (item, size) => setArguments(item, item.places, size),
    call: (item, size) =>
      inRow([...setName(item, size), setArguments(item, item.places, size)]),
    bars: ({ places, missing, name }, size) =>
      fenced(setPlace(places[0], size), "||", size, Boolean(missing) && !name),
  };

  return setPlace;
};

const flatten = (figure, x, y, drawing) => {
  const { parts, place, item, text, path, isBox } = figure;
  const placed = { ...figure, x, y };
  if (text || path || isBox) drawing.marks.push(placed);
  if (place) drawing.places.set(place, placed);
  if (item) drawing.items.push(placed);
  for (const part of parts ?? [])
    flatten(part.figure, x + part.x, y + part.y, drawing);
  return drawing;
};

/**
 * The drawing of an outline at `size`: the `marks` to draw, and where its `items`
 * and `places` lie. Each is a figure with the x of its left side and the y of its axis.
 */
export const setLine = (outline, { size, ...options }) => {
  const figure = setter(options)(outline, size);
  return flatten(figure, 0, figure.above, {
    width: figure.width,
    height: heightOf(figure),
    marks: [],
    items: [],
    places: new Map(),
  });
};
