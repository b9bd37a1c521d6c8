import { useEffect, useMemo, useRef, useState } from "react";
import { respond } from "../../audio/commands.js";
import { labelOf } from "../../audio/describe.js";
import { surveyOf } from "../../audio/points.js";
import { countsOf } from "../../audio/summary.js";
import { usePlayer, useSeconds } from "../../audio/usePlayer.js";
import { createVoice, resolutionOf } from "../../audio/voice.js";
import { watchPresence } from "../../device/presence";
import { useLanguage } from "../../language/useLanguage.js";
import { useSteady } from "../useSteady.js";
import { playheadOf } from "./playhead.js";

/** In the order in which a screen reader offers them. */
const COMMANDS = [
  "play",
  "stop",
  "nextFeature",
  "previousFeature",
  "stepRight",
  "stepLeft",
  "goTo",
  "nextCurve",
  "describe",
  "repeat",
  "fitY",
  "slower",
  "faster",
];

const windowKey = ({ xMin, xMax, yMin, yMax }) => `${[xMin, xMax, yMin, yMax]}`;

/** Where the cursor is and what was last said, if that still holds. */
const currentOf = (session, subject, curve) => {
  if (session.subject !== subject) return {};
  if (session.key === curve?.key) return session;
  return { cursor: session.cursor && { x: session.cursor.x } };
};

/**
 * The state and commands that the audio graph's parts share.
 *
 * - `curves`: `{ key, name, order, formula, expr, valueAt }`, in the order in
 *   which `analysis` (the engine's features, undefined while it searches) has them.
 * - `leftOut`: `{ name, reason }` for each line that is not among them.
 * - `selected` is the key of the curve that plays.
 */
export const useAudioGraph = ({
  curves,
  analysis,
  window,
  angle,
  axisNames,
  leftOut,
  selected,
  onSelect,
  onWindowChange,
}) => {
  const { t, language } = useLanguage();
  const [seconds, setSeconds] = useSeconds();
  const index = Math.max(
    0,
    curves.findIndex(({ key }) => key === selected),
  );
  const curve = curves[index];
  const curvesKey = useMemo(
    () =>
      JSON.stringify([
        curves.map(({ key, name, formula, expr }) => [
          key,
          name,
          formula,
          expr,
        ]),
        leftOut,
      ]),
    [curves, leftOut],
  );
  const subject = curvesKey + windowKey(window);
  const player = usePlayer(subject + curve?.key);
  const [session, setSession] = useState({});
  const [isAskingX, setAskingX] = useState(false);
  const heard = useRef({});
  const waiting = useRef(null);

  const actions = useMemo(
    () => COMMANDS.map((name) => ({ name, label: t(`audio.${name}`) })),
    [t],
  );
  const survey = useMemo(
    () => analysis && curves[index] && surveyOf(analysis, curves, index),
    [analysis, curves, index],
  );
  const { cursor, lastResponse } = currentOf(session, subject, curve);
  const situation = {
    curves,
    curve,
    analysis,
    survey,
    window,
    angle,
    seconds,
    cursor,
    lastResponse,
    leftOut,
  };

  const { x = "x", y = "y" } = axisNames ?? {};
  const voiceOf = useMemo(() => {
    const resolution = resolutionOf(window, survey?.points);
    return (manner) =>
      createVoice({
        t,
        language,
        angle,
        axes: { x, y },
        resolution,
        ...manner,
      });
  }, [t, language, angle, x, y, window, survey]);

  const sweepingAt = () =>
    player.playing?.isSweep ? playheadOf(player.playing, window) : undefined;

  // The same formula in the same window, so only a slider can have changed it.
  const heardKey = () =>
    JSON.stringify([
      curves.map(({ key, formula }) => [key, formula]),
      curve?.key,
    ]) + windowKey(window);

  const stateAfter = (response) => ({
    subject: curvesKey + windowKey(response.window ?? window),
    key: response.selected ?? curve?.key,
  });

  const remember = (response) =>
    setSession({
      ...stateAfter(response),
      cursor: response.cursor === undefined ? cursor : response.cursor,
      lastResponse: response.report
        ? { report: response.report, isSweep: response.isSweep }
        : lastResponse,
    });

  const stop = () => {
    const value = sweepingAt();
    waiting.current = null;
    player.stop();
    if (value !== undefined) remember({ cursor: { x: { value } } });
  };

  const answer = (command, argument, waited = 0) => {
    const key = heardKey();
    const heardCounts = heard.current.key === key ? heard.current.counts : null;
    const response = respond(
      command,
      { ...situation, heardCounts, sweepingAt: sweepingAt() },
      argument,
    );
    if (command === "play" && survey)
      heard.current = survey.isComplete
        ? { key, counts: countsOf(survey.points) }
        : {};
    remember(response);
    if (response.seconds) setSeconds(response.seconds);
    if (response.window) onWindowChange(response.window);
    if (response.selected !== undefined) onSelect(response.selected);
    const after = stateAfter(response);
    player.play({
      ...response,
      about: after.subject + after.key,
      leadIn: Math.max(0, (response.leadIn ?? 0) - waited),
      speech: response.report(voiceOf({ isDetailed: !response.isSweep })),
    });
  };

  const run = useSteady((command, argument) => {
    if (command === "stop") return stop();
    if (command === "goTo" && !argument && curve) return setAskingX(true);
    if (survey || !curve) return answer(command, argument);
    player.stop();
    waiting.current = { subject, command, argument, since: Date.now() };
    return undefined;
  });

  /** For the adjustable cursor, whose own value the screen reader speaks. */
  const moveQuietly = (command) => {
    if (!survey) return;
    player.stop();
    remember(respond(command, situation));
  };

  useEffect(() => {
    const asked = waiting.current;
    if (asked?.subject !== subject) waiting.current = null;
    else if (survey) {
      waiting.current = null;
      answer(asked.command, asked.argument, Date.now() - asked.since);
    }
  });

  useEffect(
    () => watchPresence((isPresent) => isPresent || (waiting.current = null)),
    [],
  );

  return {
    situation,
    actions,
    angle,
    player,
    voiceOf,
    run,
    moveQuietly,
    onSelect,
    isAskingX,
    stopAsking: () => setAskingX(false),
    plotProps: {
      label: labelOf(situation, voiceOf()),
      accessibilityActions: actions,
      onAccessibilityAction: ({ nativeEvent: { actionName } }) =>
        COMMANDS.includes(actionName) && run(actionName),
      onMagicTap: stop,
    },
  };
};
