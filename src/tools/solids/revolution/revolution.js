import { Expr, resolve, searchValue, signOf } from "../../../engine/index.js";
import { problem, READING } from "../exactly.js";

const { difference, node, PI, power, product, TWO, variable } = Expr;

export const readFormula = (text) =>
  resolve(text, { ...READING, variables: ["x"] });

/**
 * The volume π∫f² of the solid round the x-axis, from three Exprs, in steps.
 * Gives `{ volume }` (an outcome), `{ undefinedAt }`, or a failure.
 */
export function* searchRevolution({ formula, from, to, allowDerivatives }) {
  const width = signOf(difference(to, from));
  if (width.exact === undefined) return width;
  if (width.exact <= 0) return problem("emptyInterval");

  const area = product([PI, power(formula, TWO)]);
  const integral = node("integral", area, variable("x"), from, to);
  // Also with derivatives off: it proves that there is a solid to draw.
  const volume = yield* searchValue(integral, READING);
  if (volume.at) return { undefinedAt: volume.at };
  if (!volume.exact) return volume;
  return { volume: allowDerivatives === false ? problem("volumeOff") : volume };
}
