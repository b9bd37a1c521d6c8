import { useState } from "react";
import { useLanguage } from "../../language/useLanguage.js";
import { saveWork, sourceOfWork } from "../../state/work.js";
import { IconButton, useNotify } from "../controls/index.js";
import { TitleDialog } from "./TitleDialog.js";

export const SaveButton = ({ toolId }) => {
  const { t } = useLanguage();
  const notify = useNotify();
  const [asking, setAsking] = useState(null);

  const ask = () =>
    sourceOfWork(toolId).then(
      (source) => setAsking({ source }),
      () => notify(t("frame.notRead")),
    );

  const save = async (title) => {
    const saved = await saveWork(toolId, { title });
    notify(t("saved.savedAs", { title: saved.title }));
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
          replaces
          toolId={toolId}
          document={asking.source}
          heading={t("saved.saveWork")}
          onSave={save}
          onClose={() => setAsking(null)}
        />
      )}
    </>
  );
};
