import { TOOL_IDS } from "../../catalogue.js";
import { createQueue } from "../../queue.js";
import { saveDocument, withDocuments } from "../documents.js";
import { draftKey, readDraft, removeDraft } from "../drafts.js";
import { keysStartingWith } from "../records.js";
import { fitTitle } from "../titles.js";
import { profileName } from "./profiles.js";
import { activeSession, useSessions, workPrefix } from "./sessions.js";

const inTurn = createQueue();

const titleOf = (sessionId) => {
  const { sessions } = useSessions.getState();
  const session = sessions.find(({ id }) => id === sessionId);
  return fitTitle(profileName(session?.profile));
};

const keepDraft = async (sessionId, toolId) => {
  const place = { prefix: workPrefix({ id: sessionId }), toolId };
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
    const keys = await keysStartingWith("session:");
    const sessionIds = new Set(keys.map((key) => key.split(":")[1]));
    sessionIds.delete(activeSession()?.id);
    for (const sessionId of sessionIds)
      for (const toolId of TOOL_IDS) await keepDraft(sessionId, toolId);
  });

/** Whether any work of an ended session has become a document. */
export const hasKeptWork = (session) =>
  withDocuments((byId) =>
    Object.keys(byId).some((id) => id.startsWith(workPrefix(session))),
  );
