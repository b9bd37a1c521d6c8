import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "../../../components/controls/index.js";
import { styles } from "./charts.style.js";

/** Hides figures of older data, and keeps their room so that nothing jumps. */
export const Pending = ({ isWaiting, children }) => {
  const { t } = useTranslation();
  return (
    <View>
      <View
        aria-hidden={isWaiting}
        // On phones a view that only lays out is merged away, and remade when it hides.
        collapsable={false}
        style={[styles.analysis, isWaiting && styles.hidden]}
      >
        {children}
      </View>
      {isWaiting && (
        <Text colour="muted" style={styles.waiting}>
          {t("statistics.updating")}
        </Text>
      )}
    </View>
  );
};
