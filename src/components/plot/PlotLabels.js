import { memo } from "react";
import { G, Text } from "react-native-svg";
import { useColours } from "../../theme.js";
import { place, round } from "./paths.js";
import { FONT_FAMILY } from "./Plot.style.js";

const HALO_WIDTH = 3;

const Label = memo(Text);

const anchorX = ({ anchor, left, right }) =>
  ({ start: left, middle: (left + right) / 2, end: right })[anchor];

const AT_REST = { px: 0, py: 0 };

/**
 * A halo keeps a label legible on a curve, without cutting a box out of it.
 * Labels that a drag has moved by `shift` move as one group, and are not set again.
 */
export const PlotLabels = memo(function PlotLabels({
  labels,
  fontSize,
  hasHalo,
  shift = AT_REST,
}) {
  const { page, text, muted } = useColours();
  if (labels.length === 0) return null;

  const layer = (fillOf) =>
    labels.map((label) => (
      <Label
        key={label.key}
        x={round(anchorX(label) - shift.px)}
        y={round(label.bottom - fontSize * 0.15 - shift.py)}
        textAnchor={label.anchor}
        fontWeight={label.isName ? "bold" : "normal"}
        fill={fillOf(label)}
      >
        {label.text}
      </Label>
    ));

  return (
    <G
      fontFamily={FONT_FAMILY}
      fontSize={fontSize}
      transform={`translate(${place(shift.px, shift.py)})`}
    >
      {hasHalo && (
        <G stroke={page} strokeWidth={HALO_WIDTH} strokeLinejoin="round">
          {layer(() => page)}
        </G>
      )}
      {layer(({ isName }) => (isName ? text : muted))}
    </G>
  );
});
