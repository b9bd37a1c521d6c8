import { Button, Stack, Text } from "../../../components/controls/index.js";
import { shorten } from "../../../language/shorten.js";
import { useLanguage } from "../../../language/useLanguage.js";
import { shownValue } from "../table/describeCell.js";

const LONGEST_EXAMPLE = 60;

const SEPARATOR_NAMES = {
  "": "none",
  ",": "comma",
  ", ": "spacedComma",
  " ": "space",
};

/** Offers each reading of an ambiguous table, with what it would give. */
export const Question = ({ reason, line, text = "", readings, onAnswer }) => {
  const { t, language } = useLanguage();

  const labelOf = ({ answer, value, example = [] }) =>
    answer.decimal
      ? t(
          `statistics.readings.${answer.decimal === "." ? "point" : "decimalComma"}`,
          {
            example: shownValue(value, language),
          },
        )
      : t(`statistics.readings.${SEPARATOR_NAMES[answer.separator]}`, {
          example: shorten(example.join("  |  "), LONGEST_EXAMPLE),
        });

  return (
    <>
      <Text role="alert">
        {t(`statistics.questions.${reason}`, {
          line,
          text: shorten(text, LONGEST_EXAMPLE),
        })}
      </Text>
      <Stack>
        {readings.map((reading, index) => (
          <Button
            key={index}
            label={labelOf(reading)}
            onPress={() => onAnswer(reading.answer)}
          />
        ))}
      </Stack>
    </>
  );
};
