import { useDeferredValue } from "react";
import { ToolFrame } from "../../components/frame/ToolFrame.js";
import { Analysis } from "./charts/Analysis.js";
import { DataTable } from "./table/DataTable.js";
import { initialWork, schema } from "./work.js";

export const Statistics = () => (
  <ToolFrame
    toolId="statistics"
    schema={schema}
    initialWork={initialWork}
    body={Body}
  />
);

const Body = ({ work, setWork }) => {
  const { columns, ...choices } = work;
  // A key press shows first; the figures of a large table follow.
  const settledColumns = useDeferredValue(columns);
  return (
    <>
      <DataTable work={work} setWork={setWork} />
      <Analysis columns={settledColumns} {...choices} setWork={setWork} />
    </>
  );
};
