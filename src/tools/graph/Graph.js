import { useCallback, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import {
  AudioGraph,
  PlayAudioGraph,
  useAudioGraph,
} from "../../components/audioGraph/index.js";
import { Choice } from "../../components/controls/index.js";
import { useDock } from "../../components/field/dock.js";
import { ToolFrame } from "../../components/frame/ToolFrame.js";
import { useColours } from "../../theme.js";
import { Canvas } from "./Canvas.js";
import { FunctionList } from "./FunctionList.js";
import { styles } from "./Graph.style.js";
import { PointList } from "./PointList.js";
import { SliderList } from "./SliderList.js";
import { useGraph } from "./useGraph.js";
import { useWindowControl } from "./useWindowControl.js";
import { ValueTable } from "./ValueTable.js";
import { WindowPanel } from "./WindowPanel.js";
import { initialWork, schema } from "./work.js";

const TABS = ["functions", "table", "points", "window"];
const SIDE_BY_SIDE_WIDTH = 560;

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
  const featuresTop = useRef(0);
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
    hasInvalidFormula: graph.rows.some(({ failure }) => failure),
  });

  const investigate = useCallback(
    (key) => {
      setSelected(key);
      setInvestigating(true);
      scrollRef.current.scrollTo({ y: featuresTop.current, animated: false });
    },
    [scrollRef],
  );

  const canvas = (
    <Canvas
      graph={graph}
      audio={audio}
      control={control}
      investigated={isInvestigating ? selected : undefined}
    />
  );

  return (
    <Split canvas={canvas} audio={audio}>
      <Tabs tab={tab} onChange={setTab} />
      {tab === "functions" && (
        <>
          <FunctionList
            graph={graph}
            setWork={setWork}
            onInvestigate={investigate}
          />
          <SliderList sliders={graph.sliders} setWork={setWork} />
        </>
      )}
      {tab === "table" && (
        <ValueTable graph={graph} table={work.table} setWork={setWork} />
      )}
      {tab === "points" && <PointList graph={graph} setWork={setWork} />}
      {tab === "window" && (
        <WindowPanel work={work} setWork={setWork} control={control} />
      )}
      <View
        onLayout={({ nativeEvent }) =>
          (featuresTop.current = nativeEvent.layout.y)
        }
      >
        <AudioGraph audio={audio} />
      </View>
    </Split>
  );
};

const Tabs = ({ tab, onChange }) => {
  const { t } = useTranslation();
  return (
    <Choice
      hideLabel
      label={t("graph.show")}
      value={tab}
      options={TABS.map((value) => ({
        value,
        label: t(`graph.tabs.${value}`),
      }))}
      onChange={onChange}
    />
  );
};

/** The canvas above the panel, or beside it where there is the width. */
const Split = ({ canvas, audio, children }) => {
  const { scrollRef } = useDock();
  const { grid } = useColours();
  const [isWide, setWide] = useState(false);
  const measure = ({ nativeEvent: { layout } }) =>
    setWide(layout.width >= SIDE_BY_SIDE_WIDTH && layout.width > layout.height);

  return (
    <View style={[styles.split, isWide && styles.wide]} onLayout={measure}>
      {canvas}
      <View
        style={[
          isWide ? styles.panelBeside : styles.panelBelow,
          { borderColor: grid },
        ]}
      >
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.panel}
        >
          <PlayAudioGraph audio={audio} />
          {children}
        </ScrollView>
      </View>
    </View>
  );
};
