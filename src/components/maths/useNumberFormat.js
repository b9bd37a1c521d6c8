import { AUTOMATIC, isFormat } from "../../language/numberFormat.js";
import { usePreference } from "../../state/settings.js";

/** `[format, setFormat]`: how decimals are shown in the whole app. */
export const useNumberFormat = () => {
  const [format, setFormat] = usePreference("numberFormat", AUTOMATIC);
  return [isFormat(format) ? format : AUTOMATIC, setFormat];
};
