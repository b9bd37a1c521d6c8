import { StyleSheet } from "react-native";
import { GAP, RADIUS, TARGET } from "../../theme.js";

const HALF = GAP / 2;
const LEGEND_WIDTH = 64;
const across = { flexDirection: "row", alignItems: "center" };

export const styles = StyleSheet.create({
  wide: { flexDirection: "row" },
  panelBelow: { flex: 1.15, borderTopWidth: 1 },
  panelWithQuestion: { flex: 2.5 },
  panelBeside: {
    width: "44%",
    minWidth: 316,
    maxWidth: 420,
    borderLeftWidth: 1,
  },
  folded: { display: "none" },
  strip: { width: TARGET + 2, flexGrow: 0, flexShrink: 0, borderLeftWidth: 1 },
  stripContent: { flexGrow: 1, justifyContent: "flex-end" },
  fold: { marginBottom: "auto" },
  toolbar: { padding: HALF, paddingBottom: 4 },
  panel: { gap: HALF, paddingHorizontal: HALF, paddingBottom: GAP },

  tabs: { flexDirection: "row", flexWrap: "wrap" },
  tab: {
    flexGrow: 1,
    alignItems: "center",
    paddingHorizontal: 2,
    paddingBottom: 2,
    borderRadius: 0,
    borderBottomWidth: 1,
  },
  chosenTab: { paddingBottom: 0, borderBottomWidth: 3 },

  dragged: { flex: 1, touchAction: "none" },
  angle: {
    position: "absolute",
    top: 0,
    paddingHorizontal: HALF,
    pointerEvents: "none",
  },
  outlined: { borderWidth: 1, borderRadius: RADIUS },

  grow: { flex: 1 },
  stretch: { flexGrow: 1 },
  start: { alignSelf: "flex-start" },

  line: { flexDirection: "row", alignItems: "flex-start", gap: 4 },
  legend: {
    ...across,
    justifyContent: "flex-start",
    gap: 4,
    minWidth: LEGEND_WIDTH,
  },
  legendName: { alignItems: "center" },
  underField: { paddingLeft: LEGEND_WIDTH + 4 },
  derivative: { ...across, gap: 12, paddingLeft: 24, paddingVertical: 4 },

  slider: { ...across, flexWrap: "wrap" },
  sliderValue: { minWidth: LEGEND_WIDTH + HALF, paddingLeft: 4 },
  sliderControls: { ...across, flexGrow: 1, flexBasis: 200 },
  track: { height: TARGET },

  field: { flexGrow: 1, flexBasis: "40%" },
  point: { flexDirection: "row", alignItems: "flex-end" },

  tableRow: { flexDirection: "row", borderBottomWidth: 1 },
  cell: { flexGrow: 1, justifyContent: "center", padding: 4 },
});
