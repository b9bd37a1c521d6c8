import { Button, Text } from "../../components/controls/index.js";
import { Page } from "../../components/frame/Page.js";
import { useLanguage } from "../../language/useLanguage.js";
import { changeSettings } from "../../state/settings.js";
import { LanguagePicker, PackagePicker } from "../settings/Pickers.js";

export const Welcome = () => {
  const { t } = useLanguage();

  return (
    <Page title={t("welcome.title")}>
      <Text>{t("welcome.intro")}</Text>
      <LanguagePicker />
      <PackagePicker />
      <Button
        primary
        command="welcome.continue"
        onPress={() => changeSettings({ firstRunDone: true })}
      />
    </Page>
  );
};
