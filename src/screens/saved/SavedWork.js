import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { TOOL_IDS } from "../../catalogue.js";
import {
  Heading,
  Notice,
  Stack,
  Text,
} from "../../components/controls/index.js";
import { ReadFailure } from "../../components/frame/ReadFailure.js";
import { useLoading } from "../../components/frame/useLoading.js";
import { keepAssessmentWork } from "../../state/assessment/keptWork.js";
import { loadDocuments, useDocuments } from "../../state/documents.js";
import { LockablePage } from "../LockablePage.js";
import { DocumentRow } from "./DocumentRow.js";

const newestFirst = (a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt);

export const SavedWork = () => {
  const { t } = useTranslation();

  return (
    <LockablePage title={t("tabs.saved")}>
      <Documents />
    </LockablePage>
  );
};

const Documents = () => {
  const { t } = useTranslation();
  const byId = useDocuments((documents) => documents.byId);
  const { retry } = useLoading(loadDocuments);
  // Any change to the documents may have made room for work that did not fit.
  const { retry: isWorkWaiting } = useLoading(
    useCallback(async () => byId && keepAssessmentWork(), [byId]),
  );

  if (retry) return <ReadFailure retry={retry} />;
  if (!byId) return null;
  const documents = Object.values(byId)
    .filter(({ deleted }) => !deleted)
    .sort(newestFirst);

  return (
    <>
      {isWorkWaiting && (
        <Notice kind="error">{t("saved.assessmentWorkWaits")}</Notice>
      )}
      {documents.length === 0 && (
        <Stack>
          <Text variant="strong">{t("saved.empty")}</Text>
          <Text colour="muted">{t("saved.emptyHint")}</Text>
        </Stack>
      )}
      {TOOL_IDS.map((toolId) => (
        <ToolDocuments
          key={toolId}
          title={t(`tools.${toolId}`)}
          documents={documents.filter((other) => other.toolId === toolId)}
        />
      ))}
    </>
  );
};

const ToolDocuments = ({ title, documents }) =>
  documents.length > 0 && (
    <View>
      <Heading>{title}</Heading>
      {documents.map((document) => (
        <DocumentRow key={document.id} document={document} />
      ))}
    </View>
  );
