import { StyleSheet } from "react-native";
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
  outcome: { gap: GAP },
  pending: { opacity: 0.3 },
  label: { flexShrink: 1 },
});
