import { Platform, StyleSheet } from "react-native";
import { GAP } from "../../theme.js";

export const styles = StyleSheet.create({
  result: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "flex-start",
    columnGap: GAP / 2,
  },
  outcome: {
    gap: GAP,
    // Or a browser paints it again to grey it out, even out of view.
    ...Platform.select({ web: { willChange: "opacity" } }),
  },
  pending: { opacity: 0.3 },
  label: { flexShrink: 1 },
});
