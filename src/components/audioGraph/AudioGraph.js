import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import {
  Button,
  Choice,
  IconButton,
  Notice,
  Row,
  Stack,
} from "../controls/index.js";
import { useCommand } from "../shortcuts/useCommand.js";
import { styles } from "./AudioGraph.style.js";
import { Explore, Readout } from "./Explore.js";
import { FeatureList } from "./FeatureList.js";
import { GoToDialog } from "./GoToDialog.js";
import { LessonsDialog } from "./LessonsDialog.js";

/** Play keeps its name and the focus, so Stop is a button of its own. */
export const PlayAudioGraph = ({ audio: { run, player }, style }) => {
  const { t } = useTranslation();
  return (
    <Stack style={style} onMagicTap={() => run("stop")}>
      <Row style={styles.playRow}>
        <Button
          primary
          icon="play"
          label={t("audio.play")}
          style={styles.play}
          onPress={() => run("play")}
        />
        <IconButton
          icon="stop"
          label={t("audio.stop")}
          onPress={() => run("stop")}
        />
      </Row>
      {player.hasFailed && <Notice>{t("audio.noSound")}</Notice>}
    </Stack>
  );
};

/** The features of the selected curve, and the ways to explore it by ear. */
export const AudioGraph = ({ audio }) => {
  const [isExploring, setExploring] = useState(false);
  const [isLearning, setLearning] = useState(false);
  const { situation, run } = audio;
  const learn = () => setLearning(true);
  useCommand("audio.learn", learn);

  return (
    <Stack onMagicTap={() => run("stop")}>
      {audio.actions.map((action) => (
        <Key key={action.name} {...action} run={run} />
      ))}
      {situation.curves.length > 1 && <CurveChoice audio={audio} />}
      {situation.curve && <FeatureList audio={audio} />}
      <View style={styles.start}>
        <Button
          icon={isExploring ? "chevron-up" : "chevron-down"}
          command="audio.explore"
          aria-expanded={isExploring}
          onPress={() => setExploring(!isExploring)}
        />
      </View>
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
const Key = ({ name, label, run }) => {
  useCommand(`audio.${name}`, () => run(name), label);
  return null;
};

const CurveChoice = ({ audio: { situation, voiceOf, onSelect } }) => {
  const { t } = useTranslation();
  const [written, spoken] = [voiceOf({ isWritten: true }), voiceOf()];
  return (
    <Choice
      hideLabel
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
