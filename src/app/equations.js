export { Equations as default } from "../tools/equations/Equations.js";
