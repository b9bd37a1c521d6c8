export const formulas = {
  "formulas.allShapes": ["a"],
  "formulas.notation": ["n"],
};
