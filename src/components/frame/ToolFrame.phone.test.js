import { fireEvent, screen } from "@testing-library/react-native";
import * as v from "valibot";
import { renderInApp } from "../../../test/renderInApp.js";
import { TextField } from "../controls/index.js";
import { SaveButton } from "./SaveButton.js";
import { ToolFrame } from "./ToolFrame.js";

jest.useFakeTimers();
jest.mock("./SaveButton.js", () => ({ SaveButton: jest.fn(() => null) }));

const Body = ({ work, setWork }) => (
  <TextField
    label="Text"
    value={work.text}
    onChangeText={(text) => setWork({ text })}
  />
);

test("typing does not draw the header again", async () => {
  renderInApp(
    <ToolFrame
      tool={{ id: "algebra" }}
      schema={v.object({ text: v.string() })}
      initialWork={{ text: "" }}
      body={Body}
    />,
  );
  const field = await screen.findByLabelText("Text");
  SaveButton.mockClear();
  for (const text of ["1", "12"]) fireEvent.changeText(field, text);
  expect(field.props.value).toBe("12");
  expect(SaveButton).not.toHaveBeenCalled();
});
