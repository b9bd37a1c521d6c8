const inScript = (characters) => (text) =>
  `${text}`.replace(/\d/g, (digit) => characters[digit]);

export const raisedDigits = inScript("⁰¹²³⁴⁵⁶⁷⁸⁹");
export const loweredDigits = inScript("₀₁₂₃₄₅₆₇₈₉");
