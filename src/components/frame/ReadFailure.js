import { useTranslation } from "react-i18next";
import { Button, Notice } from "../controls/index.js";

export const ReadFailure = ({ retry }) => {
  const { t } = useTranslation();

  return (
    <>
      <Notice kind="error">{t("frame.notRead")}</Notice>
      <Button primary command="frame.retry" onPress={retry} />
    </>
  );
};
