import { TOOL_IDS } from "../../catalogue.js";
import { keysStartingWith } from "../../device/storage.js";
import { createQueue } from "../../queue.js";
import { fitTitle, saveDocument, withDocuments } from "../documents.js";
import { draftKey, readDraft, removeDraft, useDrafts } from "../drafts.js";
import { profileName } from "./profiles.js";
import { activeSession, useSessions, workPrefix } from "./sessions.js";

const SESSION_DRAFT = /^(session:(.+):)draft:(.+)$/;

const inTurn = createQueue();

const titleOf = (sessionId) => {
  const { sessions } = useSessions.getState();
  const session = sessions.find(({ id }) => id === sessionId);
  return fitTitle(profileName(session?.profile));
};

const keepDraft = async (key) => {
  const [, prefix, sessionId, toolId] = SESSION_DRAFT.exec(key) ?? [];
  if (!TOOL_IDS.includes(toolId)) return;
  if (prefix === workPrefix(activeSession())) return;
  const place = { prefix, toolId };
  const { content, isChanged } = await readDraft(place);
  // The id is fixed, so a second try after a failure makes no second copy.
  const id = draftKey(place);
  const isKept = await withDocuments((byId) => id in byId);
  if (isChanged && !isKept)
    await saveDocument({ id, toolId, title: titleOf(sessionId), content });
  await removeDraft(place);
};

/** Turns the drafts of ended assessments into documents. Safe to repeat. */
export const keepAssessmentWork = () =>
  inTurn(async () => {
    // A draft that a full store refused is only in memory.
    const keys = new Set([
      ...(await keysStartingWith("session:")),
      ...Object.keys(useDrafts.getState()),
    ]);
    for (const key of keys) await keepDraft(key);
  });
