import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  tiles: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    rowGap: 12,
  },
  tile: { alignItems: "center", gap: 8, paddingVertical: 12, borderWidth: 1 },
  half: { width: "48.2%", paddingHorizontal: 2 },
  whole: {
    width: "100%",
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-start",
    paddingHorizontal: 8,
  },
  name: {
    maxWidth: "100%",
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    alignItems: "baseline",
    columnGap: 4,
  },
});
