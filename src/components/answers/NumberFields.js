import { range } from "d3-array";
import isEqual from "lodash.isequal";
import { memo, useCallback, useRef, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { useColours } from "../../theme.js";
import { Text } from "../controls/index.js";
import { useDock } from "../field/dock.js";
import { isUnfinished } from "../field/editing.js";
import { FieldMessage } from "../field/FieldMessage.js";
import { MathField } from "../field/MathField.js";
import { useTypedIn } from "../field/useTypedIn.js";
import { useSteady } from "../useSteady.js";
import { styles } from "./NumberFields.style.js";

const LETTER_WIDTH = { usual: 13, compact: 10 };
const INSET = 8;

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

  const perRow = columns ?? fields.length;
  const hideLabel = Boolean(title) || shared.hideLabel;
  const [width, setWidth] = useState(Infinity);
  const letterWidth =
    LETTER_WIDTH[shared.compact ? "compact" : "usual"] * fontScale;

  const fieldOf = ({ outcome, ...field }, index) => ({
    ...shared,
    ...field,
    ...{ hideLabel, change, noteTyping, register, focus },
    failure: outcome?.exact ? undefined : outcome,
    next: columns && fields[index + 1]?.name,
    minWidth: hideLabel ? 0 : minWidth * fontScale,
    isCutOff:
      hideLabel &&
      field.name !== typedIn &&
      field.value.length * letterWidth > width / perRow - INSET,
  });

  return (
    <View
      style={styles.group}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {range(0, fields.length, perRow).map((first) => (
        <FieldRow
          key={first}
          title={title}
          isGrid={shared.hideLabel}
          typedIn={typedIn}
          fields={fields
            .slice(first, first + perRow)
            .map((field, i) => fieldOf(field, first + i))}
        />
      ))}
    </View>
  );
};

const FieldRow = ({ title, isGrid, fields, typedIn }) => {
  const dock = useDock();
  const view = useRef(null);
  const isFaulty = ({ name, value, failure }) =>
    failure &&
    !(isUnfinished(value, failure) && (name === typedIn || !value.trim()));
  const isInUse = fields.some(({ name }) => name === typedIn);

  return (
    <View
      ref={view}
      style={styles.group}
      onLayout={() => isInUse && dock.keepInView()}
    >
      <View style={[styles.row, isGrid && styles.cells]}>
        {title && (
          <Text aria-hidden variant="strong" style={styles.title}>
            {title}
          </Text>
        )}
        {fields.map((field) => (
          <Field key={field.name} {...field} keepsInView={view} />
        ))}
      </View>
      {fields
        .filter(isFaulty)
        .map(({ name, label, value, failure, change }) => (
          <FieldMessage
            key={name}
            {...{ label, value, failure }}
            onChange={(text) => change(name, text)}
          />
        ))}
    </View>
  );
};

const Field = memo(function Field({
  name,
  next,
  minWidth,
  isCutOff,
  change,
  noteTyping,
  register,
  focus,
  ...props
}) {
  const { page } = useColours();
  return (
    <View style={[styles.field, { minWidth }]}>
      <MathField
        {...props}
        ref={(input) => register(name, input)}
        hideMessage
        onChange={(text) => change(name, text)}
        onTyping={(isTyping) => noteTyping(name, isTyping)}
        onSubmit={next === undefined ? undefined : () => focus(next)}
      />
      {isCutOff && (
        <Text
          aria-hidden
          variant="strong"
          style={[styles.ellipsis, { backgroundColor: page }]}
        >
          …
        </Text>
      )}
    </View>
  );
}, isEqual);
