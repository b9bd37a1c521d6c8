import { memo } from "react";
import { Heading } from "../../components/controls/index.js";
import { useLanguage } from "../../language/useLanguage.js";

export const Title = memo(function Title({ name }) {
  const { t } = useLanguage();
  return <Heading variant="heading3">{t(`economics.${name}`)}</Heading>;
});
