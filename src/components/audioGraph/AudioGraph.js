import isEqual from "lodash.isequal";
import { memo, useCallback } from "react";
import { useLanguage } from "../../language/useLanguage.js";
import { Choice, Stack } from "../controls/index.js";
import { Shortcut, useCommand } from "../shortcuts/useCommand.js";
import { AreaDialog, PlaceDialog } from "./dialogs.js";
import { Explore } from "./Explore.js";
import { FeatureList } from "./FeatureList.js";
import { Fold } from "./Fold.js";
import { LessonsDialog } from "./LessonsDialog.js";
import { PlayRow } from "./PlayRow.js";
import { Readout } from "./Readout.js";

const DIALOGS = {
  goTo: PlaceDialog,
  tangent: PlaceDialog,
  area: AreaDialog,
  learn: LessonsDialog,
};

export const PlayAudioGraph = ({ audio: { run, player } }) => (
  <PlaySweep run={run} hasFailed={player.hasFailed} />
);

const PlaySweep = memo(function PlaySweep({ run, hasFailed }) {
  return (
    <PlayRow
      primary
      hasFailed={hasFailed}
      onPlay={() => run("play")}
      onStop={() => run("stop")}
    />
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
