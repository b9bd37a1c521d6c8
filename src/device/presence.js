import { AppState, Platform } from "react-native";

// Android gives the focus back some time after a dialog has gone.
const REFOCUS_MS = 1000;

let ownWindows = 0;
const watchers = new Set();

/**
 * On Android a dialog takes the focus from the app, as the notification shade
 * does. Call this when one opens, and what it returns when it closes.
 */
export const enterOwnWindow = () => {
  if (Platform.OS !== "android") return;
  ownWindows++;
  return () =>
    setTimeout(() => {
      ownWindows--;
      for (const report of watchers) report();
    }, REFOCUS_MS);
};

/** Reports whether the user is in the app. Returns a function that stops it. */
export const watchPresence = (onChange) => {
  let isActive = AppState.currentState !== "background";
  let hasFocus = true;
  let wasPresent = true;

  const report = () => {
    const isPresent = isActive && (hasFocus || ownWindows > 0);
    if (isPresent !== wasPresent) onChange((wasPresent = isPresent));
  };
  const on = (type, change) =>
    AppState.addEventListener(type, (state) => {
      change(state);
      report();
    });

  const subscriptions = [
    on("change", (state) => (isActive = state === "active")),
  ];
  // iOS has no such events; its own panels make the app inactive.
  if (Platform.OS === "android")
    subscriptions.push(
      on("blur", () => (hasFocus = false)),
      on("focus", () => (hasFocus = true)),
    );
  watchers.add(report);
  report();

  return () => {
    watchers.delete(report);
    for (const subscription of subscriptions) subscription.remove();
  };
};
