import { runToEnd } from "../budget.js";
import { readCurve, readWindow } from "../reading/readCurve.js";
import { definedPieces } from "../signs/definedPieces.js";
import { startSearch } from "../signs/search.js";

/** `{ exact: true }` if `input` is defined on all of the closed window; else as `definedPieces`. */
export const checkDomain = (input, options) => {
  const window = readWindow(options);
  if (!window.from) return window;
  const curve = readCurve(input, options);
  if (!curve.expr) return curve;
  const found = runToEnd(
    definedPieces(curve.expr, startSearch(window), options),
  );
  return found.pieces ? { exact: true } : found;
};
