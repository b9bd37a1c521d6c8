import { PACKAGES } from "../../catalogue.js";
import { Choice, RadioList } from "../../components/controls/index.js";
import { LANGUAGES } from "../../language/i18n.js";
import { useLanguage } from "../../language/useLanguage.js";
import { changeSettings, useSettings } from "../../state/settings.js";
import { THEMES } from "../../theme.js";

const useSetting = (name) => ({
  value: useSettings((settings) => settings[name]),
  onChange: (value) => changeSettings({ [name]: value }),
});

const named = (values, nameOf) =>
  values.map((value) => ({ value, label: nameOf(value) }));

export const LanguagePicker = () => {
  const { t } = useLanguage();

  return (
    <Choice
      command="settings.language"
      label={t("settings.language")}
      options={named(LANGUAGES, (code) => t(`settings.languages.${code}`))}
      {...useSetting("language")}
    />
  );
};

export const ThemePicker = () => {
  const { t } = useLanguage();

  return (
    <RadioList
      command="settings.theme"
      label={t("settings.theme")}
      options={named(THEMES, (theme) => t(`settings.themes.${theme}`))}
      {...useSetting("theme")}
    />
  );
};

export const PackagePicker = () => {
  const { t } = useLanguage();
  const options = PACKAGES.map(({ id, nameKey, toolIds }) => ({
    value: id,
    label: t(nameKey),
    detail: toolIds.map((toolId) => t(`tools.${toolId}`)).join(", "),
  }));

  return (
    <RadioList
      command="settings.package"
      label={t("settings.package")}
      options={options}
      {...useSetting("packageId")}
    />
  );
};
