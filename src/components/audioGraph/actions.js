import { Platform } from "react-native";

/** In the order in which a screen reader offers them. */
export const commandsFor = ({ allowDerivatives, canFit }) => [
  "play",
  "stop",
  "nextFeature",
  "previousFeature",
  "stepRight",
  "stepLeft",
  "goTo",
  "nextCurve",
  "describe",
  "repeat",
  ...(canFit ? ["fitWindow"] : []),
  ...(allowDerivatives ? ["tangent", "area"] : []),
  "clear",
  "slower",
  "faster",
];

// VoiceOver speaks an action's name and ignores its label.
const nameOf = ({ name, label }) => (Platform.OS === "ios" ? label : name);

/** A view's props that offer `actions` to a screen reader, and `run` the chosen name. */
export const actionProps = (actions, run) => ({
  accessibilityActions: actions.map((it) => ({ ...it, name: nameOf(it) })),
  onAccessibilityAction: ({ nativeEvent: { actionName } }) => {
    const action = actions.find((it) => nameOf(it) === actionName);
    if (action) run(action.name);
  },
});
