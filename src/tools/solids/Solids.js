import { ToolFrame } from "../../components/frame/ToolFrame.js";
import { Topics } from "../../components/frame/Topics.js";
import { CubeBuilding } from "./building/CubeBuilding.js";
import { CrossSection } from "./section/CrossSection.js";
import { Net } from "./nets/Net.js";
import { SolidOfRevolution } from "./revolution/SolidOfRevolution.js";
import { tool } from "./tool.js";
import { initialWork, schema, TOPICS } from "./work.js";

const SCREENS = {
  building: CubeBuilding,
  section: CrossSection,
  net: Net,
  revolution: SolidOfRevolution,
};

export const Solids = () => (
  <ToolFrame
    tool={tool}
    schema={schema}
    initialWork={initialWork}
    body={Body}
  />
);

const Body = ({ work, setWork }) => {
  const Screen = SCREENS[work.topic];
  return (
    <>
      <Topics
        toolId={tool.id}
        topics={TOPICS}
        topic={work.topic}
        setWork={setWork}
      />
      <Screen {...work} setWork={setWork} />
    </>
  );
};
