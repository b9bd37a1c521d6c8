import { polar, spread } from "./vectors.js";

const DIRECTIONS = spread(0, 2 * Math.PI, 16)
  .slice(1)
  .map((angle) => polar(1, angle));
const NEAR_GAPS = [5, 11];
const FAR_GAPS = [20, 34, 50, 70, 95, 125];
const CLEARANCE = 5;

// No glyph of the system's sans-serif is much wider than this, on average.
const boxFor = (text, fontSize) => ({
  width: fontSize * (0.4 + 0.6 * text.length),
  height: fontSize * 1.2,
});

const overlap = (a, b) =>
  Math.abs(a.x - b.x) < (a.width + b.width) / 2 &&
  Math.abs(a.y - b.y) < (a.height + b.height) / 2;

const isInFrame = ({ x, y, width, height }, frame) =>
  Math.min(x, frame.width - x) > width / 2 + 3 &&
  Math.min(y, frame.height - y) > height / 2 + 3;

/** Lines under a label cost much, and lines close by a little. */
const inkCost = ({ x, y, width, height }, ink) => {
  let cost = 0;
  for (const spot of ink) {
    const room = Math.max(
      Math.abs(spot[0] - x) - width / 2,
      Math.abs(spot[1] - y) - height / 2,
    );
    if (room < 0) cost += 6;
    else if (room < CLEARANCE) cost += 0.4;
  }
  return cost;
};

const place = (label, { frame, fontSize, ink }, placed) => {
  const box = boxFor(label.text, fontSize);
  const [anchorX, anchorY] = label.anchor;
  const outward = Math.atan2(
    anchorY - frame.height / 2,
    anchorX - frame.width / 2,
  );
  const [outX, outY] = polar(1, outward);

  const ringAt = (gap) =>
    DIRECTIONS.map(([dx, dy]) => ({
      ...box,
      x: anchorX + dx * (gap + box.width / 2),
      y: anchorY + dy * (gap + box.height / 2),
      cost: gap - 2 * (dx * outX + dy * outY),
    }));
  const cheapest = (spots, reach) => {
    const inkNearby = ink.filter(
      (spot) =>
        Math.abs(spot[0] - anchorX) < reach + box.width + CLEARANCE &&
        Math.abs(spot[1] - anchorY) < reach + box.height + CLEARANCE,
    );
    let best;
    for (const spot of spots) {
      if (
        !isInFrame(spot, frame) ||
        placed.some((other) => overlap(spot, other))
      )
        continue;
      const cost = spot.cost + inkCost(spot, inkNearby);
      if (!best || cost < best.cost) best = { ...spot, cost };
    }
    return best;
  };

  const onAnchor = label.isCentred
    ? [{ ...box, x: anchorX, y: anchorY, cost: -6 }]
    : [];
  const near = cheapest(
    [...onAnchor, ...NEAR_GAPS.flatMap(ringAt)],
    NEAR_GAPS.at(-1),
  );
  if (near) return { ...label, ...near };

  const far = cheapest(FAR_GAPS.flatMap(ringAt), FAR_GAPS.at(-1));
  return far && { ...label, ...far, hasLeader: true };
};

/**
 * Gives each label in turn the best free box inside the frame: close to its
 * anchor, on the outside of the figure and clear of the `ink`, points along
 * the lines. One that had to move far gets a leader line.
 */
export const placeLabels = (labels, setting) => {
  const placed = [];
  for (const label of labels) {
    const found = place(label, setting, placed);
    if (found) placed.push(found);
  }
  return placed;
};
