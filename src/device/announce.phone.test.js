import { AccessibilityInfo, Platform } from "react-native";
import { announce, cancelAnnouncement } from "./announce.js";

jest.useFakeTimers();

let spoken;
let listeners;

beforeEach(() => {
  jest.advanceTimersByTime(5000);
  spoken = [];
  listeners = new Set();
  AccessibilityInfo.announceForAccessibility = (text) => spoken.push(text);
  AccessibilityInfo.addEventListener = (_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
});

const refuse = (announcement) =>
  [...listeners].forEach((listen) => listen({ announcement, success: false }));

test("VoiceOver gets a refused announcement once more", () => {
  Platform.OS = "ios";
  announce("Zero");
  refuse("Zero");
  refuse("Zero");
  expect(spoken).toEqual(["Zero", "Zero"]);
});

test("an announcement that the user interrupts is not resent", () => {
  Platform.OS = "ios";
  announce("Zero");
  jest.advanceTimersByTime(301);
  refuse("Zero");
  expect(spoken).toEqual(["Zero"]);
});

test("TalkBack gets the same text only after a second, unless it is cancelled", () => {
  Platform.OS = "android";
  announce("Zero");
  announce("Zero");
  expect(spoken).toEqual(["Zero"]);
  jest.advanceTimersByTime(1000);
  expect(spoken).toEqual(["Zero", "Zero"]);
  announce("Zero");
  cancelAnnouncement();
  jest.advanceTimersByTime(1000);
  expect(spoken).toHaveLength(2);
});

test("a held announcement can be withdrawn, but not a newer one", () => {
  Platform.OS = "android";
  const withdrawOlder = announce("Zero");
  announce("Zero")();
  jest.runOnlyPendingTimers();
  expect(spoken).toEqual(["Zero"]);
  announce("Zero");
  withdrawOlder();
  jest.runOnlyPendingTimers();
  expect(spoken).toEqual(["Zero", "Zero"]);
});
