import { act, fireEvent, screen } from "@testing-library/react-native";
import { useState } from "react";
import { AccessibilityInfo, AppState, Platform, View } from "react-native";
import { renderInApp } from "../../../test/renderInApp.js";
import { listenTo } from "../../audio/testing/listen.js";
import { WINDOW, graphOf } from "../../audio/testing/situationOf.js";
import { translator } from "../../language/i18n.js";
import { changeSettings } from "../../state/settings.js";
import { AudioGraph, PlayAudioGraph, useAudioGraph } from "./index.js";
import { PlayValues } from "./PlayValues.js";
import { resetSpeaker, speaker } from "./testing/speaker.js";

jest.mock("expo-file-system", () => require("./testing/speaker.js").fileSystem);

const FEATURES =
  "f. Zero at x equals negative 2. Minimum at x equals 0, y equals negative 4. Zero at x equals 2.";
const WHOLE_MS = 6000;

const Tool = (graph) => {
  const [selected, onSelect] = useState();
  const audio = useAudioGraph({ ...graph, selected, onSelect });
  return (
    <>
      <View testID="plot" accessible {...audio.plotProps} />
      <PlayAudioGraph audio={audio} />
      <AudioGraph audio={audio} />
    </>
  );
};

const parabola = (options) => graphOf({ f: "x²-4" }, options);
const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const press = (name) => fireEvent.press(screen.getByRole("button", { name }));
const spoken = () =>
  AccessibilityInfo.announceForAccessibility.mock.calls.flat();
const loaded = () => speaker.sounds.filter(({ isLoaded }) => isLoaded);

const leaveApp = () =>
  AppState.addEventListener.mock.calls.forEach(([, listener]) =>
    listener("background"),
  );

const show = async (element, options) => {
  renderInApp(element, options);
  await wait(0);
};

const play = async (ms, graph = parabola()) => {
  await show(<Tool {...graph} />);
  press("Play audio graph");
  await wait(ms);
};

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  resetSpeaker();
  changeSettings({ preferences: {} });
});

test("Play waits, plays the curve in silence, then speaks once", async () => {
  await play(499);
  const [sound] = speaker.sounds;
  expect(sound.hasPlayed).toBe(false);
  await wait(1);
  expect(sound.hasPlayed).toBe(true);
  expect(listenTo(sound.bytes).pitchAt(3.25) / (220 * 8 ** 0.75)).toBeCloseTo(
    1,
    1,
  );
  await wait(5300);
  expect(spoken()).toEqual([]);
  await wait(100);
  expect(spoken()).toEqual([FEATURES]);
  expect(loaded()).toEqual([]);
  expect(speaker.mode).toMatchObject({
    playsInSilentModeIOS: true,
    shouldDuckAndroid: true,
  });
});

test("the features are also rows, in Dutch too", async () => {
  await show(<Tool {...parabola()} />, { language: "nl" });
  press("Minimum bij x is 0, y is min 4.");
  await wait(1000);
  expect(spoken()).toEqual(["Minimum bij x is 0, y is min 4. Punt 2 van 3."]);
  expect(speaker.sounds).toEqual([]);
});

test("playing again reuses the file and ends the earlier sound", async () => {
  await play(2000);
  press("Play audio graph");
  await wait(0);
  expect([speaker.writes, speaker.sounds.length, loaded().length]).toEqual([
    1, 2, 1,
  ]);
  await wait(WHOLE_MS);
  expect(spoken()).toEqual([FEATURES]);
});

test("Play waits for a search that is still running", async () => {
  const graph = parabola();
  await play(200, { ...graph, analysis: undefined });
  expect(speaker.sounds).toEqual([]);
  screen.rerender(<Tool {...graph} />);
  await wait(300);
  expect(speaker.sounds[0].hasPlayed).toBe(true);
});

test("Play that waits for a search is forgotten on leaving the app", async () => {
  const graph = parabola();
  await play(200, { ...graph, analysis: undefined });
  act(leaveApp);
  screen.rerender(<Tool {...graph} />);
  await wait(WHOLE_MS);
  expect([speaker.sounds, spoken()]).toEqual([[], []]);
});

describe("without sound", () => {
  test.each(["write", "load", "play", "start"])(
    "when the phone cannot %s, it says so and speaks the features",
    async (step) => {
      speaker.failing = step;
      await play(2500);
      expect(spoken()).toEqual([`Sound is not available. ${FEATURES}`]);
      expect(screen.getByText("Sound is not available")).toBeTruthy();
      expect(loaded()).toEqual([]);

      speaker.failing = undefined;
      press("Play audio graph");
      await wait(600);
      expect(screen.queryByText("Sound is not available")).toBeNull();
    },
  );

  test("an error halfway does the same", async () => {
    await play(2000);
    act(() => speaker.sounds[0].report({ isLoaded: false, error: "Decoder" }));
    expect(spoken()).toEqual([`Sound is not available. ${FEATURES}`]);
  });

  test("a sound that never reports its end is stopped, and speech follows", async () => {
    speaker.failing = "finish";
    await play(6500);
    expect(spoken()).toEqual([]);
    await wait(400);
    expect([spoken(), loaded()]).toEqual([[FEATURES], []]);
  });
});

describe.each([
  ["in the lead-in", 200],
  ["during the sweep", 2000],
  ["just before the speech", 5700],
])("%s", (_, ms) => {
  test.each([
    ["Stop", () => press("Stop")],
    ["an edit", () => screen.rerender(<Tool {...graphOf({ f: "x²-5" })} />)],
    [
      "a new window",
      () =>
        screen.rerender(
          <Tool {...parabola({ window: { ...WINDOW, yMax: 5 } })} />,
        ),
    ],
    ["leaving the screen", () => screen.unmount()],
    ["leaving the app", () => act(leaveApp)],
  ])("%s ends sound and speech", async (name, interrupt) => {
    await play(ms);
    interrupt();
    await wait(WHOLE_MS * 2);
    expect([spoken(), loaded()]).toEqual([[], []]);
    expect(speaker.sounds.map(({ hasPlayed }) => hasPlayed)).toEqual([
      ms > 500,
    ]);
  });
});

test("a call ends the sound for good", async () => {
  await play(2000);
  act(() => speaker.sounds[0].report({ positionMillis: 1500 }));
  await wait(WHOLE_MS);
  expect([spoken(), loaded()]).toEqual([[], []]);
});

const perform = (element, actionName) =>
  fireEvent(element, "accessibilityAction", { nativeEvent: { actionName } });
const command = async (name, ms = 1000) => {
  const spokenName = translator("en")(`audio.${name}`);
  perform(
    screen.getByTestId("plot"),
    Platform.OS === "ios" ? spokenName : name,
  );
  await wait(ms);
  return spoken().at(-1);
};

test("after Stop the cursor stays where the sound was", async () => {
  await play(500 + 2750);
  press("Stop");
  expect(await command("nextFeature")).toBe(
    "Zero at x equals 2. Feature 3 of 3.",
  );
  expect(await command("repeat")).toBe("Zero at x equals 2. Feature 3 of 3.");
  expect(spoken()).toHaveLength(2);
});

test("a new pace takes over mid-sweep, and is remembered", async () => {
  await play(500 + 2500);
  await command("slower", 0);
  expect(listenTo(loaded()[0].bytes).seconds).toBeCloseTo(5.1, 1);
  await wait(WHOLE_MS);
  expect(spoken()).toEqual([FEATURES]);
  await command("play", 0);
  expect(listenTo(loaded()[0].bytes).seconds).toBeCloseTo(10.1, 1);
});

test("VoiceOver gets the actions by their labels, and no gesture that cannot arrive", async () => {
  await show(<Tool {...parabola()} />, { language: "nl" });
  press("Verken");
  const { props } = screen.getByTestId("plot");
  expect(props.accessibilityActions[2].name).toBe("Volgend punt");
  expect(props.onMagicTap).toBeUndefined();
  expect(screen.getByRole("adjustable").props.accessibilityActions).toBe(
    undefined,
  );
});

test("Next curve is heard although it changes the graph", async () => {
  await show(<Tool {...graphOf({ f: "sin(x)", g: "2" })} />);
  expect(await command("nextCurve")).toBe("Graph of g. g of x equals 2.");
  expect(await command("play", WHOLE_MS)).toMatch(/^g\. No features in view\./);
});

test("after a slider has moved, Play reports the change", async () => {
  const withSlider = (a) => graphOf({ f: "x²+a" }, { sliders: { a } });
  await play(WHOLE_MS, withSlider("-1"));
  screen.rerender(<Tool {...withSlider("0")} />);
  expect(await command("play", WHOLE_MS)).toMatch(
    /^f\. Now 1 zero, was 2\. Zero and minimum/,
  );
  expect(await command("play", WHOLE_MS)).toMatch(/^f\. Zero and minimum/);
});

test("a Repeat that is held for TalkBack does not outlive an edit", async () => {
  const platform = jest.replaceProperty(Platform, "OS", "android");
  await show(<Tool {...graphOf({ f: "x-7" })} />);
  await command("repeat", 100);
  await command("repeat", 100);
  screen.rerender(<Tool {...parabola()} />);
  await wait(WHOLE_MS);
  platform.restore();
  expect(spoken()).toEqual(["f. Zero at x equals 7."]);
});

test("Repeat never gives a formula that has been replaced", async () => {
  await show(<Tool {...graphOf({ f: "x+a" }, { sliders: { a: "1" } })} />);
  expect(await command("describe")).toMatch(/x plus a/);
  screen.rerender(<Tool {...graphOf({ f: "x+1" })} />);
  expect(await command("repeat")).toBe("f. Zero at x equals negative 1.");
});

test("swiping the cursor changes its value and announces nothing", async () => {
  await show(<Tool {...parabola()} />);
  press("Explore");
  perform(screen.getByRole("adjustable"), "increment");
  perform(screen.getByRole("adjustable"), "increment");
  await wait(WHOLE_MS);
  expect(screen.getByRole("adjustable").props.accessibilityValue.text).toBe(
    "Minimum at x equals 0, y equals negative 4. Feature 2 of 3.",
  );
  expect(spoken()).toEqual([]);
});

test("Go to takes exact input, and names a mistake", async () => {
  await show(<Tool {...parabola()} />);
  await command("goTo", 0);
  fireEvent.changeText(screen.getByLabelText("x"), "1/0");
  press("Go");
  expect(screen.getByText(/Cannot divide by zero/)).toBeTruthy();
  fireEvent.changeText(screen.getByLabelText("x"), "sqrt(5)");
  press("Go");
  await wait(1500);
  expect(spoken().at(-1)).toBe(
    "x equals the square root of 5, approximately 2 point 2 4, y equals 1.",
  );
});

test("a lesson is played and then named", async () => {
  await show(<Tool {...parabola()} />);
  press("Explore");
  press("Sound settings");
  press("Learn the sounds");
  press("Chirp up: a maximum");
  await wait(3000);
  expect([speaker.sounds[0].hasPlayed, spoken()]).toEqual([
    true,
    ["Chirp up: a maximum"],
  ]);
});

test("a list of values is played and then summarised", async () => {
  await show(<PlayValues values={[1, 5, 2]} summary="Three classes." />);
  press("Play chart");
  await wait(2000);
  expect([speaker.sounds[0].hasPlayed, spoken()]).toEqual([
    true,
    ["Three classes."],
  ]);
});
