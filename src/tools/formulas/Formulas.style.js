import { StyleSheet } from "react-native";
import { GAP } from "../../theme.js";

export const THUMBNAIL_HEIGHT = 52;

export const styles = StyleSheet.create({
  title: { marginBottom: GAP / 2 },
  shape: {
    flexDirection: "row",
    alignItems: "center",
    gap: GAP,
    paddingVertical: 4,
    borderBottomWidth: 1,
    borderRadius: 0,
  },
  thumbnail: { width: 68, height: THUMBNAIL_HEIGHT, justifyContent: "center" },
  name: { flex: 1, fontSize: 18 },
});
