import { useEffect } from "react";
import { Platform, View } from "react-native";
import { announce } from "../../device/announce";
import { useColours } from "../../theme.js";
import { styles } from "./controls.style.js";
import { Icon } from "./Icon.js";
import { Text } from "./Text.js";

/** A message that screen readers speak when it changes. `kind` is info or error. */
export const Notice = ({ kind = "info", style, children }) => {
  const { fill } = useColours();
  const isError = kind === "error";
  const colour = isError ? "error" : "text";

  // iOS has no live regions.
  useEffect(() => {
    if (Platform.OS === "ios" && isError && typeof children === "string")
      announce(children);
  }, [isError, children]);

  return (
    <View
      role={isError ? "alert" : "status"}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: fill }, style]}
    >
      <Icon
        name={isError ? "alert-circle-outline" : "information-outline"}
        size={20}
        colour={colour}
      />
      <Text colour={colour} style={styles.grow}>
        {children}
      </Text>
    </View>
  );
};
