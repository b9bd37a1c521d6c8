import { toText } from "../../../engine/index.js";
import {
  exactValueOf,
  positionOf,
  readSettings,
  readValue,
  settingTexts,
  slideTo,
  stepCount,
} from "./sliders.js";

const slider = { name: "a", min: -1, max: 1, step: 0.1, value: -1 };

test("ten steps of 0.1 from −1 are exactly 0", () => {
  let moved = slider;
  for (let i = 0; i < 10; i++) moved = slideTo(moved, positionOf(moved) + 1);
  expect(toText(exactValueOf(moved))).toBe("0");
});

test("the last step stays within the range", () => {
  expect(stepCount({ min: 0, max: 0.3, step: 0.1 })).toBe(3);
  expect(toText(exactValueOf({ min: 0, max: 1, step: 0.3, value: 7 }))).toBe(
    "9/10",
  );
});

test("settings are read back as they were written", () => {
  const settings = { min: 1e-9, max: 2.5e-8, step: 1e-9 };
  expect(readSettings(settingTexts(settings)).settings).toEqual(settings);
});

test.each([
  ["2", "1", "1", "reversed"],
  ["0", "1", "0", "step"],
  ["0", "1", "2", "step"],
  ["0", "1E9", "1", "tooManySteps"],
  ["0", "1", "1/3", "notDecimal"],
  ["0", "1E400", "1", "notDecimal"],
])("from %s to %s by %s is refused as %s", (min, max, step, problem) => {
  const { outcomes, settings } = readSettings({ min, max, step });
  const keys = Object.values(outcomes).flatMap(({ key = [] }) => key);
  expect([settings, keys]).toEqual([undefined, [`graph.errors.${problem}`]]);
});

test.each([
  ["0.3", { min: -1, max: 1, step: 0.1 }],
  ["0.35", { min: -1, max: 1, step: 0.05 }],
  ["-12", { min: -12, max: 1, step: 0.1 }],
  ["9.81", { min: -1, max: 9.81, step: 0.01 }],
  ["250000", { min: 249_995, max: 250_005, step: 0.1 }],
])("a typed %s is reached exactly, with %j", (value, settings) =>
  expect(readValue(slider, { value }).values).toEqual({
    ...settings,
    name: "a",
    value: Number(value),
  }),
);

test.each(["1/3", "1E30"])("a typed %s is refused", (value) =>
  expect(readValue(slider, { value }).outcomes.value.error).toBe("refused"),
);
