import { Notice } from "../components/controls/index.js";
import { Page } from "../components/frame/Page.js";
import { useLanguage } from "../language/useLanguage.js";
import { useRestrictions } from "../state/assessment/restrictions.js";

/** Around a page that is not even mounted during an assessment. */
export const Lockable = ({ title, children }) => {
  const { t } = useLanguage();
  const { isRestricted } = useRestrictions();
  if (!isRestricted) return children;

  return (
    <Page title={title}>
      <Notice>{t("assessment.lockedPage")}</Notice>
    </Page>
  );
};
