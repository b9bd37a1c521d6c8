export const maths = {};
