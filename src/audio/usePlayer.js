import { useCallback, useEffect, useRef, useState } from "react";
import { cancelAnnouncement } from "../device/announce";
import { watchPresence } from "../device/presence";
import { useLanguage } from "../language/useLanguage.js";
import { usePreference } from "../state/settings.js";
import { DURATIONS } from "./plan.js";
import { playAndSpeak } from "./playback.js";
import { USUAL_VOLUME, VOLUMES } from "./wav.js";

const USUAL_SECONDS = 5;

export const useSeconds = () => {
  const [stored, setSeconds] = usePreference("sweepSeconds", USUAL_SECONDS);
  return [DURATIONS.includes(stored) ? stored : USUAL_SECONDS, setSeconds];
};

export const useVolume = () => {
  const [stored, setVolume] = usePreference("toneVolume", USUAL_VOLUME);
  return [VOLUMES[stored] ? stored : USUAL_VOLUME, setVolume];
};

/**
 * Plays and speaks; `play` returns a function that cancels both. So do leaving
 * the screen or the app, and a change of `subject`. `playing` is
 * `{ plan, isSweep, startedAt }` meanwhile.
 */
export const usePlayer = (subject) => {
  const { t } = useLanguage();
  const [volume] = useVolume();
  const [playing, setPlaying] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);
  const cancel = useRef();

  const play = useCallback(
    ({ plan, speech, leadIn, isSweep }) => {
      cancel.current = playAndSpeak({
        plan,
        volume,
        leadIn,
        speech,
        speechIfSilent: `${t("audio.noSound")}. ${speech ?? ""}`.trim(),
        onStart: () => {
          setPlaying({ plan, isSweep, startedAt: Date.now() });
          setHasFailed(false);
        },
        onEnd: (outcome) => {
          setPlaying(null);
          if (outcome === "failed") setHasFailed(true);
        },
      });
      return cancel.current;
    },
    [t, volume],
  );

  const stop = useCallback(() => {
    cancel.current?.();
    cancelAnnouncement();
  }, []);

  useEffect(() => () => cancel.current?.(), [subject]);
  useEffect(() => watchPresence((isPresent) => isPresent || stop()), [stop]);

  return { play, stop, playing, hasFailed };
};
