import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { Text } from "../../components/controls/index.js";
import { FieldMessage } from "../../components/field/FieldMessage.js";
import { MathField } from "../../components/field/MathField.js";
import { LABEL_WIDTH, styles } from "./NumberRow.style.js";

/**
 * Number `fields` side by side, each `{ label, value, outcome, onChange }`, with
 * their messages below at full width. A `title` stands in for the labels.
 */
export const NumberRow = ({ title, fields }) => {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const failureOf = (outcome) =>
    outcome.problem
      ? { message: t(`solids.problems.${outcome.problem}`) }
      : outcome;
  return (
    <View style={styles.group}>
      <View style={styles.row}>
        {title && (
          <Text aria-hidden variant="strong" style={styles.title}>
            {title}
          </Text>
        )}
        {fields.map(({ outcome, ...field }) => (
          <MathField
            key={field.label}
            {...field}
            failure={failureOf(outcome)}
            hideLabel={Boolean(title)}
            hideMessage
            style={[
              styles.field,
              !title && { minWidth: LABEL_WIDTH * fontScale },
            ]}
          />
        ))}
      </View>
      {fields
        .filter(
          ({ outcome, value }) =>
            !outcome.exact && !outcome.isUnfinished && value.trim(),
        )
        .map(({ outcome, ...field }) => (
          <FieldMessage
            key={field.label}
            {...field}
            failure={failureOf(outcome)}
          />
        ))}
    </View>
  );
};
