import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform, View } from "react-native";
import { KeyListener } from "./KeyListener.js";

const pressed = (nativeEvent) => {
  const onPress = jest.fn();
  render(
    <KeyListener onPress={onPress}>
      <View testID="inside" />
    </KeyListener>,
  );
  fireEvent(screen.getByTestId("inside"), "keyDownPress", { nativeEvent });
  return onPress.mock.calls[0][0];
};

test("a key is the character it types, not its place on the keyboard", () => {
  // The key that is Q on a US keyboard types A on an AZERTY one.
  expect(pressed({ keyCode: 20, unicode: 97, unicodeChar: "a" }).key).toBe("a");
});

test("an arrow is known by its code", () => {
  expect(pressed({ keyCode: 80, unicode: 85, unicodeChar: "U" }).key).toBe(
    "ArrowLeft",
  );
});

test("Alt counts as AltGr, which types", () => {
  const altGr = {
    keyCode: 8,
    unicode: 8364,
    unicodeChar: "€",
    isAltPressed: true,
  };
  expect(pressed(altGr)).toMatchObject({ key: "€", hasAltGr: true });
});

test("Control with a letter is that letter, not its control character", () => {
  const controlS = { keyCode: 22, unicode: 19, isCtrlPressed: true };
  const expected = { key: "s", hasControl: true };
  expect(pressed(controlS)).toMatchObject(expected);
  expect(pressed({ ...controlS, unicode: 0 })).toMatchObject(expected);
});

test("Command counts as Control, and the number pad does not", () => {
  const held = { unicode: 115, unicodeChar: "s", hasNoModifiers: false };
  expect(pressed({ ...held, keyCode: 22 }).hasControl).toBe(true);
  const padOne = { ...held, keyCode: 89, unicode: 49, unicodeChar: "1" };
  expect(pressed(padOne).hasControl).toBe(false);
});

test("the listener is no stop for a screen reader", () => {
  render(<KeyListener onPress={jest.fn()} />);
  expect(screen.root.props.importantForAccessibility).toBe("no");
});

test("on Android the listener does not keep the focus from its fields", () => {
  jest.replaceProperty(Platform, "OS", "android");
  render(<KeyListener onPress={jest.fn()} />);
  expect(screen.root.props.canBeFocused).toBe(true);
  jest.restoreAllMocks();
});
