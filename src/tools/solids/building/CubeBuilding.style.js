import { StyleSheet } from "react-native";
import { GAP } from "../../../theme.js";

export const VIEW_SIZE = 124;

export const styles = StyleSheet.create({
  actions: { flex: 1 },
  plan: { alignSelf: "center", gap: 2 },
  planRow: { flexDirection: "row", gap: 2 },
  square: { alignItems: "center", borderWidth: 1 },
  height: { fontSize: 18, fontWeight: "bold" },
  front: { borderTopWidth: 3, textAlign: "center" },
  views: { flexDirection: "row", flexWrap: "wrap", gap: GAP },
  view: {
    flexGrow: 1,
    minWidth: 136,
    maxWidth: "100%",
    alignItems: "center",
    gap: 4,
  },
});
