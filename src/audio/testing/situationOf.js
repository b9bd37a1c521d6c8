import {
  compile,
  Expr,
  findFeatures,
  parse,
  resolve,
} from "../../engine/index.js";
import { translator } from "../../language/i18n.js";
import { respond } from "../commands.js";
import { resolutionOf } from "../numberForms.js";
import { surveyOf } from "../survey.js";
import { createVoice } from "../voice.js";

export const WINDOW = { xMin: -10, xMax: 10, yMin: -10, yMax: 10 };

/** The curves of `{ f: "x^2", "f'": "" }` and their features, as the Graph tool finds them. */
export const graphOf = (formulas, { window = WINDOW, sliders } = {}) => {
  const scope = { ...sliders };
  const curves = Object.entries(formulas).map(([key, body]) => {
    const [name, order] = [key[0], key.length - 1];
    if (!order) scope[name] = { parameter: "x", body };
    const expr = resolve(`${key}(x)`, { scope }).exact;
    const right = parse(body, { scope }).exact;
    const left = { type: "apply", name, order, args: [Expr.variable("x")] };
    const formula = right && Expr.node("equation", left, right);
    return {
      key,
      line: name,
      name,
      order,
      formula,
      expr,
      valueAt: compile(expr),
      prefersDecimal: body.includes("."),
    };
  });
  const inputs = curves.map(({ expr }) => expr);
  const analysis = findFeatures(inputs, { from: window.xMin, to: window.xMax });
  return { curves, analysis, window };
};

export const situationOf = (formulas, { index = 0, ...options } = {}) => {
  const graph = graphOf(formulas, options);
  const curve = graph.curves[index];
  return { ...graph, curve, survey: surveyOf({ ...graph, curve }), seconds: 5 };
};

export const voiceFor = ({ window, survey, curve }, language, manner) =>
  createVoice({
    t: translator(language),
    language,
    axes: { x: "x", y: "y" },
    prefersDecimal: curve?.prefersDecimal,
    resolution: resolutionOf(window, survey?.points),
    ...manner,
  });

export const said = (command, situation, language = "en", argument) => {
  const { report, isSweep } = respond(command, situation, argument);
  return report(voiceFor(situation, language, { isBrief: isSweep }));
};
