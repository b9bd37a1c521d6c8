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
  renameDocument,
  restoreDocument,
} from "../../state/documents.js";
import { fitTitle } from "../../state/titles.js";
import {
  hasUnsavedWork,
  saveWork,
  sendToTool,
  sourceOfWork,
} from "../../state/work.js";
import { ListRow } from "../ListRow.js";

export const DocumentRow = memo(function DocumentRow({ document }) {
  const { t } = useLanguage();
  const notify = useNotify();
  const [dialog, setDialog] = useState(null);
  const [unsavedTitle, setUnsavedTitle] = useState();
  const { title, toolId } = document;

  const close = () => setDialog(null);
  const orTell =
    (action, failure = "saved.notSaved") =>
    () => {
      close();
      action().catch(() => notify(t(failure)));
    };

  const open = async () => {
    await sendToTool(document);
    router.navigate(`/${toolId}`);
  };
  const askOrOpen = async () => {
    if (!(await hasUnsavedWork(toolId))) return open();
    const source = await sourceOfWork(toolId);
    setUnsavedTitle(source?.title);
    setDialog("unsaved");
  };
  const saveAndOpen = async () => {
    await saveWork(toolId, { title: unsavedTitle ?? t("saved.earlierWork") });
    await open();
  };
  const duplicate = async () => {
    const wanted = fitTitle(t("saved.copyTitle", { title }));
    const copy = await duplicateDocument(document, wanted);
    notify(t("saved.savedAs", { title: copy.title }));
  };
  const remove = async () => {
    await deleteDocument(document);
    notify(t("saved.deleted", { title }), {
      undo: () =>
        restoreDocument(document).catch(() => notify(t("saved.notRestored"))),
    });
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
            toolId={toolId}
            document={document}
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
              })}{" "}
              {t(unsavedTitle ? "saved.savesOver" : "saved.savesAs", {
                title: unsavedTitle ?? t("saved.earlierWork"),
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
