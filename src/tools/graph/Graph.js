import { useCallback, useEffect, useRef, useState } from "react";
import { View } from "react-native";
import {
  AudioGraph,
  PlayAudioGraph,
  useAudioGraph,
} from "../../components/audioGraph/index.js";
import { useDock } from "../../components/field/dock.js";
import { ToolFrame } from "../../components/frame/ToolFrame.js";
import { Canvas } from "./Canvas.js";
import { FunctionList } from "./FunctionList.js";
import { PointList } from "./PointList.js";
import { SliderList } from "./SliderList.js";
import { Split } from "./Split.js";
import { Tabs, TABS } from "./Tabs.js";
import { useGraph } from "./useGraph.js";
import { useWindowControl } from "./useWindowControl.js";
import { ValueTable } from "./ValueTable.js";
import { WindowPanel } from "./WindowPanel.js";
import { initialWork, schema } from "./work.js";

export const Graph = () => (
  <ToolFrame
    toolId="graph"
    layout="fill"
    schema={schema}
    initialWork={initialWork}
    body={Body}
  />
);

const Body = ({ work, setWork }) => {
  const { scrollRef } = useDock();
  const [tab, setTab] = useState(TABS[0]);
  const [selected, setSelected] = useState();
  const [isInvestigating, setInvestigating] = useState(false);
  const features = useRef();
  const isAnswerDue = useRef(false);
  const graph = useGraph(work);
  const control = useWindowControl(work.edges, setWork);
  const audio = useAudioGraph({
    curves: graph.curves,
    analysis: graph.analysis,
    window: graph.window,
    angle: work.angle,
    selected,
    onSelect: setSelected,
    onWindowChange: control.show,
    leftOut: graph.leftOut,
  });

  const investigate = useCallback((key) => {
    setSelected(key);
    setInvestigating(true);
    isAnswerDue.current = true;
  }, []);

  // Waits a render, so that the newly selected curve is shown and spoken.
  useEffect(() => {
    if (!isAnswerDue.current) return;
    isAnswerDue.current = false;
    const scroller = scrollRef.current;
    features.current.measureLayout(scroller.getInnerViewRef(), (_x, y) =>
      scroller.scrollTo({ y, animated: false }),
    );
    audio.run("sayFeatures");
  });

  const canvas = (
    <Canvas
      graph={graph}
      audio={audio}
      control={control}
      investigated={isInvestigating ? selected : undefined}
    />
  );

  return (
    <Split canvas={canvas} toolbar={<PlayAudioGraph audio={audio} />}>
      <Tabs tab={tab} onChange={setTab} />
      {tab === "functions" && (
        <FunctionList
          graph={graph}
          setWork={setWork}
          onInvestigate={investigate}
        >
          <SliderList graph={graph} setWork={setWork} />
        </FunctionList>
      )}
      {tab === "table" && (
        <ValueTable graph={graph} table={work.table} setWork={setWork} />
      )}
      {tab === "points" && <PointList graph={graph} setWork={setWork} />}
      {tab === "window" && (
        <WindowPanel work={work} setWork={setWork} control={control} />
      )}
      <View ref={features} collapsable={false}>
        <AudioGraph audio={audio} />
      </View>
    </Split>
  );
};
