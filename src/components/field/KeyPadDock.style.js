import { StyleSheet } from "react-native";
import { GAP } from "../../theme.js";

export const styles = StyleSheet.create({
  fill: { flex: 1 },
  dockBeside: { flexDirection: "row" },

  padBelow: { borderTopWidth: 1 },
  // Seven keys need the dialog's padding too.
  padInline: { marginTop: GAP, marginHorizontal: -GAP },
  padBeside: { borderLeftWidth: 1 },
});
