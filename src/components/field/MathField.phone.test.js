import { act, fireEvent, screen } from "@testing-library/react-native";
import { useState } from "react";
import { renderInApp } from "../../../test/renderInApp.js";
import { parse } from "../../engine/index.js";
import { KeyPadDock } from "./KeyPadDock.js";
import { MathField } from "./MathField.js";
import { pressKeys } from "./testing/pressKeys.js";

const Formula = () => {
  const [text, setText] = useState("");
  return (
    <KeyPadDock>
      <MathField
        label="Cost"
        keys="function"
        letters="q"
        value={text}
        failure={parse(text, { language: "neutral" })}
        onChange={setText}
      />
    </KeyPadDock>
  );
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const focusField = async () => {
  renderInApp(<Formula />);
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

test("one tap picks a reading of an ambiguous text", async () => {
  const input = await focusField();
  fireEvent.changeText(input, "1/2q");
  fireEvent.press(screen.getByText("1/(2q)"));
  expect(input.props.value).toBe("1/(2q)");
});
