import { useTranslation } from "react-i18next";
import { Notice } from "../components/controls/index.js";
import { Page } from "../components/frame/Page.js";
import { useRestrictions } from "../state/assessment/restrictions.js";

/** A page whose content is not even mounted during an assessment. */
export const LockablePage = ({ title, children }) => {
  const { t } = useTranslation();
  const { isRestricted } = useRestrictions();

  return (
    <Page title={title}>
      {isRestricted ? <Notice>{t("assessment.lockedPage")}</Notice> : children}
    </Page>
  );
};
