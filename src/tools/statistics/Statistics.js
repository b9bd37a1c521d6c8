import { Button, Notice } from "../../components/controls/index.js";
import { ToolFrame } from "../../components/frame/ToolFrame.js";
import { Pending } from "../../components/maths/Pending.js";
import { useLanguage } from "../../language/useLanguage.js";
import { Analysis } from "./charts/Analysis.js";
import { DataTable } from "./table/DataTable.js";
import { tool } from "./tool.js";
import { useSettled } from "./useSettled.js";
import { initialWork, schema } from "./work.js";

export const Statistics = () => (
  <ToolFrame
    tool={tool}
    schema={schema}
    initialWork={initialWork}
    body={Body}
  />
);

const Body = ({ work, setWork }) => {
  const { t } = useLanguage();
  const { columns, lostCells, ...choices } = work;
  const { settled, holdWhileTyping } = useSettled(columns);
  return (
    <>
      {lostCells > 0 && (
        <>
          <Notice kind="error">
            {t("statistics.lostCells", { count: lostCells })}
          </Notice>
          <Button
            command="statistics.done"
            onPress={() => setWork({ lostCells: 0 })}
          />
        </>
      )}
      <DataTable onType={holdWhileTyping} work={work} setWork={setWork} />
      <Pending isPending={settled !== columns}>
        <Analysis columns={settled} {...choices} setWork={setWork} />
      </Pending>
    </>
  );
};
