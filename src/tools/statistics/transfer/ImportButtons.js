import { useState } from "react";
import {
  Button,
  Dialog,
  Notice,
  Text,
  TextField,
  useNotify,
} from "../../../components/controls/index.js";
import { pickFile } from "../../../device/files";
import { useLanguage } from "../../../language/useLanguage.js";
import { useRestrictions } from "../../../state/assessment/restrictions.js";
import { MAX_BYTES } from "../limits.js";
import { readTable, readTableText } from "../readTable.js";
import { workFor } from "../work.js";
import { Question } from "./Question.js";
import { describeImport, hasRemarks, Report } from "./Report.js";
import { styles } from "./transfer.style.js";

const LARGE_FILE = 100_000;

/**
 * Imports a file or pasted text. Nothing changes until it has been read.
 * `onReplace` takes the new work and returns `offerUndo`, unless the table was empty.
 */
export const ImportButtons = ({ onReplace }) => {
  const { t, language } = useLanguage();
  const notify = useNotify();
  const { isRestricted } = useRestrictions();
  const [pasted, setPasted] = useState("");
  // The dialog's content: { isPasting, failure, question, report }.
  const [step, setStep] = useState();

  if (isRestricted) {
    return (
      <Text variant="small" style={styles.grow}>
        {t("statistics.restricted")}
      </Text>
    );
  }

  const finish = ({ table, offerUndo }) => {
    const message = describeImport(table, t);
    setStep(undefined);
    if (offerUndo) offerUndo(message);
    else if (!hasRemarks(table)) notify(message);
  };

  const take = (read, { isPasting, answers }) => {
    const table = read({ language, ...answers });
    if (table.error === "ambiguous") {
      const onAnswer = (answer) =>
        take(read, { isPasting, answers: { ...answers, ...answer } });
      return setStep({ question: { ...table, onAnswer } });
    }
    if (table.error) return setStep({ isPasting, failure: table });

    const offerUndo = onReplace(workFor(table.columns));
    if (isPasting) setPasted("");
    const report = { table, offerUndo };
    return hasRemarks(table) ? setStep({ report }) : finish(report);
  };

  const importFile = async () => {
    try {
      const file = await pickFile();
      if (!file) return;
      if (file.size > MAX_BYTES)
        return setStep({ failure: { error: "tooLarge" } });
      // Reading blocks the screen, for seconds if the file is large.
      if (file.size > LARGE_FILE) notify(t("statistics.reading"));
      const bytes = await file.readBytes();
      take((options) => readTable(bytes, options), {});
    } catch {
      setStep({ failure: { error: "unreadable" } });
    }
  };

  const importPasted = () =>
    take((options) => readTableText(pasted, options), { isPasting: true });

  const { isPasting, failure, question, report } = step ?? {};
  const close = () => (report ? finish(report) : setStep(undefined));
  const title = isPasting
    ? "pasteTitle"
    : question
      ? "questionTitle"
      : report
        ? "reportTitle"
        : "failureTitle";

  return (
    <>
      <Button command="statistics.importFile" onPress={importFile} />
      <Button
        command="statistics.paste"
        onPress={() => setStep({ isPasting: true })}
      />
      {step && (
        <Dialog title={t(`statistics.${title}`)} onClose={close}>
          {isPasting && (
            <TextField
              label={t("statistics.pastedText")}
              value={pasted}
              multiline
              autoFocus
              selectTextOnFocus={false}
              inputStyle={styles.pasted}
              onChangeText={setPasted}
            />
          )}
          {failure && (
            <Notice kind="error">
              {t(`statistics.problems.${failure.error}`, {
                line: failure.line,
              })}
            </Notice>
          )}
          {isPasting && (
            <Button
              primary
              command="statistics.import"
              disabled={!pasted.trim()}
              onPress={importPasted}
            />
          )}
          {question && <Question {...question} />}
          {report && <Report table={report.table} onDone={close} />}
        </Dialog>
      )}
    </>
  );
};
