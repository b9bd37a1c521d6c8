import { StyleSheet } from "react-native";
import { GAP } from "../../theme.js";

export const styles = StyleSheet.create({
  comparison: { gap: 2 },
  verdict: { fontSize: 24, fontWeight: "bold" },
  point: { columnGap: GAP, rowGap: 0 },
  side: { paddingVertical: GAP / 2 },
});
