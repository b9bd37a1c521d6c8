import { memo } from "react";
import { Text as PaperText } from "react-native-paper";
import { useColours } from "../../theme.js";
import { styles } from "./controls.style.js";
import { useSpokenLanguage } from "./Spoken.js";

/** On phones, text does not know aria-hidden. */
export const UNSPOKEN = {
  "aria-hidden": true,
  accessible: false,
  accessibilityElementsHidden: true,
  importantForAccessibility: "no-hide-descendants",
};

/** `variant` is body, small, label or strong; `colour` names a theme colour. */
export const Text = memo(function Text({
  variant = "body",
  colour,
  style,
  ...props
}) {
  const colours = useColours();
  const color = colours[colour ?? (variant === "small" ? "muted" : "text")];
  return (
    <PaperText
      style={[styles.text, styles[variant], { color }, style]}
      // A browser does not scale text, so the audit does, and needs the limit.
      dataSet={{ maxScale: props.maxFontSizeMultiplier }}
      {...useSpokenLanguage()}
      {...props}
      {...(props["aria-hidden"] && UNSPOKEN)}
    />
  );
});

// Large type grows less, as phones' own does, or its words would not fit.
const LARGEST_SCALES = { 1: 1.4, 2: 1.5 };

export const Heading = ({ level = 2, ...props }) => (
  <Text
    accessible
    role="heading"
    aria-level={level}
    variant={`heading${level}`}
    maxFontSizeMultiplier={LARGEST_SCALES[level]}
    {...props}
  />
);
