import {
  useEffect,
  useLayoutEffect,
  useMemo,
  useReducer,
  useState,
} from "react";
import { labelOf } from "../../audio/describe.js";
import { resolutionOf } from "../../audio/numberForms.js";
import {
  follow,
  NEW_SESSION,
  reduce,
  situationOf,
} from "../../audio/session.js";
import { surveyOf } from "../../audio/survey.js";
import { usePlayer, useSeconds } from "../../audio/usePlayer.js";
import { createVoice } from "../../audio/voice.js";
import { watchPresence } from "../../device/presence";
import { useLanguage } from "../../language/useLanguage.js";
import { useNumberFormat } from "../maths/useNumberFormat.js";
import { useSteady } from "../useSteady.js";
import { actionProps, commandsFor } from "./actions.js";
import { playheadOf } from "./playhead.js";

const USUAL_AXES = { x: "x", y: "y" };

/** The curve with the key `selected`, or else the first. */
export const selectedOf = (curves, selected) =>
  curves.find(({ key }) => key === selected) ?? curves[0];

/** Returns `voiceOf(manner)`, for the selected curve. */
const useVoices = ({ curve, survey, window, angle, axisNames }) => {
  const { t, language } = useLanguage();
  const [format] = useNumberFormat();
  return useMemo(() => {
    const resolution = resolutionOf(window, survey?.points);
    return (manner) =>
      createVoice({
        ...{ t, language, format, angle, resolution },
        axes: curve?.axes ?? axisNames ?? USUAL_AXES,
        prefersDecimal: curve?.prefersDecimal,
        ...manner,
      });
  }, [t, language, format, angle, axisNames, curve, window, survey]);
};

/** The session, and `send(event)`. A waiting command goes on when the search ends. */
const useSession = (graph) => {
  const [stored, dispatch] = useReducer(reduce, NEW_SESSION);
  const send = useSteady((event) =>
    dispatch({ ...event, graph, now: Date.now() }),
  );
  const session = follow(stored, graph);
  const isOutdated = session !== stored;
  const isDue = Boolean(session.waiting) && !graph.isSearching;

  useLayoutEffect(() => {
    if (isDue || isOutdated) send({ type: isDue ? "found" : "change" });
  }, [isDue, isOutdated, send]);

  useEffect(
    () => watchPresence((isPresent) => isPresent || send({ type: "stop" })),
    [send],
  );

  return [session, send];
};

/**
 * The state and commands that the audio graph's parts share.
 *
 * - `curves`: `{ key, name, order, formula, expr, valueAt }`, in the order in
 *   which `analysis` (the engine's features, undefined while it searches) has them.
 * - `leftOut`: `{ name, reason }` for each line that is not among them.
 * - `selected` is the key of the curve that plays.
 * - Optional: the curves' `outlooks` and `crossings` (audio/beyond.js), what else
 *   is `marked` (audio/marked.js), `isPending` while those or the window are being
 *   found, `allowDerivatives` for the tangent and area, and `onFit`.
 */
export const useAudioGraph = ({
  selected,
  isPending,
  onSelect,
  onWindowChange,
  onFit,
  ...given
}) => {
  const { t } = useLanguage();
  const { curves, analysis, window, angle, marked, allowDerivatives } = given;
  const [seconds, setSeconds] = useSeconds();
  const [dialog, setDialog] = useState();
  const player = usePlayer();
  const curve = selectedOf(curves, selected);
  const outlook = given.outlooks?.[curves.indexOf(curve)];
  const survey = useMemo(
    () =>
      analysis &&
      curve &&
      surveyOf({
        analysis,
        curves,
        curve,
        outlook,
        window,
        angle,
        marked,
        allowDerivatives,
      }),
    [analysis, curves, curve, outlook, window, angle, marked, allowDerivatives],
  );
  const isSearching = Boolean(isPending || (curve && !survey));
  const graph = { ...given, curve, outlook, survey, seconds, isSearching };
  const [session, send] = useSession(graph);
  const situation = situationOf(graph, session);
  const voiceOf = useVoices(graph);

  const carryOut = useSteady((response) => {
    if (response.seconds) setSeconds(response.seconds);
    if (response.window) onWindowChange(response.window);
    if (response.selected) onSelect(response.selected);
    if (response.isQuiet) return undefined;
    const voice = voiceOf({ isBrief: response.isSweep }).about(
      selectedOf(curves, response.selected ?? selected) ?? {},
    );
    return player.play({ ...response, speech: response.report(voice) });
  });
  const { response } = session;
  // Before the paint, since Safari plays only what was loaded during the press.
  useLayoutEffect(() => response && carryOut(response), [response, carryOut]);

  const run = useSteady((command, argument, { isQuiet } = {}) => {
    const { playing } = player;
    const sweepingAt = playing?.isSweep
      ? playheadOf(playing, window)
      : undefined;
    const known =
      command === "tangent"
        ? (argument ?? situation.cursor?.x.exact)
        : argument;
    if (command === "fitWindow") onFit();
    else if (command === "stop") {
      player.stop();
      send({ type: "stop", sweepingAt });
    } else if (curve && !known && ["goTo", "tangent", "area"].includes(command))
      setDialog(command);
    else send({ type: "ask", command, argument: known, sweepingAt, isQuiet });
  });

  const canFit = Boolean(onFit);
  const actions = useMemo(
    () =>
      commandsFor({ allowDerivatives, canFit }).map((name) => ({
        name,
        label: t(`audio.${name}`),
      })),
    [t, allowDerivatives, canFit],
  );

  return {
    situation,
    actions,
    player,
    voiceOf,
    run,
    onSelect,
    dialog,
    setDialog,
    plotProps: {
      label: labelOf(situation, voiceOf()),
      ...actionProps(actions, run),
    },
  };
};
