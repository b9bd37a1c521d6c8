import { memo } from "react";
import { View } from "react-native";
import {
  Icon,
  Menu,
  Text,
  Touchable,
} from "../../components/controls/index.js";
import { MathField } from "../../components/field/MathField.js";
import { LineSample } from "../../components/plot/LineSample.js";
import { KeyRow } from "../../components/shortcuts/rows.js";
import { useLanguage } from "../../language/useLanguage.js";
import { styles } from "./Graph.style.js";
import { useListItem } from "./useListItem.js";

const DERIVATIVE_SWITCHES = ["showD1", "showD2"];
const OWN_REASONS = ["cannotDraw", "nameTaken", "notAFunction"];

export const FunctionRow = memo(function FunctionRow({
  line: { entry, name, parameter },
  index,
  failure,
  isCurve,
  allowDerivatives,
  isNew,
  setWork,
  onInvestigate,
}) {
  const { t } = useLanguage();
  const title = `${name}(${parameter})`;
  const { change, remove } = useListItem({
    list: "functions",
    entry,
    index,
    title,
    setWork,
  });
  const derivativeItems = DERIVATIVE_SWITCHES.map((key) => ({
    command: `graph.${key}.draw`,
    label: t(`graph.${key}.${entry[key] ? "hide" : "draw"}`),
    icon: "chart-line-variant",
    onPress: () => change({ [key]: !entry[key], visible: true }),
  }));
  const items = [
    ...(allowDerivatives ? derivativeItems : []),
    {
      command: "graph.investigate",
      icon: "magnify",
      disabled: !isCurve,
      onPress: () => {
        change({ visible: true });
        onInvestigate(entry.name);
      },
    },
    {
      command: "graph.delete",
      icon: "delete-outline",
      onPress: remove,
    },
  ];

  return (
    <KeyRow>
      <View style={styles.line}>
        <Touchable
          role="switch"
          command="graph.draw"
          label={t("graph.draw", { name })}
          aria-checked={entry.visible}
          style={styles.legend}
          onPress={() => change({ visible: !entry.visible })}
        >
          <Icon
            name={entry.visible ? "checkbox-marked" : "checkbox-blank-outline"}
            size={20}
            colour="muted"
          />
          <View style={styles.legendName}>
            <Text variant="strong">{title}</Text>
            <LineSample colour={entry.colour} dash={entry.dashStyle} />
          </View>
        </Touchable>
        <MathField
          autoFocus={isNew}
          hideLabel
          compact
          label={title}
          keys="function"
          placeholder={index === 0 ? t("graph.example") : undefined}
          value={entry.expr}
          failure={
            OWN_REASONS.includes(failure?.reason)
              ? { message: t(`graph.errors.${failure.reason}`, failure) }
              : failure
          }
          style={styles.grow}
          onChange={(expr) => change({ expr })}
        />
        <Menu
          command="graph.options"
          label={t("graph.options", { name })}
          title={title}
          items={items}
        />
      </View>
    </KeyRow>
  );
});
