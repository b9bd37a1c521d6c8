import { AppState, Platform } from "react-native";
import { enterOwnWindow, watchPresence } from "./presence.js";

jest.useFakeTimers();

const watchOn = (system) => {
  Platform.OS = system;
  const listeners = {};
  const reports = [];
  AppState.addEventListener = (type, listener) => {
    listeners[type] = listener;
    return { remove: () => {} };
  };
  watchPresence((isPresent) => reports.push(isPresent));
  return { ...listeners, reports };
};

// Android reports the shade as a blur, and stays active (AppStateModule.kt).
test("Android's notification shade is an absence", () => {
  const { blur, focus, reports } = watchOn("android");
  blur();
  focus();
  expect(reports).toEqual([false, true]);
});

test("the app's own dialog is none, but leaving the app from it is", () => {
  const { blur, focus, change, reports } = watchOn("android");
  const leave = enterOwnWindow();
  blur();
  expect(reports).toEqual([]);
  change("background");
  change("active");
  leave();
  focus();
  jest.runAllTimers();
  expect(reports).toEqual([false, true]);
});

test("a shade that is still open once the dialog has gone is an absence", () => {
  const { blur, reports } = watchOn("android");
  const leave = enterOwnWindow();
  blur();
  leave();
  jest.runAllTimers();
  expect(reports).toEqual([false]);
});

// RCTAppState.mm does not list the focus event, and logs an error for its listeners.
test("iOS is asked only for changes of state", () => {
  const { blur, change, reports } = watchOn("ios");
  change("inactive");
  expect([blur, reports]).toEqual([undefined, [false]]);
});
