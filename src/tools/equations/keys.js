import { DELETE } from "../../components/shortcuts/deleteKey.js";

export const keys = {
  "equations.add": ["a"],
  "equations.remove": [DELETE],
  "equations.unknown": ["l"],
  "maths.angles.rad": ["r"],
  "maths.angles.deg": ["d"],
};
