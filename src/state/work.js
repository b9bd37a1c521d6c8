import { i18n } from "../language/i18n.js";
import { createQueue } from "../queue.js";
import {
  contentOf,
  findDocument,
  saveDocument,
  withDocuments,
} from "./documents.js";
import {
  changeDraft,
  closeDraft,
  draftKey,
  openDraft,
  readDraft,
  replaceDraft,
  salvage,
  writePendingDrafts,
} from "./drafts.js";
import { isUnsaved, keepRemovedWork } from "./recentlyDeleted.js";

const placeOf = (toolId) => ({ prefix: "", toolId });

/** The document that the tool's work came from, if it still exists. */
export const sourceOfWork = async (toolId) =>
  findDocument((await readDraft(placeOf(toolId))).documentId);

/**
 * Resolves to the document. Under the title of its source, the work replaces
 * that; under another title it is a new document.
 */
export const saveWork = async (toolId, { title }) => {
  const place = placeOf(toolId);
  const { content } = await readDraft(place);
  const source = await sourceOfWork(toolId);
  const id = source?.title === title ? source.id : undefined;
  const document = await saveDocument({ id, toolId, title, content });
  changeDraft(place, (draft) => ({
    documentId: document.id,
    isChanged: draft.content !== content,
  }));
  await writePendingDrafts();
  return document;
};

/** Whether the tool holds work that is in no document. */
export const hasUnsavedWork = async (toolId) => {
  const draft = await readDraft(placeOf(toolId));
  return withDocuments(() => isUnsaved(draft));
};

/** By draft key. Only the tool, once it opens, can tell whether they are damaged. */
const awaitedDocuments = new Map();

/** Has the document's tool open it, the next time that the tool is shown. */
export const sendToTool = async (document) => {
  const place = placeOf(document.toolId);
  const content = await contentOf(document);
  await closeDraft(place);
  awaitedDocuments.set(draftKey(place), { ...document, content });
};

const receive = async (place, tool, { id, title, content: stored }) => {
  const { content, isWhole } = salvage(place, stored, tool) ?? {};
  if (!content) return { title, state: "damaged" };
  const message = i18n.t("saved.opened", { title });
  await keepRemovedWork(place.toolId, await readDraft(place), message);
  await replaceDraft(place, { content, documentId: id });
  return { title, state: isWhole ? "whole" : "partlyDamaged" };
};

const inTurn = createQueue();

/**
 * Opens the tool's draft, or the document that was sent to it. For a document it
 * resolves to `{ title, state }`: whole, partlyDamaged, or damaged, which leaves
 * the draft as it was.
 */
export const openWork = (place, tool) =>
  inTurn(async () => {
    const document = awaitedDocuments.get(draftKey(place));
    const arrival = document && (await receive(place, tool, document));
    awaitedDocuments.delete(draftKey(place));
    await openDraft(place, tool);
    return arrival;
  });
