import { clamp } from "../../clamp.js";

export const round = (pixels) => Math.round(pixels * 10) / 10;

// Rounding is much quicker than toFixed, above all on Hermes.
export const place = (px, py) => `${round(px)} ${round(py)}`;

export const segmentPath = (x1, y1, x2, y2) =>
  `M${place(x1, y1)}L${place(x2, y2)}`;

export const boxPath = ({ left, top, right, bottom }) =>
  `M${place(left, top)}H${round(right)}V${round(bottom)}H${round(left)}Z`;

/** The path of traced lines, cut off at the top and bottom of the frame. */
export const linesPath = (lines, { top, bottom }) => {
  const inFrame = (py) => clamp(py, top, bottom);
  const cut = (point, other) => {
    const py = inFrame(point.py);
    if (py === point.py) return place(point.px, py);
    const share = (py - other.py) / (point.py - other.py);
    return place(other.px + (point.px - other.px) * share, py);
  };
  let path = "";
  for (const line of lines) {
    let isPenDown = false;
    for (let i = 1; i < line.length; i++) {
      const a = line[i - 1];
      const b = line[i];
      const isEndInside = inFrame(b.py) === b.py;
      if (!isEndInside && inFrame(a.py) === inFrame(b.py)) {
        isPenDown = false;
        continue;
      }
      if (!isPenDown) path += `M${cut(a, b)}`;
      path += `L${cut(b, a)}`;
      isPenDown = isEndInside;
    }
  }
  return path;
};

/** Discs of `radius` around `{ px, py }`, as one path: a frame affords no element for each. */
export const discsPath = (centres, radius) => {
  const half = `a${radius} ${radius} 0 1 0`;
  const disc = `${half} ${2 * radius} 0${half} ${-2 * radius} 0`;
  return centres
    .map(({ px, py }) => `M${place(px - radius, py)}${disc}`)
    .join("");
};
