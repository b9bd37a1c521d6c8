import { Platform, View } from "react-native";
import { useVolume } from "../../audio/usePlayer.js";
import { VOLUMES } from "../../audio/wav.js";
import { useLanguage } from "../../language/useLanguage.js";
import { useColours } from "../../theme.js";
import {
  Button,
  Row,
  Stack,
  Stepper,
  Text,
  Toggle,
} from "../controls/index.js";
import { styles } from "./AudioGraph.style.js";
import { useLinearNames } from "./FeatureList.js";

const MOVES = {
  previousFeature: "skip-previous",
  nextFeature: "skip-next",
  stepLeft: "chevron-left",
  stepRight: "chevron-right",
};

const OTHERS = {
  goTo: "crosshairs",
  nextCurve: "chart-bell-curve-cumulative",
  describe: "text",
  repeat: "repeat",
  slower: "tortoise",
  faster: "rabbit",
  fitY: "arrow-expand-vertical",
};

const SWIPES = { increment: "nextFeature", decrement: "previousFeature" };

export const Explore = ({ audio, onLearn }) => {
  const { t } = useLanguage();
  const [volume, setVolume] = useVolume();
  const [isLinear, setLinear] = useLinearNames();

  const buttonsFor = (icons) =>
    Object.entries(icons).map(([command, icon]) => (
      <Button
        key={command}
        icon={icon}
        command={`audio.${command}`}
        style={styles.half}
        onPress={() => audio.run(command)}
      />
    ));

  return (
    <Stack>
      <Row style={styles.commands}>{buttonsFor(MOVES)}</Row>
      <Readout audio={audio} isAlwaysShown />
      <Row style={styles.commands}>
        {buttonsFor(OTHERS)}
        <Button
          icon="ear-hearing"
          command="audio.learn"
          style={styles.half}
          onPress={onLearn}
        />
      </Row>
      <Stepper
        command="audio.volume"
        label={t("audio.volume")}
        value={volume}
        min={1}
        max={Object.keys(VOLUMES).length}
        onChange={setVolume}
      />
      <Toggle
        command="audio.linear"
        label={t("audio.linear")}
        value={isLinear}
        onChange={setLinear}
      />
    </Stack>
  );
};

/** What was last said, as text. On a phone, swiping it moves between features. */
export const Readout = ({ audio, isAlwaysShown }) => {
  const { t } = useLanguage();
  const { fill } = useColours();
  const { lastResponse } = audio.situation;
  // The list already holds all that follows a sweep.
  const report = !lastResponse?.isSweep && lastResponse?.report;
  if (!report && !isAlwaysShown) return null;

  const textIn = (manner) =>
    report
      ? report(audio.voiceOf({ isDetailed: true, ...manner }))
      : t("audio.cursorHint");
  const adjustable = Platform.OS !== "web" && {
    accessible: true,
    accessibilityRole: "adjustable",
    accessibilityLabel: t("audio.cursor"),
    accessibilityValue: { text: textIn() },
    accessibilityActions: Object.keys(SWIPES).map((name) => ({ name })),
    onAccessibilityAction: ({ nativeEvent }) =>
      audio.moveQuietly(SWIPES[nativeEvent.actionName]),
  };

  return (
    <View {...adjustable} style={[styles.readout, { backgroundColor: fill }]}>
      <Text>{textIn({ isWritten: true })}</Text>
    </View>
  );
};
