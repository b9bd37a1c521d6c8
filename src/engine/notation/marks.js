const MARKS = {
  en: { decimal: ".", separator: "," },
  nl: { decimal: ",", separator: ";" },
  neutral: { decimal: ".", separator: ";" },
};

/** The decimal mark and the argument separator of a notation. */
export const marksOf = (language) => MARKS[language] ?? MARKS.en;

export const isDigit = (char) => char >= "0" && char <= "9";

export const isDecimalMark = (char, language) =>
  char === "." || (char === "," && marksOf(language).separator !== ",");

const swapPointsAndCommas = (text) =>
  text.replace(/[.,]/g, (mark) => (mark === "." ? "," : "."));

/** Both conversions keep the length, so cursors and positions carry over. */
export const toNeutral = (text, language) => {
  if (language === "nl") return swapPointsAndCommas(text);
  return language === "neutral" ? text : text.replace(/,/g, ";");
};

export const fromNeutral = (text, language) => {
  if (language === "nl") return swapPointsAndCommas(text);
  if (language === "neutral") return text;
  return text.replace(/[,;]/g, (mark) => (mark === "," ? "." : ","));
};
