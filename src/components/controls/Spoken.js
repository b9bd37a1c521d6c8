import { View } from "react-native";
import { useLanguage } from "../../language/useLanguage.js";

/** Props that have VoiceOver read a view in the app's language, not the phone's. */
export const useSpokenLanguage = () => ({
  accessibilityLanguage: useLanguage().language,
});

/** One stop for a screen reader, which says `label` in place of the children. */
export const Spoken = ({ label, ...props }) => (
  <View accessible aria-label={label} {...useSpokenLanguage()} {...props} />
);
