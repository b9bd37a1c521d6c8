import { announce, cancelAnnouncement } from "../device/announce";
import {
  announceLater,
  callOffLaterAnnouncements,
} from "../device/announceLater.js";
import { loadSound } from "../device/sound";
import { wavOf } from "./wav.js";

const PAUSE_BEFORE_SPEECH_MS = 250;
const START_LIMIT_MS = 2000;
const FINISH_LIMIT_MS = 1000;

let cancelCurrent = () => {};

/**
 * Plays `plan` after `leadIn` ms and then speaks `speech`, or `speechIfSilent`
 * if there is no sound. It ends whatever came before it, and calls `onStart`
 * when the sound begins and `onEnd("finished" | "failed" | "cancelled")` once.
 * Returns a function that cancels it and withdraws its speech.
 */
export const playAndSpeak = ({
  plan,
  volume,
  leadIn = 0,
  speech,
  speechIfSilent,
  onStart,
  onEnd,
}) => {
  cancelCurrent();
  cancelAnnouncement();
  // What was asked for goes before a field's message that still waits.
  callOffLaterAnnouncements();
  if (!plan) return leadIn ? announceLater(speech, leadIn) : announce(speech);

  let stage = "loading";
  let sound, leadInTimer, timer, withdraw;
  const after = (ms, action) => {
    clearTimeout(timer);
    timer = setTimeout(action, ms);
  };

  const say = (text) => (withdraw = announce(text));

  // A sound that cannot be unloaded is of no further use either way.
  const unload = (loaded) => loaded?.unload().catch(() => {});

  const end = (outcome) => {
    clearTimeout(leadInTimer);
    clearTimeout(timer);
    if (stage === "over") return;
    stage = "over";
    unload(sound);
    onEnd(outcome);
    if (outcome === "failed") say(speechIfSilent);
    if (outcome === "finished" && speech)
      after(PAUSE_BEFORE_SPEECH_MS, () => say(speech));
  };
  const cancel = () => {
    withdraw?.();
    end("cancelled");
  };
  const endWith = (outcome) => () => stage === "over" || end(outcome);

  const events = {
    onStart: () => {
      if (stage !== "loading") return;
      stage = "playing";
      after(plan.duration * 1000 + FINISH_LIMIT_MS, endWith("finished"));
      onStart();
    },
    onFinish: endWith("finished"),
    onInterrupt: endWith("cancelled"),
    onError: endWith("failed"),
  };

  const play = async () => {
    const leadInOver = new Promise((resolve) => {
      leadInTimer = setTimeout(resolve, leadIn);
    });
    const loaded = await loadSound(wavOf(plan, volume), events);
    if (stage === "over") return unload(loaded);
    sound = loaded;
    await leadInOver;
    return stage === "over" || sound.play();
  };

  cancelCurrent = cancel;
  play().catch(events.onError);
  // Counted from here, so that making the sound on a slow phone is no failure.
  after(leadIn + START_LIMIT_MS, events.onError);
  return cancel;
};
