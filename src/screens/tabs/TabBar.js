import { Tabs } from "expo-router";
import { View } from "react-native";
import { Icon, Text, Touchable } from "../../components/controls/index.js";
import { stepAmongTabs } from "../../device/focus";
import { useLanguage } from "../../language/useLanguage.js";
import { useColours } from "../../theme.js";
import { WhileShown } from "../WhileShown.js";
import { styles } from "./TabBar.style.js";

const TABS = [
  { route: "index", command: "tabs.home", icon: "view-grid-outline" },
  { route: "saved", command: "tabs.saved", icon: "folder-outline" },
  { route: "assessment", command: "tabs.assessment", icon: "lock-outline" },
  { route: "settings", command: "tabs.settings", icon: "cog-outline" },
];

export const TabScreens = () => (
  <Tabs
    screenOptions={{ headerShown: false }}
    screenLayout={({ children }) => <WhileShown>{children}</WhileShown>}
    tabBar={(props) => (
      <WhileShown>
        <TabBar {...props} />
      </WhileShown>
    )}
  />
);

const TabBar = ({ state, navigation }) => {
  const { t } = useLanguage();
  const { page, grid, brand } = useColours();

  return (
    <View
      role="navigation"
      aria-label={t("tabs.label")}
      style={[styles.bar, { backgroundColor: page, borderColor: grid }]}
    >
      <View role="tablist" onKeyDown={stepAmongTabs} style={styles.tabs}>
        {TABS.map(({ route, command, icon }) => {
          const isShown = state.routes[state.index].name === route;
          const colour = isShown ? "brand" : "muted";
          return (
            <Touchable
              key={route}
              role="tab"
              command={command}
              label={t(command)}
              aria-selected={isShown}
              style={[styles.tab, { borderColor: isShown ? brand : page }]}
              onPress={() => navigation.navigate(route)}
            >
              <Icon name={icon} colour={colour} />
              <Text
                variant="label"
                colour={colour}
                maxFontSizeMultiplier={1.15}
                style={styles.name}
              >
                {t(command)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
};
