import { parse } from "../../engine/index.js";
import { speak } from "../../language/speech/speak.js";
import { speakKeys } from "./keys.js";

const LONGEST = 200;

/** Any line is read with these, whatever its tool allows. */
export const ANY_LINE = {
  language: "neutral",
  allowEquation: true,
  allowInequality: true,
  allowRestriction: true,
  scope: { Ans: "0", ans: "0", ANS: "0" },
};

/** Neutral text in words: as maths if it can be read, else key by key. */
export const speakText = (text, { t, language }) => {
  const { exact } = text.length > LONGEST ? {} : parse(text, ANY_LINE);
  return exact
    ? speak(exact, { language })
    : speakKeys(text.slice(0, LONGEST), t);
};
