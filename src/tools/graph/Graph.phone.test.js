import { fireEvent, screen } from "@testing-library/react-native";
import { renderInApp } from "../../../test/renderInApp.js";
import { Graph } from "./Graph.js";

jest.mock(
  "expo-av",
  () => require("../../components/audioGraph/testing/speaker.js").av,
);

const PATIENT = { timeout: 30_000 };
const SIZE = { nativeEvent: { layout: { width: 200, height: 200 } } };

test("on a phone a slider moves the curve and its open circle", async () => {
  renderInApp(<Graph />, { language: "nl" });
  fireEvent.changeText(
    await screen.findByLabelText("f(x)", {}, PATIENT),
    "(x²−a²)/(x−a)",
  );
  fireEvent(screen.getByLabelText(/^Grafiek van f/), "layout", SIZE);
  fireEvent(
    screen.getByTestId("slider", { includeHiddenElements: true }),
    "valueChange",
    75,
  );
  expect(screen.getByText("a = 2,5")).toBeTruthy();

  const circle = await screen.findByTestId(
    "open-mark",
    { includeHiddenElements: true },
    PATIENT,
  );
  expect(circle.props).toMatchObject({ cx: 125, cy: 50 });
});

test("a screen reader gets a slider by its letter, and swipes it a step", async () => {
  renderInApp(<Graph />);
  fireEvent.changeText(await screen.findByLabelText("f(x)", {}, PATIENT), "bx");
  const slider = () => screen.getByRole("adjustable", { name: "b" });
  fireEvent(slider(), "accessibilityAction", {
    nativeEvent: { actionName: "increment" },
  });
  expect(slider().props.accessibilityValue.text).toBe("1 point 1");
});
