import { renderRouter, screen } from "expo-router/testing-library";

const mockLoadEngine = jest.fn();
jest.mock("../../engine/index.js", () => mockLoadEngine());

test("start-up loads no maths and reads no work", async () => {
  const { phone } = global;
  phone.values.set("settings", JSON.stringify({ firstRunDone: true }));
  phone.beforeRead = jest.fn();
  renderRouter("src/app");
  await screen.findByText("Calculator");
  expect(mockLoadEngine).not.toHaveBeenCalled();
  expect(phone.beforeRead.mock.calls.flat().sort()).toEqual([
    "format",
    "lockedUntil",
    "salt",
    "sessions",
    "settings",
  ]);
});
