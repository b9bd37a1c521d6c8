import { TOOL_IDS } from "../../catalogue.js";
import { selectActive, useSessions, workPrefix } from "./sessions.js";

/** What may be used now. */
export const useRestrictions = () => {
  const session = useSessions(selectActive);
  const isInterrupted = Boolean(session?.interruptedAt);
  const { allowedToolIds = TOOL_IDS, derivativesAllowed = true } =
    session?.profile ?? {};

  return {
    session,
    isRestricted: Boolean(session),
    isInterrupted,
    allowedToolIds: isInterrupted ? ["calculator"] : allowedToolIds,
    allowDerivatives: derivativesAllowed && !isInterrupted,
    prefix: workPrefix(session),
  };
};
