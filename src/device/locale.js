import { getLocales } from "expo-localization";

/** The device's languages, most wanted first. */
export const deviceLanguages = () =>
  getLocales().map(({ languageCode }) => languageCode);
