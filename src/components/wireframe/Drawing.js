import { group } from "d3-array";
import { useId } from "react";
import Svg, {
  Circle,
  Defs,
  G,
  Path,
  Pattern,
  Rect,
  Text,
} from "react-native-svg";
import { RADIUS, useColours } from "../../theme.js";
import { segmentPath } from "../plot/paths.js";
import { FONT_FAMILY } from "../plot/Plot.style.js";

/** In drawing order. Hidden edges are dashed and construction lines dotted. */
const STROKES = {
  grid: { colour: "border", width: 0.5 },
  hiddenFine: { colour: "muted", width: 1, dash: [5, 5] },
  hidden: { colour: "muted", width: 1.25, dash: [5, 5] },
  guide: { colour: "text", width: 1.75, dash: [0.1, 4] },
  mark: { colour: "text", width: 1 },
  fine: { colour: "text", width: 1 },
  hiddenAccent: { colour: "brand", width: 2, dash: [5, 5] },
  edge: { colour: "text", width: 2 },
  accent: { colour: "brand", width: 3 },
  lit: { colour: "brand", width: 6 },
};

const TONES = { top: "page", front: "tint", side: "grid" };

const linePath = (points) =>
  `M${points.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join("L")}`;

const polygonPath = (points) => `${linePath(points)}Z`;

/** Paints what `layOut` returned. */
export const Drawing = ({ picture, width, fontSize }) => {
  const colours = useColours();
  const hatchId = `hatch${useId().replace(/\W/g, "")}`;
  const linesByKind = group(picture.lines, ({ kind }) => kind);
  return (
    <Svg width={width} height={picture.height}>
      <Defs>
        <Pattern
          id={hatchId}
          width={8}
          height={8}
          patternUnits="userSpaceOnUse"
        >
          <Rect width={8} height={8} fill={colours.tint} />
          <Path d="M0 8L8 0M-2 2L2 -2M6 10L10 6" stroke={colours.brand} />
        </Pattern>
      </Defs>
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path
          d={picture.shades.map(polygonPath).join("")}
          fill={colours.tint}
        />
        {picture.regions.map(({ polygons, isHatched }, index) => (
          <Path
            key={index}
            testID="highlight"
            d={polygons.map(polygonPath).join("")}
            fillRule="evenodd"
            fill={isHatched ? `url(#${hatchId})` : colours.brand}
            fillOpacity={isHatched ? 1 : 0.3}
          />
        ))}
        {Object.entries(STROKES)
          .filter(([kind]) => linesByKind.has(kind))
          .map(([kind, { colour, width: strokeWidth, dash }]) => (
            <Path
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
        {picture.panels.map(({ points, tone }, index) => (
          <Path
            key={index}
            d={polygonPath(points)}
            fill={colours[TONES[tone]]}
            stroke={colours.text}
            strokeWidth={1.5}
          />
        ))}
      </G>
      {picture.dots.map(({ position: [x, y], isLarge }, index) => (
        <Circle
          key={index}
          cx={x}
          cy={y}
          r={isLarge ? 4 : 2.5}
          fill={colours.text}
        />
      ))}
      <G fontFamily={FONT_FAMILY} fontSize={fontSize} textAnchor="middle">
        {picture.labels.map((label, index) => (
          <Label
            key={index}
            {...label}
            isBacked={label.hasLeader || picture.regions.length > 0}
            fontSize={fontSize}
            colours={colours}
          />
        ))}
      </G>
    </Svg>
  );
};

const Label = ({
  text,
  x,
  y,
  width,
  height,
  anchor,
  isLit,
  hasLeader,
  isBacked,
  fontSize,
  colours,
}) => (
  <>
    {hasLeader && (
      <Path d={segmentPath(...anchor, x, y)} stroke={colours.border} />
    )}
    <Rect
      x={x - width / 2}
      y={y - height / 2}
      width={width}
      height={height}
      rx={RADIUS}
      fill={isLit ? colours.brand : colours.page}
      fillOpacity={isLit || isBacked ? 1 : 0}
    />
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
