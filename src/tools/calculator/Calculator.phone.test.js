import { fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { renderInApp } from "../../../test/renderInApp.js";
import {
  pressKeys,
  setSelection,
} from "../../components/field/testing/pressKeys.js";
import { Calculator } from "./Calculator.js";

test("on a phone the keys type at the caret, and are spoken", async () => {
  renderInApp(<Calculator />, { language: "nl" });
  const input = await screen.findByLabelText("Berekening");
  expect(input.props.showSoftInputOnFocus).toBe(false);

  fireEvent.changeText(input, "15+2");
  fireEvent(input, "selectionChange", {
    nativeEvent: { selection: { start: 1, end: 1 } },
  });
  pressKeys("komma", "2");
  expect(input.props.value).toBe("1,25+2");
  expect(setSelection).toHaveBeenLastCalledWith(3, 3);
  pressKeys("Teken wissen");
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    "2 gewist",
  );

  pressKeys("Enter", "keer", "2");
  expect(input.props.value).toBe("Ans×2");
  expect(screen.getByRole("button", { name: "Uitkomst: is 7" })).toBeTruthy();
});
