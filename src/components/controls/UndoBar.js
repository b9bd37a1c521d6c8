import { View } from "react-native";
import { announceNext } from "../../device/announce";
import { useLanguage } from "../../language/useLanguage.js";
import { useColours } from "../../theme.js";
import { Button, IconButton } from "./Button.js";
import { styles } from "./controls.style.js";
import { useMessage } from "./messages.js";
import { Text } from "./Text.js";

/**
 * The message that can be undone, in a place of its own. It has no time limit:
 * going by itself would move the screen under a finger.
 */
export const UndoBar = ({ style }) => {
  const [message, hide] = useMessage("undoable");
  const { t } = useLanguage();
  const { tint } = useColours();
  if (!message) return null;

  return (
    <View
      role="region"
      aria-label={t("controls.message")}
      style={[styles.undoBar, { backgroundColor: tint }, style]}
    >
      <Text variant="label" maxFontSizeMultiplier={1.3} style={styles.grow}>
        {message.text}
      </Text>
      <Button
        command="frame.undo"
        maxFontSizeMultiplier={1.3}
        style={styles.undoButton}
        onPress={() => {
          hide();
          announceNext(t("controls.undone"));
          message.undo();
        }}
      />
      <IconButton icon="close" command="controls.close" onPress={hide} />
    </View>
  );
};
