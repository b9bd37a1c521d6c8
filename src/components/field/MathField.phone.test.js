import { act, fireEvent, screen } from "@testing-library/react-native";
import { useState } from "react";
import { AccessibilityInfo, TextInput } from "react-native";
import { renderInApp } from "../../../test/renderInApp.js";
import { parse } from "../../engine/index.js";
import {
  endAssessment,
  startAssessment,
} from "../../state/assessment/lifecycle.js";
import { newProfile } from "../../state/assessment/profiles.js";
import { KeyPadDock } from "./KeyPadDock.js";
import { MathField } from "./MathField.js";
import { pressKeys } from "./testing/pressKeys.js";

const Formula = ({ initial = "", ...props }) => {
  const [text, setText] = useState(initial);
  return (
    <KeyPadDock>
      <MathField
        label="Cost"
        keys="function"
        letters="q"
        value={text}
        failure={parse(text, { language: "neutral" })}
        onChange={setText}
        {...props}
      />
    </KeyPadDock>
  );
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const focusField = async (props) => {
  renderInApp(<Formula {...props} />);
  const input = await screen.findByLabelText("Cost");
  expect(screen.queryByLabelText("Key pad")).toBeNull();
  await act(async () => fireEvent(input, "focus"));
  return input;
};

test("the pad comes with the focus and reaches every letter", async () => {
  const input = await focusField();
  pressKeys(
    "q",
    "squared",
    "plus",
    "Letters",
    "a",
    "Capitals",
    "P",
    "Digits",
    "Functions and signs",
    "prime",
  );
  expect(input.props.value).toBe("q²+aP′");
});

test("an unfinished text is an error only once it is left", async () => {
  const input = await focusField();
  pressKeys("q", "plus");
  expect(screen.queryByLabelText(/end of the line|character/)).toBeNull();
  fireEvent(input, "blur");
  act(() => jest.advanceTimersByTime(1000));
  expect(screen.getByLabelText(/end of the line|character/)).toBeTruthy();
  expect(screen.queryByLabelText("Key pad")).toBeNull();
});

const nativeSelection = () =>
  screen.UNSAFE_getByType(TextInput).instance.selection;

test("after a reading is picked, the next key lands at its end", async () => {
  const input = await focusField();
  fireEvent.changeText(input, "1/2q");
  fireEvent(input, "selectionChange", {
    nativeEvent: { selection: { start: 4, end: 4 } },
  });
  fireEvent.press(screen.getByLabelText(/Read as 1 fraction bar open/));
  expect(nativeSelection()).toEqual({ start: 6, end: 6 });
  pressKeys("plus");
  expect(input.props.value).toBe("1/(2q)+");
});

test("a key replaces a number on arrival, but not after a typo", async () => {
  const input = await focusField({ keys: "number", initial: "12" });
  expect(input.props.selectTextOnFocus).toBeFalsy();
  pressKeys("7", "close bracket");
  expect(input.props.value).toBe("7)");
  pressKeys("Backspace", "5");
  expect(input.props.value).toBe("75");
});

test("pasted lines reach the field apart, and are refused", async () => {
  const input = await focusField({ keys: "number" });
  expect(input.props.multiline).toBe(true);
  fireEvent.changeText(input, "125\n250");
  expect(input.props.value).toBe("125⏎250");
  expect(input.props["aria-invalid"]).toBe(true);
});

test("a tap goes by the drawing, not by the flat text under it", async () => {
  const input = await focusField({ initial: "1/3" });
  fireEvent.press(input, { nativeEvent: { locationX: 44, locationY: 12 } });
  fireEvent(input, "selectionChange", {
    nativeEvent: { selection: { start: 5, end: 5 } },
  });
  pressKeys("plus", "q");
  expect(input.props.value).toBe("(1+q)/3");
});

test("a keyboard's digit stays out of the fraction that the caret has left", async () => {
  const input = await focusField();
  pressKeys("1", "fraction bar", "3", "Cursor right");
  fireEvent.changeText(input, "1/35");
  expect(input.props.value).toBe("1/3×5");
});

test("a formula is said in words on arrival", async () => {
  await focusField({ initial: "q^2−1" });
  act(() => jest.advanceTimersByTime(3000));
  const { announceForAccessibility, announceForAccessibilityWithOptions } =
    AccessibilityInfo;
  const spoken = [
    announceForAccessibility,
    announceForAccessibilityWithOptions,
  ].flatMap(({ mock }) => mock.calls);
  expect(spoken.map(([text]) => text)).toContain("q squared minus 1");
});

test("with derivatives off, the keys for f′ and integrals go", async () => {
  await focusField();
  await act(() =>
    startAssessment({
      profile: { ...newProfile(), derivativesAllowed: false },
    }),
  );
  pressKeys("Functions and signs");
  expect(screen.queryByRole("button", { name: "prime" })).toBeNull();
  pressKeys("List of functions");
  expect(screen.getByRole("button", { name: /^sum / })).toBeTruthy();
  expect(screen.queryByRole("button", { name: /^integral/ })).toBeNull();
  await act(() => endAssessment());
});
