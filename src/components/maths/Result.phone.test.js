import { fireEvent, screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { renderInApp } from "../../../test/renderInApp.js";
import { evaluate, parse } from "../../engine/index.js";
import { Maths } from "./Maths.js";
import { Result } from "./Result.js";

jest.mock("expo-clipboard", () => ({
  setStringAsync: jest.fn(async () => true),
}));

test("typeset maths has one spoken name", () => {
  renderInApp(<Maths expr={parse("(1+√5)/2").exact} />, { language: "nl" });
  expect(screen.getAllByLabelText(/wortel/)).toHaveLength(1);
});

test("a result is spoken with its decimal, and copies as text", async () => {
  renderInApp(<Result name="x" outcome={evaluate("√18/2")} />);
  const name =
    "x equals the fraction 3 times the square root of 2, end root, over 2, end fraction, approximately 2 point 1 2 1 3 2 0 3 4 4";
  fireEvent.press(screen.getByRole("button", { name }));
  await screen.findByText(/copied/i);
  expect(setStringAsync).toHaveBeenCalledWith("3√2/2");
});

test("a failure names its cause, but not while the input is unfinished", () => {
  renderInApp(<Result label="Mean" outcome={evaluate("1/0")} />);
  expect(screen.getByText("Mean: Cannot divide by zero")).toBeTruthy();
  screen.rerender(<Result label="Mean" outcome={evaluate("1/")} />);
  expect(screen.queryByText(/Mean/)).toBeNull();
});
