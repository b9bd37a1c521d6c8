import * as v from "valibot";
import { ANGLES } from "../../components/solutions/angles.js";

export const MOST_EQUATIONS = 4;

export const schema = v.object({
  equations: v.pipe(
    v.array(v.string()),
    v.minLength(1),
    v.maxLength(MOST_EQUATIONS),
  ),
  angle: v.picklist(ANGLES),
});

export const initialWork = { equations: [""], angle: "rad" };
