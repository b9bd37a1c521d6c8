import { useState } from "react";
import { View } from "react-native";
import { Button, Dialog, Heading } from "../../components/controls/index.js";
import { formatMoment } from "../../language/dates.js";
import { useLanguage } from "../../language/useLanguage.js";
import { sessionTitle, useSessions } from "../../state/assessment/sessions.js";
import { ListRow } from "../ListRow.js";
import { Log } from "./Log.js";

/** The latest log in full, for the teacher who has just ended it, and a way to the rest. */
export const Logs = () => {
  const { t } = useLanguage();
  const sessions = useSessions((state) => state.sessions);
  const [shown, setShown] = useState(null);
  const [latest, ...earlier] = sessions
    .filter(({ state }) => state !== "starting")
    .reverse();
  if (!latest) return null;

  return (
    <>
      <Heading>{t("assessment.log.latest")}</Heading>
      <Log session={latest} />
      {earlier.length > 0 && (
        <Button
          icon="history"
          command="assessment.log.earlier"
          onPress={() => setShown({})}
        />
      )}
      {shown && (
        <Dialog
          title={t("assessment.log.earlier")}
          onClose={() => setShown(shown.session ? {} : null)}
        >
          {shown.session ? (
            <Log session={shown.session} />
          ) : (
            <View>
              {earlier.map((session) => (
                <ListRow
                  key={session.id}
                  title={sessionTitle(session)}
                  detail={formatMoment(session.startedAt)}
                  onPress={() => setShown({ session })}
                />
              ))}
            </View>
          )}
        </Dialog>
      )}
    </>
  );
};
