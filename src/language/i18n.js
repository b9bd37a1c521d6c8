import { createInstance } from "i18next";
import * as en from "./en/index.js";
import * as nl from "./nl/index.js";

export const LANGUAGES = ["en", "nl"];

export const i18n = createInstance();

// Hermes has no Intl.PluralRules. i18next then tells 1 from all other counts,
// which is the rule of both languages.
i18n.init({
  resources: {
    en: { translation: { ...en } },
    nl: { translation: { ...nl } },
  },
  lng: "en",
  fallbackLng: "en",
  initAsync: false,
  // React escapes text itself.
  interpolation: { escapeValue: false },
});

export const translator = (language) => i18n.getFixedT(language);
