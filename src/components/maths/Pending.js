import { View } from "react-native";
import { styles } from "./Result.style.js";

/** Greys out what was worked out for older input, until its successor is ready. */
export const Pending = ({ isPending, children }) => (
  <View
    aria-busy={Boolean(isPending)}
    // Or a phone would add and remove this view at every key.
    collapsable={false}
    style={[styles.outcome, isPending && styles.pending]}
  >
    {children}
  </View>
);
