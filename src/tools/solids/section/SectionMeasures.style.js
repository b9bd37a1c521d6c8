import { StyleSheet } from "react-native";
import { GAP } from "../../../theme.js";

export const styles = StyleSheet.create({
  corners: { columnGap: GAP },
  corner: { maxWidth: "100%" },
});
