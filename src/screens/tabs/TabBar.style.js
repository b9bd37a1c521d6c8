import { StyleSheet } from "react-native";
import { COLUMN_WIDTH } from "../../theme.js";

export const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, alignItems: "center" },
  tabs: { flexDirection: "row", width: "100%", maxWidth: COLUMN_WIDTH },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: "center",
    paddingVertical: 4,
    paddingHorizontal: 2,
    borderRadius: 0,
    borderTopWidth: 3,
  },
  name: { fontSize: 12, textAlign: "center" },
});
