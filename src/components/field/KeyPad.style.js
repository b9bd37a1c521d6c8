import { Platform, StyleSheet } from "react-native";
import { RADIUS } from "../../theme.js";

export const styles = StyleSheet.create({
  pad: {
    flexGrow: 1,
    alignSelf: "center",
    justifyContent: "flex-end",
    padding: 2,
    // On a layer of its own, a browser leaves it alone when the page changes.
    ...Platform.select({ web: { willChange: "transform" } }),
  },
  row: { flexDirection: "row" },
  key: { borderRadius: RADIUS },
  cap: {
    flex: 1,
    margin: 2,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: RADIUS,
    userSelect: "none",
  },
  face: { flexDirection: "row", alignItems: "flex-start" },
  unbroken: { flexShrink: 0 },
  large: { fontSize: 22 },
  medium: { fontSize: 20 },
  small: { fontSize: 16 },
  tiny: { fontSize: 14 },
  script: { fontSize: 11 },
  raised: { marginTop: -2 },
  index: { marginTop: -2, marginRight: -2 },
  lowered: { alignSelf: "flex-end", marginBottom: -2 },
  hintFace: { marginBottom: -3 },
  hint: { fontSize: 11, lineHeight: 13 },
  hintScript: { fontSize: 9, lineHeight: 11 },

  listed: { paddingVertical: 6 },
});
