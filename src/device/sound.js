import { Audio, InterruptionModeAndroid, InterruptionModeIOS } from "expo-av";
import { File, Paths } from "expo-file-system";

// A player may report that it stopped just before it reports that it finished.
const NEARLY_OVER_MS = 150;

const AUDIO_MODE = {
  playsInSilentModeIOS: true,
  interruptionModeIOS: InterruptionModeIOS.MixWithOthers,
  interruptionModeAndroid: InterruptionModeAndroid.DuckOthers,
  shouldDuckAndroid: true,
  staysActiveInBackground: false,
};

let written;

const writeFile = (bytes) => {
  const file = new File(Paths.cache, "audio-graph.wav");
  // The system may empty the cache at any time.
  if (written !== bytes || !file.exists) {
    written = undefined;
    file.write(bytes);
    written = bytes;
  }
  return file.uri;
};

const statusListener = ({ onStart, onFinish, onInterrupt, onError }) => {
  let hasStarted = false;
  return (status) => {
    if (status.error) return onError();
    if (!status.isLoaded) return undefined;
    if (status.didJustFinish) return onFinish();
    if (status.isPlaying && !hasStarted) {
      hasStarted = true;
      return onStart();
    }
    const isPaused = hasStarted && !status.isPlaying && !status.isBuffering;
    const msLeft = status.durationMillis - status.positionMillis;
    return isPaused && msLeft > NEARLY_OVER_MS ? onInterrupt() : undefined;
  };
};

/**
 * Loads the bytes of a WAV file and resolves to `{ play, unload }`. `events`
 * holds onStart, onFinish, onInterrupt (a call, say) and onError.
 */
export const loadSound = async (bytes, events) => {
  const uri = writeFile(bytes);
  await Audio.setAudioModeAsync(AUDIO_MODE);
  const { sound } = await Audio.Sound.createAsync(
    { uri },
    { shouldPlay: false },
    statusListener(events),
    false,
  );
  return { play: () => sound.playAsync(), unload: () => sound.unloadAsync() };
};
