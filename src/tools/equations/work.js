import * as v from "valibot";
import { ANGLES } from "../../components/solutions/angles.js";

export const MOST_EQUATIONS = 4;

export const schema = v.object({
  equations: v.pipe(
    v.array(v.string()),
    v.minLength(1),
    v.maxLength(MOST_EQUATIONS),
  ),
  /** Null until the pupil has chosen. */
  angle: v.nullable(v.picklist(ANGLES)),
  /** The letter to solve for, where one equation has several. */
  unknown: v.optional(v.nullable(v.string()), null),
  /** The interval to list the solutions in. */
  from: v.optional(v.string(), ""),
  to: v.optional(v.string(), ""),
});

export const initialWork = {
  equations: [""],
  angle: null,
  unknown: null,
  from: "",
  to: "",
};

/** `equations` with `text` at `line` again. Undefined if typed lines have taken all the room. */
export const withLineBack = (equations, line, text) => {
  const isFull = equations.length >= MOST_EQUATIONS;
  const blank = equations.findIndex((typed) => !typed.trim());
  if (isFull && blank < 0) return undefined;
  const kept = isFull ? equations.filter((_, i) => i !== blank) : equations;
  return [...kept.slice(0, line), text, ...kept.slice(line)];
};
