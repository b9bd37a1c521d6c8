import { StyleSheet } from "react-native";
import { GAP, RADIUS } from "../../theme.js";

export const styles = StyleSheet.create({
  playRow: { flexWrap: "nowrap" },
  grow: { flexGrow: 1, flexShrink: 1 },
  start: { alignSelf: "flex-start" },
  commands: { alignItems: "stretch" },
  readout: { padding: 12, borderRadius: RADIUS },
  feature: {
    paddingVertical: 6,
    paddingHorizontal: GAP / 2,
    borderRadius: 0,
    borderBottomWidth: 1,
    borderLeftWidth: 4,
  },
  featureLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: GAP,
  },
  featureTitle: { flexGrow: 1, flexShrink: 1 },
  coordinate: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 5,
    flexShrink: 1,
  },
  titleRow: { flexDirection: "row", alignItems: "center" },
  finding: {
    alignItems: "flex-start",
    padding: GAP / 2,
    borderRadius: 0,
    borderBottomWidth: 1,
  },
  fields: { flexDirection: "row", gap: GAP / 2 },
  field: { flex: 1 },
  lesson: { justifyContent: "flex-start" },
  note: { paddingTop: GAP / 2, paddingHorizontal: 12 },
  showAll: { alignSelf: "flex-start", marginTop: GAP / 2 },
});
