import { memo } from "react";
import { Icon, useNotify } from "../../components/controls/index.js";
import { formatMoment } from "../../language/dates.js";
import { useLanguage } from "../../language/useLanguage.js";
import { restoreDocument } from "../../state/documents.js";
import { ListRow } from "../ListRow.js";

export const DeletedRow = memo(function DeletedRow({ document, onRestored }) {
  const { t } = useLanguage();
  const notify = useNotify();
  const { title, updatedAt, removedBy } = document;
  const moment = formatMoment(updatedAt);

  const restore = () =>
    restoreDocument(document).then(
      (restored) => {
        notify(t("saved.restored", { title: restored.title }));
        onRestored();
      },
      () => notify(t("saved.notRestored")),
    );

  return (
    <ListRow
      title={title}
      detail={removedBy ? t("saved.before", { moment, removedBy }) : moment}
      onPress={restore}
    >
      <Icon name="restore" colour="muted" />
    </ListRow>
  );
});
