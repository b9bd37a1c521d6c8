import { render } from "@testing-library/react-native";
import { AppFrame } from "../src/components/frame/AppFrame.js";
import { changeSettings } from "../src/state/settings.js";

/** Renders `element` as a phone would, inside the app's providers. */
export const renderInApp = (element, { language = "en" } = {}) => {
  changeSettings({ language });
  return render(element, { wrapper: AppFrame });
};
