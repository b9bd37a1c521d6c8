import { StyleSheet } from "react-native";
import { GAP, RADIUS } from "../../../theme.js";

export const styles = StyleSheet.create({
  grow: { flex: 1 },
  remark: { paddingVertical: 16 },
  pair: { alignItems: "flex-start", columnGap: GAP },
  half: { flex: 1, gap: 4 },
  figure: { paddingVertical: 4, borderBottomWidth: 1 },
  chooser: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: 12,
    paddingRight: 4,
    paddingVertical: 4,
    borderWidth: 1,
    borderRadius: RADIUS,
  },
  classRow: {
    flexDirection: "row",
    gap: GAP,
    paddingVertical: 6,
    borderBottomWidth: 1,
  },
});
