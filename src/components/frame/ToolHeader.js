import { router } from "expo-router";
import { memo, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { useLanguage } from "../../language/useLanguage.js";
import { useRestrictions } from "../../state/assessment/restrictions.js";
import { COLUMN_WIDTH, TARGET } from "../../theme.js";
import { Heading, IconButton, Menu } from "../controls/index.js";
import { UndoBar } from "../controls/UndoBar.js";
import { runCommand } from "../shortcuts/scopes.js";
import { styles } from "./frame.style.js";
import { HelpDialog } from "./HelpDialog.js";
import { SaveButton } from "./SaveButton.js";

const goBack = () => (router.canGoBack() ? router.back() : router.replace("/"));

const BUTTONS_WIDTH = 3 * TARGET + 20;
const TITLE_SIZE = 22;
const EMS_PER_LETTER = 0.6;

/** Props that keep a title's longest word on one line. */
const fitTitle = (title, width) => {
  const letters = Math.max(...title.split(" ").map(({ length }) => length));
  const largest = (width - BUTTONS_WIDTH) / (letters * EMS_PER_LETTER);
  const fontSize = Math.min(TITLE_SIZE, largest);
  return {
    style: [styles.title, { fontSize }],
    maxFontSizeMultiplier: Math.min(1.3, largest / fontSize),
  };
};

export const ToolHeader = memo(function ToolHeader({
  tool,
  title,
  isOpen,
  onStartAfresh,
}) {
  const { t } = useLanguage();
  const { isRestricted } = useRestrictions();
  const [showsHelp, setShowsHelp] = useState(false);
  const { width } = useWindowDimensions();
  // Sideways there is width to spare, and no height.
  const isWide = width > COLUMN_WIDTH;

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
        <Heading level={1} {...fitTitle(title, width)}>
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
