import { useEffect, useState } from "react";
import { useLanguage } from "../../language/useLanguage.js";
import { Dialog, Notice, useNotify } from "../controls/index.js";

/** Says how a document that was sent to this tool has opened. */
export const Arrival = ({ title, state }) => {
  const { t } = useLanguage();
  const notify = useNotify();
  const [isRead, setRead] = useState(false);
  const isWhole = state === "whole";

  useEffect(() => {
    if (isWhole) notify(t("saved.opened", { title }));
  }, [isWhole, notify, t, title]);

  if (isWhole || isRead) return null;

  return (
    <Dialog title={t("saved.damagedHeading")} onClose={() => setRead(true)}>
      <Notice kind="error">{t(`saved.${state}`, { title })}</Notice>
    </Dialog>
  );
};
