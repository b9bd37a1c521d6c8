import { router } from "expo-router";
import { memo, useState } from "react";
import {
  Button,
  Dialog,
  Menu,
  Text,
  useNotify,
} from "../../components/controls/index.js";
import { TitleDialog } from "../../components/frame/TitleDialog.js";
import { KeyRow } from "../../components/shortcuts/rows.js";
import { formatMoment } from "../../language/dates.js";
import { useLanguage } from "../../language/useLanguage.js";
import {
  deleteDocument,
  duplicateDocument,
  fitTitle,
  renameDocument,
} from "../../state/documents.js";
import { hasUnsavedWork, openDocument, saveWork } from "../../state/work.js";
import { ListRow } from "../ListRow.js";

export const DocumentRow = memo(function DocumentRow({ document }) {
  const { t } = useLanguage();
  const notify = useNotify();
  const [dialog, setDialog] = useState(null);
  const { title, toolId } = document;

  const close = () => setDialog(null);
  const orTell =
    (action, failure = "saved.notSaved") =>
    () => {
      close();
      action().catch(() => notify(t(failure)));
    };

  const open = async () => {
    await openDocument(document);
    router.navigate(`/${toolId}`);
  };
  const askOrOpen = async () =>
    (await hasUnsavedWork(toolId)) ? setDialog("unsaved") : open();
  const saveAndOpen = async () => {
    const earlier = t("saved.earlierWork");
    await saveWork(toolId, { title: earlier, asCopy: true });
    notify(t("saved.savedAs", { title: earlier }));
    await open();
  };
  const duplicate = async () => {
    const copy = fitTitle(t("saved.copyTitle", { title }));
    await duplicateDocument(document, copy);
    notify(t("saved.savedAs", { title: copy }));
  };
  const remove = async () => {
    const restore = await deleteDocument(document);
    // The content is only in memory now, so a failed undo is offered again.
    const offer = {
      placement: "bottom",
      undo: () => restore().catch(() => notify(t("saved.notRestored"), offer)),
    };
    notify(t("saved.deleted", { title }), offer);
  };

  const items = [
    {
      command: "saved.rename",
      icon: "pencil-outline",
      onPress: () => setDialog("rename"),
    },
    {
      command: "saved.duplicate",
      icon: "content-copy",
      onPress: orTell(duplicate),
    },
    {
      command: "saved.delete",
      icon: "delete-outline",
      onPress: orTell(remove),
    },
  ];

  return (
    <KeyRow>
      <ListRow
        title={title}
        detail={formatMoment(document.updatedAt)}
        onPress={orTell(askOrOpen, "frame.notRead")}
      >
        <Menu
          command="saved.options"
          label={t("saved.options", { title })}
          title={title}
          items={items}
        />
        {dialog === "rename" && (
          <TitleDialog
            heading={t("saved.rename")}
            initialTitle={title}
            onSave={(changed) => renameDocument(document, changed)}
            onClose={close}
          />
        )}
        {dialog === "unsaved" && (
          <Dialog title={t("saved.unsaved")} onClose={close}>
            <Text>
              {t("saved.unsavedQuestion", {
                tool: t(`tools.${toolId}`),
                title,
              })}
            </Text>
            <Button
              primary
              command="saved.saveAndOpen"
              onPress={orTell(saveAndOpen)}
            />
            <Button
              command="saved.discardAndOpen"
              onPress={orTell(open, "frame.notRead")}
            />
            <Button command="controls.cancel" onPress={close} />
          </Dialog>
        )}
      </ListRow>
    </KeyRow>
  );
});
