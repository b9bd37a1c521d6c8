import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  figure: { alignSelf: "stretch", overflow: "hidden", userSelect: "none" },
  // Out of the flow, so that the drawing never keeps its frame from shrinking.
  drawing: { position: "absolute", pointerEvents: "none" },
  buttons: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: 8,
  },
});
