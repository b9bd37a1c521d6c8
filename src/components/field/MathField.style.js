import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  field: { gap: 4 },
  compact: { fontSize: 18, paddingHorizontal: 6 },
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
    borderWidth: 1,
  },
});
