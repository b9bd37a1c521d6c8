import { View } from "react-native";
import { announce } from "../../device/announce";
import { useLanguage } from "../../language/useLanguage.js";
import { useColours } from "../../theme.js";
import { IconButton } from "./Button.js";
import { styles } from "./controls.style.js";
import { Text } from "./Text.js";

/** A whole number between `min` and `max`. `command` raises it, and `command.less` lowers it. */
export const Stepper = ({
  label,
  command,
  hideLabel,
  value,
  min,
  max,
  onChange,
}) => {
  const { t } = useLanguage();
  const { border } = useColours();

  // The buttons stay enabled at the ends, so that the focus is never lost.
  const step = (by) => {
    const next = Math.min(max, Math.max(min, value + by));
    if (next !== value) onChange(next);
    announce(`${label}: ${next}`);
  };

  return (
    <View role="group" aria-label={label} style={styles.labelled}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      <View style={[styles.stepper, { borderColor: border }]}>
        <IconButton
          icon="minus"
          command={`${command}.less`}
          label={t("controls.decrease", { label })}
          style={value <= min && styles.disabled}
          onPress={() => step(-1)}
        />
        <Text style={styles.stepperValue}>{value}</Text>
        <IconButton
          icon="plus"
          command={command}
          label={t("controls.increase", { label })}
          style={value >= max && styles.disabled}
          onPress={() => step(1)}
        />
      </View>
    </View>
  );
};
