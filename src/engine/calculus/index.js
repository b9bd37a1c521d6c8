export { derivativeAt, derivativeOf } from "./derivatives.js";
