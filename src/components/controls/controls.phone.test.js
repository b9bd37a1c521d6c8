import { act, fireEvent, screen } from "@testing-library/react-native";
import {
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Modal,
  Platform,
} from "react-native";
import { renderInApp } from "../../../test/renderInApp.js";
import {
  endAssessment,
  startAssessment,
} from "../../state/assessment/lifecycle.js";
import { newProfile } from "../../state/assessment/profiles.js";
import { Dialog, Menu, Text, TextField } from "./index.js";

jest.useFakeTimers();

const show = async (element) => {
  renderInApp(element);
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
