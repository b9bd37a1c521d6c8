import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  grow: { flex: 1 },
  line: { flexDirection: "row", alignItems: "center", gap: 8 },
  lineNumber: { width: "35%" },
  lineInput: { fontSize: 16 },
  pasted: { height: 160, fontSize: 16, textAlignVertical: "top" },
});
