// Signs that grow with what they hold, or that a phone's fonts may lack. Each is
// `{ path, width, height }`, a line to stroke from its top left corner.
import { ruleWidth } from "./boxes.js";

// Where the tips and the middle of a fence lie, as shares of its width.
const FENCES = { "(": [0.85, -0.35], ")": [0.15, 1.35], "|": [0.5, 0.5] };

export const fenceSign = (sign, size, height) => {
  const width = size * 0.4;
  const [tip, bulge] = FENCES[sign].map((share) => share * width);
  const path = `M${tip} 1Q${bulge} ${height / 2} ${tip} ${height - 1}`;
  return { path, width, height };
};

/** Its roof runs on for `roof` past its width. An index rests on its `hook`. */
export const radicalSign = (size, height, roof = 0) => {
  const rule = ruleWidth(size);
  const width = size * 0.6;
  const foot = height - size * 0.18;
  const hook = Math.min(height - size * 0.62, height / 2);
  const path = `M0 ${hook + size * 0.08}L${width * 0.24} ${hook}L${width * 0.52} ${foot}L${width - rule / 2} ${rule / 2}H${width + roof}`;
  return { path, width, height, hook };
};

export const sumSign = (size) => {
  const [width, height] = [size, size * 1.25];
  const [edge, serif] = [size * 0.06, size * 0.2];
  const [right, bottom] = [width - edge, height - edge];
  const path = `M${right} ${serif}V${edge}H${edge}L${width * 0.55} ${height / 2}L${edge} ${bottom}H${right}V${height - serif}`;
  return { path, width, height };
};

export const integralSign = (size) => {
  const [width, height] = [size * 0.7, size * 2];
  const at = (x, y) => `${x * width} ${y * height}`;
  const path = `M${at(0.95, 0.07)}C${at(0.6, -0.08)} ${at(0.55, 0.2)} ${at(0.5, 0.5)}S${at(0.4, 1.08)} ${at(0.05, 0.93)}`;
  return { path, width, height };
};
