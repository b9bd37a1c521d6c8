import { NumberFields } from "../../components/answers/NumberFields.js";
import { Choice } from "../../components/controls/index.js";
import { useLanguage } from "../../language/useLanguage.js";

/** The letter to solve for, or the interval to look in, where the question allows one. */
export const Choices = ({ question, work, setWork }) => {
  const { t } = useLanguage();
  const { letters, offersLetters, offersInterval, unknown, bounds } = question;

  if (offersLetters)
    return (
      <Choice
        command="equations.unknown"
        label={t("equations.unknown")}
        value={unknown}
        options={letters.map((value) => ({ value, label: value }))}
        onChange={(chosen) => setWork({ unknown: chosen })}
      />
    );
  if (!offersInterval) return null;
  return (
    <NumberFields
      fields={["from", "to"].map((name) => ({
        name,
        label: t(`equations.bounds.${name}`),
        value: work[name],
        outcome: bounds.outcomes[name],
      }))}
      onChange={(name, text) => setWork({ [name]: text })}
    />
  );
};
