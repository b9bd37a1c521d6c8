import { router } from "expo-router";
import { useWindowDimensions, View } from "react-native";
import { PACKAGES, TOOLS } from "../../catalogue.js";
import { Icon, Text, Touchable } from "../../components/controls/index.js";
import { Page } from "../../components/frame/Page.js";
import { useLanguage } from "../../language/useLanguage.js";
import { useRestrictions } from "../../state/assessment/restrictions.js";
import { useSettings } from "../../state/settings.js";
import { COLUMN_WIDTH, useColours } from "../../theme.js";
import { EndingMark } from "../assessment/EndingMark.js";
import { styles } from "./Home.style.js";

// Narrower than this, half the screen cannot hold "Ruimtemeetkunde".
const NARROWEST_GRID = 344;

export const Home = () => {
  const { t } = useLanguage();
  const { isRestricted, allowedToolIds } = useRestrictions();
  const packageId = useSettings((settings) => settings.packageId);
  // The teacher's profile decides, as the pupil cannot change package now.
  const toolIds = isRestricted
    ? allowedToolIds
    : PACKAGES.find(({ id }) => id === packageId).toolIds;

  return (
    <Page title={t("app.name")}>
      <EndingMark />
      <View style={styles.tiles}>
        {TOOLS.filter(({ id }) => toolIds.includes(id)).map((tool) => (
          <Tile key={tool.id} {...tool} />
        ))}
      </View>
    </Page>
  );
};

const Tile = ({ id, icon, isBeta }) => {
  const { t } = useLanguage();
  const { border } = useColours();
  const { width, fontScale } = useWindowDimensions();
  const isInGrid = Math.min(width, COLUMN_WIDTH) / fontScale >= NARROWEST_GRID;

  return (
    <Touchable
      command={`tools.${id}`}
      label={t(`tools.${id}`)}
      accessibilityHint={isBeta ? t("app.beta") : undefined}
      style={[
        styles.tile,
        isInGrid ? styles.half : styles.whole,
        { borderColor: border },
      ]}
      onPress={() => router.navigate(`/${id}`)}
    >
      <Icon name={icon} size={36} colour="brand" />
      <View style={styles.name}>
        <Text variant="strong">{t(`tools.${id}`)}</Text>
        {isBeta && <Text variant="small">({t("app.beta")})</Text>}
      </View>
    </Touchable>
  );
};
