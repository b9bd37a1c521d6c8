import { Platform, StyleSheet } from "react-native";

// SVG text on the web falls back to a serif; phones use the system's typeface.
export const FONT_FAMILY = Platform.select({
  web: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
});

export const styles = StyleSheet.create({
  plot: { alignSelf: "stretch", overflow: "hidden", userSelect: "none" },
  filling: { flex: 1 },
  drawing: { position: "absolute", pointerEvents: "none" },
  sample: { flexShrink: 0 },
});
