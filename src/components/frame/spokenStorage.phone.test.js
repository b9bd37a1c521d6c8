import { act, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import * as v from "valibot";
import { renderInApp } from "../../../test/renderInApp.js";
import { saveDocument } from "../../state/documents.js";
import { writeOrHold } from "../../state/records.js";
import { sendToTool } from "../../state/work.js";
import { Text } from "../controls/index.js";
import { ToolFrame } from "./ToolFrame.js";

jest.useFakeTimers();

const spoken = [];
AccessibilityInfo.announceForAccessibility = (text) => spoken.push(text);
AccessibilityInfo.announceForAccessibilityWithOptions = (text) =>
  spoken.push(text);

const hearAll = async () => {
  for (let turn = 0; turn < 3; turn++)
    await act(() => jest.advanceTimersByTimeAsync(2000));
  return spoken.splice(0).join("|");
};

const Body = ({ work }) => <Text>{work.text}</Text>;

test("an opened document is named", async () => {
  const content = { text: "x+1" };
  await sendToTool(
    await saveDocument({ toolId: "algebra", title: "Week 1", content }),
  );
  renderInApp(
    <ToolFrame
      tool={{ id: "algebra" }}
      schema={v.object({ text: v.string() })}
      initialWork={{ text: "" }}
      body={Body}
    />,
  );
  await screen.findByText("x+1");
  expect(await hearAll()).toContain("Opened “Week 1”");
});

test("a refused write is spoken", async () => {
  renderInApp(<Text>Screen</Text>);
  await hearAll();
  global.phone.totalBytes = 0;
  await act(() => writeOrHold("key", "value"));
  expect(await hearAll()).toContain("could not be stored");
});
