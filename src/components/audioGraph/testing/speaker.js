// Stands in for expo-av and expo-file-system, and records what they are asked.
// It follows their types; it shows nothing about a real phone's sound.

const freshState = () => ({
  files: new Map(),
  writes: 0,
  mode: undefined,
  sounds: [],
  /** "write", "load", "play", "start" or "finish": the step that goes wrong. */
  failing: undefined,
});

export const speaker = freshState();

export const resetSpeaker = () => Object.assign(speaker, freshState());

const failIf = (step) => {
  if (speaker.failing === step) throw new Error(`Cannot ${step}`);
};

class File {
  constructor(...parts) {
    this.uri = parts.join("/");
  }

  get exists() {
    return speaker.files.has(this.uri);
  }

  write(bytes) {
    failIf("write");
    speaker.writes++;
    speaker.files.set(this.uri, bytes);
  }
}

export const fileSystem = { File, Paths: { cache: "file:///cache" } };

const createAsync = async ({ uri }, initialStatus, onStatus) => {
  failIf("load");
  const bytes = speaker.files.get(uri);
  const durationMillis = (bytes.length - 44) / 88.2;
  const report = (status) =>
    onStatus({
      isLoaded: true,
      isPlaying: false,
      positionMillis: 0,
      durationMillis,
      ...status,
    });
  const record = { bytes, report, isLoaded: true, hasPlayed: false };
  speaker.sounds.push(record);
  let finishing;

  const playAsync = async () => {
    failIf("play");
    if (speaker.failing === "start") return;
    record.hasPlayed = true;
    report({ isPlaying: true });
    if (speaker.failing === "finish") return;
    finishing = setTimeout(() => {
      report({ positionMillis: durationMillis });
      report({ positionMillis: durationMillis, didJustFinish: true });
    }, durationMillis);
  };
  const unloadAsync = async () => {
    clearTimeout(finishing);
    record.isLoaded = false;
    onStatus({ isLoaded: false });
  };
  report({});
  return { sound: { playAsync, unloadAsync } };
};

export const av = {
  InterruptionModeIOS: { MixWithOthers: 0 },
  InterruptionModeAndroid: { DuckOthers: 2 },
  Audio: {
    setAudioModeAsync: async (mode) => void (speaker.mode = mode),
    Sound: { createAsync },
  },
};
