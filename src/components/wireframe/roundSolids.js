import { pairs } from "d3-array";
import { edge, fine } from "./parts.js";
import { anglesBetween, polar, spread } from "./vectors.js";

// A round solid is a profile, [along, radius] in rising order, turned about an
// axis. The work is done in [along, u, v], with u and v across the axis.
const AXES = {
  y: {
    toWorld: ([along, u, v]) => [u, along, v],
    toLocal: ([x, y, z]) => [y, x, z],
  },
  z: {
    toWorld: ([along, u, v]) => [u, v, along],
    toLocal: ([x, y, z]) => [z, x, y],
  },
};

const MOST_BELTS = 6;

/** Between two profile points the solid is a frustum. */
const frustaOf = (profile) =>
  pairs(profile, ([from, radius], [to, endRadius]) => ({
    from,
    to,
    radius,
    slope: (endRadius - radius) / (to - from),
  }));

/** Whether a ray gets `depth` deep: in each frustum, the least value of a quadratic. */
const passesThrough = (
  frusta,
  depth,
  [along, u, v],
  [towardsEye, eyeU, eyeV],
) => {
  const eyeAlong = Math.abs(towardsEye) < 1e-9 ? 1e-9 : towardsEye;
  const isInside = (step, radius) =>
    radius > 0 && (u + step * eyeU) ** 2 + (v + step * eyeV) ** 2 < radius ** 2;

  return frusta.some(({ from, to, radius, slope }) => {
    const leave = ((eyeAlong > 0 ? to : from) - along) / eyeAlong;
    if (leave < depth) return false;

    const enter = Math.max(depth, leave - Math.abs((to - from) / eyeAlong));
    const atStart = radius + slope * (along - from) - depth;
    const growth = slope * eyeAlong;
    const bend = eyeU * eyeU + eyeV * eyeV - growth * growth;
    const lowest =
      bend > 0 ? (atStart * growth - u * eyeU - v * eyeV) / bend : enter;
    const deepest = Math.min(leave, Math.max(enter, lowest));
    return (
      isInside(deepest, atStart + deepest * growth) ||
      isInside(leave, atStart + leave * growth)
    );
  });
};

/**
 * The outline runs where the surface's normal is square to the line of sight:
 * at the angle ±acos(c) from the side that faces the eye, wherever |c| ≤ 1.
 */
const contours = (profile, [eyeAlong, eyeU, eyeV]) => {
  const across = Math.hypot(eyeU, eyeV);
  if (across < 1e-9) return [];

  const stations = profile.map(([along, radius], i) => {
    const before = profile[i - 1] ?? profile[i];
    const after = profile[i + 1] ?? profile[i];
    const slope = (after[1] - before[1]) / (after[0] - before[0]);
    return { along, radius, c: (slope * eyeAlong) / across };
  });
  const facing = Math.atan2(eyeV, eyeU);
  const pieceBetween = (from, to, side) => {
    const shares =
      from.c === to.c
        ? [0, Math.abs(from.c) <= 1 ? 1 : 0]
        : [-1, 1].map((c) => (c - from.c) / (to.c - from.c));
    const start = Math.max(0, Math.min(...shares));
    const end = Math.min(1, Math.max(...shares));
    if (!(start < end)) return [];
    const at = (share, key) => from[key] + (to[key] - from[key]) * share;
    const angleAt = (share) =>
      Math.acos(Math.max(-1, Math.min(1, at(share, "c"))));
    const count = Math.ceil(Math.abs(angleAt(end) - angleAt(start)) * 8) || 1;
    return spread(start, end, count).map((share) => [
      at(share, "along"),
      ...polar(at(share, "radius"), facing + side * angleAt(share)),
    ]);
  };
  return [1, -1]
    .flatMap((side) =>
      stations.slice(1).map((to, i) => pieceBetween(stations[i], to, side)),
    )
    .filter((piece) => piece.length > 0);
};

/** The circle round the axis. */
export const ring = (along, radius, axis = "z") =>
  anglesBetween(0, 2 * Math.PI).map((angle) =>
    AXES[axis].toWorld([along, ...polar(radius, angle)]),
  );

export const revolved = (profile, axis = "z") => {
  const { toWorld, toLocal } = AXES[axis];
  const widest = profile.reduce((best, next) =>
    next[1] > best[1] ? next : best,
  );
  const ends = [profile[0], profile.at(-1)];
  const rims = ends.filter(([, radius]) => radius > widest[1] * 1e-6);
  const bulges = profile.filter(
    ([, radius], i) =>
      radius > profile[i - 1]?.[1] && radius >= profile[i + 1]?.[1],
  );
  const frusta = frustaOf(profile);
  const isHidden = (position, eye, depth) =>
    passesThrough(frusta, depth * widest[1], toLocal(position), toLocal(eye));

  return {
    points: [
      ...[widest, ...ends].flatMap((end) => ring(...end, axis)),
      ...profile.flatMap(([along, radius]) =>
        spread(0, 2 * Math.PI, 4).map((angle) =>
          toWorld([along, ...polar(radius, angle)]),
        ),
      ),
    ],
    edges: [
      ...rims.map((rim) => edge(ring(...rim, axis))),
      // They show the roundness, and are the outline when seen along the axis.
      ...bulges.slice(0, MOST_BELTS).map((bulge) => fine(ring(...bulge, axis))),
    ],
    hides: (position, eye) => isHidden(position, eye, 0.001),
    silhouette: (eye) =>
      contours(profile, toLocal(eye))
        .map((piece) => piece.map(toWorld))
        // Deeper, since a chord of the outline dips below the true surface.
        .filter((piece) => !isHidden(piece[piece.length >> 1], eye, 0.015)),
  };
};

export const frustum = (bottomRadius, topRadius, height) =>
  revolved([
    [0, bottomRadius],
    [height, topRadius],
  ]);

/** The part of a ball round the origin that lies above the latitude `from`. */
export const ball = (radius, from = -Math.PI / 2) =>
  revolved(
    spread(from, Math.PI / 2, 72).map((latitude) =>
      polar(radius, latitude).reverse(),
    ),
  );
