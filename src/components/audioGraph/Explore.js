import { useState } from "react";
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
import { Adjustable } from "./Adjustable.js";
import { styles } from "./AudioGraph.style.js";
import { useLinearNames } from "./FeatureList.js";

const FROM_CURSOR = {
  previousFeature: "skip-previous",
  nextFeature: "skip-next",
  stepLeft: "chevron-left",
  stepRight: "chevron-right",
  tangent: "vector-line",
  area: "chart-areaspline",
};

const OTHERS = {
  goTo: "crosshairs",
  describe: "text",
  nextCurve: "chart-bell-curve-cumulative",
  repeat: "repeat",
  clear: "eraser",
};

const PACES = { slower: "tortoise", faster: "rabbit" };

const Commands = ({ audio: { actions, run }, icons }) => (
  <Row style={styles.commands}>
    {Object.entries(icons)
      .filter(([command]) => actions.some(({ name }) => name === command))
      .map(([command, icon]) => (
        <Button
          key={command}
          icon={icon}
          command={`audio.${command}`}
          style={styles.half}
          onPress={() => run(command)}
        />
      ))}
  </Row>
);

/** A button that shows and hides its children. */
export const Fold = ({ command, whenClosed, children }) => {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        icon={isOpen ? "chevron-up" : "chevron-down"}
        command={command}
        aria-expanded={isOpen}
        style={styles.start}
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen ? children : whenClosed}
    </>
  );
};

/** The ways to go along the selected curve and ask about it. */
export const Explore = ({ audio }) => (
  <Stack>
    <Commands audio={audio} icons={FROM_CURSOR} />
    <Readout audio={audio} isAlwaysShown />
    <Commands audio={audio} icons={OTHERS} />
    <Fold command="audio.sound">
      <SoundSettings audio={audio} />
    </Fold>
  </Stack>
);

const SoundSettings = ({ audio }) => {
  const { t } = useLanguage();
  const [volume, setVolume] = useVolume();
  const [isLinear, setLinear] = useLinearNames();
  return (
    <>
      <Commands audio={audio} icons={PACES} />
      <Button
        icon="ear-hearing"
        command="audio.learn"
        onPress={() => audio.setDialog("learn")}
      />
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
    </>
  );
};

/** What was last said, as text. On a phone, swiping it moves between features. */
export const Readout = ({ audio, isAlwaysShown }) => {
  const { t } = useLanguage();
  const { fill } = useColours();
  const { lastResponse } = audio.situation;
  const report = !lastResponse?.isListed && lastResponse?.report;
  if (!report && !isAlwaysShown) return null;

  const textIn = (manner) =>
    report ? report(audio.voiceOf(manner)) : t("audio.cursorHint");
  const move = (by) =>
    audio.run(by > 0 ? "nextFeature" : "previousFeature", undefined, {
      isQuiet: true,
    });

  return (
    <Adjustable
      label={t("audio.cursor")}
      value={textIn()}
      onStep={move}
      style={[styles.readout, { backgroundColor: fill }]}
    >
      <Text>{textIn({ isWritten: true })}</Text>
    </Adjustable>
  );
};
