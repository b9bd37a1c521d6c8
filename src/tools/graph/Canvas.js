import { memo } from "react";
import { View } from "react-native";
import { AudioMarker } from "../../components/audioGraph/index.js";
import { IconButton, Text } from "../../components/controls/index.js";
import { Shortcut } from "../../components/shortcuts/useCommand.js";
import { usesAngles } from "../../components/solutions/angles.js";
import {
  endMarks,
  pointMarks,
  tracingHints,
} from "../../components/plot/featureDrawing.js";
import { Plot } from "../../components/plot/Plot.js";
import { useLanguage } from "../../language/useLanguage.js";
import { useColours } from "../../theme.js";
import { buildGraph } from "./buildGraph.js";
import { styles } from "./Graph.style.js";
import { useHeldSlider } from "./thumb.js";
import { useDragging } from "./useDragging.js";
import { MOVES } from "./viewWindow.js";
import { withItem } from "./work.js";

const AXIS_NAMES = { x: "x", y: "y" };
const ZOOM_ICONS = { zoomOut: "minus", zoomIn: "plus" };
// These keys work while the tab with their buttons is closed.
const KEYS_ONLY = [...Object.keys(MOVES), "resetWindow"].filter(
  (command) => !ZOOM_ICONS[command],
);

/** The angle mode, where it matters to a line. */
const angleOf = ({ read: { lines, options } }) =>
  usesAngles(lines.map(({ entry }) => entry.expr)) && options.angle;

export const Canvas = ({ control, ...props }) => (
  <>
    <DraggedPlot {...props} onDrop={control.show} />
    <Overlay angle={angleOf(props.graph)} run={control.run} />
  </>
);

const Overlay = memo(function Overlay({ angle, run }) {
  const { t } = useLanguage();
  const { page, border } = useColours();
  const ground = { backgroundColor: page, borderColor: border };
  return (
    <>
      {angle && (
        <Text variant="small" style={[styles.angle, { backgroundColor: page }]}>
          {t(`equations.angles.${angle}`)}
        </Text>
      )}
      <View style={styles.zoom}>
        {Object.entries(ZOOM_ICONS).map(([command, icon]) => (
          <IconButton
            key={command}
            icon={icon}
            command={`graph.${command}`}
            style={[styles.outlined, ground]}
            onPress={() => run(command)}
          />
        ))}
      </View>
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

const marksOf = ({ curves, features, points }, investigated) => [
  ...curves.flatMap(({ key, look: { colour } }, index) =>
    [
      ...(key === investigated ? pointMarks(features, curves, index) : []),
      ...endMarks(features, index),
    ].map((mark) => ({ ...mark, colour })),
  ),
  ...points.map(({ mark }) => mark).filter(Boolean),
];

/** Nothing is proven yet about the curves at a thumb's newest place. */
const withHeld = (graph, slider) => ({
  ...graph,
  ...buildGraph(graph.read, withItem(graph.sliders, slider)),
  features: [],
});

const DraggedPlot = ({ graph: stored, audio, onDrop, investigated }) => {
  const held = useHeldSlider();
  const graph = held ? withHeld(stored, held) : stored;
  const { shown, setSize, handlers } = useDragging(graph.window, onDrop);
  const { label, ...actions } = audio.plotProps;
  const curves = graph.curves.map(({ valueAt, look }, index) => ({
    at: valueAt,
    ...look,
    ...tracingHints(graph.features, index),
  }));
  return (
    <View style={styles.dragged} {...handlers}>
      <Plot
        window={shown}
        isDragged={shown !== graph.window}
        label={label}
        viewProps={actions}
        axisNames={AXIS_NAMES}
        curves={curves}
        marks={marksOf(graph, investigated)}
        onSize={setSize}
      >
        {({ toX, toY }) => <AudioMarker audio={audio} toX={toX} toY={toY} />}
      </Plot>
    </View>
  );
};
