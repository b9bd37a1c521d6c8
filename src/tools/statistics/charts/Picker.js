import { useState } from "react";
import { View } from "react-native";
import {
  Dialog,
  Icon,
  RadioList,
  Text,
  Touchable,
} from "../../../components/controls/index.js";
import { useColours } from "../../../theme.js";
import { styles } from "./charts.style.js";

/** Shows the chosen one of `options`, and opens the list of them. */
export const Picker = ({ label, command, options, value, onChange, style }) => {
  const { border } = useColours();
  const [isOpen, setOpen] = useState(false);
  const name = options.find((option) => option.value === value).label;

  return (
    <View style={[styles.half, style]}>
      <Text aria-hidden variant="label">
        {label}
      </Text>
      <Touchable
        command={command}
        label={`${label}: ${name}`}
        aria-haspopup="dialog"
        style={[styles.chooser, { borderColor: border }]}
        onPress={() => setOpen(true)}
      >
        <Text numberOfLines={2} style={styles.grow}>
          {name}
        </Text>
        <Icon name="menu-down" />
      </Touchable>
      {isOpen && (
        <Dialog title={label} onClose={() => setOpen(false)}>
          <RadioList
            command={command}
            label={label}
            hideLabel
            value={value}
            options={options}
            onChange={(chosen) => {
              setOpen(false);
              onChange(chosen);
            }}
          />
        </Dialog>
      )}
    </View>
  );
};
