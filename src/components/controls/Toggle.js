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
}) => (
  <Touchable
    role="switch"
    label={label}
    accessibilityHint={detail}
    aria-checked={value}
    onPress={() => onChange(!value)}
    style={[hideLabel ? styles.iconButton : styles.switchRow, style]}
    {...props}
  >
    {!hideLabel && (
      <View style={styles.shrink}>
        <Text>{label}</Text>
        {detail && <Text variant="small">{detail}</Text>}
      </View>
    )}
    <Icon
      name={value ? "toggle-switch" : "toggle-switch-off-outline"}
      size={42}
      colour={value ? "brand" : "muted"}
    />
  </Touchable>
);
