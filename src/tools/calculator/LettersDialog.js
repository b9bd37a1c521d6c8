import { View } from "react-native";
import { Dialog, IconButton, Text } from "../../components/controls/index.js";
import { KeyRow } from "../../components/shortcuts/rows.js";
import { useLanguage } from "../../language/useLanguage.js";
import { styles } from "./Calculator.style.js";
import { NamedValue } from "./results/NamedValue.js";

/** The letters that hold a value, each with a button that removes it. */
export const LettersDialog = ({ letters, onRemove, onClose }) => {
  const { t } = useLanguage();

  return (
    <Dialog title={t("calculator.letters")} onClose={onClose}>
      {Object.keys(letters)
        .sort()
        .map((name) => (
          <KeyRow key={name}>
            <View style={styles.letter}>
              <NamedValue result={{ ...letters[name], name }} size={20} />
              <IconButton
                icon="delete-outline"
                command="calculator.removeLetter"
                label={`${t("calculator.removeLetter")} ${name}`}
                onPress={() => {
                  // The undo is on the page, so the dialog makes way for it.
                  onClose();
                  onRemove(name);
                }}
              />
            </View>
          </KeyRow>
        ))}
      <Text variant="small">{t("calculator.lettersHint")}</Text>
    </Dialog>
  );
};
