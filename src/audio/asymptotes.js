import { isSameNumber } from "../engine/index.js";

const isSameLine = (a, b) =>
  ["slope", "intercept"].every((part) => isSameNumber(a[part], b[part]));

/** The lines that the curve's ends approach, each with its `side`: left, right or both. */
export const asymptotesOf = ({ ends = {} }) => {
  const lines = ["left", "right"]
    .map((side) => ({ ...ends[side], side }))
    .filter(({ slope, isOwnLine }) => slope && !isOwnLine);
  return lines.length === 2 && isSameLine(...lines)
    ? [{ ...lines[0], side: "both" }]
    : lines;
};

/** "Horizontal asymptote y equals 2, on both sides". */
export const sayAsymptotes = ({ outlook = {} }, voice) =>
  asymptotesOf(outlook).map((line) =>
    voice.t(`asymptotes.${line.slope.value ? "oblique" : "horizontal"}`, {
      line: voice.line(line),
      side: voice.t(`asymptotes.${line.side}`),
    }),
  );
