import { StyleSheet } from "react-native";
import { GAP } from "../../theme.js";

export const styles = StyleSheet.create({
  group: { gap: 4 },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-end",
    gap: GAP / 2,
  },
  cells: { gap: 4 },
  ellipsis: {
    position: "absolute",
    right: 2,
    top: "25%",
    pointerEvents: "none",
  },
  title: { alignSelf: "center", minWidth: 24 },
  field: { flex: 1 },
});
