export { Algebra as default } from "../tools/algebra/Algebra.js";
