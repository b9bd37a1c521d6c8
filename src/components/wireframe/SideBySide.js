import { View } from "react-native";
import { styles } from "./Wireframe.style.js";

/** A drawing and what changes it: next to each other if there is room, so that both are in view. */
export const SideBySide = ({ children: [first, second] }) => (
  <View style={styles.halves}>
    <View style={styles.half}>{first}</View>
    <View style={styles.half}>{second}</View>
  </View>
);
