import { memo } from "react";
import { View } from "react-native";
import { AudioMarker } from "../../../components/audioGraph/index.js";
import { IconButton, Text } from "../../../components/controls/index.js";
import { Plot } from "../../../components/plot/Plot.js";
import { Shortcut } from "../../../components/shortcuts/useCommand.js";
import { usesAngles } from "../../../components/solutions/angles.js";
import { useLanguage } from "../../../language/useLanguage.js";
import { useColours } from "../../../theme.js";
import { styles } from "../Graph.style.js";
import { buildGraph } from "../lines/buildGraph.js";
import { useHeldSlider } from "../sliders/thumb.js";
import { MOVES } from "../window/moves.js";
import { withItem } from "../work.js";
import { pick } from "./pick.js";
import { sceneOf } from "./scene.js";
import { AreaShading, SolutionBand } from "./Shading.js";
import { useDragging } from "./useDragging.js";

const ZOOM_ICONS = { zoomIn: "plus", zoomOut: "minus" };
// These keys work while the tab with their buttons is closed.
const KEYS_ONLY = [...Object.keys(MOVES), "resetWindow", "equalScale"].filter(
  (command) => !ZOOM_ICONS[command],
);

/** The angle mode, where it matters to a line. */
const angleOf = ({ read: { lines, options } }) =>
  usesAngles(lines.map(({ entry }) => entry.expr)) && options.angle;

export const Canvas = (props) => {
  const { t } = useLanguage();
  const { page } = useColours();
  const angle = angleOf(props.graph);
  const { xMin, xMax } = props.graph.window;
  const awayFromAxis = xMin + xMax > 0 ? { right: 0 } : { left: 0 };
  return (
    <>
      <DraggedPlot {...props} />
      {angle && (
        <Text
          variant="small"
          style={[styles.angle, awayFromAxis, { backgroundColor: page }]}
        >
          {t(`maths.angles.${angle}`)}
        </Text>
      )}
    </>
  );
};

export const WindowButtons = memo(function WindowButtons({ run, onFit }) {
  return (
    <>
      <IconButton
        icon="fit-to-screen-outline"
        command="audio.fitWindow"
        onPress={onFit}
      />
      {Object.entries(ZOOM_ICONS).map(([command, icon]) => (
        <IconButton
          key={command}
          icon={icon}
          command={`graph.${command}`}
          onPress={() => run(command)}
        />
      ))}
      {KEYS_ONLY.map((command) => (
        <Shortcut
          key={command}
          command={`graph.${command}`}
          run={() => run(command)}
        />
      ))}
    </>
  );
});

/** Nothing is proven yet about the curves at a thumb's newest place. */
const withHeld = (graph, slider) => ({
  ...graph,
  ...buildGraph(graph.read, withItem(graph.sliders, slider)),
  features: [],
  investigations: [],
  inequalities: [],
});

const cursorMarks = ({ situation: { cursor }, voiceOf }) =>
  cursor?.y
    ? [
        {
          x: cursor.x.value,
          y: cursor.y.value,
          label: voiceOf({ isWritten: true }).pair(cursor),
          isRinged: true,
        },
      ]
    : [];

const DraggedPlot = ({ graph: stored, audio, control }) => {
  const held = useHeldSlider();
  const graph = held ? withHeld(stored, held) : stored;
  const { shown, setSize, handlers } = useDragging(graph.window, {
    onDrop: control.show,
    onTap: (finger, size) => {
      const place = pick(finger, graph, size);
      if (place) audio.run("trace", place);
    },
  });
  const { label, ...actions } = audio.plotProps;
  const drawn = audio.situation.drawn ?? {};
  const { marks, ...scene } = sceneOf(graph, drawn, shown);

  return (
    <View style={styles.dragged} {...handlers}>
      <Plot
        {...scene}
        window={shown}
        draggedFrom={shown === graph.window ? undefined : graph.window}
        label={label}
        viewProps={actions}
        axisNames={graph.axes}
        marks={[...cursorMarks(audio), ...marks]}
        onSize={(size) => {
          setSize(size);
          control.onSize(size);
        }}
      >
        {(plot) => (
          <>
            {drawn.area && (
              <AreaShading
                area={drawn.area}
                curves={graph.curves}
                plot={plot}
              />
            )}
            {graph.inequalities.map((each) => (
              <SolutionBand key={each.name} inequality={each} plot={plot} />
            ))}
            <AudioMarker audio={audio} toX={plot.toX} toY={plot.toY} />
          </>
        )}
      </Plot>
    </View>
  );
};
