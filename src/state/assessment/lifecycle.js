// A salt without its session means that ordinary storage was cleared. So that a
// crash never looks like that, the session is stored as "starting" before the
// salt is written, and as "ending" before the salt is removed.
import * as v from "valibot";
import { hash } from "../../device/hash.js";
import { newId } from "../../device/random.js";
import { readSecret, removeSecret, writeSecret } from "../../device/secrets";
import { createQueue } from "../../queue.js";
import { writePendingDrafts } from "../drafts.js";
import { now } from "../records.js";
import {
  logEnding,
  logWrongCode,
  readLog,
  resumeLog,
  startLog,
} from "./log.js";
import { newProfile } from "./profiles.js";
import {
  activeSession,
  commitSession,
  keepSession,
  kindOf,
  readSessions,
  useSessions,
} from "./sessions.js";
import {
  endableWithoutCodeFrom,
  followClock,
  isLocked,
  lock,
  noteClockJump,
  readLock,
  removeLock,
} from "./waits.js";

const SALT = "salt";
const TRIES_BEFORE_LOCK = 3;

export const CODE_LENGTH = 4;

export const codeSchema = v.pipe(v.string(), v.digits(), v.length(CODE_LENGTH));

const inTurn = createQueue();

const hashCode = (salt, code) => hash(`${salt}:${code}`);

const newSession = (profile, details) => ({
  id: newId(),
  profileId: profile.id,
  profile,
  codeHash: null,
  startedAt: now(),
  endedAt: null,
  state: "active",
  wrongCodes: 0,
  interruptedAt: null,
  ...details,
});

const withoutUnstarted = (sessions) =>
  sessions.filter(({ state }) => state !== "starting");

const finishEnding = async (session, endedAt) => {
  await removeLock();
  await removeSecret(SALT);
  await keepSession({ ...session, state: "ended", endedAt });
};

/** Without a `code` this starts practice. */
export const startAssessment = ({ profile, code }) =>
  inTurn(async () => {
    if (activeSession()) return;
    await Promise.all([writePendingDrafts(), followClock()]);
    const sessions = withoutUnstarted(useSessions.getState().sessions);
    useSessions.setState({ sessions, lockedUntil: 0 });
    const last = sessions.at(-1);
    if (last?.state === "ending") await finishEnding(last, now());

    const salt = newId();
    const codeHash = code ? hashCode(salt, code) : null;
    const session = newSession(profile, { codeHash });
    await startLog(session);
    if (!code) return commitSession(session);
    await commitSession({ ...session, state: "starting" });
    await writeSecret(SALT, salt);
    await keepSession(session);
  });

const end = async ({ waitingSince, ...session }) => {
  await Promise.all([writePendingDrafts(), logEnding(session)]);
  // This record is no longer than before, so a full store still takes it.
  await commitSession({ ...session, state: "ending" });
  // It has ended now; what fails below is done at the next start.
  await finishEnding(session, now()).catch(() => {});
  return "ended";
};

const countWrongCode = async (session) => {
  const wrongCodes = session.wrongCodes + 1;
  const locks = wrongCodes % TRIES_BEFORE_LOCK === 0;
  await Promise.all([
    locks && lock(),
    keepSession({ ...session, wrongCodes }),
    logWrongCode(),
  ]);
  return locks ? "locked" : "wrongCode";
};

const withActiveSession = (job) =>
  inTurn(async () => {
    await followClock();
    const session = activeSession();
    return session ? job(session) : "ended";
  });

/** Resolves to "ended", "wrongCode" or "locked". Practice needs no `code`. */
export const endAssessment = (code) =>
  withActiveSession(async (session) => {
    if (kindOf(session) === "practice") return end(session);
    if (session.interruptedAt || isLocked()) return "locked";
    const typed = hashCode(await readSecret(SALT), code);
    return typed === session.codeHash ? end(session) : countWrongCode(session);
  });

/** Resolves to "ended", or to "locked" in the first 8 hours. */
export const endWithoutCode = () =>
  withActiveSession((session) => {
    if (Date.now() < endableWithoutCodeFrom(session)) return "locked";
    // The mark takes the hash's room. Without a hash, the interruption is the mark.
    const mark = session.codeHash && { codeHash: null, markedAt: now() };
    return end({ ...session, ...mark });
  });

const interrupt = async () => {
  const profile = { ...newProfile(), allowedToolIds: ["calculator"] };
  const session = newSession(profile, { interruptedAt: now() });
  await startLog(session);
  await keepSession(session);
};

/** Resolves to the milliseconds since a running session was last seen, if there is one. */
const resume = async () => {
  const [stored, salt, lockedUntil] = await Promise.all([
    readSessions(),
    readSecret(SALT),
    readLock(),
  ]);
  const sessions = salt ? stored : withoutUnstarted(stored);
  useSessions.setState({ sessions, lockedUntil });

  const last = sessions.at(-1);
  if (last?.state === "ending")
    return finishEnding(last, (await readLog(last))?.lastSeenAt ?? now());
  if (!last || last.state === "ended") return salt ? interrupt() : undefined;
  if (salt && kindOf(last) === "practice") {
    await keepSession({ ...last, state: "ended", endedAt: now() });
    return interrupt();
  }

  const closedMs = await resumeLog(last);
  // Without its salt no code can be checked, as when the session is lost.
  if (!salt && kindOf(last) === "assessment")
    await keepSession({ ...last, interruptedAt: now() });
  else if (last.state === "starting")
    await keepSession({ ...last, state: "active" });
  return closedMs;
};

/** At start-up. Rejects if a store cannot be read, so that nothing unlocks. */
export const resumeAssessment = async () => {
  const closedMs = (await resume()) ?? 0;
  // A clock that was set ahead meanwhile cannot be told from time passing.
  await noteClockJump(Math.min(0, closedMs));
};
