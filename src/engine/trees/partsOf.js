import { contains } from "../expr.js";

/** Every node of a tree, each before those inside it. */
export const partsOf = (expr) => {
  const parts = [];
  contains(expr, (part) => {
    parts.push(part);
    return false;
  });
  return parts;
};
