import { StyleSheet } from "react-native";
import { GAP } from "../../theme.js";

export const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "flex-start", gap: 4 },
  field: { flex: 1 },
  answer: { gap: 4 },
  or: { marginTop: GAP / 2 },
  solution: { columnGap: 1.5 * GAP, rowGap: 0 },
  condition: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 6,
    maxWidth: "100%",
  },
  value: { maxWidth: "100%" },
});
