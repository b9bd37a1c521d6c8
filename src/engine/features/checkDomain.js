import { attempt, fail, giveUp } from "../outcome.js";
import { valueAt } from "../points/atPoint.js";
import { coordinateOf } from "../points/coordinates.js";
import * as Point from "../points/point.js";
import { readCurve, readWindow } from "../reading/readCurve.js";
import { piecesOf } from "../signs/pieces.js";
import { runToEnd, startSearch } from "../signs/search.js";

const STEPS_TO_CUT = 500_000;

/** `{ exact: true }` if `input` is defined on all of the closed window; else a `domain` error `at` a point. */
export const checkDomain = (input, options) => {
  const window = readWindow(options);
  if (!window.from) return window;
  const curve = readCurve(input, options);
  if (!curve.expr) return curve;
  const search = startSearch(window);
  search.allow(STEPS_TO_CUT);
  const pieces = runToEnd(piecesOf(curve.expr, search));

  return attempt(() => {
    const check = (point) =>
      valueAt(curve.expr, point) ??
      fail("domain", { at: coordinateOf(point, options) });
    check(window.from);
    for (const piece of pieces) {
      check(piece.to);
      if (!piece.formula) check(Point.inside(piece));
    }
    return pieces.every(({ formula }) => formula) ? { exact: true } : giveUp();
  });
};
