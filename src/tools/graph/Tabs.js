import { memo } from "react";
import { View } from "react-native";
import { Text, Touchable } from "../../components/controls/index.js";
import { useLanguage } from "../../language/useLanguage.js";
import { useColours } from "../../theme.js";
import { styles } from "./Graph.style.js";

const COMMANDS = {
  functions: "graph.tabs.functions",
  table: "graph.tabs.table",
  points: "graph.tabs.points",
  window: "graph.tabs.window",
  explore: "audio.explore",
};

/** Narrower than a Choice, so that the panel leaves the canvas its room. */
export const Tabs = memo(function Tabs({ tab, onChange }) {
  const { t } = useLanguage();
  const { brand, grid } = useColours();
  return (
    <View role="tablist" aria-label={t("graph.show")} style={styles.tabs}>
      {Object.entries(COMMANDS).map(([name, command]) => (
        <Touchable
          key={name}
          role="tab"
          command={command}
          label={t(command)}
          aria-selected={name === tab}
          style={[
            styles.tab,
            { borderColor: grid },
            name === tab && [styles.chosenTab, { borderColor: brand }],
          ]}
          onPress={() => onChange(name)}
        >
          <Text colour={name === tab ? "brand" : "text"}>{t(command)}</Text>
        </Touchable>
      ))}
    </View>
  );
});
