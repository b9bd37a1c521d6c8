import { AppState } from "react-native";

/** Reports whether the user is in the app. Returns a function that stops it. */
export const watchPresence = (onChange) => {
  const subscription = AppState.addEventListener("change", (state) =>
    onChange(state === "active"),
  );
  if (AppState.currentState === "background") onChange(false);
  return () => subscription.remove();
};
