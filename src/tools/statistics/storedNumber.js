// A cell is stored as a float and stands for the shortest decimal that prints
// it. So a decimal can be stored exactly when it prints back the same.

const ALWAYS_KEPT_DIGITS = 15;
const SMALLEST = 1e-100;
const LARGEST = 1e100;

export const isStorable = (value) =>
  value === 0 || (Math.abs(value) >= SMALLEST && Math.abs(value) <= LARGEST);

const significantDigits = (text) => {
  const digits = text.split(/e/i)[0].replace(/\D/g, "");
  let end = digits.length;
  while (digits[end - 1] === "0") end -= 1;
  return digits.slice(0, end).replace(/^0+/, "");
};

/** For a decimal such as "-1.5E3": `{ value }`, or the `problem` with it. */
export const toStored = (text) => {
  const value = Number(text);
  if (value === 0 && significantDigits(text) === "") return { value: 0 };
  if (value === 0 || !isStorable(value)) return { problem: "outOfRange" };
  const isKept =
    text.length <= ALWAYS_KEPT_DIGITS ||
    significantDigits(text) === significantDigits(`${value}`);
  return isKept ? { value } : { problem: "tooManyDigits" };
};

export const decimalSignOf = (language) => (language === "nl" ? "," : ".");

export const storedText = (value, decimalSign = ".") =>
  `${value}`.replace(/e\+?/, "E").replace(".", decimalSign);
