import { extent, max, min } from "d3-array";
import { polygonContains, polygonHull } from "d3-polygon";
import { placeLabels } from "./placeLabels.js";
import { between, centreOf, dot } from "./vectors.js";
import { cameraFor } from "./view.js";

const STROKES = ["grid", "guide", "mark", "fine", "edge", "accent", "trace"];
const HIDDEN_STROKES = {
  edge: "hidden",
  fine: "hiddenFine",
  accent: "hiddenAccent",
};
const INK_SPACING = 4;
const EDGE_ON = 1e-9;

const middleOfBox = (points) =>
  points[0].map((_, axis) => {
    const [low, high] = extent(points, (point) => point[axis]);
    return (low + high) / 2;
  });

/** A flat figure fills the width, and takes no more height than it needs. */
const fitFlat = (points, frame, margin) => {
  const [left, right] = extent(points, ([x]) => x);
  const [bottom, top] = extent(points, ([, y]) => y);
  const scale = Math.min(
    (frame.width - 2 * margin) / (right - left),
    (frame.height - 2 * margin) / (top - bottom),
  );
  return {
    height: Math.ceil((top - bottom) * scale + 2 * margin - 1e-6),
    toScreen: ([x, y]) => [
      frame.width / 2 + (x - (left + right) / 2) * scale,
      margin + (top - y) * scale,
    ],
  };
};

/** A solid is scaled by the room that it needs for a whole turn, so turning keeps its size. */
const fitSolid = (points, { width, height }, margin, { right, up }) => {
  const [centreX, centreY] = middleOfBox(points);
  const lean = Math.hypot(up[0], up[1]);
  const reachOf = ([x, y]) => Math.hypot(x - centreX, y - centreY);
  const top = max(points, (point) => point[2] * up[2] + reachOf(point) * lean);
  const bottom = min(
    points,
    (point) => point[2] * up[2] - reachOf(point) * lean,
  );
  const scale = Math.min(
    (width - 2 * margin) / (2 * max(points, reachOf)),
    (height - 1.5 * margin) / (top - bottom),
  );
  const along = (axis, [x, y, z]) =>
    axis[0] * (x - centreX) + axis[1] * (y - centreY) + axis[2] * z;
  return {
    height,
    toScreen: (point) => [
      width / 2 + scale * along(right, point),
      height / 2 - scale * (along(up, point) - (top + bottom) / 2),
    ],
  };
};

/** Cuts a line where it passes behind the solid. */
const splitByVisibility = ({ kind, points, isNeverHidden }, hides) => {
  if (isNeverHidden || !HIDDEN_STROKES[kind]) return [{ kind, points }];
  const runs = [];
  points.slice(1).forEach((end, i) => {
    const pieceKind = hides(between(points[i], end))
      ? HIDDEN_STROKES[kind]
      : kind;
    if (runs.at(-1)?.kind === pieceKind) runs.at(-1).points.push(end);
    else runs.push({ kind: pieceKind, points: [points[i], end] });
  });
  return runs;
};

const inkAlong = (lines) => {
  const ink = [];
  let owed = 0;
  for (const { kind, points } of lines) {
    if (kind === "grid") continue;
    for (let i = 1; i < points.length; i++) {
      const [[x, y], [nextX, nextY]] = [points[i - 1], points[i]];
      const length = Math.hypot(nextX - x, nextY - y);
      for (; owed < length; owed += INK_SPACING)
        ink.push([
          x + ((nextX - x) * owed) / length,
          y + ((nextY - y) * owed) / length,
        ]);
      owed -= length;
    }
  }
  return ink;
};

/**
 * Projects a model, `{ body, parts }`, into a frame. Without a body it is a
 * flat figure. Everything returned is in the frame's own coordinates.
 */
export const layOut = ({
  model,
  view,
  highlight,
  frame,
  fontSize,
  margin = fontSize * 1.9,
}) => {
  const { body } = model;
  const parts = [...(body?.edges ?? []), ...model.parts];
  const camera = body && cameraFor(view);
  const corners = [
    ...(body?.points ?? []),
    ...model.parts.flatMap((part) => part.points),
  ];
  const { height, toScreen } = (body ? fitSolid : fitFlat)(
    corners,
    frame,
    margin,
    camera,
  );

  const project = (shape) => ({ ...shape, points: shape.points.map(toScreen) });
  const hides = (point) => body?.hides(point, camera.eye) ?? false;
  const isLit = (part) => highlight !== undefined && part.id === highlight;
  const ofKind = (...kinds) => parts.filter(({ kind }) => kinds.includes(kind));

  const silhouette = (body?.silhouette?.(camera.eye) ?? []).map((points) =>
    project({ kind: "edge", points }),
  );
  const lines = [
    ...ofKind(...STROKES)
      .filter(({ kind }) => kind !== "trace")
      .flatMap((part) => splitByVisibility(part, hides))
      .map(project),
    ...silhouette,
  ];
  const panels = (body?.panels?.(camera.eye) ?? []).map(project);

  const regionOf = ({ kind, points, except = [] }) => ({
    isHatched: kind !== "volume",
    polygons: [
      kind === "area"
        ? points.map(toScreen)
        : polygonHull([
            ...points.map(toScreen),
            ...silhouette.flatMap((piece) => piece.points),
          ]),
      ...except
        .filter((face) => !hides(centreOf(face)))
        .map((face) => face.map(toScreen)),
    ],
  });

  const labelled = parts.filter(
    ({ label, facing }) =>
      label && (!facing || dot(facing, camera.eye) > -EDGE_ON),
  );
  const labels = [
    ...labelled.filter((part) => !part.isLabelOnDemand),
    // Last, so that highlighting moves no other label.
    ...labelled.filter((part) => part.isLabelOnDemand && isLit(part)),
  ]
    .map((part) => ({
      text: part.label,
      anchor: toScreen(part.anchor),
      isCentred: part.isLabelCentred,
      isLit: isLit(part),
    }))
    .filter(
      ({ anchor }) =>
        !panels.some(({ points }) => polygonContains(points, anchor)),
    );

  return {
    height,
    shades: ofKind("shade").map((part) => project(part).points),
    regions: ofKind("area", "surface", "volume").filter(isLit).map(regionOf),
    lines: [
      ...lines,
      ...ofKind(...STROKES)
        .filter(isLit)
        .map(({ points }) => project({ kind: "lit", points })),
    ],
    panels,
    dots: ofKind("point").map(({ anchor, label }) => ({
      position: toScreen(anchor),
      isLarge: Boolean(label),
    })),
    labels: placeLabels(labels, {
      frame: { width: frame.width, height },
      fontSize,
      ink: labels.length > 0 ? inkAlong(lines) : [],
    }),
  };
};
