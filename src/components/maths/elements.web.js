// A result is hundreds of boxes that take no touch, so a browser gets plain
// elements, without the hooks that react-native-web gives each one. The styles
// that reach them must be valid CSS too.
import { StyleSheet } from "react-native";
import { FONT_FAMILY } from "../plot/Plot.style.js";

const BOX = {
  boxSizing: "border-box",
  borderTopStyle: "solid",
  borderTopWidth: 0,
};
const VIEW = { ...BOX, display: "flex", flexDirection: "column", minWidth: 0 };
const TEXT = {
  ...BOX,
  fontFamily: FONT_FAMILY,
  textAlign: "start",
  whiteSpace: "pre-wrap",
  overflowWrap: "break-word",
};

export const View = ({ style, accessible, ...props }) => (
  <div {...props} style={StyleSheet.flatten([VIEW, style])} />
);

export const Text = ({ style, children }) => {
  const css = StyleSheet.flatten([TEXT, style]);
  // CSS reads a bare number here as a multiple of the font size.
  css.lineHeight &&= `${css.lineHeight}px`;
  return (
    <span dir="ltr" style={css}>
      {children}
    </span>
  );
};

export const Svg = ({ style, ...props }) => (
  <svg fontFamily={FONT_FAMILY} {...props} style={StyleSheet.flatten(style)} />
);

export const Span = Text;
export const G = "g";
export const Glyph = "text";
export const Path = "path";
export const Rect = "rect";
