import { StyleSheet } from "react-native";
import { RADIUS, TARGET } from "../../../theme.js";

export const FONT_SIZE = 14;

const FIELD_GAP = 4;

export const styles = StyleSheet.create({
  grow: { flex: 1 },
  line: { flexDirection: "row", alignItems: "center", gap: FIELD_GAP },
  captions: { paddingRight: 2 * (TARGET + FIELD_GAP), marginBottom: -4 },
  name: { flex: 5 },
  nameInput: { fontSize: 18, paddingHorizontal: 6 },
  probability: { flex: 4 },
  action: { flexGrow: 1 },

  column: { position: "absolute", top: 0, bottom: 0 },
  drawn: {
    position: "absolute",
    left: 0,
    right: 0,
    fontSize: FONT_SIZE,
    textAlign: "center",
  },
  current: { borderRadius: RADIUS, textDecorationLine: "underline" },

  path: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-start",
    columnGap: 12,
    paddingVertical: 2,
    borderRadius: 0,
    borderBottomWidth: 1,
  },
  pathName: { flex: 1, minWidth: 120 },
});
