import { Platform, StyleSheet } from "react-native";

export const SIZE = 24;
export const COMPACT_SIZE = 18;

export const styles = StyleSheet.create({
  field: { gap: 4 },
  compact: { fontSize: COMPACT_SIZE, paddingHorizontal: 6 },
  typeset: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    overflow: "hidden",
    pointerEvents: "none",
  },
  // Safari draws its caret over everything.
  covered: Platform.select({ web: { caretColor: "transparent" }, default: {} }),
  // Dashed, so that it does not rest on colour.
  invalid: { borderStyle: "dashed", borderWidth: 2 },
  message: { flexDirection: "row", gap: 6 },
  explanation: { flex: 1, gap: 2 },
  mark: { fontWeight: "bold", textDecorationLine: "underline" },
  reading: {
    flexGrow: 1,
    maxWidth: "100%",
    alignItems: "center",
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderWidth: 1,
  },
});
