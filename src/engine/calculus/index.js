export { derivativeAt, derivativeOf } from "./derivatives.js";
export { checkDomain } from "./features/checkDomain.js";
export { findFeatures, searchFeatures } from "./features/findFeatures.js";
