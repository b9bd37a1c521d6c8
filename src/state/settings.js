import { useCallback } from "react";
import * as v from "valibot";
import { create } from "zustand";
import { PACKAGES } from "../catalogue.js";
import { deviceLanguages } from "../device/locale.js";
import { i18n, LANGUAGES } from "../language/i18n.js";
import { THEMES } from "../theme.js";
import { writeOrHold, read } from "./records.js";

const PACKAGE_IDS = PACKAGES.map(({ id }) => id);

const deviceLanguage = () =>
  deviceLanguages().find((code) => LANGUAGES.includes(code)) ?? "en";

// Each setting falls back alone, so one damaged value costs no other.
const schema = v.object({
  language: v.fallback(v.picklist(LANGUAGES), deviceLanguage),
  packageId: v.fallback(v.picklist(PACKAGE_IDS), PACKAGE_IDS[0]),
  theme: v.fallback(v.picklist(THEMES), "system"),
  syncEnabled: v.fallback(v.boolean(), false),
  firstRunDone: v.fallback(v.boolean(), false),
  preferences: v.fallback(v.record(v.string(), v.unknown()), {}),
});

// Asking for the device's language is slow, and only a first launch needs it.
export const useSettings = create(() => v.parse(schema, { language: "en" }));

const apply = (settings) => {
  useSettings.setState(settings);
  const { language } = useSettings.getState();
  if (language !== i18n.language) i18n.changeLanguage(language);
};

export const loadSettings = async () =>
  apply((await read("settings", schema)) ?? v.getFallbacks(schema));

export const changeSettings = (changes) => {
  apply(changes);
  return writeOrHold("settings", useSettings.getState());
};

/** A small choice inside a tool that outlives its work, such as a sweep's speed. */
export const usePreference = (name, fallback) => {
  const stored = useSettings(({ preferences }) => preferences[name]);
  const set = useCallback(
    (value) =>
      changeSettings({
        preferences: { ...useSettings.getState().preferences, [name]: value },
      }),
    [name],
  );
  return [typeof stored === typeof fallback ? stored : fallback, set];
};
