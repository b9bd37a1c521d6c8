import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Choice } from "../../components/controls/index.js";
import { ToolFrame } from "../../components/frame/ToolFrame.js";
import { Tree } from "./tree/Tree.js";
import { Venn } from "./venn/Venn.js";
import { EXAMPLES, schema, VIEWS } from "./work.js";

export const Counting = () => {
  const { i18n } = useTranslation();
  return (
    <ToolFrame
      toolId="counting"
      schema={schema}
      initialWork={EXAMPLES[i18n.language]}
      body={Body}
    />
  );
};

const Body = ({ work, setWork }) => (
  <>
    <Views view={work.view} setWork={setWork} />
    {work.view === "tree" ? (
      <Tree tree={work.tree} onChange={(tree) => setWork({ tree })} />
    ) : (
      <Venn sets={work.sets} diagrams={work.diagrams} setWork={setWork} />
    )}
  </>
);

const Views = memo(function Views({ view, setWork }) {
  const { t } = useTranslation();
  return (
    <Choice
      label={t("counting.view")}
      hideLabel
      value={view}
      options={VIEWS.map((value) => ({
        value,
        label: t(`counting.views.${value}`),
        command: `counting.views.${value}`,
      }))}
      onChange={(value) => setWork({ view: value })}
    />
  );
});
