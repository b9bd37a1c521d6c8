// What waits for the clock: the lock after wrong codes, ending without the code,
// and the mark that this leaves. The pupil can set that clock.
import { readSecret, removeSecret, writeSecret } from "../../device/secrets";
import { logClockJump } from "./log.js";
import { activeSession, keepSession, useSessions } from "./sessions.js";

const LOCKED_UNTIL = "lockedUntil";
const HOUR_MS = 60 * 60 * 1000;
const LOCK_MS = 60_000;
const WITHOUT_CODE_MS = 8 * HOUR_MS;
const MARKED_MS = 7 * 24 * HOUR_MS;

// Two clocks that nobody touched differ by far less.
const SMALLEST_JUMP_MS = 2000;

export const readLock = async () => Number(await readSecret(LOCKED_UNTIL)) || 0;

const lockUntil = (lockedUntil) => {
  useSessions.setState({ lockedUntil });
  return writeSecret(LOCKED_UNTIL, `${lockedUntil}`);
};

export const lock = () => lockUntil(Date.now() + LOCK_MS);

export const removeLock = () => removeSecret(LOCKED_UNTIL);

export const isLocked = () => Date.now() < useSessions.getState().lockedUntil;

/** From when `session` can be ended without its code, in milliseconds since 1970. */
export const endableWithoutCodeFrom = ({ startedAt, waitingSince }) =>
  Date.parse(waitingSince ?? startedAt) + WITHOUT_CODE_MS;

/** When `session` was ended without its code, if it was. */
export const markedAtOf = ({ markedAt, interruptedAt, endedAt, state }) =>
  markedAt ??
  (interruptedAt && state !== "active" ? (endedAt ?? interruptedAt) : null);

// Ending under a clock that was set back must not use the days up.
const isStillMarked = (session) =>
  Boolean(markedAtOf(session)) &&
  [markedAtOf(session), session.startedAt].some(
    (moment) => Date.now() < Date.parse(moment) + MARKED_MS,
  );

/** The latest session of the past 7 days that was ended without its code. */
export const selectMarked = ({ sessions }) => sessions.findLast(isStillMarked);

/** No wait may grow because the clock was set back, by `backMs` or unseen. */
const shortenWaits = (backMs) => {
  const { sessions, lockedUntil } = useSessions.getState();
  const now = new Date().toISOString();
  const active = activeSession();
  const lockEnd = Math.min(lockedUntil - backMs, Date.now() + LOCK_MS);
  return Promise.all([
    // If this is not stored, the next start shortens it again.
    active &&
      lockedUntil > 0 &&
      lockEnd < lockedUntil &&
      lockUntil(lockEnd).catch(() => {}),
    active &&
      endableWithoutCodeFrom(active) > Date.now() + WITHOUT_CODE_MS &&
      keepSession({ ...active, waitingSince: now }),
    ...sessions
      .filter(({ markedAt }) => markedAt > now)
      .map((session) => keepSession({ ...session, markedAt: now })),
  ]);
};

/** The clock reads `jumpMs` more than it should; less if that is negative. */
export const noteClockJump = (jumpMs) => {
  const isJump = Math.abs(jumpMs) >= SMALLEST_JUMP_MS;
  return Promise.all([
    isJump && logClockJump(jumpMs),
    shortenWaits(isJump ? Math.max(0, -jumpMs) : 0),
  ]);
};

// Nobody can set performance.now(), but it stands still while a phone sleeps.
const clockOffset = () => Date.now() - performance.now();

let lastOffset = clockOffset();

/** Deals with any jump of the clock since the last call. Never rejects. */
export const followClock = () => {
  const earlier = lastOffset;
  lastOffset = clockOffset();
  return noteClockJump(Math.round(lastOffset - earlier));
};
