export const keys = {
  "formulas.allShapes": ["a"],
  "formulas.notation": ["n"],
};
