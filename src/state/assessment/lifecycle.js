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

const SALT = "salt";
const LOCKED_UNTIL = "lockedUntil";
const TRIES_BEFORE_LOCK = 3;
const LOCK_MS = 60_000;
const INTERRUPTION_WAIT_MS = 8 * 60 * 60 * 1000;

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
  await removeSecret(LOCKED_UNTIL);
  await removeSecret(SALT);
  await keepSession({ ...session, state: "ended", endedAt });
};

/** Without a `code` this starts practice. */
export const startAssessment = ({ profile, code }) =>
  inTurn(async () => {
    if (activeSession()) return;
    await writePendingDrafts();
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

const end = async (session) => {
  await Promise.all([writePendingDrafts(), logEnding(session)]);
  // This record is no longer than before, so a full store still takes it.
  await commitSession({ ...session, state: "ending" });
  // It has ended now; what fails below is done at the next start.
  await finishEnding(session, now()).catch(() => {});
};

const countWrongCode = async (session) => {
  const wrongCodes = session.wrongCodes + 1;
  const locks = wrongCodes % TRIES_BEFORE_LOCK === 0;
  const lockedUntil = locks ? Date.now() + LOCK_MS : 0;
  useSessions.setState({ lockedUntil });
  await Promise.all([
    locks && writeSecret(LOCKED_UNTIL, `${lockedUntil}`),
    keepSession({ ...session, wrongCodes }),
    logWrongCode(),
  ]);
  return locks ? "locked" : "wrongCode";
};

/** From when `session` can be ended, in milliseconds since 1970. */
export const endableFrom = ({ interruptedAt }, lockedUntil) =>
  interruptedAt
    ? Date.parse(interruptedAt) + INTERRUPTION_WAIT_MS
    : lockedUntil;

/** Resolves to "ended", "wrongCode" or "locked". */
export const endAssessment = (code) =>
  inTurn(async () => {
    const session = activeSession();
    if (!session) return "ended";
    const { lockedUntil } = useSessions.getState();
    if (Date.now() < endableFrom(session, lockedUntil)) return "locked";
    if (kindOf(session) === "assessment") {
      const typed = hashCode(await readSecret(SALT), code);
      if (typed !== session.codeHash) return countWrongCode(session);
    }
    await end(session);
    return "ended";
  });

const interrupt = async () => {
  const profile = { ...newProfile(), allowedToolIds: ["calculator"] };
  const session = newSession(profile, { interruptedAt: now() });
  await startLog(session);
  await keepSession(session);
};

/** At start-up. Rejects if a store cannot be read, so that nothing unlocks. */
export const resumeAssessment = async () => {
  const [stored, salt, lockedUntil] = await Promise.all([
    readSessions(),
    readSecret(SALT),
    readSecret(LOCKED_UNTIL),
  ]);
  const sessions = salt ? stored : withoutUnstarted(stored);
  useSessions.setState({ sessions, lockedUntil: Number(lockedUntil) || 0 });

  const last = sessions.at(-1);
  if (last?.state === "ending")
    return finishEnding(last, (await readLog(last))?.lastSeenAt ?? now());
  if (!last || last.state === "ended") return salt ? interrupt() : undefined;
  if (salt && kindOf(last) === "practice") {
    await keepSession({ ...last, state: "ended", endedAt: now() });
    return interrupt();
  }

  await resumeLog(last);
  // Without its salt no code can be checked, as when the session is lost.
  if (!salt && kindOf(last) === "assessment")
    await keepSession({ ...last, interruptedAt: now() });
  else if (last.state === "starting")
    await keepSession({ ...last, state: "active" });
};
