import { contentOf, findDocument, saveDocument } from "./documents.js";
import {
  changeDraft,
  readDraft,
  replaceDraft,
  writePendingDrafts,
} from "./drafts.js";

const placeOf = (toolId) => ({ prefix: "", toolId });

/** Saving under another title makes a new document and leaves the old one. */
export const saveWork = async (toolId, { title, asCopy }) => {
  const place = placeOf(toolId);
  const { content, documentId } = await readDraft(place);
  const opened = await findDocument(documentId);
  const { id } = await saveDocument({
    id: opened?.title === title && !asCopy ? opened.id : undefined,
    toolId,
    title,
    content,
  });
  changeDraft(place, (draft) => ({
    documentId: id,
    isChanged: draft.content !== content,
  }));
  await writePendingDrafts();
};

/** Whether the tool holds work that is in no document. */
export const hasUnsavedWork = async (toolId) => {
  const { isChanged, documentId } = await readDraft(placeOf(toolId));
  return isChanged || Boolean(documentId && !(await findDocument(documentId)));
};

export const openDocument = async (document) =>
  replaceDraft(placeOf(document.toolId), {
    content: await contentOf(document),
    documentId: document.id,
  });
