// The stand-ins live on `global`, so they outlast a simulated restart.
const { createPhone } = require("./phone.js");

global.phone = createPhone();

jest.mock(
  "@react-native-async-storage/async-storage",
  () => global.phone.storage,
);
jest.mock("expo-secure-store", () => global.phone.secureStore);
jest.mock("../src/screens/tools/importTools.js");
jest.mock("../src/device/random.js", () => ({
  newId: require("node:crypto").randomUUID,
}));
jest.mock("../src/device/hash.js", () => ({
  hash: (text) => require("node:crypto").hash("sha256", text),
}));
// React Native's stand-in never reports that it has gone, as iOS does.
jest.mock("react-native/Libraries/Modal/Modal", () => {
  const { default: Base } = require("react-native/jest/mocks/Modal");
  class Modal extends Base {
    componentDidUpdate({ visible }) {
      if (visible && !this.props.visible) this.props.onDismiss?.();
    }
  }
  return { __esModule: true, default: Modal };
});
jest.mock("react-native/Libraries/Components/TextInput/TextInput", () => ({
  __esModule: true,
  default: require("./phoneRules.js").PhoneTextInput,
}));
jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageCode: "en" }],
}));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock(
  "expo-av",
  () => require("../src/components/audioGraph/testing/speaker.js").av,
);
// The toast library uses React Native's deprecated SafeAreaView.
jest.mock("react-native/Libraries/Utilities/warnOnce", () => {
  const { default: warnOnce } = jest.requireActual(
    "react-native/Libraries/Utilities/warnOnce",
  );
  return {
    __esModule: true,
    default: (key, message) =>
      key === "safe-area-view-deprecated" || warnOnce(key, message),
  };
});
