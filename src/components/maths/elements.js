// What maths is drawn with; elements.web.js is the browser's twin.
import { Text as NativeText, Platform, StyleSheet, View } from "react-native";
import { styles } from "./Maths.style.js";

export { View };
export { G, Path, Rect, Svg, Text as Glyph } from "react-native-svg";

// More than any letter's ink reaches past its width, in ems.
const SLACK = 0.3;

export const Span = (props) => (
  <NativeText allowFontScaling={false} {...props} />
);

/**
 * React Native sizes a text by its letters' widths, but Android 15 breaks lines
 * by their ink, and the end of a tight text wraps out of sight. So an unseen
 * copy takes the room, and the text is drawn over it in a wider box.
 */
const RoomyText = ({ style, children }) => {
  const {
    color,
    fontSize,
    fontWeight,
    lineHeight,
    textAlign,
    includeFontPadding,
    ...box
  } = StyleSheet.flatten(style);
  const type = {
    color,
    fontSize,
    fontWeight,
    lineHeight,
    textAlign,
    includeFontPadding,
  };
  const slack = -fontSize * SLACK;
  const wider = {
    position: "absolute",
    left: textAlign ? slack : 0,
    right: slack,
  };

  return (
    <View style={box}>
      <View>
        <Span style={[type, styles.sizer]}>{children}</Span>
        <Span style={[type, wider]}>{children}</Span>
      </View>
    </View>
  );
};

export const Text = (props) =>
  Platform.OS === "android" ? <RoomyText {...props} /> : <Span {...props} />;
