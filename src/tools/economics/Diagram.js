import isEqual from "lodash.isequal";
import { memo, useMemo, useState } from "react";
import { View } from "react-native";
import {
  AudioGraph,
  AudioMarker,
  PlayAudioGraph,
  useAudioGraph,
} from "../../components/audioGraph/index.js";
import { Row, Stack, Text } from "../../components/controls/index.js";
import { tracingHints } from "../../components/plot/featureDrawing.js";
import { LineSample } from "../../components/plot/LineSample.js";
import { Plot } from "../../components/plot/Plot.js";
import { useFeatures } from "../../components/plot/useFeatures.js";
import { compile } from "../../engine/index.js";
import { useLanguage } from "../../language/useLanguage.js";
import { styles } from "./Economics.style.js";

const HEIGHT = 280;

/** The picture of a topic, its results as `children`, then its audio graph. */
export const Diagram = ({ topic, scene, children }) => {
  const { t } = useLanguage();
  const [selected, setSelected] = useState();
  const { window } = scene;
  const axisNames = useMemo(
    () => t(`economics.axes.${topic}`, { returnObjects: true }),
    [t, topic],
  );

  // An upright line is no function of the quantity, so it has no tone.
  const curves = useMemo(
    () =>
      scene.lines
        .filter(({ expr }) => expr)
        .map((line) => ({
          ...line,
          name: t(`economics.lines.${line.key}`),
          order: 0,
          valueAt: compile(line.expr),
        })),
    [scene, t],
  );
  const leftOut = useMemo(
    () =>
      scene.lines
        .filter(({ expr }) => !expr)
        .map(({ key }) => ({
          name: t(`economics.lines.${key}`),
          reason: "upright",
        })),
    [scene, t],
  );
  const { outcome, known } = useFeatures(
    curves.map(({ expr }) => expr),
    { from: window.xMin, to: window.xMax },
  );
  const analysis = useMemo(
    () =>
      outcome?.features
        ? { ...outcome, features: outcome.features.filter(scene.isMeaningful) }
        : outcome,
    [outcome, scene],
  );
  const audio = useAudioGraph({
    curves,
    leftOut,
    analysis,
    window,
    angle: "rad",
    axisNames,
    selected,
    onSelect: setSelected,
  });
  const { label, ...actions } = audio.plotProps;
  const picture = t("economics.picture", {
    lines: scene.lines.map(({ key }) => t(`economics.lines.${key}`)).join(", "),
    ...axisNames,
  });

  const drawn = [
    ...scene.marks.filter(({ hasGuides }) => hasGuides).map(guidesOf),
    ...scene.lines
      .filter(({ points }) => points)
      .map(({ points, look }) => ({ points, ...look })),
    ...curves.map(({ valueAt, look, isStraight }, index) =>
      isStraight
        ? {
            points: [window.xMin, window.xMax].map((x) => ({
              x,
              y: valueAt(x),
            })),
            ...look,
          }
        : { at: valueAt, ...look, ...tracingHints(known.features, index) },
    ),
  ];

  return (
    <>
      <Stack>
        <Plot
          axes="edges"
          height={HEIGHT}
          window={window}
          label={`${picture} ${label}`}
          viewProps={actions}
          axisNames={axisNames}
          curves={drawn}
          marks={scene.marks}
        >
          {({ toX, toY }) => <AudioMarker audio={audio} toX={toX} toY={toY} />}
        </Plot>
        <Legend lines={scene.lines.map(({ key, look }) => ({ key, look }))} />
      </Stack>
      {children}
      <PlayAudioGraph audio={audio} />
      <AudioGraph audio={audio} />
    </>
  );
};

const Legend = memo(function Legend({ lines }) {
  const { t } = useLanguage();
  return (
    <Row style={styles.legend}>
      {lines.map(({ key, look }) => (
        <View key={key} style={styles.legendItem}>
          <LineSample {...look} />
          <Text variant="small">{t(`economics.lines.${key}`)}</Text>
        </View>
      ))}
    </Row>
  );
}, isEqual);

const guidesOf = ({ x, y }) => ({
  points: [
    { x: 0, y },
    { x, y },
    { x, y: 0 },
  ],
  dash: "dotted",
  isThin: true,
});
