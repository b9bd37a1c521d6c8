import isEqual from "lodash.isequal";
import { memo, useState } from "react";
import { useLanguage } from "../../language/useLanguage.js";
import {
  Button,
  Choice,
  IconButton,
  Notice,
  Row,
  Stack,
} from "../controls/index.js";
import { Shortcut, useCommand } from "../shortcuts/useCommand.js";
import { styles } from "./AudioGraph.style.js";
import { Explore, Readout } from "./Explore.js";
import { FeatureList } from "./FeatureList.js";
import { GoToDialog } from "./GoToDialog.js";
import { LessonsDialog } from "./LessonsDialog.js";

/** Play keeps its name and the focus, so Stop is a button of its own. */
export const PlayAudioGraph = ({ audio: { run, player } }) => (
  <PlayRow run={run} hasFailed={player.hasFailed} />
);

const PlayRow = memo(function PlayRow({ run, hasFailed }) {
  const { t } = useLanguage();
  return (
    <Stack onMagicTap={() => run("stop")}>
      <Row style={styles.playRow}>
        <Button
          primary
          icon="play"
          command="audio.play"
          style={styles.play}
          onPress={() => run("play")}
        />
        <IconButton
          icon="stop"
          command="audio.stop"
          onPress={() => run("stop")}
        />
      </Row>
      {hasFailed && <Notice>{t("audio.noSound")}</Notice>}
    </Stack>
  );
});

/** The features of the selected curve, and the ways to explore it by ear. */
export const AudioGraph = ({ audio }) => {
  const [isExploring, setExploring] = useState(false);
  const [isLearning, setLearning] = useState(false);
  const { situation, run } = audio;
  const learn = () => setLearning(true);
  useCommand("audio.learn", learn);

  return (
    <Stack onMagicTap={() => run("stop")}>
      <Keys actions={audio.actions} run={run} />
      {situation.curves.length > 1 && <CurveChoice audio={audio} />}
      {situation.curve && <FeatureList audio={audio} />}
      <ExploreButton isOpen={isExploring} onChange={setExploring} />
      {isExploring ? (
        <Explore audio={audio} onLearn={learn} />
      ) : (
        <Readout audio={audio} />
      )}
      {isLearning && <LessonsDialog onClose={() => setLearning(false)} />}
      {audio.isAskingX && <GoToDialog audio={audio} />}
    </Stack>
  );
};

/** Keys work with the buttons folded away too. */
const Keys = memo(function Keys({ actions, run }) {
  return actions.map(({ name, label }) => (
    <Shortcut
      key={name}
      command={`audio.${name}`}
      label={label}
      run={() => run(name)}
    />
  ));
});

const ExploreButton = memo(function ExploreButton({ isOpen, onChange }) {
  return (
    <Button
      icon={isOpen ? "chevron-up" : "chevron-down"}
      command="audio.explore"
      aria-expanded={isOpen}
      style={styles.start}
      onPress={() => onChange(!isOpen)}
    />
  );
});

const SteadyChoice = memo(Choice, isEqual);

const CurveChoice = ({ audio: { situation, voiceOf, onSelect } }) => {
  const { t } = useLanguage();
  const [written, spoken] = [voiceOf({ isWritten: true }), voiceOf()];
  return (
    <SteadyChoice
      hideLabel
      command="audio.curve"
      label={t("audio.curve")}
      value={situation.curve.key}
      options={situation.curves.map((curve) => ({
        value: curve.key,
        label: written.name(curve),
        name: spoken.name(curve),
      }))}
      onChange={onSelect}
    />
  );
};
