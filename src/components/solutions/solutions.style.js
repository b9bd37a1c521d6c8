import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  large: { fontSize: 24, fontWeight: "bold" },
});
