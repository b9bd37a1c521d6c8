export const economics = {};
