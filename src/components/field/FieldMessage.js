import { View } from "react-native";
import { fromNeutral } from "../../engine/index.js";
import { shorten } from "../../language/shorten.js";
import { useLanguage } from "../../language/useLanguage.js";
import { useColours } from "../../theme.js";
import { Icon, Row, Spoken, Text } from "../controls/index.js";
import { useMaths } from "../maths/useMaths.js";
import { speakKeys } from "./keys.js";
import { styles } from "./MathField.style.js";
import { Reading } from "./Reading.js";
import { useSpokenAfterPause } from "./useSpokenAfterPause.js";

const CONTEXT = 12;
const LONGEST_MARK = 24;

const tail = (text, length) =>
  text.length > length ? `…${text.slice(-length)}` : text;

const withPlace = (message, value, position, t) => {
  if (!position) return message;
  const { start, end } = position;
  if (start >= value.length) return t("field.placeAtEnd", { message });
  const name = speakKeys(value.slice(start, end).slice(0, LONGEST_MARK), t);
  return t("field.place", { message, number: start + 1, name });
};

/** Why the neutral text `value` failed, where, and how else it could be read. */
export const FieldMessage = ({
  label,
  value,
  failure,
  isFormula,
  onChange,
}) => {
  const { t } = useLanguage();
  const { explain } = useMaths();
  const { position, readings } = failure;
  const cause = failure.message ?? explain(failure);
  const message = label ? `${label}: ${cause}` : cause;
  const spoken = withPlace(message, value, position, t);
  useSpokenAfterPause(spoken);

  return (
    <View style={styles.field}>
      <Spoken role="note" label={spoken} style={styles.message}>
        <Icon name="alert-circle-outline" size={18} colour="error" />
        <View style={styles.explanation}>
          <Text variant="small" colour="error">
            {message}
          </Text>
          {position && !readings && <Place value={value} {...position} />}
        </View>
      </Spoken>
      {readings && (
        <Row>
          {readings.map((reading) => (
            <Reading
              key={reading}
              reading={reading}
              isFormula={isFormula}
              from={Math.max(0, (position?.start ?? 0) - 2 * CONTEXT)}
              onPress={() => onChange(reading)}
            />
          ))}
        </Row>
      )}
    </View>
  );
};

const Place = ({ value, start, end }) => {
  const { language } = useLanguage();
  const { error } = useColours();
  const text = fromNeutral(value, language);

  return (
    <Text aria-hidden>
      {tail(text.slice(0, start), CONTEXT)}
      <Text colour="page" style={[styles.mark, { backgroundColor: error }]}>
        {shorten(text.slice(start, end), LONGEST_MARK) || "\u00a0?\u00a0"}
      </Text>
      {shorten(text.slice(end), CONTEXT)}
    </Text>
  );
};
