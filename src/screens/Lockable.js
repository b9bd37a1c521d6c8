import { useTranslation } from "react-i18next";
import { Notice } from "../components/controls/index.js";
import { Page } from "../components/frame/Page.js";
import { useRestrictions } from "../state/assessment/restrictions.js";

/** Around a page that is not even mounted during an assessment. */
export const Lockable = ({ title, children }) => {
  const { t } = useTranslation();
  const { isRestricted } = useRestrictions();
  if (!isRestricted) return children;

  return (
    <Page title={title}>
      <Notice>{t("assessment.lockedPage")}</Notice>
    </Page>
  );
};
