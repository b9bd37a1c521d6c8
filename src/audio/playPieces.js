// A graph in pieces is played as one curve, and spoken piece by piece.
import { planSweep } from "./planSweep.js";
import { isNear, mergeByX } from "./points.js";
import { sentences } from "./sentences.js";
import { summaryOf } from "./summary.js";

const isEndpoint = ({ type }) => type === "endpoint";

/** Two pieces that meet leave a jump, or no break at all. */
const joined = (point) => {
  const [left, right] = ["left", "right"].map(
    (side) => point.features.find((it) => isEndpoint(it) && it[side])?.[side],
  );
  if (!left || !right) return point;
  const isWhole =
    isNear(left, right) && point.features.some(({ isDefined }) => isDefined);
  const rest = point.features.filter((it) => !isEndpoint(it));
  return {
    ...point,
    features: [{ type: isWhole ? "joint" : "jump", left, right }, ...rest],
  };
};

/** `parts` holds the situation as seen from each piece. */
export const planPieces = (parts, from) => {
  const valueAt = (x) =>
    parts.map(({ curve }) => curve.valueAt(x)).find((y) => !Number.isNaN(y)) ??
    NaN;
  const features = parts.flatMap(({ survey }) =>
    survey.points.flatMap((point) => point.features),
  );
  const points = mergeByX(features).map(joined);
  return planSweep({ ...parts[0], curve: { valueAt }, points, from });
};

export const sayPieces = (parts, voice) =>
  sentences(
    parts.map((part) =>
      summaryOf(
        part === parts.at(-1) ? part : { ...part, leftOut: [] },
        voice.about(part.curve),
      ),
    ),
  );
