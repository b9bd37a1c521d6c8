import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  dock: { flex: 1 },
  dockBeside: { flexDirection: "row" },
  area: { flex: 1 },
  padBelow: { borderTopWidth: 1 },
  padBeside: { borderLeftWidth: 1 },
});
