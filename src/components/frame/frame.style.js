import { Platform, StyleSheet } from "react-native";
import { BAR_COLOUR, COLUMN_WIDTH, GAP } from "../../theme.js";

const column = { width: "100%", maxWidth: COLUMN_WIDTH, alignSelf: "center" };

export const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: {
    backgroundColor: BAR_COLOUR,
    minHeight: Platform.OS === "web" ? 4 : 0,
  },
  page: { paddingHorizontal: "5%", paddingVertical: GAP },
  column: { ...column, gap: GAP },
  list: { ...column, width: "90%", paddingVertical: GAP },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingHorizontal: 4,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  undoInHeader: {
    flexGrow: 100,
    flexBasis: 0,
    marginLeft: 8,
    paddingVertical: 0,
  },
  shortcut: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: GAP,
  },
  shortcutName: { flex: 1 },
});
