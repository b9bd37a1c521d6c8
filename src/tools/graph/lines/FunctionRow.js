import { memo, useState } from "react";
import { View } from "react-native";
import {
  Icon,
  Menu,
  Text,
  Touchable,
} from "../../../components/controls/index.js";
import { MathField } from "../../../components/field/MathField.js";
import { LineSample } from "../../../components/plot/LineSample.js";
import { KeyRow } from "../../../components/shortcuts/rows.js";
import { announce } from "../../../device/announce";
import { useLanguage } from "../../../language/useLanguage.js";
import { styles } from "../Graph.style.js";
import { useListItem } from "../useListItem.js";
import { retype } from "./retype.js";

const DERIVATIVE_SWITCHES = ["showD1", "showD2"];

export const FunctionRow = memo(function FunctionRow({
  line: { entry, name, axes },
  index,
  failure,
  isCurve,
  allowDerivatives,
  isNew,
  setWork,
  onEdit,
  onInvestigate,
}) {
  const { t } = useLanguage();
  const title = `${name}(${axes.x})`;
  // 2s is a curve in s on the way to 2sin(x), and a screen reader says each new name.
  const [titleWhileTyping, setTitleWhileTyping] = useState();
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
    onPress: () => {
      change({ [key]: !entry[key], visible: true });
      announce(t(`graph.${key}.${entry[key] ? "hidden" : "drawn"}`));
    },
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
          label={titleWhileTyping ?? title}
          onTyping={(isTyping) =>
            setTitleWhileTyping((held) =>
              isTyping ? (held ?? title) : undefined,
            )
          }
          keys="function"
          placeholder={index === 0 ? t("graph.example") : undefined}
          value={entry.expr}
          letters={`${axes.x}${axes.x === "x" ? "y" : "x"}`}
          failure={failure}
          style={styles.grow}
          onChange={(expr) => {
            setWork((work) => ({ functions: retype(work, entry.name, expr) }));
            onEdit("functions", entry.name);
          }}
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
