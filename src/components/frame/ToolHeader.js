import { router } from "expo-router";
import { memo, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { useLanguage } from "../../language/useLanguage.js";
import { useRestrictions } from "../../state/assessment/restrictions.js";
import { COLUMN_WIDTH } from "../../theme.js";
import { Heading, IconButton, Menu } from "../controls/index.js";
import { UndoBar } from "../controls/UndoBar.js";
import { runCommand } from "../shortcuts/scopes.js";
import { styles } from "./frame.style.js";
import { HelpDialog } from "./HelpDialog.js";
import { SaveButton } from "./SaveButton.js";

const goBack = () => (router.canGoBack() ? router.back() : router.replace("/"));

export const ToolHeader = memo(function ToolHeader({
  tool,
  title,
  isOpen,
  onStartAfresh,
}) {
  const { t } = useLanguage();
  const { isRestricted } = useRestrictions();
  const [showsHelp, setShowsHelp] = useState(false);
  // Sideways there is width to spare, and no height.
  const isWide = useWindowDimensions().width > COLUMN_WIDTH;

  const items = [
    {
      command: "frame.help",
      icon: "help-circle-outline",
      onPress: () => setShowsHelp(true),
    },
    {
      command: "frame.startAfresh",
      icon: "file-outline",
      disabled: !isOpen,
      onPress: onStartAfresh,
    },
    {
      label: t("frame.shortcuts"),
      icon: "keyboard-outline",
      onPress: () => runCommand("frame.shortcuts"),
    },
  ];

  return (
    <>
      <View style={styles.header}>
        <IconButton icon="arrow-left" command="frame.back" onPress={goBack} />
        <Heading level={1} maxFontSizeMultiplier={1.3} style={styles.title}>
          {title}
        </Heading>
        {isWide && <UndoBar style={styles.undoInHeader} />}
        {isOpen && !isRestricted && <SaveButton toolId={tool.id} />}
        <Menu command="frame.more" title={title} items={items} />
      </View>
      {!isWide && <UndoBar />}
      {showsHelp && (
        <HelpDialog
          tool={tool}
          title={title}
          onClose={() => setShowsHelp(false)}
        />
      )}
    </>
  );
});
