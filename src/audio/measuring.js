// The tangent and the area. What they leave `drawn` is in floats, for the plot.
import { sort } from "d3-array";
import { Expr, tangentAt, toDecimal } from "../engine/index.js";
import { goTo, indexAt, saying } from "./cursor.js";
import { hasDecimal, inStyleOf, numberOf, roundNumber } from "./numberForms.js";
import { piecesOf } from "./pieces.js";
import { sentences } from "./sentences.js";
import { seenAt } from "./survey.js";

const NEEDED_DIGITS = 8;

const inOrder = (numbers) => sort(numbers, ({ value }) => value);

const isInPieces = (situation) => piecesOf(situation).length > 1;

export const tangent = (situation, at) => {
  const x = numberOf(at);
  const { curve, angle, allowDerivatives } = seenAt(x, situation);
  const { cursor, selected } = goTo(situation, x);
  const outcome = tangentAt(curve.expr, at, { angle, allowDerivatives });
  // Where one piece ends, the whole graph may still have a slope.
  const hasNoSlope = outcome.error && !isInPieces(situation);
  if (!outcome.exact)
    return {
      report: (voice) =>
        voice.t(hasNoSlope ? "noTangent" : "noExactTangent", {
          place: voice.coordinate("x", x),
        }),
      cursor,
      selected,
    };
  const [slope, intercept] = [outcome.slope, outcome.intercept].map((part) =>
    inStyleOf(x, numberOf(part)),
  );
  return {
    report: (voice) =>
      sentences([
        voice.t("tangentIs", {
          name: voice.name(curve),
          place: voice.coordinate("x", x),
          line: voice.line({ slope, intercept }),
        }),
        voice.amount(voice.t("slope"), slope),
      ]),
    cursor,
    selected,
    drawn: { tangent: { key: curve.key, slope, intercept } },
  };
};

/** Whether a region up to the curve `other`, or else the axis, can end at `feature`. */
const canBound = (feature, other, { curves }) => {
  if (feature.type === "zero") return !other;
  if (feature.type !== "intersection") return feature.type === "endpoint";
  const isUpright = !curves.includes(feature.other);
  return isUpright || feature.other === other;
};

/** Beside a single place, the y-axis mostly closes the region. */
const firstTwo = (places) =>
  places.length === 1 && places[0].value !== 0
    ? inOrder([roundNumber(0), places[0]])
    : places.slice(0, 2);

/** From the cursor, or else from the first place where a region can begin, to the next. */
export const likelyBounds = (situation, other) => {
  const { survey, cursor } = situation;
  const places = (survey?.points ?? [])
    .filter(
      ({ features }, i) =>
        i !== indexAt(situation) &&
        features.some((feature) => canBound(feature, other, situation)),
    )
    .map(({ x }) => x);
  if (!cursor) return firstTwo(places);
  const next = places.find(({ value }) => value > cursor.x.value);
  return next || places.length === 0
    ? [cursor.x, next]
    : [places.at(-1), cursor.x];
};

/** The curve whose area is meant: of a graph in pieces, the one halfway between the exact `bounds`. */
const curveBetween = (bounds, situation) =>
  seenAt(numberOf(Expr.quotient(Expr.sum(bounds), Expr.integer(2))), situation)
    .curve;

const CLOSED = { "<": "≤", ">": "≥" };

/** An area is the same with or without the ends of {0 < x < 4}. */
const withEnds = (expr) => {
  if (expr.type !== "restriction") return Expr.mapArgs(expr, withEnds);
  const [formula, bounds] = expr.args;
  const relations = bounds.relations.map((sign) => CLOSED[sign] ?? sign);
  return Expr.node("restriction", withEnds(formula), { ...bounds, relations });
};

/** The one or two trees whose area between `bounds` the engine is asked for. */
export const areaInputs = (situation, bounds, other) =>
  [curveBetween(bounds, situation), other]
    .filter(Boolean)
    .map(({ expr }) => withEnds(expr));

const hasDigits = (expr) => Boolean(toDecimal(expr, { digits: NEEDED_DIGITS }));

/** `outcome` is the engine's area between the exact `bounds`, up to `other` or the axis. */
export const area = (situation, { bounds, other, outcome }) => {
  const curve = curveBetween(bounds, situation);
  if (outcome.error === "domain")
    return saying(isInPieces(situation) ? "areaByPiece" : "noArea");
  if (!outcome.exact || !hasDigits(outcome.exact)) return saying("noExactArea");
  const [from, to] = inOrder(bounds.map(numberOf));
  const size = numberOf(outcome.exact);
  const signed = hasDigits(outcome.signed) && numberOf(outcome.signed);
  const differs = signed && size.value - signed.value > size.value * 1e-9;
  const prefersDecimal = [curve.expr, other?.expr, ...bounds]
    .filter(Boolean)
    .some(hasDecimal);
  const sayAmount = (key, number, voice) =>
    voice.about({ prefersDecimal }).amount(voice.t(key), number);
  return {
    report: (voice) =>
      sentences([
        voice.t(other ? "regionBetween" : "regionUnder", {
          name: voice.name(curve),
          other: other && voice.name(other),
          from: voice.coordinate("x", from),
          to: voice.coordinate("x", to),
        }),
        sayAmount("area", size, voice),
        differs && sayAmount("integral", signed, voice),
      ]),
    drawn: { area: { keys: [curve.key, other?.key], from, to } },
  };
};
