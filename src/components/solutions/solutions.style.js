import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  second: { fontSize: 18 },
  large: { fontSize: 24, fontWeight: "bold" },
});
