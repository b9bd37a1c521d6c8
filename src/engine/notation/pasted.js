// What documents and web pages put in text that is copied from them.

const INVISIBLE =
  /[\u00ad\u200b-\u200f\u202a-\u202e\u2060\u2061\u2066-\u2069\ufeff]/g;
const TIMES_BEFORE_DIGIT = /\u2062(?=\s*[\d.,])/g;
const INVISIBLE_OPERATORS = /[\u2062-\u2064]/g;
// Maths italics and bold, and full-width forms.
const STYLED = /\ud835[\udc00-\udfff]|[\u210e\uff01-\uff5e]/g;

/** The same text in ordinary characters. */
export const inPlainCharacters = (text) =>
  text
    .replace(STYLED, (character) => character.normalize("NFKC"))
    .replace(INVISIBLE, "")
    .replace(TIMES_BEFORE_DIGIT, "*")
    // Wide, so that it does not join groups of digits.
    .replace(INVISIBLE_OPERATORS, "\u2003");
