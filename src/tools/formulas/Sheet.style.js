import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  header: { justifyContent: "space-between" },
  title: { flexShrink: 1 },
  letters: { justifyContent: "center", gap: 4 },
  letter: { alignItems: "center", borderWidth: 1 },
  letterText: { fontSize: 22, fontStyle: "italic" },
  chosenLetterText: { fontWeight: "bold", textDecorationLine: "underline" },
  meaning: { textAlign: "center" },
  words: { fontSize: 18, fontWeight: "bold" },
});
