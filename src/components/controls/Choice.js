import { useId } from "react";
import { View } from "react-native";
import { announce } from "../../device/announce";
import { useLanguage } from "../../language/useLanguage.js";
import { useColours } from "../../theme.js";
import { useCommand } from "../shortcuts/useCommand.js";
import { styles } from "./controls.style.js";
import { Icon } from "./Icon.js";
import { Text } from "./Text.js";
import { Touchable } from "./Touchable.js";
import { useLabelOf } from "./useLabelOf.js";

/**
 * One of a few short `options`, side by side. An option is `{ value, label }`,
 * with `name` if its label does not read well aloud. Either each option has a
 * `command`, which also names it, or the choice has one, which picks the next.
 */
export const Choice = (props) => (
  <Options {...props} option={Segment} listStyle={styles.segments} />
);

/** One of several `options` below each other, each with an optional `detail`. */
export const RadioList = (props) => <Options {...props} option={RadioRow} />;

const Options = ({
  label,
  command,
  hideLabel,
  value,
  options: given,
  onChange,
  option: Option,
  listStyle,
  style,
}) => {
  const { t } = useLanguage();
  const labelOf = useLabelOf();
  const options = given.map((option) => ({
    ...option,
    label: labelOf(option),
  }));
  const pickNext = () => {
    const index = options.findIndex((option) => option.value === value);
    const next = options[(index + 1) % options.length];
    onChange(next.value);
    announce(`${label}: ${next.name ?? next.label}`);
  };
  useCommand(
    command,
    command && pickNext,
    command && `${t(command)}: ${t("controls.next")}`,
  );

  return (
    <View role="radiogroup" aria-label={label} style={[styles.labelled, style]}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      <View style={listStyle}>
        {options.map((option) => (
          <Option
            key={option.value}
            option={option}
            role="radio"
            label={option.name ?? option.label}
            // Phones do not read the label of a group.
            accessibilityHint={[label, option.detail]
              .filter(Boolean)
              .join(". ")}
            isSymbolic={Boolean(option.name)}
            command={option.command}
            aria-checked={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </View>
  );
};

const Segment = ({ option, ...props }) => {
  const { brand, border, tint } = useColours();
  const isChosen = props["aria-checked"];
  const look = isChosen
    ? { borderColor: brand, borderBottomWidth: 4, backgroundColor: tint }
    : { borderColor: border };

  return (
    <Touchable {...props} style={[styles.button, styles.segment, look]}>
      <Text colour={isChosen ? "brand" : "text"} style={styles.centred}>
        {option.label}
      </Text>
    </Touchable>
  );
};

const RadioRow = ({ option, ...props }) => {
  const isChosen = props["aria-checked"];
  const detailId = useId();

  return (
    <Touchable
      {...props}
      aria-describedby={option.detail && detailId}
      style={styles.listItem}
    >
      <Icon
        name={isChosen ? "radiobox-marked" : "radiobox-blank"}
        colour={isChosen ? "brand" : "muted"}
      />
      <View style={styles.grow}>
        <Text variant={option.detail ? "strong" : "body"}>{option.label}</Text>
        {option.detail && (
          <Text id={detailId} variant="small">
            {option.detail}
          </Text>
        )}
      </View>
    </Touchable>
  );
};
