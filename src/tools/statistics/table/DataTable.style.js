import { StyleSheet } from "react-native";
import { RADIUS } from "../../../theme.js";

export const styles = StyleSheet.create({
  atEnd: { marginLeft: "auto" },
  editor: { gap: 4 },
  editorRow: { columnGap: 0 },
  field: { flex: 1, minWidth: 96, marginRight: 4 },

  frame: { borderWidth: 1, borderRadius: RADIUS, overflow: "hidden" },
  names: { flexDirection: "row" },
  name: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: 4,
  },
  rows: { flexGrow: 0 },
  row: { flexDirection: "row" },
  rowNumber: { alignSelf: "center", textAlign: "center" },
  cell: { borderRadius: 0, paddingHorizontal: 8 },
  unselected: { borderLeftWidth: 1, borderBottomWidth: 1 },
  selected: { borderWidth: 2, paddingRight: 6 },
  value: { flexShrink: 1, textAlign: "right", fontVariant: ["tabular-nums"] },
});
