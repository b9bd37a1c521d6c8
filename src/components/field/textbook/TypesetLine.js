import { View } from "react-native";
import { useColours } from "../../../theme.js";
import { G, Glyph, Rect, Svg } from "../../maths/elements";
import { styles } from "../MathField.style.js";
import { drawMark } from "./drawMark.js";
import { caretOf, frameOfPlace, framesOf } from "./geometry.js";
import { isBracketed } from "./places.js";

// The input's border stays in sight around the drawing.
const INSET = 2;
const CARET = { width: 2, height: 1.1 };
const ELLIPSIS = { width: 20, height: 10, size: 18 };

const drawCaret = ({ x, y, size }, colour) => (
  <Rect
    x={x - CARET.width / 2}
    y={y - (size * CARET.height) / 2}
    width={CARET.width}
    height={size * CARET.height}
    fill={colour}
  />
);

/** A strip with "…" along each side where the drawing goes on out of sight. */
const drawCutEdges = ({ left, top, width, height }, drawing, colours) => {
  const upright = { y: 0, width: ELLIPSIS.width, height };
  const level = { x: 0, width, height: ELLIPSIS.height };
  return [
    left < 0 && { ...upright, x: 0 },
    left + drawing.width > width && { ...upright, x: width - upright.width },
    top < 0 && { ...level, y: 0 },
    top + drawing.height > height && { ...level, y: height - level.height },
  ].map(
    (strip, side) =>
      strip && (
        <G key={side}>
          <Rect {...strip} fill={colours.page} />
          <Glyph
            x={strip.x + strip.width / 2}
            y={strip.y + strip.height / 2 + 1}
            fontSize={ELLIPSIS.size}
            textAnchor="middle"
            fill={colours.muted}
          >
            …
          </Glyph>
        </G>
      ),
  );
};

/**
 * Covers the text of the input with its drawing, from useTypesetLine. The place
 * that keeps whatever is typed is tinted, and `fault` is a range to mark.
 */
export const TypesetLine = ({ shown, line, fault }) => {
  const colours = useColours();
  const { drawing, origin, stop } = shown;
  const [width, height] = [shown.width - 2 * INSET, shown.height - 2 * INSET];
  const [left, top] = [origin.x - INSET, origin.y - INSET];
  const isSelection = Boolean(stop) && line.start < line.end;
  const isHeld = stop?.place.name && isBracketed(stop.place) && !isSelection;
  const isInSight = ({ x, width: own }) =>
    left + x + own > 0 && left + x < width;

  return (
    <View
      aria-hidden
      style={[
        styles.typeset,
        { margin: INSET, height, backgroundColor: colours.page },
      ]}
    >
      <Svg width={width} height={height}>
        <G transform={`translate(${left} ${top})`}>
          {isHeld && (
            <Rect
              {...frameOfPlace(drawing, stop.place)}
              rx={2}
              fill={colours.brand}
              opacity={0.16}
            />
          )}
          {isSelection &&
            framesOf(drawing, line).map((frame, i) => (
              <Rect key={i} {...frame} fill={colours.brand} opacity={0.3} />
            ))}
          {fault &&
            framesOf(drawing, fault).map((frame, i) => (
              <G key={i} fill={colours.error}>
                <Rect {...frame} opacity={0.16} />
                <Rect {...frame} y={frame.y + frame.height} height={2} />
              </G>
            ))}
          {drawing.marks.map(
            (mark, i) => isInSight(mark) && drawMark(mark, colours, i),
          )}
          {stop &&
            !isSelection &&
            drawCaret(caretOf(drawing, stop), colours.brand)}
        </G>
        {drawCutEdges({ left, top, width, height }, drawing, colours)}
      </Svg>
    </View>
  );
};
