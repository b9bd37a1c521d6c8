import { ToolFrame } from "../../components/frame/ToolFrame.js";
import { Topics } from "../../components/frame/Topics.js";
import { useLanguage } from "../../language/useLanguage.js";
import { Tree } from "./tree/Tree.js";
import { tool } from "./tool.js";
import { Venn } from "./venn/Venn.js";
import { EXAMPLES, schema, TOPICS } from "./work.js";

export const Counting = () => {
  const { language } = useLanguage();
  return (
    <ToolFrame
      tool={tool}
      schema={schema}
      initialWork={EXAMPLES[language]}
      body={Body}
    />
  );
};

const Body = ({ work, setWork }) => (
  <>
    <Topics
      toolId={tool.id}
      topics={TOPICS}
      topic={work.topic}
      setWork={setWork}
    />
    {work.topic === "tree" ? (
      <Tree tree={work.tree} onChange={(tree) => setWork({ tree })} />
    ) : (
      <Venn sets={work.sets} diagrams={work.diagrams} setWork={setWork} />
    )}
  </>
);
