import { StyleSheet } from "react-native";
import { COLUMN_WIDTH, GAP, RADIUS, TARGET } from "../../theme.js";

// The edge of the keys' faces, which everything above them lines up with.
const EDGE = 4;
const part = { maxWidth: "100%", paddingHorizontal: 4, paddingVertical: 2 };
const sideBySide = {
  flexDirection: "row",
  flexWrap: "wrap",
  alignItems: "center",
  alignContent: "center",
  columnGap: GAP / 2,
};

export const styles = StyleSheet.create({
  calculator: { flex: 1, alignItems: "center" },
  calculatorBeside: {
    flexDirection: "row",
    alignItems: "stretch",
    justifyContent: "center",
  },
  display: { flex: 1, width: "100%", maxWidth: COLUMN_WIDTH },

  keys: { alignSelf: "stretch" },

  roll: { flex: 1, borderBottomWidth: 1 },
  rollContent: { flexGrow: 1, justifyContent: "flex-end" },
  earlier: { margin: 2 * EDGE },
  emptyRoll: { flex: 1, justifyContent: "center", overflow: "hidden" },
  hint: { paddingHorizontal: 2 * GAP, textAlign: "center" },
  line: { flexDirection: "row", alignItems: "center", paddingLeft: 2 * EDGE },
  rollLine: { borderTopWidth: 1 },
  parts: { ...sideBySide, flex: 1 },
  expression: { ...part, ...sideBySide, justifyContent: "flex-start" },
  unit: { fontSize: 12 },
  named: { ...part, ...sideBySide, flexShrink: 1, columnGap: 4 },
  result: {
    ...part,
    ...sideBySide,
    marginLeft: "auto",
    justifyContent: "flex-end",
  },
  failure: { ...part, marginLeft: "auto" },

  field: { marginHorizontal: EDGE },
  // As high as a stacked fraction, so that the field stays put while typing.
  preview: { flexGrow: 0, flexShrink: 1, minHeight: 60 },
  previewContent: { flexGrow: 1, justifyContent: "center" },
  message: { paddingHorizontal: 2 * EDGE, paddingVertical: 4 },

  modes: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    paddingLeft: EDGE - 2,
  },
  mode: { paddingHorizontal: 2 },
  chip: {
    minWidth: TARGET,
    minHeight: 32,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 6,
    borderWidth: 1,
    borderRadius: RADIUS,
  },
  options: { marginLeft: "auto" },

  letter: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
  form: { flexDirection: "row", alignItems: "flex-start", gap: GAP / 2 },
  formWords: { fontSize: 20, lineHeight: 28 },
  formText: { flex: 1, gap: 2 },
});
