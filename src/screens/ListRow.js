import { View } from "react-native";
import { Text, Touchable } from "../components/controls/index.js";
import { useColours } from "../theme.js";
import { styles } from "./ListRow.style.js";

/** A line of a list that opens something; `children` stand at its end. */
export const ListRow = ({ title, detail, onPress, children }) => (
  <View style={[styles.row, { borderColor: useColours().grid }]}>
    <Touchable
      label={`${title}, ${detail}`}
      style={styles.main}
      onPress={onPress}
    >
      <Text variant="strong">{title}</Text>
      <Text variant="small">{detail}</Text>
    </Touchable>
    {children}
  </View>
);
