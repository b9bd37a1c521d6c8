import { createElement, useEffect } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { Button, Notice } from "../../components/controls/index.js";
import { Page } from "../../components/frame/Page.js";
import { useHeldKeys } from "../../device/heldKeys";
import { reloadTab } from "../../device/tab";
import { useLanguage } from "../../language/useLanguage.js";
import { useRestrictions } from "../../state/assessment/restrictions.js";
import { draftKey, useDrafts } from "../../state/drafts.js";
import { useColours } from "../../theme.js";
import { loadTools, useTools } from "./loadTools.js";

/** The screen for a tool's route, which waits for the tool if it must. */
export const toolRoute = (toolId) =>
  function ToolRoute() {
    const { screenOf, hasFailed } = useTools();
    useEffect(() => {
      if (!screenOf) loadTools();
    }, [screenOf]);
    if (hasFailed) return <NotLoaded toolId={toolId} />;

    return (
      <>
        {screenOf ? createElement(screenOf(toolId)) : <Loading />}
        <KeysUntilOpen toolId={toolId} />
      </>
    );
  };

const Loading = () => (
  <ActivityIndicator
    aria-label={useLanguage().t("frame.loading")}
    size="large"
    color={useColours().brand}
    style={StyleSheet.absoluteFill}
  />
);

const KeysUntilOpen = ({ toolId }) => {
  const { prefix } = useRestrictions();
  useHeldKeys(useDrafts((drafts) => !drafts[draftKey({ prefix, toolId })]));
  return null;
};

// After an update the site no longer has this version's tools, so it takes a reload.
const NotLoaded = ({ toolId }) => {
  const { t } = useLanguage();

  return (
    <Page title={t(`tools.${toolId}`)}>
      <Notice kind="error">{t("frame.notLoaded")}</Notice>
      <Button primary command="frame.retry" onPress={reloadTab} />
    </Page>
  );
};
