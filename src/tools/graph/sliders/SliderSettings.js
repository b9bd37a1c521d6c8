import { useState } from "react";
import { NumberFields } from "../../../components/answers/NumberFields.js";
import { useLanguage } from "../../../language/useLanguage.js";
import { fieldsOf } from "../fieldsOf.js";
import { readSettings, settingTexts } from "./sliders.js";

export const SliderSettings = ({ slider, onChange }) => {
  const { t } = useLanguage();
  const [texts, setTexts] = useState(() => settingTexts(slider));
  const { outcomes } = readSettings(texts);

  const change = (key, text) => {
    const next = { ...texts, [key]: text };
    setTexts(next);
    const { settings } = readSettings(next);
    if (settings) onChange({ ...slider, ...settings });
  };

  return (
    <NumberFields
      compact
      fields={fieldsOf(texts, outcomes, (key) =>
        t(`graph.slider.${key}`, { name: slider.name }),
      )}
      onChange={change}
    />
  );
};
