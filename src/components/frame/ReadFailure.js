import { useLanguage } from "../../language/useLanguage.js";
import { Button, Notice } from "../controls/index.js";

export const ReadFailure = ({ retry }) => {
  const { t } = useLanguage();

  return (
    <>
      <Notice kind="error">{t("frame.notRead")}</Notice>
      <Button primary command="frame.retry" onPress={retry} />
    </>
  );
};
