import { StyleSheet } from "react-native";
import { GAP } from "../../theme.js";

export const styles = StyleSheet.create({
  legend: { columnGap: GAP, rowGap: 4 },
  legendItem: { flexDirection: "row", alignItems: "center", gap: 6 },
  answers: { flexDirection: "row", flexWrap: "wrap", gap: GAP },
  answer: { flexGrow: 1, minWidth: "45%", maxWidth: "100%", gap: 4 },
  longAnswer: { width: "100%", gap: 4 },
  verdict: { marginTop: GAP / 2 },
});
