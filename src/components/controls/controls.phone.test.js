import { act, fireEvent, screen } from "@testing-library/react-native";
import {
  AccessibilityInfo,
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Modal,
  Platform,
  TextInput,
} from "react-native";
import { survivesFlattening } from "../../../test/phoneRules.js";
import { renderInApp } from "../../../test/renderInApp.js";
import {
  endAssessment,
  startAssessment,
} from "../../state/assessment/lifecycle.js";
import { newProfile } from "../../state/assessment/profiles.js";
import {
  Button,
  Choice,
  Dialog,
  Heading,
  Menu,
  Notice,
  Spoken,
  Text,
  TextField,
} from "./index.js";

jest.useFakeTimers({ doNotFake: ["queueMicrotask"] });

const show = async (element, options) => {
  renderInApp(element, options);
  // The icons wait for their font.
  await act(async () => {});
};

afterEach(() => jest.restoreAllMocks());

test("on iOS a menu's item runs only once the menu has gone", async () => {
  const onPress = jest.fn();
  await show(<Menu label="More" items={[{ label: "Rename", onPress }]} />);
  jest
    .spyOn(Modal.prototype, "componentDidUpdate")
    .mockImplementation(() => {});
  for (const name of ["More", "Rename"])
    fireEvent.press(screen.getByRole("button", { name }));
  expect(onPress).not.toHaveBeenCalled();
  fireEvent(screen.UNSAFE_getByType(Modal), "dismiss");
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
});

test("on iOS a hardware keyboard's Escape closes a dialog", async () => {
  const onClose = jest.fn();
  await show(<Dialog title="Rename" onClose={onClose} />);
  fireEvent(screen.getByText("Rename"), "keyDownPress", {
    nativeEvent: { keyCode: 41 },
  });
  expect(onClose).toHaveBeenCalledTimes(1);
});

test("VoiceOver's escape gesture reaches a dialog", async () => {
  const onClose = jest.fn();
  await show(<Dialog title="Rename" onClose={onClose} />);
  const view = screen.UNSAFE_getByProps({ onAccessibilityEscape: onClose });
  expect(survivesFlattening(view)).toBe(true);
});

test("a field that opens focused is selected once, and says so", async () => {
  const onSelectionChange = jest.fn();
  await show(
    <TextField
      autoFocus
      label="Cell"
      value="12"
      onSelectionChange={onSelectionChange}
    />,
  );
  const { instance, props } = screen.UNSAFE_getByType(TextInput);
  const selection = { start: 0, end: 2 };
  expect(instance.selection).toEqual(selection);
  expect(onSelectionChange.mock.calls).toEqual([
    [{ nativeEvent: { selection } }],
  ]);
  // With it, Android would select again when an error changes the border.
  expect(props.selectTextOnFocus).toBeUndefined();
});

test.each(["android", "ios"])(
  "on %s a notice is spoken once it stays",
  async (os) => {
    jest.replaceProperty(Platform, "OS", os);
    const speak = jest.fn();
    AccessibilityInfo.announceForAccessibilityWithOptions = speak;
    await show(<Notice>Passing</Notice>);
    screen.rerender(<Notice>Staying</Notice>);
    act(() => jest.advanceTimersByTime(5000));
    expect(speak.mock.calls).toEqual([["Staying", { queue: true }]]);
  },
);

test("each stop is read in the app's language", async () => {
  await show(
    <>
      <Heading>Kop</Heading>
      <Button label="Knop" />
      <Spoken role="img" label="Figuur" />
      <TextField label="Veld" />
    </>,
    { language: "nl" },
  );
  const stops = ["Knop", "Figuur", "Veld"].map((name) =>
    screen.getByLabelText(name),
  );
  for (const { props } of [...stops, screen.getByText("Kop")])
    expect(props.accessibilityLanguage).toBe("nl");
  expect(screen.getByText("Kop").props.accessible).toBe(true);
});

test("an option is read with its question", async () => {
  const options = [{ value: "rad", label: "Radians" }];
  await show(<Choice label="Angle" options={options} />);
  expect(screen.getByRole("radio").props.accessibilityHint).toBe("Angle");
});

test("hidden text is hidden in the way that phones know", async () => {
  await show(<Text aria-hidden>Twice</Text>);
  expect(screen.getByText("Twice", { hidden: true }).props).toMatchObject({
    accessible: false,
    importantForAccessibility: "no-hide-descendants",
  });
});

test("on Android room is made for the keyboard only while it shows", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  await show(<Text>Page</Text>);
  const makesRoomAfter = async (event) => {
    await act(async () =>
      DeviceEventEmitter.emit(event, { endCoordinates: { screenY: 500 } }),
    );
    return screen.UNSAFE_getAllByType(KeyboardAvoidingView)[0].props.enabled;
  };
  expect(await makesRoomAfter("keyboardDidShow")).toBe(true);
  expect(await makesRoomAfter("keyboardDidHide")).toBe(false);
});

test("a paste in an assessment is refused, with the reason", async () => {
  await startAssessment({ profile: newProfile() });
  const onChangeText = jest.fn();
  await show(<TextField label="Name" value="" onChangeText={onChangeText} />);
  for (const text of ["m", "my notes"])
    fireEvent.changeText(screen.getByLabelText("Name"), text);
  expect(onChangeText.mock.calls).toEqual([["m"]]);
  expect(await screen.findByText(/^Pasting is off/)).toBeTruthy();
  await act(endAssessment);
});
