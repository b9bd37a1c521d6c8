import isEqual from "lodash.isequal";
import { memo, useCallback } from "react";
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
import { AreaDialog, PlaceDialog } from "./dialogs.js";
import { Explore, Fold, Readout } from "./Explore.js";
import { FeatureList } from "./FeatureList.js";
import { LessonsDialog } from "./LessonsDialog.js";

const DIALOGS = {
  goTo: PlaceDialog,
  tangent: PlaceDialog,
  area: AreaDialog,
  learn: LessonsDialog,
};

/** Play keeps its name and the focus, so Stop is a button of its own. */
export const PlayAudioGraph = ({ audio: { run, player } }) => (
  <PlayRow run={run} hasFailed={player.hasFailed} />
);

const PlayRow = memo(function PlayRow({ run, hasFailed }) {
  const { t } = useLanguage();
  return (
    <Stack>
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
      {hasFailed && <Notice isSilent>{t("audio.noSound")}</Notice>}
    </Stack>
  );
});

/** The choice of curve above `children`, with the keys and dialogs of every command. */
export const Controls = ({ audio, children }) => {
  const { situation, dialog, setDialog } = audio;
  const Dialog = DIALOGS[dialog];
  const close = useCallback(() => setDialog(undefined), [setDialog]);
  useCommand("audio.learn", () => setDialog("learn"));

  return (
    <Stack>
      <Keys actions={audio.actions} run={audio.run} />
      {situation.curves.length > 1 && <CurveChoice audio={audio} />}
      {children}
      {Dialog && <Dialog audio={audio} command={dialog} onClose={close} />}
    </Stack>
  );
};

/** The features, and the ways to explore the curve folded away below them. */
export const AudioGraph = ({ audio }) => (
  <Controls audio={audio}>
    <FeatureList audio={audio} />
    <Fold command="audio.explore" whenClosed={<Readout audio={audio} />}>
      <Explore audio={audio} />
    </Fold>
  </Controls>
);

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
