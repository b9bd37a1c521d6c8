export const counting = {};
