import { useState } from "react";
import { useWindowDimensions, View } from "react-native";
import {
  Dialog,
  Icon,
  RadioList,
  Text,
  Toggle,
  Touchable,
} from "../../../components/controls/index.js";
import { announce } from "../../../device/announce";
import { useLanguage } from "../../../language/useLanguage.js";
import { useColours } from "../../../theme.js";
import { styles } from "./charts.style.js";

const HALF_WIDTH = 130;

const labelOf = (value, options) =>
  options.find((option) => option.value === value).label;

/** Shows the chosen one of `options`, and opens the list of them. */
export const Picker = ({ options, value, onChange, ...props }) => (
  <Opener {...props} name={labelOf(value, options)}>
    {(label, close) => (
      <RadioList
        command={props.command}
        hideLabel
        {...{ label, value, options }}
        onChange={(chosen) => {
          close();
          onChange(chosen);
          announce(`${label}: ${labelOf(chosen, options)}`);
        }}
      />
    )}
  </Opener>
);

/** The same for up to `most` of the `options`. */
export const SeveralPicker = ({
  options,
  values,
  most,
  onChange,
  ...props
}) => {
  const { t } = useLanguage();
  const labels = values.map((value) => labelOf(value, options));
  return (
    <Opener {...props} name={labels.join(", ") || t("statistics.none")}>
      {() =>
        options.map(({ value, label }) => (
          <Toggle
            key={value}
            label={label}
            value={values.includes(value)}
            disabled={values.length >= most && !values.includes(value)}
            onChange={(isOn) =>
              onChange(
                isOn ? [...values, value] : values.filter((it) => it !== value),
              )
            }
          />
        ))
      }
    </Opener>
  );
};

const Opener = ({ command, label: given, name, children }) => {
  const { t } = useLanguage();
  const { border } = useColours();
  const { fontScale } = useWindowDimensions();
  const [isOpen, setOpen] = useState(false);
  const label = given ?? t(command);
  const close = () => setOpen(false);

  return (
    <View
      style={[styles.half, { minWidth: HALF_WIDTH * Math.min(fontScale, 2) }]}
    >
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
        <Dialog title={label} onClose={close}>
          {children(label, close)}
        </Dialog>
      )}
    </View>
  );
};
