import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  relation: { fontSize: 24, fontWeight: "bold" },
});
