import { useState } from "react";
import * as v from "valibot";
import { useLanguage } from "../../language/useLanguage.js";
import { MAX_TITLE_LENGTH, titleSchema } from "../../state/documents.js";
import { Button, Dialog, TextField } from "../controls/index.js";

/** Asks for a document's title. It stays open, with the reason, if `onSave` fails. */
export const TitleDialog = ({
  heading,
  initialTitle = "",
  onSave,
  onClose,
}) => {
  const { t } = useLanguage();
  const [title, setTitle] = useState(initialTitle);
  const [error, setError] = useState();
  const [isSaving, setSaving] = useState(false);

  const save = async () => {
    if (isSaving) return;
    const { success, output } = v.safeParse(titleSchema, title);
    if (!success)
      return setError(t("saved.titleRule", { most: MAX_TITLE_LENGTH }));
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
      <Button primary command="frame.save" onPress={save} />
    </Dialog>
  );
};
