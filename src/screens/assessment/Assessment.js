import { useState } from "react";
import {
  Button,
  Dialog,
  Heading,
  Stack,
  Text,
} from "../../components/controls/index.js";
import { Page } from "../../components/frame/Page.js";
import { ReadFailure } from "../../components/frame/ReadFailure.js";
import { useLoading } from "../../components/frame/useLoading.js";
import { useLanguage } from "../../language/useLanguage.js";
import { loadProfiles, useProfiles } from "../../state/assessment/profiles.js";
import { useRestrictions } from "../../state/assessment/restrictions.js";
import { EndForm } from "./EndForm.js";
import { Logs } from "./Logs.js";
import { ProfileEditor } from "./ProfileEditor.js";
import { StartForm } from "./StartForm.js";

const GUIDE_PARTS = ["class", "prevents", "records", "forgotten", "wiping"];

export const Assessment = () => {
  const { t } = useLanguage();
  const { session } = useRestrictions();
  const [hasSeenSession, setSeenSession] = useState(false);
  if (session && !hasSeenSession) setSeenSession(true);

  // The key scrolls back to the top, where the log of an ended assessment is.
  return (
    <Page key={session?.id} title={t("tabs.assessment")}>
      {session ? (
        <EndForm session={session} />
      ) : (
        <Preparation hasJustEnded={hasSeenSession} />
      )}
      <TeacherGuide />
    </Page>
  );
};

const Preparation = ({ hasJustEnded }) => {
  const { retry } = useLoading(loadProfiles);
  const { profiles } = useProfiles();

  if (retry) return <ReadFailure retry={retry} />;
  if (!profiles) return null;

  return (
    <>
      {hasJustEnded && <Logs />}
      <StartForm profile={profiles[0]} />
      <ProfileEditor profiles={profiles} />
      {!hasJustEnded && <Logs />}
    </>
  );
};

const TeacherGuide = () => {
  const { t } = useLanguage();
  const [isOpen, setOpen] = useState(false);

  return (
    <>
      <Button
        icon="information-outline"
        command="assessment.guide.title"
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Dialog
          title={t("assessment.guide.title")}
          onClose={() => setOpen(false)}
        >
          {GUIDE_PARTS.map((part) => (
            <Stack key={part}>
              <Heading level={3}>{t(`assessment.guide.${part}`)}</Heading>
              <Text>{t(`assessment.guide.${part}Text`)}</Text>
            </Stack>
          ))}
        </Dialog>
      )}
    </>
  );
};
