import { StyleSheet } from "react-native";
import { GAP } from "../../../theme.js";

export const styles = StyleSheet.create({
  fields: { alignItems: "flex-start", columnGap: GAP, rowGap: 12 },
  given: { flex: 1, minWidth: 180 },
  drawing: { alignSelf: "center", width: "100%", maxWidth: 420 },
});
