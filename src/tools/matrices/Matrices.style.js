import { StyleSheet } from "react-native";
import { GAP } from "../../theme.js";

const STROKE = 2;

export const styles = StyleSheet.create({
  header: { alignItems: "flex-end" },
  name: { flexGrow: 1, paddingBottom: 10 },
  cellInput: { paddingHorizontal: 2, textAlign: "center" },

  stepAndMatrix: { gap: GAP },
  rowChoices: { columnGap: GAP },
  rowChoice: { flexGrow: 1, maxWidth: "100%" },

  part: { flexDirection: "row" },
  rows: { flexShrink: 1 },
  bracket: { width: 8, borderTopWidth: STROKE, borderBottomWidth: STROKE },
  opening: { borderLeftWidth: STROKE },
  closing: { borderRightWidth: STROKE },
  resultRow: { flexDirection: "row", alignItems: "center", paddingVertical: 4 },
  resultCell: { justifyContent: "center" },
});
