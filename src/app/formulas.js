export { Formulas as default } from "../tools/formulas/Formulas.js";
