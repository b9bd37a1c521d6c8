// What maths is drawn with; elements.web.js is the browser's twin.
export { Text, View } from "react-native";
export { Path, Svg } from "react-native-svg";
