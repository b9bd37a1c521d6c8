export const plot = { decimalSign: "." };
