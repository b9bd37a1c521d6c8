import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useColours } from "../../theme.js";
import { styles } from "./Plot.style.js";
import { strokeOf } from "./strokeOf.js";

/** A short piece of a curve, for a legend. */
export const LineSample = (look) => (
  <View aria-hidden style={styles.sample}>
    <Svg width={32} height={8}>
      <Path d="M0 4H32" {...strokeOf(look, useColours())} />
    </Svg>
  </View>
);
