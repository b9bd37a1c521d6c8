import { StyleSheet } from "react-native";

const fits = { flexShrink: 1, maxWidth: "100%" };

export const styles = StyleSheet.create({
  line: {
    ...fits,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
  },
  row: {
    ...fits,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-start",
  },
  fraction: { ...fits, alignItems: "center" },
  radical: { ...fits, flexDirection: "row", alignItems: "flex-start" },
  limits: {
    ...fits,
    alignItems: "flex-start",
    justifyContent: "space-between",
  },
  bar: { alignSelf: "stretch", alignItems: "center", textAlign: "center" },
  unwrapped: { flexWrap: "nowrap" },
  rigid: { flexShrink: 0 },
  text: { ...fits, includeFontPadding: false },
  bold: { fontWeight: "700" },
  sizer: { opacity: 0 },
  italic: { fontStyle: "italic" },
});
