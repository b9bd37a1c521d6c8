import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingHorizontal: 8,
    paddingVertical: 2,
  },
  text: { flexShrink: 1 },
  rulesCode: { flexShrink: 0, fontSize: 28, lineHeight: 28, letterSpacing: 1 },
  derivatives: { fontSize: 18 },
  session: { flexShrink: 1, fontSize: 12 },
  oneLine: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingVertical: 0,
  },
  // Sideways, the button stands beside the text.
  notStored: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    alignItems: "center",
  },
  reason: { flexBasis: 300, flexGrow: 1, flexShrink: 1 },
  action: { margin: 4 },
});
