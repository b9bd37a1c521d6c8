export * as Expr from "./expr.js";
export { attempt } from "./outcome.js";
export * from "./notation/index.js";
export * from "./numbers/index.js";
export * from "./algebra/index.js";
export * from "./calculus/index.js";
