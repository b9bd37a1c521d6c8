export const plot = { decimalSign: "," };
