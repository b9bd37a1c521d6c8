// Plain functions, not components: a box has no state, and a roll has thousands.
import { LINE_HEIGHT, ruleWidth } from "./boxes.js";
import { Path, Svg, Text, View } from "./elements";
import { styles } from "./Maths.style.js";

// Phones leave a space at the end of a text out of its width.
const keepLastSpace = (value, isLast) =>
  isLast ? value.replace(/ $/, "\u00a0") : value;

const drawText = ({ spans, size }, pen, key, place) => (
  <Text
    key={key}
    allowFontScaling={false}
    style={[
      styles.text,
      pen.isBold && styles.bold,
      { color: pen.colour, fontSize: size, lineHeight: size * LINE_HEIGHT },
      place,
    ]}
  >
    {spans.map(({ value, isItalic }, i) =>
      isItalic ? (
        <Text key={i} allowFontScaling={false} style={styles.italic}>
          {value}
        </Text>
      ) : (
        keepLastSpace(value, i === spans.length - 1)
      ),
    )}
  </Text>
);

/** Margins that put the axis of `box` halfway, where a centred row has it, but for `skew`. */
export const centredOnAxis = ({ above, below }, skew) => {
  const excess = above - below - skew;
  if (excess === 0) return undefined;
  return excess > 0 ? { marginBottom: excess } : { marginTop: -excess };
};

const drawRow = (box, pen, key, place) => (
  <View key={key} style={[styles.row, place]}>
    {box.items.map((item, i) =>
      drawBox(item, pen, i, { marginTop: box.above - item.above }),
    )}
  </View>
);

const drawPair = ({ first, second, above }, pen, key, place) => (
  <View key={key} style={[styles.row, styles.unwrapped, place]}>
    {drawText(first, pen, "first", [
      styles.rigid,
      { marginTop: above - first.above },
    ])}
    {drawBox(second, pen, "second", { marginTop: above - second.above })}
  </View>
);

const drawFraction = ({ top, bottom, size, overhang }, pen, key, place) => {
  const part = { paddingInline: overhang };
  const bar = { borderTopWidth: ruleWidth(size), borderColor: pen.colour };
  return (
    <View
      key={key}
      style={[styles.fraction, { marginInline: size * 0.16 }, place]}
    >
      {drawBox(top, pen, "top", { marginInline: overhang })}
      {bottom.kind === "text" ? (
        // A text can carry the bar itself, which saves a view in most fractions.
        drawText(bottom, pen, "bottom", [styles.bar, bar, part])
      ) : (
        <View style={[styles.bar, bar, part]}>{drawBox(bottom, pen)}</View>
      )}
    </View>
  );
};

const drawStroke = ({ path, width, height, size }, pen, key, place) => (
  <Svg key={key} width={width} height={height} style={[styles.rigid, place]}>
    <Path
      d={path}
      fill="none"
      stroke={pen.colour}
      strokeWidth={ruleWidth(size) * (pen.isBold ? 1.3 : 1)}
      strokeLinejoin="round"
    />
  </Svg>
);

const drawFence = ({ sign, size, above, below }, pen, key, place) => {
  const [width, height] = [size * 0.4, above + below];
  const [tip, bulge] = {
    "(": [0.85, -0.35],
    ")": [0.15, 1.35],
    "|": [0.5, 0.5],
  }[sign].map((share) => share * width);
  const path = `M${tip} 2Q${bulge} ${height / 2} ${tip} ${height - 2}`;
  return drawStroke({ path, width, height, size }, pen, key, place);
};

const drawRadical = ({ inner, index, size, above, below }, pen, key, place) => {
  const rule = ruleWidth(size);
  const [width, height] = [size * 0.6, above + below - rule];
  const [foot, hook] = [height - size * 0.18, height - size * 0.62];
  const path = `M0 ${hook + size * 0.08}L${width * 0.24} ${hook}L${width * 0.52} ${foot}L${width - rule / 2} ${rule / 2}H${width}`;
  const roof = {
    marginTop: rule,
    borderTopWidth: rule,
    borderColor: pen.colour,
    paddingInline: size * 0.06,
    marginRight: size * 0.08,
  };
  return (
    <View key={key} style={[styles.radical, place]}>
      {index &&
        drawBox(index, pen, "index", {
          marginTop: hook + rule - index.above - index.below,
          marginRight: -width * 0.45,
        })}
      {drawStroke({ path, width, height, size }, pen, "sign", {
        marginTop: rule,
      })}
      {drawBox(inner, pen, "inner", roof)}
    </View>
  );
};

const DRAWERS = {
  text: drawText,
  row: drawRow,
  pair: drawPair,
  fraction: drawFraction,
  fence: drawFence,
  radical: drawRadical,
  shifted: ({ inner }, pen, key, place) => drawBox(inner, pen, key, place),
};

/** `pen` is `{ colour, isBold }`; `place` is the style that the parent adds. */
export const drawBox = (box, pen, key, place) =>
  DRAWERS[box.kind](box, pen, key, place);
