import { memo, useState } from "react";
import { View } from "react-native";
import {
  Dialog,
  Menu,
  Text,
  Touchable,
} from "../../components/controls/index.js";
import { NumberFormatPicker } from "../../components/maths/NumberFormatPicker.js";
import { useLanguage } from "../../language/useLanguage.js";
import { useColours } from "../../theme.js";
import { styles } from "./Calculator.style.js";
import { LettersDialog } from "./LettersDialog.js";
import { useDecimalFirst } from "./results/useLineView.js";

/** The row of switches between the display and the keys. */
export const Modes = memo(function Modes({
  angle,
  isScientific,
  letters,
  hasRoll,
  onScientific,
  actions,
}) {
  const { t } = useLanguage();
  const [isDecimalFirst, setDecimalFirst] = useDecimalFirst();
  const sign = angle.toUpperCase();

  return (
    <View style={styles.modes}>
      <Mode
        command="calculator.angle"
        isSymbolic
        label={t(`calculator.angles.${angle}`)}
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
        isOn={isDecimalFirst}
        onPress={() => setDecimalFirst(!isDecimalFirst)}
      />
      <Options letters={letters} hasRoll={hasRoll} actions={actions} />
    </View>
  );
});

const Options = ({ letters, hasRoll, actions }) => {
  const { t } = useLanguage();
  const [opened, setOpened] = useState(null);
  const close = () => setOpened(null);

  const items = [
    {
      command: "settings.format",
      icon: "decimal-increase",
      onPress: () => setOpened("format"),
    },
    {
      command: "calculator.letters",
      icon: "variable",
      onPress: () => setOpened("letters"),
    },
    {
      command: "calculator.clearRoll",
      icon: "delete-sweep-outline",
      disabled: !hasRoll,
      onPress: actions.clearRoll,
    },
  ];

  return (
    <>
      <Menu
        command="calculator.options"
        icon="tune-variant"
        items={items}
        style={styles.options}
      />
      {opened === "format" && (
        <Dialog title={t("settings.format")} onClose={close}>
          <NumberFormatPicker hideLabel />
        </Dialog>
      )}
      {opened === "letters" && (
        <LettersDialog
          letters={letters}
          onRemove={actions.removeLetter}
          onClose={close}
        />
      )}
    </>
  );
};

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
