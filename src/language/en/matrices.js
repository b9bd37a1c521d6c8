export const matrices = {};
