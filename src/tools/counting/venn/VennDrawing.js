import Svg, { Circle, G, Rect, Text } from "react-native-svg";
import { Spoken } from "../../../components/controls/index.js";
import { FONT_FAMILY } from "../../../components/plot/Plot.style.js";
import { textWidth } from "../../../components/plot/ticks.js";
import { useLanguage } from "../../../language/useLanguage.js";
import { DASHES, RADIUS, useColours } from "../../../theme.js";
import { describeCounts } from "./names.js";
import { countOfRegion, REGIONS } from "./regions.js";
import { styles } from "./Venn.style.js";

const WIDTH = 320;
const FONT_SIZE = 20;
const LINES = [DASHES.solid, DASHES.dashed, DASHES.dotted];

// A set is [centre x, centre y, name x, name y]; a count is [x, y, room].
const SHAPES = {
  2: {
    height: 210,
    radius: 78,
    sets: { A: [118, 100, 44, 38], B: [202, 100, 276, 38] },
    counts: {
      A: [82, 100, 70],
      B: [238, 100, 70],
      AB: [160, 100, 62],
      "": [276, 191, 70],
    },
  },
  3: {
    height: 290,
    radius: 84,
    sets: {
      A: [118, 104, 34, 40],
      B: [202, 104, 286, 40],
      C: [160, 177, 80, 254],
    },
    counts: {
      A: [78, 88, 70],
      B: [242, 88, 70],
      C: [160, 222, 70],
      AB: [160, 72, 54],
      AC: [108, 162, 46],
      BC: [212, 162, 46],
      ABC: [160, 127, 60],
      "": [274, 268, 70],
    },
  },
};

/** A region whose count is not `known` stays empty. */
export const VennDrawing = ({ sets, known = {} }) => {
  const { t } = useLanguage();
  const colours = useColours();
  const { height, radius, counts, ...shape } = SHAPES[sets];
  const nameOf = (region) => countOfRegion(region, sets);
  const filled = REGIONS[sets].filter((region) => nameOf(region) in known);
  const description =
    `${t("counting.vennDrawing", { sets })} ${describeCounts(filled.map(nameOf), known, t)}`.trim();

  return (
    <Spoken
      role="img"
      label={description}
      style={[styles.drawing, { aspectRatio: WIDTH / height }]}
    >
      <Svg
        aria-hidden
        width="100%"
        height="100%"
        viewBox={`0 0 ${WIDTH} ${height}`}
      >
        <Rect
          x={0.5}
          y={0.5}
          width={WIDTH - 1}
          height={height - 1}
          rx={RADIUS}
          fill="none"
          stroke={colours.border}
        />
        <G fontFamily={FONT_FAMILY} fontWeight="bold" textAnchor="middle">
          {Object.entries(shape.sets).map(([name, [cx, cy, x, y]], index) => (
            <G key={name} fill={colours.curves[index]}>
              <Circle
                cx={cx}
                cy={cy}
                r={radius}
                fillOpacity={0.08}
                stroke={colours.curves[index]}
                strokeWidth={2}
                strokeDasharray={LINES[index]}
              />
              <Text x={x} y={y} fontSize={FONT_SIZE}>
                {name}
              </Text>
            </G>
          ))}
          {filled.map((name) => {
            const [x, y, room] = counts[name];
            const size = Math.min(
              FONT_SIZE,
              room / textWidth(`${known[nameOf(name)]}`, 1.1),
            );
            return (
              <Text
                key={name}
                x={x}
                y={y + size * 0.35}
                fontSize={size}
                fill={colours.text}
              >
                {known[nameOf(name)]}
              </Text>
            );
          })}
        </G>
      </Svg>
    </Spoken>
  );
};
