import Constants from "expo-constants";
import {
  Button,
  Heading,
  Stack,
  Text,
  Toggle,
  useNotify,
} from "../../components/controls/index.js";
import { Page } from "../../components/frame/Page.js";
import { useLoading } from "../../components/frame/useLoading.js";
import { NumberFormatPicker } from "../../components/maths/NumberFormatPicker.js";
import { runCommand } from "../../components/shortcuts/scopes.js";
import { useLanguage } from "../../language/useLanguage.js";
import { usePreference, useSettings } from "../../state/settings.js";
import { switchSync } from "../../state/sync/synchronise.js";
import { syncStore } from "../../state/sync/syncStore.js";
import { Lockable } from "../Lockable.js";
import { LanguagePicker, PackagePicker, ThemePicker } from "./Pickers.js";

export const Settings = () => {
  const { t } = useLanguage();
  const title = t("tabs.settings");

  return (
    <Lockable title={title}>
      <Page title={title}>
        <LanguagePicker />
        <PackagePicker />
        <ThemePicker />
        <NumberFormatPicker />
        <FlatInputSwitch />
        <SyncSwitch />
        {/* eslint-disable-next-line no-restricted-syntax -- every screen binds its key */}
        <Button
          icon="keyboard-outline"
          label={t("frame.shortcuts")}
          onPress={() => runCommand("frame.shortcuts")}
        />
        <Stack>
          <Heading>{t("settings.about")}</Heading>
          <Text>{t("settings.promise")}</Text>
          <Text>{t("settings.privacy")}</Text>
          <Text variant="small">
            {t("settings.version", { version: Constants.expoConfig.version })}
          </Text>
        </Stack>
      </Page>
    </Lockable>
  );
};

const FlatInputSwitch = () => {
  const { t } = useLanguage();
  const [isFlat, setFlat] = usePreference("flatInput", false);

  return (
    <Toggle
      command="settings.flatInput"
      label={t("settings.flatInput")}
      detail={t("settings.flatInputDetail")}
      value={isFlat}
      onChange={setFlat}
    />
  );
};

const SyncSwitch = () => {
  const { t } = useLanguage();
  const notify = useNotify();
  const syncEnabled = useSettings((settings) => settings.syncEnabled);
  const { value: isAvailable } = useLoading(syncStore.available);

  const change = async (isOn) => {
    if (!(await switchSync(syncStore, isOn)))
      notify(t("settings.cloudNotAvailable"));
  };

  return (
    <Toggle
      command="settings.sync"
      label={t("settings.sync")}
      detail={isAvailable ? undefined : t("settings.cloudNotAvailable")}
      value={syncEnabled}
      onChange={change}
    />
  );
};
