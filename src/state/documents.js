import * as v from "valibot";
import { create } from "zustand";
import { TOOL_IDS } from "../catalogue.js";
import { newId } from "../device/random.js";
import { createQueue } from "../queue.js";
import { read, readAll, remove, timestamp, write } from "./records.js";

export const MAX_TITLE_LENGTH = 60;

export const titleSchema = v.pipe(
  v.string(),
  v.trim(),
  v.nonEmpty(),
  v.maxLength(MAX_TITLE_LENGTH),
);

/** The content has a key of its own, so that the list opens without it. */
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

export const loadDocuments = () => withDocuments(() => {});

export const findDocument = async (id) =>
  id && withDocuments((byId) => (byId[id]?.deleted ? undefined : byId[id]));

export const readContent = async ({ contentKey }) =>
  contentKey ? read(contentKey) : undefined;

/** The newest content, even if `document` has been saved again since it was listed. */
export const contentOf = ({ id }) =>
  withDocuments((byId) => readContent(byId[id]));

// Content that nothing points to only takes room.
const discard = (contentKey) => remove(contentKey).catch(() => {});

/**
 * Call inside `withDocuments`. New content gets a new key and the record is
 * written last, so that a failure leaves the earlier document whole.
 */
export const putDocument = async ({ content, ...fields }) => {
  const earlierKey = useDocuments.getState().byId[fields.id]?.contentKey;
  const newKey = content && `content:${newId()}`;
  const contentKey = fields.deleted ? null : (newKey ?? earlierKey ?? null);
  const record = v.parse(documentSchema, { ...fields, contentKey });
  if (newKey) await write(newKey, content);
  try {
    await write(`doc:${record.id}`, record);
  } catch (error) {
    if (newKey) await discard(newKey);
    throw error;
  }
  useDocuments.setState(({ byId }) => ({
    byId: { ...byId, [record.id]: record },
  }));
  if (earlierKey && earlierKey !== contentKey) await discard(earlierKey);
  return record;
};

const edit = (id, changes) =>
  withDocuments(({ [id]: earlier }) => {
    // An edit comes after the version it changed, whatever the clocks say.
    const after = earlier ? Date.parse(earlier.updatedAt) + 1 : 0;
    return putDocument({
      id,
      isDraft: false,
      pushedVersion: 0,
      ...earlier,
      deleted: false,
      ...changes,
      updatedAt: new Date(Math.max(Date.now(), after)).toISOString(),
      editId: newId(),
      syncVersion: (earlier?.syncVersion ?? 0) + 1,
    });
  });

export const saveDocument = ({ id = newId(), toolId, title, content }) =>
  edit(id, { toolId, title, content });

export const renameDocument = ({ id }, title) => edit(id, { title });

export const duplicateDocument = async (document, title) =>
  saveDocument({
    toolId: document.toolId,
    title,
    content: await contentOf(document),
  });

/** Resolves to a function that brings the document back. */
export const deleteDocument = async (document) => {
  const content = await contentOf(document);
  await edit(document.id, { deleted: true });
  return () => saveDocument({ ...document, content });
};

/** Shortens a title that the app made up, without cutting through a character. */
export const fitTitle = (text) =>
  text.slice(0, MAX_TITLE_LENGTH).replace(/[\ud800-\udbff]$/, "");
