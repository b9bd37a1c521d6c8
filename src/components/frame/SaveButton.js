import { useState } from "react";
import { useLanguage } from "../../language/useLanguage.js";
import { findDocument } from "../../state/documents.js";
import { saveWork } from "../../state/work.js";
import { IconButton, useNotify } from "../controls/index.js";
import { TitleDialog } from "./TitleDialog.js";

export const SaveButton = ({ toolId, documentId }) => {
  const { t } = useLanguage();
  const notify = useNotify();
  const [asking, setAsking] = useState(null);

  const ask = () =>
    findDocument(documentId).then(
      (document) => setAsking({ initialTitle: document?.title }),
      () => notify(t("frame.notRead")),
    );

  const save = async (title) => {
    await saveWork(toolId, { title });
    notify(t("saved.savedAs", { title }));
  };

  return (
    <>
      <IconButton
        icon="content-save-outline"
        command="frame.save"
        onPress={ask}
      />
      {asking && (
        <TitleDialog
          {...asking}
          heading={t("saved.saveWork")}
          onSave={save}
          onClose={() => setAsking(null)}
        />
      )}
    </>
  );
};
