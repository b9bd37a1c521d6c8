import { StyleSheet } from "react-native";
import { GAP } from "../../theme.js";

export const styles = StyleSheet.create({
  comparison: { gap: 2 },
  point: { columnGap: GAP, rowGap: 0 },
  side: { paddingVertical: GAP / 2 },
});
