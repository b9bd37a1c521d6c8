import { Glyph, Path } from "../../maths/elements";

// From the axis down to the baseline, in ems.
const BASELINE = 0.34;

/** One of the marks from setLine.js: a sign, a line, or the box of an empty place. */
export const drawMark = (mark, colours, key) => {
  const { x, y, width, above, below, size, text, path } = mark;
  const colour = mark.isFaint ? colours.muted : colours.text;
  if (text)
    return (
      <Glyph
        key={key}
        x={x + width / 2}
        y={y + size * BASELINE}
        fontSize={size}
        fontStyle={mark.isItalic ? "italic" : "normal"}
        textAnchor="middle"
        fill={colour}
      >
        {text}
      </Glyph>
    );
  const box = `M0 1h${width}v${above + below - 2}H0z`;
  return (
    <Path
      key={key}
      d={path ?? box}
      transform={`translate(${x} ${y - above})`}
      fill="none"
      stroke={path && !mark.isFaint ? colour : colours.border}
      strokeWidth={mark.weight ?? 1}
      strokeDasharray={path ? undefined : "3 2"}
      strokeLinejoin="round"
    />
  );
};
