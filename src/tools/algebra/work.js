import * as v from "valibot";
import { ANGLES } from "../../components/solutions/angles.js";

export const OPERATIONS = ["expand", "factor", "compare"];

export const schema = v.object({
  operation: v.picklist(OPERATIONS),
  first: v.string(),
  second: v.string(),
  angle: v.picklist(ANGLES),
});

export const initialWork = {
  operation: "expand",
  first: "",
  second: "",
  angle: "rad",
};
