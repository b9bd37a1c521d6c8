import { View } from "react-native";
import { formatMoment } from "../../language/dates.js";
import { useLanguage } from "../../language/useLanguage.js";
import { useRestrictions } from "../../state/assessment/restrictions.js";
import { kindOf, sessionTitle } from "../../state/assessment/sessions.js";
import { useHasUnwritten } from "../../state/records.js";
import { useColours } from "../../theme.js";
import { Icon, Text } from "../controls/index.js";
import { styles } from "./frame.style.js";

const SESSION_LOOKS = {
  assessment: { icon: "lock", ground: "brand" },
  practice: { icon: "school-outline", ground: "muted" },
  interrupted: { icon: "alert", ground: "error" },
};

export const Banners = () => {
  const { t } = useLanguage();
  const { session } = useRestrictions();
  const hasUnwritten = useHasUnwritten();

  return (
    <>
      {session && (
        <Banner role="banner" {...SESSION_LOOKS[kindOf(session)]}>
          {sessionTitle(session)}, {formatMoment(session.startedAt)}
        </Banner>
      )}
      {hasUnwritten && (
        <Banner role="alert" aria-live="assertive" icon="alert" ground="error">
          {t("frame.notStored")}
        </Banner>
      )}
    </>
  );
};

const Banner = ({ icon, ground, children, ...props }) => (
  <View
    style={[styles.banner, { backgroundColor: useColours()[ground] }]}
    {...props}
  >
    <Icon name={icon} size={16} colour="page" />
    <Text
      variant="label"
      maxFontSizeMultiplier={1.3}
      colour="page"
      style={styles.bannerText}
    >
      {children}
    </Text>
  </View>
);
