import { formsOf } from "../../../components/maths/formsOf.js";
import { toText } from "../../../engine/index.js";
import { shownForms } from "../results/forms.js";
import { workOut } from "../entering/workOut.js";

export const lineOf = (text, options) =>
  workOut({ text, angle: "deg", values: {}, ...options });

/** Each form on the screen for a line, such as "= 1/2", or else the error's code. */
export const formsShown = (line, { format, ...switches } = {}) =>
  line.failure
    ? [line.failure.error]
    : shownForms(line, {
        ...switches,
        formsOf: (outcome) => formsOf(outcome, "exactly", format),
      }).map(
        ({ expr, prefix }) => `${prefix} ${toText(expr, { angle: "deg" })}`,
      );

/** The main one of those. */
export const shown = (line, view) => formsShown(line, view)[0];
