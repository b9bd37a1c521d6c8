import { useState } from "react";
import { useLanguage } from "../../language/useLanguage.js";
import { useDocuments } from "../../state/documents.js";
import {
  emptyRecentlyDeleted,
  eraseExpired,
  recentlyDeletedIn,
} from "../../state/recentlyDeleted.js";
import { Button, Dialog, Text, useNotify } from "../controls/index.js";
import { useLoading } from "./useLoading.js";

/** Empties Recently deleted, after asking. Absent while that is empty. */
export const EmptyDeletedButton = ({ style }) => {
  const { t } = useLanguage();
  const notify = useNotify();
  const [isAsking, setAsking] = useState(false);
  const count = useDocuments(({ byId }) => recentlyDeletedIn(byId).length);
  useLoading(eraseExpired);
  if (!count) return null;

  const close = () => setAsking(false);
  const empty = () => {
    close();
    emptyRecentlyDeleted().then(
      () => notify(t("saved.emptied")),
      () => notify(t("saved.notEmptied")),
    );
  };

  return (
    <>
      <Button
        icon="delete-outline"
        command="saved.emptyDeleted"
        style={style}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <Dialog title={t("saved.emptyDeleted")} onClose={close}>
          <Text>{t("saved.emptyQuestion", { count })}</Text>
          <Button primary command="saved.deleteForGood" onPress={empty} />
          <Button command="controls.cancel" onPress={close} />
        </Dialog>
      )}
    </>
  );
};
