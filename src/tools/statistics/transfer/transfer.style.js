import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  grow: { flex: 1 },
  pasted: { height: 160, fontSize: 16, textAlignVertical: "top" },
});
