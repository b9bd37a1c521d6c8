import { useId } from "react";
import { View } from "react-native";
import { styles } from "./controls.style.js";
import { Icon } from "./Icon.js";
import { Text } from "./Text.js";
import { Touchable } from "./Touchable.js";

export const Toggle = ({
  label,
  hideLabel,
  detail,
  value,
  onChange,
  style,
  ...props
}) => {
  const detailId = useId();

  return (
    <Touchable
      role="switch"
      label={label}
      accessibilityHint={detail}
      aria-describedby={detail && !hideLabel ? detailId : undefined}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={[hideLabel ? styles.iconButton : styles.switchRow, style]}
      {...props}
    >
      {!hideLabel && (
        <View style={styles.shrink}>
          <Text>{label}</Text>
          {detail && (
            <Text id={detailId} variant="small">
              {detail}
            </Text>
          )}
        </View>
      )}
      <Icon
        name={value ? "toggle-switch" : "toggle-switch-off-outline"}
        size={42}
        colour={value ? "brand" : "muted"}
      />
    </Touchable>
  );
};
