import { useWindowDimensions } from "react-native";
import { useVolume } from "../../audio/usePlayer.js";
import { VOLUMES } from "../../audio/wav.js";
import { useLanguage } from "../../language/useLanguage.js";
import { Button, Row, Stack, Stepper, Toggle } from "../controls/index.js";
import { styles } from "./AudioGraph.style.js";
import { Fold } from "./Fold.js";
import { Readout } from "./Readout.js";
import { useLinearNames } from "./useLinearNames.js";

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

const NARROWEST_BUTTON = 140;

const Commands = ({ audio: { actions, run }, icons }) => {
  const { fontScale } = useWindowDimensions();
  return (
    <Row style={styles.commands}>
      {Object.entries(icons)
        .filter(([command]) => actions.some(({ name }) => name === command))
        .map(([command, icon]) => (
          <Button
            key={command}
            icon={icon}
            command={`audio.${command}`}
            style={[styles.grow, { flexBasis: NARROWEST_BUTTON * fontScale }]}
            onPress={() => run(command)}
          />
        ))}
    </Row>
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
