export const maths = {
  "maths.angle": ["R"],
};
