import * as v from "valibot";
import { create } from "zustand";
import { i18n } from "../../language/i18n.js";
import { writeOrHold, read, timestamp, writeOrFail } from "../records.js";
import { profileName, profileSchema } from "./profiles.js";

const SESSIONS_KEY = "sessions";

const sessionSchema = v.object({
  id: v.string(),
  profileId: v.string(),
  // A copy: the log shows the rules that applied, however the profile changes.
  profile: profileSchema,
  // Null in practice, which has no code, and once ended without it.
  codeHash: v.nullable(v.string()),
  startedAt: timestamp,
  endedAt: v.nullable(timestamp),
  state: v.picklist(["starting", "active", "ending", "ended"]),
  wrongCodes: v.number(),
  interruptedAt: v.nullable(timestamp),
  // Stands in for the start, if the clock was set back to before that.
  waitingSince: v.optional(timestamp),
  // When it was ended without its code.
  markedAt: v.optional(timestamp),
});

/** Oldest first. Only the last one can be unfinished. */
export const useSessions = create(() => ({ sessions: [], lockedUntil: 0 }));

export const selectActive = ({ sessions }) =>
  sessions.at(-1)?.state === "active" ? sessions.at(-1) : undefined;

export const activeSession = () => selectActive(useSessions.getState());

export const kindOf = ({ codeHash, markedAt, interruptedAt }) => {
  if (interruptedAt) return "interrupted";
  return codeHash || markedAt ? "assessment" : "practice";
};

export const sessionTitle = (session) =>
  i18n.t(`assessment.kinds.${kindOf(session)}`, {
    name: profileName(session.profile),
  });

/** A damaged session is dropped alone. */
export const readSessions = async () => {
  const schema = v.array(v.fallback(sessionSchema, null));
  return (await read(SESSIONS_KEY, schema))?.filter(Boolean) ?? [];
};

const including = (session) => {
  const { sessions } = useSessions.getState();
  return sessions.some(({ id }) => id === session.id)
    ? sessions.map((other) => (other.id === session.id ? session : other))
    : [...sessions, session];
};

/** Takes effect only once it is stored. */
export const commitSession = async (session) => {
  const sessions = including(session);
  await writeOrFail(SESSIONS_KEY, sessions);
  useSessions.setState({ sessions });
};

/** Takes effect at once, even if it cannot be stored. */
export const keepSession = (session) => {
  const sessions = including(session);
  useSessions.setState({ sessions });
  return writeOrHold(SESSIONS_KEY, sessions);
};

/** What an assessment's roll and drafts are stored under. */
export const workPrefix = (session) =>
  session ? `session:${session.id}:` : "";
