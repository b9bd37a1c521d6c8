import { useWindowDimensions, View } from "react-native";
import { formatMoment } from "../../language/dates.js";
import { useLanguage } from "../../language/useLanguage.js";
import { useRestrictions } from "../../state/assessment/restrictions.js";
import { rulesCodeOf } from "../../state/assessment/rulesCode.js";
import {
  kindOf,
  sessionTitle,
  useSessions,
} from "../../state/assessment/sessions.js";
import { markedAtOf, selectMarked } from "../../state/assessment/waits.js";
import { useHasUnwritten } from "../../state/records.js";
import { useColours } from "../../theme.js";
import { Icon, Text, useAnnounced } from "../controls/index.js";
import { styles } from "./Banners.style.js";
import { EmptyDeletedButton } from "./EmptyDeletedButton.js";

const SESSION_GROUNDS = { assessment: "brand", practice: "muted" };

export const Banners = () => {
  const { session } = useRestrictions();
  const hasUnwritten = useHasUnwritten();

  return (
    <>
      {session && (
        <View role="banner">
          <SessionBanner session={session} />
          <EndingMark />
        </View>
      )}
      {hasUnwritten && <NotStored isRestricted={Boolean(session)} />}
    </>
  );
};

/** The rules are large, so that a teacher can check them in passing. */
const SessionBanner = ({ session }) => {
  const { t } = useLanguage();
  const colours = useColours();
  const { width, height } = useWindowDimensions();
  const { profile, startedAt } = session;
  const ground = SESSION_GROUNDS[kindOf(session)];
  const title = `${sessionTitle(session)}, ${formatMoment(startedAt)}`;
  if (!ground) return <Warning>{title}</Warning>;

  // Sideways, the key pad leaves room for one line.
  const isSideways = width > height;
  const scale = isSideways && { maxFontSizeMultiplier: 1 };

  return (
    <View
      style={[
        styles.banner,
        isSideways && styles.oneLine,
        { backgroundColor: colours[ground] },
      ]}
    >
      <BannerText {...scale} style={styles.rulesCode}>
        {rulesCodeOf(profile)}
      </BannerText>
      <View style={[styles.text, isSideways && styles.oneLine]}>
        <BannerText {...scale} style={styles.derivatives}>
          {t(`assessment.banner.${profile.derivativesAllowed ? "on" : "off"}`)}
        </BannerText>
        <BannerText {...scale} variant="label" style={styles.session}>
          {title}
        </BannerText>
      </View>
    </View>
  );
};

/** Shows for 7 days that an assessment was ended without its code. */
export const EndingMark = () => {
  const { t } = useLanguage();
  const marked = useSessions(selectMarked);
  if (!marked) return null;
  const moment = formatMoment(markedAtOf(marked));

  return <Warning>{t("assessment.banner.mark", { moment })}</Warning>;
};

const NotStored = ({ isRestricted }) => {
  const { t } = useLanguage();
  const text = t(isRestricted ? "assessment.notStored" : "saved.notStored");
  useAnnounced(text);

  return (
    <View
      role="region"
      aria-label={t("saved.storage")}
      style={[styles.notStored, { backgroundColor: useColours().error }]}
    >
      <Warning style={styles.reason}>{text}</Warning>
      {!isRestricted && <EmptyDeletedButton style={styles.action} />}
    </View>
  );
};

const Warning = ({ style, children }) => (
  <View style={[styles.banner, { backgroundColor: useColours().error }, style]}>
    <Icon name="alert" size={16} colour="page" />
    <BannerText variant="label" style={styles.text}>
      {children}
    </BannerText>
  </View>
);

const BannerText = (props) => (
  <Text variant="strong" colour="page" maxFontSizeMultiplier={1.3} {...props} />
);
