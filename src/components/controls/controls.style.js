import { Platform, StyleSheet } from "react-native";
import { COLUMN_WIDTH, GAP, RADIUS, TARGET } from "../../theme.js";

const line = { flexDirection: "row", alignItems: "center" };
const box = { borderWidth: 1, borderRadius: RADIUS };

export const styles = StyleSheet.create({
  // A phone breaks a word that is too long for its row; a browser must be told.
  text: Platform.select({ web: { wordWrap: "anywhere" }, default: {} }),
  body: { fontSize: 16 },
  small: { fontSize: 14 },
  label: { fontSize: 14, fontWeight: "600" },
  strong: { fontSize: 16, fontWeight: "bold" },
  heading1: { fontSize: 32, fontWeight: "bold" },
  heading2: { fontSize: 20, fontWeight: "bold" },
  heading3: { fontSize: 16, fontWeight: "bold" },

  row: { ...line, flexWrap: "wrap", gap: GAP / 2 },
  stack: { gap: GAP / 2 },
  // As a flex box, a browser lays its whole content out again at every key.
  scroller: Platform.select({ web: { display: "block" }, default: {} }),
  labelled: { gap: 4 },
  shrink: { flexShrink: 1 },
  grow: { flex: 1 },
  centred: { flexShrink: 1, textAlign: "center" },

  target: {
    minWidth: TARGET,
    minHeight: TARGET,
    justifyContent: "center",
    borderRadius: RADIUS,
  },
  picture: { ...StyleSheet.absoluteFillObject, pointerEvents: "none" },
  unboxed: { display: "contents" },
  disabled: { opacity: 0.45 },
  button: {
    ...line,
    ...box,
    gap: 6,
    maxWidth: "100%",
    paddingHorizontal: 12,
    paddingVertical: 4,
  },
  iconButton: { alignItems: "center" },
  listItem: {
    ...line,
    justifyContent: "flex-start",
    gap: 12,
    paddingVertical: 4,
  },

  switchRow: { ...line, justifyContent: "space-between", gap: 12 },

  segments: { flexDirection: "row", flexWrap: "wrap", gap: 4 },
  segment: { flexGrow: 1, paddingHorizontal: 10 },
  stepper: { ...line, ...box, alignSelf: "flex-start" },
  stepperValue: { minWidth: 32, fontSize: 20, textAlign: "center" },

  input: {
    ...box,
    minWidth: TARGET,
    minHeight: TARGET,
    paddingHorizontal: 8,
    paddingVertical: 4,
    fontSize: 24,
  },

  notice: { ...line, gap: 8, padding: 12, borderRadius: RADIUS },

  backdrop: { flex: 1, backgroundColor: "#000000a0" },
  dialogRoom: { flex: 1, justifyContent: "center", alignItems: "center" },
  dialog: { ...box, width: "92%", maxWidth: COLUMN_WIDTH, maxHeight: "92%" },
  dialogHeader: { ...line, paddingLeft: GAP, paddingRight: 4, paddingTop: 4 },
  dialogTitle: { flex: 1, paddingVertical: 8 },
  dialogContent: { gap: GAP, padding: GAP, paddingTop: 8 },

  toastLayer: { ...StyleSheet.absoluteFillObject, pointerEvents: "none" },
  toast: { ...box, maxWidth: "94%", paddingHorizontal: 12, paddingVertical: 8 },
  undoBar: { ...line, gap: 4, paddingLeft: 12, paddingVertical: 2 },
  undoButton: { maxWidth: "55%" },
});
