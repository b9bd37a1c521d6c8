import { useState } from "react";
import * as v from "valibot";
import { useLanguage } from "../../language/useLanguage.js";
import { otherTitles, useDocuments } from "../../state/documents.js";
import { DAYS_KEPT } from "../../state/recentlyDeleted.js";
import { isTaken, MAX_TITLE_LENGTH, titleSchema } from "../../state/titles.js";
import { Button, Dialog, Notice, TextField } from "../controls/index.js";
import { EmptyDeletedButton } from "./EmptyDeletedButton.js";

/**
 * Asks for a title that no other document of the tool has, starting from that of
 * `document`. `replaces` says that keeping it overwrites that document. It stays
 * open, with the reason, if `onSave` fails.
 */
export const TitleDialog = ({
  heading,
  toolId,
  document,
  replaces,
  onSave,
  onClose,
}) => {
  const { t } = useLanguage();
  const [title, setTitle] = useState(document?.title ?? "");
  const [error, setError] = useState();
  const [isSaving, setSaving] = useState(false);
  const isOwnTitle = title.trim() === document?.title;

  const save = async () => {
    if (isSaving) return;
    const { success, output } = v.safeParse(titleSchema, title);
    if (!success)
      return setError(t("saved.titleRule", { most: MAX_TITLE_LENGTH }));
    const { byId } = useDocuments.getState();
    // Under another title the saved document stays, and keeps its own.
    const id = replaces ? undefined : document.id;
    if (!isOwnTitle && isTaken(output, otherTitles(byId, { id, toolId })))
      return setError(t("saved.titleTaken"));
    setSaving(true);
    await onSave(output).then(onClose, () => setError(t("saved.notSaved")));
    setSaving(false);
  };

  return (
    <Dialog title={heading} onClose={onClose}>
      <TextField
        autoFocus
        autoCapitalize="sentences"
        label={t("saved.title")}
        value={title}
        error={error}
        onChangeText={setTitle}
        onSubmitEditing={save}
      />
      {replaces && isOwnTitle && (
        <Notice>
          {t("saved.replaces", { title: document.title, days: DAYS_KEPT })}
        </Notice>
      )}
      <Button primary command="frame.save" onPress={save} />
      {error === t("saved.notSaved") && <EmptyDeletedButton />}
    </Dialog>
  );
};
