import { createContext, useContext, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { i18n, translator } from "./i18n.js";

const LanguageContext = createContext(null);

// useTranslation is some fifteen hooks and a copy of i18next for each caller,
// too slow for every button on a screen, so it is called once.
export const LanguageProvider = ({ children }) => {
  const { language } = useTranslation(undefined, { i18n }).i18n;
  const value = useMemo(
    () => ({ language, t: translator(language) }),
    [language],
  );
  return <LanguageContext value={value}>{children}</LanguageContext>;
};

/** `{ t, language }` */
export const useLanguage = () => useContext(LanguageContext);
