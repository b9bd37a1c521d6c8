import { group } from "d3-array";
import { memo, useId } from "react";
import Svg, { Defs, G, Path, Pattern, Rect, Text } from "react-native-svg";
import { RADIUS, useColours } from "../../theme.js";
import { place } from "../plot/paths.js";
import { FONT_FAMILY } from "../plot/Plot.style.js";

/** In drawing order. Hidden edges are dashed and construction lines dotted. */
const STROKES = {
  grid: { colour: "border", width: 0.5 },
  leader: { colour: "border", width: 1 },
  hiddenFine: { colour: "muted", width: 1, dash: [5, 5] },
  hidden: { colour: "muted", width: 1.25, dash: [5, 5] },
  guide: { colour: "text", width: 1.75, dash: [0.1, 4] },
  mark: { colour: "text", width: 1 },
  fine: { colour: "text", width: 1 },
  hiddenAccent: { colour: "brand", width: 2, dash: [5, 5] },
  edge: { colour: "text", width: 2 },
  accent: { colour: "brand", width: 3 },
  lit: { colour: "brand", width: 6 },
  dot: { colour: "text", width: 5 },
  largeDot: { colour: "text", width: 8 },
};

const TONES = { top: "page", front: "tint", side: "grid" };

const linePath = (points) =>
  `M${points.map((point) => place(point[0], point[1])).join("L")}`;

const polygonPath = (points) => `${linePath(points)}Z`;

// Its props are plain values, so a path that stays as it is costs nothing.
const SteadyPath = memo(Path);

/** A dot is a very short line with round ends, so that all dots share one path. */
const strokesOf = ({ lines, dots, labels }) => [
  ...lines,
  ...dots.map(({ position: [x, y], isLarge }) => ({
    kind: isLarge ? "largeDot" : "dot",
    points: [
      [x, y],
      [x + 0.2, y],
    ],
  })),
  ...labels
    .filter(({ hasLeader }) => hasLeader)
    .map(({ anchor, x, y }) => ({ kind: "leader", points: [anchor, [x, y]] })),
];

/** Paints what `layOut` returned. */
export const Drawing = ({ picture, width, fontSize }) => {
  const colours = useColours();
  const { height, shades, regions, panels, labels } = picture;
  const linesByKind = group(strokesOf(picture), ({ kind }) => kind);
  return (
    <Svg width={width} height={height}>
      <G
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
        fontFamily={FONT_FAMILY}
        fontSize={fontSize}
        textAnchor="middle"
      >
        {shades.length > 0 && (
          <SteadyPath
            d={shades.map(polygonPath).join("")}
            fill={colours.tint}
          />
        )}
        {regions.map((region, index) => (
          <Region key={index} {...region} />
        ))}
        {Object.entries(STROKES)
          .filter(([kind]) => linesByKind.has(kind))
          .map(([kind, { colour, width: strokeWidth, dash }]) => (
            <SteadyPath
              key={kind}
              testID={kind === "lit" ? "highlight" : undefined}
              d={linesByKind
                .get(kind)
                .map(({ points }) => linePath(points))
                .join("")}
              stroke={colours[colour]}
              strokeWidth={strokeWidth}
              strokeDasharray={dash}
            />
          ))}
        {panels.map(({ id, points, tone }) => (
          <SteadyPath
            key={id}
            d={polygonPath(points)}
            fill={colours[TONES[tone]]}
            stroke={colours.text}
            strokeWidth={1.5}
          />
        ))}
        {labels.map(({ anchor, cost, hasLeader, ...label }, index) => (
          <Label
            key={index}
            {...label}
            isBacked={hasLeader || regions.length > 0}
            fontSize={fontSize}
          />
        ))}
      </G>
    </Svg>
  );
};

const Region = ({ polygons, isHatched }) => {
  const { brand, tint } = useColours();
  const hatchId = `hatch${useId().replace(/\W/g, "")}`;
  return (
    <>
      {isHatched && (
        <Defs>
          <Pattern
            id={hatchId}
            width={8}
            height={8}
            patternUnits="userSpaceOnUse"
          >
            <Rect width={8} height={8} fill={tint} />
            <Path d="M0 8L8 0M-2 2L2 -2M6 10L10 6" stroke={brand} />
          </Pattern>
        </Defs>
      )}
      <Path
        testID="highlight"
        d={polygons.map(polygonPath).join("")}
        fillRule="evenodd"
        fill={isHatched ? `url(#${hatchId})` : brand}
        fillOpacity={isHatched ? 1 : 0.3}
      />
    </>
  );
};

const Label = memo(function Label({
  text,
  x,
  y,
  width,
  height,
  isLit,
  isBacked,
  fontSize,
}) {
  const colours = useColours();
  return (
    <>
      {(isLit || isBacked) && (
        <Rect
          x={x - width / 2}
          y={y - height / 2}
          width={width}
          height={height}
          rx={RADIUS}
          fill={isLit ? colours.brand : colours.page}
        />
      )}
      <Text
        x={x}
        y={y + fontSize * 0.34}
        fontStyle={text.length === 1 ? "italic" : "normal"}
        fontWeight={isLit ? "bold" : "normal"}
        fill={isLit ? colours.onBrand : colours.text}
      >
        {text}
      </Text>
    </>
  );
});
