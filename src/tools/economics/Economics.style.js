import { StyleSheet } from "react-native";
import { GAP } from "../../theme.js";

export const styles = StyleSheet.create({
  fields: { flexDirection: "row", flexWrap: "wrap", gap: GAP / 2 },
  field: { flexGrow: 1, flexBasis: 96 },
  legend: { columnGap: GAP, rowGap: 4 },
  legendItem: { flexDirection: "row", alignItems: "center", gap: 6 },
  verdict: { marginTop: GAP / 2 },
});
