import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  top: { alignItems: "flex-end", justifyContent: "space-between" },
  drawing: { alignSelf: "center", width: "100%", maxWidth: 420 },
});
