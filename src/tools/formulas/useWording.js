import { useLanguage } from "../../language/useLanguage.js";
import { SHAPES } from "./shapes.js";

/** A letter's meaning, and its spoken name, which tells R from r. */
export const useWording = (shape) => {
  const { t } = useLanguage();
  const { letters } = SHAPES[shape];
  const hasSmallTwin = (letter) =>
    letter !== letter.toLowerCase() && letter.toLowerCase() in letters;
  return {
    meaningOf: (letter) =>
      t(`formulas.meanings.${letters[letter]}`, { letter }),
    nameOf: (letter) =>
      hasSmallTwin(letter) ? t("formulas.capital", { letter }) : letter,
  };
};
