import { memo } from "react";
import { useWindowDimensions, View } from "react-native";
import { Text } from "../../components/controls/index.js";
import { isUnfinished } from "../../components/field/editing.js";
import { FieldMessage } from "../../components/field/FieldMessage.js";
import { MathField } from "../../components/field/MathField.js";
import { useTypedIn } from "../../components/field/useTypedIn.js";
import { useSteady } from "../../components/useSteady.js";
import { useLanguage } from "../../language/useLanguage.js";
import { LABEL_WIDTH, styles } from "./NumberRow.style.js";

/**
 * Number `fields` side by side, each `{ name, label, value, outcome }`, with their
 * messages below at full width. A change calls `onChange(name, text)`. A `title`
 * stands in for the labels.
 */
export const NumberRow = ({ title, fields, onChange }) => {
  const { t } = useLanguage();
  const change = useSteady(onChange);
  const [typedIn, noteTyping] = useTypedIn();
  const isFaulty = ({ name, value, outcome }) =>
    !outcome.exact &&
    value.trim() &&
    !(name === typedIn && isUnfinished(value, outcome));
  const failureOf = (outcome) => {
    if (outcome.exact) return undefined;
    return outcome.problem
      ? { message: t(`solids.problems.${outcome.problem}`) }
      : outcome;
  };
  return (
    <View style={styles.group}>
      <View style={styles.row}>
        {title && (
          <Text aria-hidden variant="strong" style={styles.title}>
            {title}
          </Text>
        )}
        {fields.map(({ outcome, ...field }) => (
          <Field
            key={field.name}
            {...field}
            failure={failureOf(outcome)}
            hideLabel={Boolean(title)}
            onChange={change}
            onTyping={noteTyping}
          />
        ))}
      </View>
      {fields.filter(isFaulty).map(({ name, outcome, ...field }) => (
        <FieldMessage
          key={name}
          {...field}
          failure={failureOf(outcome)}
          onChange={(text) => change(name, text)}
        />
      ))}
    </View>
  );
};

const Field = memo(function Field({ name, onChange, onTyping, ...props }) {
  const { fontScale } = useWindowDimensions();
  return (
    <MathField
      {...props}
      hideMessage
      onChange={(text) => onChange(name, text)}
      onTyping={(isTyping) => onTyping(name, isTyping)}
      style={[
        styles.field,
        !props.hideLabel && { minWidth: LABEL_WIDTH * fontScale },
      ]}
    />
  );
});
