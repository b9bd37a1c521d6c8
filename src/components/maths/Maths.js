import { memo } from "react";
import { useDrawMaths } from "./useDrawMaths.js";

/**
 * `expr` set as in a textbook, with one spoken name. `prefix` is "=", "≈" or a
 * word. `isSilent` hides it from screen readers, inside something with a name.
 * It also takes `angle`, `size`, `bold`, `colour` and `style`.
 */
export const Maths = memo(function Maths(props) {
  return useDrawMaths()(props);
});
