import { View } from "react-native";
import { Notice, Stack } from "../../components/controls/index.js";
import { MathField } from "../../components/field/MathField.js";
import { styles } from "./Graph.style.js";

/** A field for each of `texts`, two to a line, and any `problem` they share. */
export const NumberFields = ({
  texts,
  labelOf,
  failures,
  problem,
  keys,
  onChange,
}) => (
  <Stack>
    <View style={styles.fields}>
      {Object.entries(texts).map(([key, text]) => (
        <MathField
          key={key}
          compact
          keys={keys}
          label={labelOf(key)}
          value={text}
          failure={failures?.[key]}
          style={styles.field}
          onChange={(typed) => onChange({ ...texts, [key]: typed })}
        />
      ))}
    </View>
    {problem && <Notice kind="error">{problem}</Notice>}
  </Stack>
);
