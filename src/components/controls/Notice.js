import { Children } from "react";
import { View } from "react-native";
import { useColours } from "../../theme.js";
import { styles } from "./controls.style.js";
import { Icon } from "./Icon.js";
import { Text } from "./Text.js";
import { useAnnounced } from "./useAnnounced.js";

/**
 * A message that is also spoken, unless it `isSilent`. `kind` is info or error.
 * Children that are more than text need `spoken`.
 */
export const Notice = ({
  kind = "info",
  isSilent,
  style,
  children,
  spoken = Children.toArray(children).join(""),
}) => {
  const { fill } = useColours();
  const isError = kind === "error";
  const colour = isError ? "error" : "text";
  useAnnounced(!isSilent && spoken);

  return (
    <View style={[styles.notice, { backgroundColor: fill }, style]}>
      <Icon
        name={isError ? "alert-circle-outline" : "information-outline"}
        size={20}
        colour={colour}
      />
      <Text accessible colour={colour} style={styles.grow}>
        {children}
      </Text>
    </View>
  );
};
