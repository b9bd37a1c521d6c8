import { usePreference } from "../../state/settings.js";

/** Whether a screen reader gets features in signs, as a braille display needs. */
export const useLinearNames = () => usePreference("linearFeatures", false);
