import { DELETE } from "../deleteKey.js";

export const calculator = {
  "calculator.angle": ["r"],
  "calculator.scientific": ["s"],
  "calculator.decimal": ["d"],
  "calculator.details": ["i"],
  "calculator.answer": ["a"],
  "calculator.clearRoll": ["H"],
  "calculator.deleteLine": [DELETE],
  "calculator.forms.expression": ["1"],
  "calculator.forms.exact": ["2"],
  "calculator.forms.mixed": ["3"],
  "calculator.forms.decimal": ["4"],
  "calculator.digits": ["n"],
  "calculator.alwaysMixed": ["m"],
};
