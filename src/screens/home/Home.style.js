import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: 12 },
  tile: {
    flexGrow: 1,
    minWidth: "47%",
    maxWidth: "100%",
    minHeight: 92,
    justifyContent: "space-between",
    gap: 8,
    paddingVertical: 12,
    paddingHorizontal: 8,
    alignItems: "center",
    borderWidth: 1,
  },
  name: { textAlign: "center" },
  beta: { position: "absolute", top: 4, right: 8 },
});
