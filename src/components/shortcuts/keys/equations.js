import { DELETE } from "../deleteKey.js";

export const equations = {
  "equations.add": ["a"],
  "equations.remove": [DELETE],
  "equations.unknown": ["l"],
  "equations.angle": ["R"],
  "equations.angles.rad": ["r"],
  "equations.angles.deg": ["d"],
};
