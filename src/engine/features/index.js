export { findFeatures, searchFeatures } from "./findFeatures.js";
