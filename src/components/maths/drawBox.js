// Plain functions, not components: a box has no state, and a roll has thousands.
import { LINE_HEIGHT, ruleWidth } from "./boxes.js";
import { Path, Span, Svg, Text, View } from "./elements";
import { styles } from "./Maths.style.js";
import { fenceSign, radicalSign } from "./signs.js";

// Phones leave a space at the end of a text out of its width.
const keepLastSpace = (value, isLast) =>
  isLast ? value.replace(/ $/, "\u00a0") : value;

const drawText = ({ spans, size }, pen, key, place) => (
  <Text
    key={key}
    style={[
      styles.text,
      pen.isBold && styles.bold,
      { color: pen.colour, fontSize: size, lineHeight: size * LINE_HEIGHT },
      place,
    ]}
  >
    {spans.map(({ value, isItalic }, i) =>
      isItalic ? (
        <Span key={i} style={styles.italic}>
          {value}
        </Span>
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

const drawFence = ({ sign, size, above, below }, pen, key, place) =>
  drawStroke(
    { ...fenceSign(sign, size, above + below), size },
    pen,
    key,
    place,
  );

const drawOverlined = (box, pen, key, place) =>
  drawText(box, pen, key, [
    place,
    {
      borderTopWidth: ruleWidth(box.size),
      borderColor: pen.colour,
      lineHeight: box.size * LINE_HEIGHT - 2 * ruleWidth(box.size),
    },
    { paddingBottom: ruleWidth(box.size) },
  ]);

const drawLimits = ({ sign, top, bottom, size }, pen, key, place) => (
  <View
    key={key}
    style={[styles.fraction, { marginInline: size * 0.1 }, place]}
  >
    {drawBox(top, pen, "top")}
    {drawStroke({ ...sign, size }, pen, "sign")}
    {drawBox(bottom, pen, "bottom")}
  </View>
);

const drawLimitsBeside = (box, pen, key, place) => {
  const { sign, top, bottom, size, above, below } = box;
  return (
    <View
      key={key}
      style={[styles.radical, { marginRight: size * 0.15 }, place]}
    >
      {drawStroke({ ...sign, size }, pen, "sign", {
        marginTop: above - sign.height / 2,
      })}
      <View style={[styles.limits, { minHeight: above + below }]}>
        {drawBox(top, pen, "top", { marginLeft: size * 0.08 })}
        {drawBox(bottom, pen, "bottom", { marginLeft: -size * 0.15 })}
      </View>
    </View>
  );
};

const drawRadical = ({ inner, index, size, above, below }, pen, key, place) => {
  const rule = ruleWidth(size);
  const sign = radicalSign(size, above + below - rule);
  const { width, hook } = sign;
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
      {drawStroke({ ...sign, size }, pen, "sign", {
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
  overlined: drawOverlined,
  limits: drawLimits,
  limitsBeside: drawLimitsBeside,
  shifted: ({ inner }, pen, key, place) => drawBox(inner, pen, key, place),
};

/** `pen` is `{ colour, isBold }`; `place` is the style that the parent adds. */
export const drawBox = (box, pen, key, place) =>
  DRAWERS[box.kind](box, pen, key, place);
