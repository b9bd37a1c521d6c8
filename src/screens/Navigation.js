import { Stack } from "expo-router";
import { Button, Notice } from "../components/controls/index.js";
import { Page } from "../components/frame/Page.js";
import { ReadFailure } from "../components/frame/ReadFailure.js";
import { useLoading } from "../components/frame/useLoading.js";
import { reloadTab } from "../device/tab";
import { useLanguage } from "../language/useLanguage.js";
import { useSessions } from "../state/assessment/sessions.js";
import { useSettings } from "../state/settings.js";
import { startUp, useIsElsewhere } from "../state/startUp.js";
import { useColours } from "../theme.js";
import { useToolsAhead } from "./tools/loadTools.js";
import { Welcome } from "./welcome/Welcome.js";
import { WhileShown } from "./WhileShown.js";

// A link can put one tool over another. The tabs keep their place under a tool.
const screenLayout = ({ route, children }) =>
  route.name === "(tabs)" ? children : <WhileShown>{children}</WhileShown>;

/** No screen opens before it is known whether an assessment is on. */
export const Navigation = () => {
  const { t } = useLanguage();
  const { page } = useColours();
  const { isLoaded, retry } = useLoading(startUp);
  // Cleared storage must show its interrupted assessment and that log, not a welcome.
  const hasSessions = useSessions(({ sessions }) => sessions.length > 0);
  const firstRunDone = useSettings((settings) => settings.firstRunDone);
  const isElsewhere = useIsElsewhere();
  useToolsAhead(isLoaded);

  if (isElsewhere)
    return (
      <Page title={t("app.name")}>
        <Notice>{t("frame.elsewhere")}</Notice>
        <Button primary command="frame.continueHere" onPress={reloadTab} />
      </Page>
    );
  if (retry)
    return (
      <Page title={t("app.name")}>
        <ReadFailure retry={retry} />
      </Page>
    );
  if (!isLoaded) return null;
  if (!firstRunDone && !hasSessions) return <Welcome />;

  return (
    <Stack
      screenLayout={screenLayout}
      screenOptions={{
        headerShown: false,
        animation: "none",
        contentStyle: { backgroundColor: page },
      }}
    />
  );
};
