// A function of whole numbers has dots instead of a line, and notes instead of a tone.
import { extent, range } from "d3-array";
import { Expr, signOf } from "../engine/index.js";
import { roundNumber } from "./numberForms.js";
import { shareOf } from "./plan.js";
import { planValues } from "./planValues.js";
import { heightAt } from "./points.js";

const MOST_DOTS = 1000;
const MOST_COMPARED = 4;
const FLOAT_ERROR = 1e-9;

/** The `{ x, y }` in view; of very many, every so many. */
export const dotsOf = ({ valueAt }, { xMin, xMax }) =>
  range(Math.ceil(xMin), Math.floor(xMax) + 1, strideOf({ xMin, xMax }))
    .map((x) => ({ x, y: valueAt(x) }))
    .filter(({ y }) => Number.isFinite(y));

const strideOf = ({ xMin, xMax }) => Math.ceil((xMax - xMin) / MOST_DOTS);

export const planDots = ({ curve, window, seconds }) => {
  const dots = dotsOf(curve, window);
  if (dots.length === 0) return undefined;
  const plan = planValues({
    values: dots.map(({ y }) => y),
    positions: dots.map(({ x }) => x),
    range: { min: window.yMin, max: window.yMax },
    seconds,
  });
  const ends = extent(dots, ({ x }) => shareOf(x, window));
  const track = plan.track.map(({ time }, i) => ({ time, share: ends[i] }));
  return { ...plan, track };
};

/** Floats pick the candidates, and exact values decide between them. */
const highestOf = (dots, { curve, angle }) => {
  const [, top] = extent(dots, ({ y }) => y);
  const near = dots.filter(({ y }) => top - y <= FLOAT_ERROR * Math.abs(top));
  if (near.length > MOST_COMPARED) return [];
  const candidates = near
    .map(({ x }) => roundNumber(x))
    .map((x) => ({ x, y: heightAt(curve, x, angle).y }));
  if (!candidates.every(({ y }) => y)) return [];
  return candidates.filter((a) =>
    candidates.every(
      (b) => signOf(Expr.difference(a.y.exact, b.y.exact)).exact >= 0,
    ),
  );
};

export const sayDots = (situation, voice) => {
  const { curve, window } = situation;
  if (strideOf(window) > 1) return [voice.t("tooDetailed")];
  const dots = dotsOf(curve, window);
  if (dots.length === 0) return [voice.t("dots.none")];
  const [from, to] = extent(dots, ({ x }) => x).map((x) =>
    voice.number("x", roundNumber(x)),
  );
  return [
    voice.t("dots.between", { from, to }),
    ...highestOf(dots, situation).map(({ x, y }) =>
      voice.t("dots.highest", {
        x: voice.coordinate("x", x),
        y: voice.coordinate("y", y),
      }),
    ),
  ];
};
