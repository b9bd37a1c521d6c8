import { useState } from "react";
import { View } from "react-native";
import { TOOL_IDS } from "../../catalogue.js";
import {
  Button,
  Choice,
  Heading,
  Row,
  Text,
  TextField,
  Toggle,
  useNotify,
} from "../../components/controls/index.js";
import { useLanguage } from "../../language/useLanguage.js";
import {
  newProfile,
  otherProfileNames,
  profileName,
  putProfile,
  removeProfile,
} from "../../state/assessment/profiles.js";
import { rulesCodeOf } from "../../state/assessment/rulesCode.js";
import { isTaken } from "../../state/titles.js";

const MAX_NAME_LENGTH = 30;

export const ProfileEditor = ({ profiles }) => {
  const { t } = useLanguage();
  const [profile] = profiles;
  const change = (changes) => putProfile({ ...profile, ...changes });

  const allow = (toolId, isAllowed) =>
    change({
      allowedToolIds: TOOL_IDS.filter((id) =>
        id === toolId ? isAllowed : profile.allowedToolIds.includes(id),
      ),
    });

  return (
    <>
      <Heading>{t("assessment.profile")}</Heading>
      <ProfilePicker profiles={profiles} />
      <NameField key={profile.id} profile={profile} />
      <View role="group" aria-label={t("assessment.allowed")}>
        <Heading level={3}>{t("assessment.allowed")}</Heading>
        {TOOL_IDS.map((toolId) => (
          <Toggle
            key={toolId}
            label={t(`tools.${toolId}`)}
            detail={
              toolId === "economics"
                ? t("assessment.economicsDraws")
                : undefined
            }
            value={profile.allowedToolIds.includes(toolId)}
            onChange={(isAllowed) => allow(toolId, isAllowed)}
          />
        ))}
        <Toggle
          command="assessment.derivatives"
          label={t("assessment.derivatives")}
          detail={t("assessment.integralsToo")}
          value={profile.derivativesAllowed}
          onChange={(derivativesAllowed) => change({ derivativesAllowed })}
        />
      </View>
      <Text variant="strong">
        {t("assessment.rulesCodeIs", { code: rulesCodeOf(profile) })}
      </Text>
    </>
  );
};

/** While the typed name is another profile's, this one keeps its last. */
const NameField = ({ profile }) => {
  const { t } = useLanguage();
  const [takenName, setTakenName] = useState(null);

  const rename = (name) => {
    const isFree = !isTaken(profileName({ name }), otherProfileNames(profile));
    setTakenName(isFree ? null : name);
    if (isFree) putProfile({ ...profile, name });
  };

  return (
    <TextField
      label={t("assessment.profileName")}
      placeholder={t("assessment.defaultName")}
      autoCapitalize="sentences"
      maxLength={MAX_NAME_LENGTH}
      value={takenName ?? profile.name}
      error={takenName !== null && t("assessment.nameTaken")}
      onChangeText={rename}
    />
  );
};

const ProfilePicker = ({ profiles }) => {
  const { t } = useLanguage();
  const notify = useNotify();
  const [chosen] = profiles;
  const hasSeveral = profiles.length > 1;
  const options = profiles
    .map((profile) => ({ value: profile.id, label: profileName(profile) }))
    .sort(
      (a, b) => a.label.localeCompare(b.label) || (a.value < b.value ? -1 : 1),
    );

  const add = () =>
    putProfile(
      newProfile(t("assessment.numberedName", { number: profiles.length + 1 })),
    );

  const remove = () => {
    removeProfile(chosen);
    notify(t("assessment.profileDeleted", { name: profileName(chosen) }), {
      undo: () => putProfile(chosen),
    });
  };

  return (
    <>
      {hasSeveral && (
        <Choice
          hideLabel
          command="assessment.profile"
          label={t("assessment.profile")}
          value={chosen.id}
          options={options}
          onChange={(id) => putProfile(profiles.find((p) => p.id === id))}
        />
      )}
      <Row>
        <Button icon="plus" command="assessment.newProfile" onPress={add} />
        {hasSeveral && (
          <Button
            icon="delete-outline"
            command="assessment.deleteProfile"
            onPress={remove}
          />
        )}
      </Row>
    </>
  );
};
