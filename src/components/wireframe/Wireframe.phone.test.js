import { fireEvent, screen } from "@testing-library/react-native";
import { renderInApp } from "../../../test/renderInApp.js";
import { coneModel } from "./models.js";
import { Wireframe } from "./Wireframe.js";

const highlightedPath = () =>
  screen.getByTestId("highlight", { includeHiddenElements: true }).props.d;

test("the buttons turn the drawing, and reset brings it back", async () => {
  renderInApp(
    <Wireframe
      model={coneModel({ r: 3, h: 4 })}
      label="A cone"
      highlight="r"
    />,
  );
  fireEvent(await screen.findByLabelText("A cone"), "layout", {
    nativeEvent: { layout: { width: 324 } },
  });
  const start = highlightedPath();

  fireEvent.press(screen.getByLabelText("Turn left"));
  expect(highlightedPath()).not.toBe(start);

  fireEvent.press(screen.getByLabelText("Reset the view"));
  expect(highlightedPath()).toBe(start);
});
