import { View } from "react-native";
import { styles } from "./controls.style.js";

export const Row = ({ style, ...props }) => (
  <View style={[styles.row, style]} {...props} />
);

export const Stack = ({ style, ...props }) => (
  <View style={[styles.stack, style]} {...props} />
);
