import { Text } from "../controls/index.js";
import { styles } from "./solutions.style.js";

/** An answer in words, as large and bold as one in maths. */
export const Verdict = (props) => <Text {...props} style={styles.large} />;
