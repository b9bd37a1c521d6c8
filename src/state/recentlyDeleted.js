import { i18n } from "../language/i18n.js";
import {
  listDocument,
  newContentKey,
  recordKey,
  tombstoneFor,
  useDocuments,
  withDocuments,
} from "./documents.js";
import { holdsAllOf } from "./holdsAllOf.js";
import { remove, writeOrHold } from "./records.js";

export const DAYS_KEPT = 30;

const KEPT_MS = DAYS_KEPT * 24 * 60 * 60 * 1000;

const isRecentlyDeleted = (record) =>
  Boolean(record?.deleted && record.contentKey);

export const recentlyDeletedIn = (byId) =>
  Object.values(byId ?? {}).filter(isRecentlyDeleted);

// The content goes first: that makes the room for any other write.
const erase = async (record) => {
  await remove(record.contentKey);
  const tombstone = { ...record, contentKey: null };
  listDocument(tombstone);
  // Other devices need to hear only of what was a document.
  if (record.syncVersion > 0) await writeOrHold(recordKey(record), tombstone);
  else await remove(recordKey(record));
};

const eraseWhere = (isDue) =>
  withDocuments(async (byId) => {
    for (const record of recentlyDeletedIn(byId).filter(isDue))
      await erase(record);
  });

export const emptyRecentlyDeleted = () => eraseWhere(() => true);

export const eraseExpired = () =>
  eraseWhere(({ updatedAt }) => Date.now() - Date.parse(updatedAt) > KEPT_MS);

/** A draft whose document is not known to exist counts as unsaved. */
export const isUnsaved = ({ isChanged, documentId }) =>
  isChanged ||
  (Boolean(documentId) &&
    useDocuments.getState().byId?.[documentId]?.deleted !== false);

let lastKept;

// Deleting row after row would otherwise copy a large table for each row.
const addsNothing = ({ toolId, command, content }) =>
  lastKept?.toolId === toolId &&
  lastKept.command === command &&
  isRecentlyDeleted(useDocuments.getState().byId?.[lastKept.id]) &&
  holdsAllOf(lastKept.content, content);

/**
 * Puts `draft` under Recently deleted, unless it is saved. `removedBy` is the
 * message of the command that changes it. Never rejects.
 */
export const keepRemovedWork = async (toolId, draft, removedBy) => {
  const { content } = draft;
  const removal = { toolId, command: removedBy.replace(/\d+/g, ""), content };
  if (!isUnsaved(draft) || addsNothing(removal)) return;
  const record = tombstoneFor({
    toolId,
    title: i18n.t("saved.earlierWork"),
    contentKey: newContentKey(),
    removedBy,
  });
  lastKept = { ...removal, id: record.id };
  await Promise.all([
    // Asked for at once, so that they are stored before the changed draft is.
    writeOrHold(record.contentKey, content),
    writeOrHold(recordKey(record), record),
    withDocuments(() => listDocument(record))
      .then(eraseExpired)
      .catch(() => {}),
  ]);
};
