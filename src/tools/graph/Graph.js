import { useCallback, useEffect, useState } from "react";
import { sayWindow } from "../../audio/describe.js";
import {
  Controls,
  Explore,
  FeatureList,
  Investigation,
  PlayAudioGraph,
  Readout,
  useAudioGraph,
} from "../../components/audioGraph/index.js";
import { ToolFrame } from "../../components/frame/ToolFrame.js";
import { useSteady } from "../../components/useSteady.js";
import { announce } from "../../device/announce";
import { Canvas, WindowButtons } from "./canvas/Canvas.js";
import { FunctionList } from "./lines/FunctionList.js";
import { useNews } from "./lines/useNews.js";
import { PointList } from "./PointList.js";
import { SliderList } from "./sliders/SliderList.js";
import { Split } from "./Split.js";
import { ValueTable } from "./table/ValueTable.js";
import { Tabs } from "./Tabs.js";
import { tool } from "./tool.js";
import { useGraph } from "./useGraph.js";
import { useFitting } from "./window/useFitting.js";
import { useWindowControl } from "./window/useWindowControl.js";
import { WindowPanel } from "./window/WindowPanel.js";
import { initialWork, schema } from "./work.js";

export const Graph = () => (
  <ToolFrame
    tool={tool}
    layout="fill"
    schema={schema}
    initialWork={initialWork}
    body={Body}
  />
);

const Body = ({ work, setWork }) => {
  const [tab, setTab] = useState("functions");
  const [selected, setSelected] = useState();
  // A new object for each time that it is asked.
  const [investigation, setInvestigation] = useState();
  const graph = useGraph(work, selected);
  const control = useWindowControl(work.edges, graph.axes, setWork);
  const fitting = useFitting(graph, work, setWork, (window) =>
    announce(sayWindow("windowNow", window, audio.voiceOf())),
  );
  const audio = useAudioGraph({
    curves: graph.curves,
    leftOut: graph.leftOut,
    marked: graph.marked,
    analysis: graph.analysis,
    outlooks: graph.investigations,
    crossings: graph.crossings,
    window: graph.window,
    axisNames: graph.read.axes,
    angle: work.angle,
    allowDerivatives: graph.options.allowDerivatives,
    isPending: fitting.isPending || graph.isPending,
    selected,
    onSelect: setSelected,
    onWindowChange: control.show,
    onFit: fitting.fitNow,
  });
  const noteEdit = useNews(
    graph,
    audio.voiceOf,
    fitting.isPending || graph.isSolving,
  );
  const onEdit = useSteady((list, name) => {
    fitting.fitAfterPause(name);
    noteEdit(list, name);
  });
  const investigate = useCallback((key) => {
    setSelected(key);
    setInvestigation({});
  }, []);
  const { run } = audio;
  // Waits a render, so that it is the newly selected curve that is spoken.
  useEffect(() => {
    if (investigation) run("investigate");
  }, [investigation, run]);
  const editing = { graph, setWork, onEdit };

  return (
    <Split
      canvas={<Canvas graph={graph} audio={audio} control={control} />}
      buttons={<WindowButtons run={control.run} onFit={fitting.fitNow} />}
      toolbar={<PlayAudioGraph audio={audio} />}
      hasQuestion={graph.rows.some(({ failure }) => failure?.readings)}
    >
      <Tabs tab={tab} onChange={setTab} />
      {tab === "functions" && (
        <FunctionList
          {...editing}
          voiceOf={audio.voiceOf}
          onInvestigate={investigate}
        >
          <SliderList graph={graph} setWork={setWork} />
        </FunctionList>
      )}
      {tab === "table" && (
        <ValueTable graph={graph} table={work.table} setWork={setWork} />
      )}
      {tab === "points" && <PointList {...editing} />}
      {tab === "window" && (
        <WindowPanel
          {...{ work, setWork, control, onEdit }}
          axes={graph.axes}
        />
      )}
      {tab === "explore" && <Explore audio={audio} />}
      <Controls audio={audio}>
        {investigation && audio.situation.curve ? (
          <Investigation
            audio={audio}
            onClose={() => setInvestigation(undefined)}
          />
        ) : (
          <FeatureList audio={audio} />
        )}
        {tab !== "explore" && <Readout audio={audio} />}
      </Controls>
    </Split>
  );
};
