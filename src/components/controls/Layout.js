import { ScrollView, View } from "react-native";
import { styles } from "./controls.style.js";

export const Row = ({ style, ...props }) => (
  <View style={[styles.row, style]} {...props} />
);

export const Stack = ({ style, ...props }) => (
  <View style={[styles.stack, style]} {...props} />
);

/** Scrolls up and down, and lets a tap reach a button while a keyboard is open. */
export const Scroller = (props) => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
    style={styles.scroller}
    {...props}
  />
);
