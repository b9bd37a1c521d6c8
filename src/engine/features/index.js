export { checkDomain } from "./checkDomain.js";
export { findFeatures, searchFeatures } from "./findFeatures.js";
