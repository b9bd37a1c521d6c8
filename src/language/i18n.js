import { createInstance } from "i18next";
import { TOOLS } from "../catalogue.js";
import * as en from "./en/index.js";
import * as nl from "./nl/index.js";

export const LANGUAGES = ["en", "nl"];

export const i18n = createInstance();

const toolNames = (language) =>
  Object.fromEntries(TOOLS.map(({ id, name }) => [id, name[language]]));

// Hermes has no Intl.PluralRules. i18next then tells 1 from all other counts,
// which is the rule of both languages.
i18n.init({
  resources: {
    en: { translation: { ...en, tools: toolNames("en") } },
    nl: { translation: { ...nl, tools: toolNames("nl") } },
  },
  lng: "en",
  fallbackLng: "en",
  initAsync: false,
  // React escapes text itself.
  interpolation: { escapeValue: false },
});

// i18next looks every label up afresh, which shows in the time of a graph's frame.
const remembering = (language) => {
  const texts = new Map();
  return (key, options) => {
    if (options) return i18n.t(key, { lng: language, ...options });
    if (!texts.has(key)) texts.set(key, i18n.t(key, { lng: language }));
    return texts.get(key);
  };
};

const TRANSLATORS = Object.fromEntries(
  LANGUAGES.map((language) => [language, remembering(language)]),
);

export const translator = (language) => TRANSLATORS[language];
