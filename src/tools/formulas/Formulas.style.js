import { StyleSheet } from "react-native";
import { GAP } from "../../theme.js";

export const THUMBNAIL_SIZE = { width: 64, height: 48 };

export const styles = StyleSheet.create({
  title: { marginBottom: GAP / 2 },
  shape: {
    flexDirection: "row",
    alignItems: "center",
    gap: GAP,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderRadius: 0,
  },
  name: { flex: 1, fontSize: 18 },
});
