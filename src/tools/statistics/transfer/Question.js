import { Button, Notice, Stack } from "../../../components/controls/index.js";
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

const nameOf = ({ decimal, separator, heading, lastRow }, takesAll) => {
  if (decimal) return decimal === "." ? "point" : "decimalComma";
  if (lastRow) return takesAll ? "allRows" : "stopAfter";
  if (separator !== undefined) return SEPARATOR_NAMES[separator];
  return heading ? "heading" : "noHeading";
};

/** Offers each reading of an ambiguous table, with what it would give. */
export const Question = ({ reason, line, text = "", readings, onAnswer }) => {
  const { t, language } = useLanguage();

  const labelOf = ({ answer, value, example = [], takesAll }) => {
    const cells = shorten(example.join("  |  "), LONGEST_EXAMPLE);
    return t(`statistics.readings.${nameOf(answer, takesAll)}`, {
      example: answer.decimal ? shownValue(value, language) : cells,
      line: answer.lastRow,
    });
  };

  return (
    <>
      <Notice>
        {t(`statistics.questions.${reason}`, {
          line,
          text: shorten(text, LONGEST_EXAMPLE),
        })}
      </Notice>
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
