import { memo } from "react";
import { G, Text } from "react-native-svg";
import { useColours } from "../../theme.js";
import { FONT_FAMILY } from "./Plot.style.js";

const HALO_WIDTH = 3;

const Label = memo(Text);

const anchorX = ({ anchor, left, right }) =>
  ({ start: left, middle: (left + right) / 2, end: right })[anchor];

/** A halo keeps a label legible on a curve, without cutting a box out of it. */
export const PlotLabels = memo(function PlotLabels({
  labels,
  fontSize,
  hasHalo,
}) {
  const { page, text, muted } = useColours();
  if (labels.length === 0) return null;

  const layer = (fillOf) =>
    labels.map((label, index) => (
      <Label
        key={index}
        x={anchorX(label)}
        y={label.bottom - fontSize * 0.15}
        textAnchor={label.anchor}
        fontWeight={label.isName ? "bold" : "normal"}
        fill={fillOf(label)}
      >
        {label.text}
      </Label>
    ));

  return (
    <G fontFamily={FONT_FAMILY} fontSize={fontSize}>
      {hasHalo && (
        <G stroke={page} strokeWidth={HALO_WIDTH} strokeLinejoin="round">
          {layer(() => page)}
        </G>
      )}
      {layer(({ isName }) => (isName ? text : muted))}
    </G>
  );
});
