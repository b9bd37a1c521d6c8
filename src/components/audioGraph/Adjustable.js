import { Platform, View } from "react-native";
import { Spoken } from "../controls/index.js";

const STEPS = { increment: 1, decrement: -1 };

/**
 * One stop that a phone's screen reader swipes up and down; it speaks the new
 * `value` itself. A browser has no such gesture, and reads the children.
 */
export const Adjustable = ({ label, value, onStep, ...props }) =>
  Platform.OS === "web" ? (
    <View {...props} />
  ) : (
    <Spoken
      {...props}
      label={label}
      accessibilityRole="adjustable"
      accessibilityValue={{ text: value }}
      // VoiceOver sends these unasked, and would read listed ones as actions.
      accessibilityActions={
        Platform.OS === "android"
          ? Object.keys(STEPS).map((name) => ({ name }))
          : undefined
      }
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        STEPS[actionName] && onStep(STEPS[actionName])
      }
    />
  );
