// Three characters hold a profile's switches as bits, and a fourth checks them.
import { TOOL_IDS } from "../../catalogue.js";

// No vowels, and none that look alike on a board. With a prime number of them,
// the check catches every wrong character and every swap of two.
const ALPHABET = "34679CDHJMNPRTWXY";
const BASE = ALPHABET.length;
const PLACES = [0, 1, 2];

export const RULES_CODE_LENGTH = PLACES.length + 1;

export const rulesCodeOf = ({ derivativesAllowed, allowedToolIds }) => {
  const switches = [
    derivativesAllowed,
    ...TOOL_IDS.map((id) => allowedToolIds.includes(id)),
  ];
  const bits = switches.reduceRight((sum, isOn) => 2 * sum + Number(isOn), 0);
  const digits = PLACES.map((at) => Math.floor(bits / BASE ** at) % BASE);
  const check = digits.reduce((sum, digit, at) => sum + (at + 2) * digit, 0);
  return [...digits, check % BASE].map((digit) => ALPHABET[digit]).join("");
};

/** The switches that `typed` stands for, or undefined if it is no rules code. */
export const readRulesCode = (typed) => {
  const code = typed.replace(/\s/g, "").toUpperCase();
  const bits = PLACES.reduce(
    (sum, at) => sum + ALPHABET.indexOf(code[at]) * BASE ** at,
    0,
  );
  const isOn = (bit) => Boolean((bits >> bit) & 1);
  const rules = {
    derivativesAllowed: isOn(0),
    allowedToolIds: TOOL_IDS.filter((_, index) => isOn(index + 1)),
  };
  return rulesCodeOf(rules) === code ? rules : undefined;
};
