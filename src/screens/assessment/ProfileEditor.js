import { View } from "react-native";
import { TOOL_IDS } from "../../catalogue.js";
import {
  Button,
  Choice,
  Heading,
  Row,
  TextField,
  Toggle,
  useNotify,
} from "../../components/controls/index.js";
import { useLanguage } from "../../language/useLanguage.js";
import {
  newProfile,
  profileName,
  putProfile,
  removeProfile,
} from "../../state/assessment/profiles.js";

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
      <TextField
        label={t("assessment.profileName")}
        placeholder={t("assessment.defaultName")}
        autoCapitalize="sentences"
        maxLength={MAX_NAME_LENGTH}
        value={profile.name}
        onChangeText={(name) => change({ name })}
      />
      <View role="group" aria-label={t("assessment.allowed")}>
        <Heading level={3}>{t("assessment.allowed")}</Heading>
        {TOOL_IDS.map((toolId) => (
          <Toggle
            key={toolId}
            label={t(`tools.${toolId}`)}
            value={profile.allowedToolIds.includes(toolId)}
            onChange={(isAllowed) => allow(toolId, isAllowed)}
          />
        ))}
        <Toggle
          command="assessment.derivatives"
          label={t("assessment.derivatives")}
          value={profile.derivativesAllowed}
          onChange={(derivativesAllowed) => change({ derivativesAllowed })}
        />
      </View>
    </>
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
      placement: "bottom",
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
