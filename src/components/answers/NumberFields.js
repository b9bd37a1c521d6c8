import { range } from "d3-array";
import isEqual from "lodash.isequal";
import { memo, useCallback, useRef } from "react";
import { useWindowDimensions, View } from "react-native";
import { Text } from "../controls/index.js";
import { isUnfinished } from "../field/editing.js";
import { FieldMessage } from "../field/FieldMessage.js";
import { MathField } from "../field/MathField.js";
import { useTypedIn } from "../field/useTypedIn.js";
import { useSteady } from "../useSteady.js";
import { styles } from "./NumberFields.style.js";

/**
 * Number `fields` side by side, each `{ name, label, value, outcome }`, with
 * their messages below at full width. A change calls `onChange(name, text)`.
 *
 * - `columns` breaks them into rows, and makes Enter go on to the next field.
 * - A `title` stands in for the labels.
 * - `minWidth` is where labelled fields wrap. Other props go to each MathField.
 */
export const NumberFields = ({
  fields,
  columns,
  title,
  minWidth = 64,
  onChange,
  ...shared
}) => {
  const { fontScale } = useWindowDimensions();
  const [typedIn, noteTyping] = useTypedIn();
  const inputs = useRef({});
  const change = useSteady(onChange);
  const register = useCallback((name, input) => {
    inputs.current[name] = input;
  }, []);
  const focus = useSteady((name) => inputs.current[name].focus());

  const hideLabel = Boolean(title) || shared.hideLabel;
  const perRow = columns ?? fields.length;
  const isFaulty = ({ name, value, outcome }) =>
    outcome &&
    !outcome.exact &&
    !(isUnfinished(value, outcome) && (name === typedIn || !value.trim()));

  const drawRow = (first) => {
    const row = fields.slice(first, first + perRow);
    return (
      <View key={first} style={styles.group}>
        <View style={[styles.row, shared.hideLabel && styles.cells]}>
          {title && (
            <Text aria-hidden variant="strong" style={styles.title}>
              {title}
            </Text>
          )}
          {row.map(({ outcome, ...field }, i) => (
            <Field
              key={field.name}
              {...shared}
              {...field}
              {...{ hideLabel, change, noteTyping, register, focus }}
              failure={outcome?.exact ? undefined : outcome}
              next={columns && fields[first + i + 1]?.name}
              minWidth={hideLabel ? 0 : minWidth * fontScale}
            />
          ))}
        </View>
        {row.filter(isFaulty).map(({ name, label, value, outcome }) => (
          <FieldMessage
            key={name}
            {...{ label, value }}
            failure={outcome}
            onChange={(text) => change(name, text)}
          />
        ))}
      </View>
    );
  };

  return (
    <View style={styles.group}>
      {range(0, fields.length, perRow).map(drawRow)}
    </View>
  );
};

const Field = memo(function Field({
  name,
  next,
  minWidth,
  change,
  noteTyping,
  register,
  focus,
  ...props
}) {
  return (
    <MathField
      {...props}
      ref={(input) => register(name, input)}
      hideMessage
      style={[styles.field, { minWidth }]}
      onChange={(text) => change(name, text)}
      onTyping={(isTyping) => noteTyping(name, isTyping)}
      onSubmit={next === undefined ? undefined : () => focus(next)}
    />
  );
}, isEqual);
