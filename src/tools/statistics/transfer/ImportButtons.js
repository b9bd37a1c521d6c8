import { useState } from "react";
import {
  Button,
  Dialog,
  Notice,
  Text,
  TextField,
  useNotify,
} from "../../../components/controls/index.js";
import { decodeText } from "../../../device/decodeText.js";
import { pickFile } from "../../../device/files";
import { useLanguage } from "../../../language/useLanguage.js";
import { useRestrictions } from "../../../state/assessment/restrictions.js";
import { MAX_BYTES } from "../limits.js";
import { workFor } from "../work.js";
import { Preview } from "./Preview.js";
import { describeTable } from "./Report.js";
import { styles } from "./transfer.style.js";

const LARGE_FILE = 100_000;

/**
 * Imports a file or pasted text. Nothing changes until its reading has been
 * shown and accepted; then `onReplace` gets a message and the new work.
 */
export const ImportButtons = ({ onReplace }) => {
  const { t } = useLanguage();
  const notify = useNotify();
  const { isRestricted } = useRestrictions();
  const [pasted, setPasted] = useState("");
  // The dialog's content: { isPasting, text, problem }.
  const [step, setStep] = useState();

  if (isRestricted) {
    return (
      <Text variant="small" style={styles.grow}>
        {t("statistics.restricted")}
      </Text>
    );
  }

  const { isPasting, text, problem } = step ?? {};
  const isRead = text !== undefined;

  const take = (table) => {
    const message = t("statistics.imported", { size: describeTable(table, t) });
    setStep(undefined);
    if (isPasting) setPasted("");
    onReplace(message, workFor(table.columns));
  };

  const importFile = async () => {
    try {
      const file = await pickFile();
      if (!file) return;
      if (file.size > MAX_BYTES) return setStep({ problem: "tooLarge" });
      // Reading blocks the screen, for seconds if the file is large.
      if (file.size > LARGE_FILE) notify(t("statistics.reading"));
      setStep({ text: decodeText(await file.readBytes()) });
    } catch {
      setStep({ problem: "unreadable" });
    }
  };

  const close = () => setStep(isPasting && isRead ? { isPasting } : undefined);
  const title = isRead
    ? "previewTitle"
    : problem
      ? "failureTitle"
      : "pasteTitle";

  return (
    <>
      <Button command="statistics.importFile" onPress={importFile} />
      <Button
        command="statistics.paste"
        onPress={() => setStep({ isPasting: true })}
      />
      {step && (
        <Dialog title={t(`statistics.${title}`)} onClose={close}>
          {isRead && <Preview text={text} onTake={take} />}
          {problem && (
            <Notice kind="error">{t(`statistics.problems.${problem}`)}</Notice>
          )}
          {isPasting && !isRead && (
            <>
              <TextField
                label={t("statistics.pastedText")}
                value={pasted}
                multiline
                autoFocus
                selectTextOnFocus={false}
                inputStyle={styles.pasted}
                onChangeText={setPasted}
              />
              <Button
                primary
                command="statistics.import"
                disabled={!pasted.trim()}
                onPress={() => setStep({ isPasting, text: pasted })}
              />
            </>
          )}
        </Dialog>
      )}
    </>
  );
};
