import { toText } from "../../../engine/index.js";
import { shownForm } from "../forms.js";
import { workOut } from "../workOut.js";

export const lineOf = (text, options) =>
  workOut({ text, angle: "deg", values: {}, ...options });

/** What the screen shows for a line: "= 1/2", "≈ 1.414213562" or the error's code. */
export const shown = (line) => {
  if (line.failure) return line.failure.error;
  const { expr, prefix } = shownForm(line);
  return `${prefix} ${toText(expr, { angle: "deg" })}`;
};
