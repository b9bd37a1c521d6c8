import { useCallback, useState } from "react";
import { TOOL_IDS } from "../../catalogue.js";
import {
  Choice,
  Heading,
  Notice,
  Stack,
  Text,
} from "../../components/controls/index.js";
import { EmptyDeletedButton } from "../../components/frame/EmptyDeletedButton.js";
import { ListPage } from "../../components/frame/Page.js";
import { ReadFailure } from "../../components/frame/ReadFailure.js";
import { useLoading } from "../../components/frame/useLoading.js";
import { useLanguage } from "../../language/useLanguage.js";
import { keepAssessmentWork } from "../../state/assessment/keptWork.js";
import { useDocuments } from "../../state/documents.js";
import {
  DAYS_KEPT,
  eraseExpired,
  recentlyDeletedIn,
} from "../../state/recentlyDeleted.js";
import { Lockable } from "../Lockable.js";
import { DeletedRow } from "./DeletedRow.js";
import { DocumentRow } from "./DocumentRow.js";
import { styles } from "./SavedWork.style.js";

const newestFirst = (a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt);

const toSections = (documents) =>
  TOOL_IDS.map((key) => ({
    key,
    data: documents.filter(({ toolId }) => toolId === key).sort(newestFirst),
  })).filter(({ data }) => data.length);

export const SavedWork = () => {
  const { t } = useLanguage();

  return (
    <Lockable title={t("tabs.saved")}>
      <Documents />
    </Lockable>
  );
};

const Documents = () => {
  const { t } = useLanguage();
  const byId = useDocuments((documents) => documents.byId);
  const { retry } = useLoading(eraseExpired);
  // Any change to the documents may have made room for work that did not fit.
  const { retry: isWorkWaiting } = useLoading(
    useCallback(async () => byId && keepAssessmentWork(), [byId]),
  );
  const [wantsDeleted, setWantsDeleted] = useState(false);
  const showSaved = useCallback(() => setWantsDeleted(false), []);
  const deleted = recentlyDeletedIn(byId);
  if (wantsDeleted && !deleted.length) showSaved();
  const sections = toSections(
    wantsDeleted
      ? deleted
      : Object.values(byId ?? {}).filter((document) => !document.deleted),
  );

  return (
    <ListPage
      title={t("tabs.saved")}
      sections={sections}
      renderSectionHeader={({ section }) => (
        <Heading style={styles.toolName}>{t(`tools.${section.key}`)}</Heading>
      )}
      renderItem={({ item }) =>
        wantsDeleted ? (
          <DeletedRow document={item} onRestored={showSaved} />
        ) : (
          <DocumentRow document={item} />
        )
      }
    >
      {deleted.length > 0 && (
        <Choice
          hideLabel
          command="saved.list"
          label={t("saved.list")}
          value={wantsDeleted}
          options={[
            { value: false, label: t("saved.documents") },
            { value: true, label: t("saved.recentlyDeleted") },
          ]}
          onChange={setWantsDeleted}
        />
      )}
      {wantsDeleted && (
        <Stack>
          <Text colour="muted">
            {t("saved.deletedHint", { days: DAYS_KEPT })}
          </Text>
          <EmptyDeletedButton />
        </Stack>
      )}
      {retry && <ReadFailure retry={retry} />}
      {isWorkWaiting && (
        <Notice kind="error">{t("saved.assessmentWorkWaits")}</Notice>
      )}
      {byId && sections.length === 0 && (
        <Stack>
          <Text variant="strong">{t("saved.empty")}</Text>
          <Text colour="muted">{t("saved.emptyHint")}</Text>
        </Stack>
      )}
    </ListPage>
  );
};
