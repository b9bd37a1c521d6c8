import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Heading } from "../../components/controls/index.js";

export const Title = memo(function Title({ name }) {
  const { t } = useTranslation();
  return <Heading variant="heading3">{t(`economics.${name}`)}</Heading>;
});
