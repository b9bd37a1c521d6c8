import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Choice } from "../../components/controls/index.js";
import { ToolFrame } from "../../components/frame/ToolFrame.js";
import { CubeBuilding } from "./building/CubeBuilding.js";
import { CrossSection } from "./section/CrossSection.js";
import { Net } from "./nets/Net.js";
import { SolidOfRevolution } from "./revolution/SolidOfRevolution.js";
import { initialWork, schema, TOPICS } from "./work.js";

const SCREENS = {
  building: CubeBuilding,
  section: CrossSection,
  net: Net,
  revolution: SolidOfRevolution,
};

export const Solids = () => (
  <ToolFrame
    toolId="solids"
    schema={schema}
    initialWork={initialWork}
    body={Body}
  />
);

const Body = ({ work, setWork }) => {
  const Screen = SCREENS[work.topic];
  return (
    <>
      <Topics topic={work.topic} setWork={setWork} />
      <Screen {...work} setWork={setWork} />
    </>
  );
};

const Topics = memo(function Topics({ topic, setWork }) {
  const { t } = useTranslation();
  return (
    <Choice
      hideLabel
      label={t("solids.topic")}
      value={topic}
      options={TOPICS.map((value) => ({
        value,
        label: t(`solids.topics.${value}`),
        command: `solids.topics.${value}`,
      }))}
      onChange={(value) => setWork({ topic: value })}
    />
  );
});
