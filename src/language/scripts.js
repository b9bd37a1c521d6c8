const inScript = (characters) => (text) =>
  `${text}`.replace(/\d/g, (digit) => characters[digit]);

export const raisedDigits = inScript("⁰¹²³⁴⁵⁶⁷⁸⁹");
export const loweredDigits = inScript("₀₁₂₃₄₅₆₇₈₉");

/** What follows the name of a function, by the order of its derivative. */
export const PRIMES = ["", "′", "″"];
