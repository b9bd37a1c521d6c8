import { StyleSheet } from "react-native";
import { GAP } from "../../theme.js";

export const styles = StyleSheet.create({
  figure: { alignSelf: "stretch", overflow: "hidden", userSelect: "none" },
  // Out of the flow, so that the drawing never keeps its frame from shrinking.
  drawing: { position: "absolute", pointerEvents: "none" },
  thumbnail: { justifyContent: "center", pointerEvents: "none" },
  halves: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: GAP / 2,
  },
  half: { flexGrow: 1, flexShrink: 1, flexBasis: 280, gap: GAP / 2 },
  buttons: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: 8,
  },
});
