import isEqual from "lodash.isequal";
import * as v from "valibot";
import { create } from "zustand";
import { TOOL_IDS } from "../catalogue.js";
import { newId } from "../device/random.js";
import { createQueue } from "../queue.js";
import {
  now,
  read,
  readAll,
  remove,
  timestamp,
  writeOrFail,
  writeOrHold,
} from "./records.js";
import { distinctTitle, titleSchema } from "./titles.js";

/**
 * The content has a key of its own, so that the list opens without it. A
 * tombstone that still has its content is under Recently deleted.
 */
export const documentSchema = v.object({
  id: v.string(),
  toolId: v.picklist(TOOL_IDS),
  title: titleSchema,
  isDraft: v.literal(false),
  updatedAt: timestamp,
  // Settles which of two edits made in the same millisecond is the last.
  editId: v.string(),
  deleted: v.boolean(),
  syncVersion: v.number(),
  pushedVersion: v.number(),
  contentKey: v.nullable(v.string()),
  // The message of the command that removed work which was no document.
  removedBy: v.optional(v.string()),
});

/** `byId` is null until the list is first needed. Tombstones are in it. */
export const useDocuments = create(() => ({ byId: null }));

const inTurn = createQueue();

const readById = async () => {
  const records = await readAll("doc:", documentSchema);
  return Object.fromEntries(records.map((record) => [record.id, record]));
};

/** Runs `job` on the documents by id, while nothing else changes them. */
export const withDocuments = (job) =>
  inTurn(async () => {
    if (!useDocuments.getState().byId)
      useDocuments.setState({ byId: await readById() });
    return job(useDocuments.getState().byId);
  });

export const findDocument = (id) =>
  withDocuments((byId) => (byId[id]?.deleted ? undefined : byId[id]));

/** The titles in a tool, but for that of the document `id`. */
export const otherTitles = (byId, { id, toolId }) =>
  Object.values(byId)
    .filter((other) => !other.deleted && other.toolId === toolId)
    .filter((other) => other.id !== id)
    .map(({ title }) => title);

export const readContent = async ({ contentKey }) =>
  contentKey ? read(contentKey) : undefined;

/** The newest content, even if `document` has been saved again since it was listed. */
export const contentOf = ({ id }) =>
  withDocuments((byId) => readContent(byId[id]));

export const recordKey = ({ id }) => `doc:${id}`;

export const newContentKey = () => `content:${newId()}`;

/** Call inside `withDocuments`. */
export const listDocument = (record) =>
  useDocuments.setState(({ byId }) => ({
    byId: { ...byId, [record.id]: record },
  }));

/** A tombstone for content that no document holds any more. It is never synced. */
export const tombstoneFor = ({ toolId, title, contentKey, removedBy }) => ({
  id: newId(),
  toolId,
  title,
  isDraft: false,
  updatedAt: now(),
  editId: "",
  deleted: true,
  syncVersion: 0,
  pushedVersion: 0,
  contentKey,
  removedBy,
});

// Deleting makes room, so it must not fail for the lack of it.
const putRecord = async (record) => {
  await (record.deleted ? writeOrHold : writeOrFail)(recordKey(record), record);
  listDocument(record);
};

/**
 * Call inside `withDocuments`. New content gets a new key and the record is
 * written last, so that a failure leaves the earlier document whole.
 */
export const putDocument = async ({ content, ...fields }) => {
  const earlier = useDocuments.getState().byId[fields.id];
  const earlierKey = earlier?.contentKey ?? null;
  const isNew = content && !isEqual(content, await readContent(earlier ?? {}));
  const contentKey = isNew ? newContentKey() : earlierKey;
  const record = v.parse(documentSchema, { ...fields, contentKey });
  if (isNew) await writeOrFail(contentKey, content);
  try {
    await putRecord(record);
  } catch (error) {
    // Content that nothing points to only takes room.
    if (isNew) await remove(contentKey).catch(() => {});
    throw error;
  }
  if (isNew && earlierKey) await putRecord(tombstoneFor(earlier));
  return record;
};

const edit = (id, changes) =>
  withDocuments((byId) => {
    const { removedBy, ...earlier } = byId[id] ?? {};
    const changed = { id, ...earlier, deleted: false, ...changes };
    // An edit comes after the version it changed, whatever the clocks say.
    const after = byId[id] ? Date.parse(earlier.updatedAt) + 1 : 0;
    const keepsTitle = changed.title === earlier.title && !earlier.deleted;
    return putDocument({
      isDraft: false,
      pushedVersion: 0,
      ...changed,
      title: keepsTitle
        ? changed.title
        : distinctTitle(changed.title, otherTitles(byId, changed)),
      updatedAt: new Date(Math.max(Date.now(), after)).toISOString(),
      editId: newId(),
      syncVersion: (earlier.syncVersion ?? 0) + 1,
    });
  });

/** A title that the tool has already gets a number. */
export const saveDocument = ({ id = newId(), toolId, title, content }) =>
  edit(id, { toolId, title, content });

export const renameDocument = ({ id }, title) => edit(id, { title });

export const duplicateDocument = async (document, title) =>
  saveDocument({
    toolId: document.toolId,
    title,
    content: await contentOf(document),
  });

export const deleteDocument = ({ id }) => edit(id, { deleted: true });

/** Rejects once Recently deleted no longer has it. */
export const restoreDocument = async ({ id }) => {
  if (!(await withDocuments((byId) => byId[id].contentKey)))
    throw new Error("Erased");
  return edit(id, {});
};
