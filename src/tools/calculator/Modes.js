import { memo } from "react";
import { View } from "react-native";
import {
  IconButton,
  Text,
  Touchable,
} from "../../components/controls/index.js";
import { useLanguage } from "../../language/useLanguage.js";
import { useColours } from "../../theme.js";
import { styles } from "./Calculator.style.js";

/** The row of switches between the display and the keys. */
export const Modes = memo(function Modes({
  angle,
  isScientific,
  isDecimal,
  hasRoll,
  onScientific,
  actions,
}) {
  const { t } = useLanguage();
  const sign = angle.toUpperCase();

  return (
    <View style={styles.modes}>
      <Mode
        command="calculator.angle"
        label={`${sign}: ${t(`calculator.angles.${angle}`)}`}
        face={sign}
        isOn
        onPress={actions.toggleAngle}
      />
      {onScientific && (
        <Switch
          command="calculator.scientific"
          isOn={isScientific}
          onPress={() => onScientific(!isScientific)}
        />
      )}
      <Switch
        command="calculator.decimal"
        isOn={isDecimal}
        onPress={actions.toggleDecimal}
      />
      <IconButton
        command="calculator.clearRoll"
        icon="delete-sweep-outline"
        disabled={!hasRoll}
        style={styles.clearRoll}
        onPress={actions.clearRoll}
      />
    </View>
  );
});

const Switch = (props) => {
  const { t } = useLanguage();
  const label = t(props.command);
  return (
    <Mode
      {...props}
      role="switch"
      aria-checked={props.isOn}
      label={label}
      face={label}
    />
  );
};

// On is underlined, as the chosen segment of a Choice is.
const Mode = ({ face, isOn, ...props }) => {
  const { brand, tint, grid } = useColours();
  const look = isOn
    ? { borderColor: brand, borderBottomWidth: 3, backgroundColor: tint }
    : { borderColor: grid };

  return (
    <Touchable {...props} style={styles.mode}>
      <View style={[styles.chip, look]}>
        <Text
          variant="small"
          colour={isOn ? "brand" : "text"}
          maxFontSizeMultiplier={1.25}
        >
          {face}
        </Text>
      </View>
    </Touchable>
  );
};
