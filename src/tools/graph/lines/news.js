// What a pupil who cannot see the graph is told after typing.
import isEqual from "lodash.isequal";
import { sayWindow } from "../../../audio/describe.js";
import { sayPoint, saySolution } from "../../../audio/marked.js";
import { numberOf } from "../../../audio/numberForms.js";
import { sentences } from "../../../audio/sentences.js";
import { exactValueOf } from "../sliders/sliders.js";
import { absenceOf } from "./buildGraph.js";

const sayLine = ({ line, value }, { inequalities }, voice, t) => {
  const solved = inequalities.find(({ name }) => name === line.name);
  if (solved) return saySolution(solved, voice);
  if (!value) return voice.tree(line.formula);
  const asked = voice.tree(line.typed);
  if (value.exact)
    return voice.about(value).amount(asked, numberOf(value.exact));
  return `${asked}: ${t(absenceOf(value) ?? "maths.noExactAnswer")}`;
};

const sayEdited = ({ list, name }, graph, voice, t) => {
  if (list === "points") {
    const point = graph.points.find(({ entry }) => entry.name === name);
    return point?.mark && sayPoint(point.mark, voice);
  }
  const row = graph.rows.find(({ line }) => line.entry.name === name);
  return row?.line.formula && !row.failure && sayLine(row, graph, voice, t);
};

/** `edit` names what was typed in, and has the `letters` and `window` from before. */
export const newsOf = (edit, graph, voice, t) =>
  sentences([
    sayEdited(edit, graph, voice, t),
    ...graph.sliders
      .filter(({ name }) => !edit.letters.includes(name))
      .map((slider) =>
        t("graph.sliderAdded", {
          value: voice
            .about({ prefersDecimal: true })
            .amount(voice.name(slider), numberOf(exactValueOf(slider))),
        }),
      ),
    !isEqual(graph.window, edit.window) &&
      sayWindow("windowNow", graph.window, voice),
  ]);
