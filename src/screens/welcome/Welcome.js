import { useTranslation } from "react-i18next";
import { Button, Text } from "../../components/controls/index.js";
import { Page } from "../../components/frame/Page.js";
import { changeSettings } from "../../state/settings.js";
import { LanguagePicker, PackagePicker } from "../settings/Pickers.js";

export const Welcome = () => {
  const { t } = useTranslation();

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
