import { useCallback } from "react";
import { TOOL_IDS } from "../../catalogue.js";
import {
  Heading,
  Notice,
  Stack,
  Text,
} from "../../components/controls/index.js";
import { ListPage } from "../../components/frame/Page.js";
import { ReadFailure } from "../../components/frame/ReadFailure.js";
import { useLoading } from "../../components/frame/useLoading.js";
import { useLanguage } from "../../language/useLanguage.js";
import { keepAssessmentWork } from "../../state/assessment/keptWork.js";
import { loadDocuments, useDocuments } from "../../state/documents.js";
import { Lockable } from "../Lockable.js";
import { DocumentRow } from "./DocumentRow.js";
import { styles } from "./SavedWork.style.js";

const newestFirst = (a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt);

const toSections = (byId) => {
  const documents = Object.values(byId ?? {})
    .filter(({ deleted }) => !deleted)
    .sort(newestFirst);
  return TOOL_IDS.map((key) => ({
    key,
    data: documents.filter(({ toolId }) => toolId === key),
  })).filter(({ data }) => data.length);
};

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
  const { retry } = useLoading(loadDocuments);
  // Any change to the documents may have made room for work that did not fit.
  const { retry: isWorkWaiting } = useLoading(
    useCallback(async () => byId && keepAssessmentWork(), [byId]),
  );
  const sections = toSections(byId);

  return (
    <ListPage
      title={t("tabs.saved")}
      sections={sections}
      renderSectionHeader={({ section }) => (
        <Heading style={styles.toolName}>{t(`tools.${section.key}`)}</Heading>
      )}
      renderItem={({ item }) => <DocumentRow document={item} />}
    >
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
