import * as v from "valibot";
import { ANGLES } from "../../components/solutions/angles.js";
import { isExpr } from "../../engine/index.js";
import { rollSchema } from "./roll/roll.js";

export const schema = v.object({
  text: v.string(),
  angle: v.picklist(ANGLES),
  /** The long values that `text` names. */
  values: v.record(v.string(), v.custom(isExpr)),
  /** Whether `text` holds a result that was a decimal. */
  isDecimal: v.nullable(v.boolean()),
  /** The results that `v=…` stored. */
  letters: v.optional(
    v.record(
      v.string(),
      v.object({ exact: v.custom(isExpr), isDecimal: v.boolean() }),
    ),
    {},
  ),
  roll: rollSchema,
});

export const EMPTY_LINE = { text: "", values: {}, isDecimal: null };

export const initialWork = {
  ...EMPTY_LINE,
  angle: "deg",
  letters: {},
  roll: [],
};
