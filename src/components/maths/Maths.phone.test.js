import { screen } from "@testing-library/react-native";
import { Platform, StyleSheet } from "react-native";
import { renderInApp } from "../../../test/renderInApp.js";
import { parse } from "../../engine/index.js";
import { Maths } from "./Maths.js";

afterEach(() => jest.restoreAllMocks());

test("on Android the text that shows has more room than its measure", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  renderInApp(<Maths expr={parse("2x+y").exact} />);
  const styles = (await screen.findAllByText("2x + y")).map(({ props }) =>
    StyleSheet.flatten(props.style),
  );
  const shown = styles.filter(({ opacity }) => opacity !== 0);
  expect(shown).toMatchObject([{ position: "absolute", left: 0 }]);
  expect(shown[0].right).toBeLessThan(-4);
});
