import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  tiles: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    rowGap: 12,
  },
  tile: {
    minWidth: "48.2%",
    maxWidth: "100%",
    minHeight: 92,
    justifyContent: "space-between",
    gap: 8,
    paddingVertical: 12,
    paddingHorizontal: 4,
    alignItems: "center",
    borderWidth: 1,
  },
  name: { textAlign: "center" },
  beta: { position: "absolute", top: 4, right: 8 },
});
