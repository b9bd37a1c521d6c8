import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  entry: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: 8,
    paddingVertical: 6,
    borderBottomWidth: 1,
  },
  when: { flexShrink: 1 },
  what: { flexGrow: 1, flexShrink: 1 },
});
