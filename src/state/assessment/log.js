import isEqual from "lodash.isequal";
import * as v from "valibot";
import { TOOL_IDS } from "../../catalogue.js";
import { writeOrHold, now, read, timestamp } from "../records.js";
import { activeSession } from "./sessions.js";

const LAST_SEEN_KEY = "lastSeenAt";
const REMOUNT_MS = 100;

const entrySchema = v.pipe(
  v.object({
    type: v.picklist([
      "tool",
      "absence",
      "closed",
      "wrongCode",
      "clockAhead",
      "clockBack",
      "logLost",
    ]),
    toolId: v.optional(v.picklist(TOOL_IDS)),
    openedAt: timestamp,
    closedAt: v.nullable(timestamp),
  }),
  v.check(({ type, toolId }) => type !== "tool" || Boolean(toolId)),
);

const logSchema = v.object({
  lastSeenAt: v.fallback(timestamp, null),
  // In place of lastSeenAt, once the store has refused later entries.
  lostFrom: v.fallback(timestamp, null),
  entries: v.array(v.fallback(entrySchema, null)),
});

let entries = [];

const logKey = ({ id }) => `log:${id}`;

const moment = (type, at = now()) => ({ type, openedAt: at, closedAt: at });

const closing = (list, test, closedAt = now()) =>
  list.map((entry) => (test(entry) ? { ...entry, closedAt } : entry));

const isUnclosed = ({ closedAt }) => !closedAt;

/**
 * A damaged entry reads as "logLost", at the time of the one before it. So does
 * everything from where the store refused the log.
 */
export const readLog = async (session) => {
  const log = await read(logKey(session), logSchema);
  if (!log) return;
  let latest = session.startedAt;
  const mended = log.entries.map((entry) => {
    latest = entry?.openedAt ?? latest;
    return entry ?? moment("logLost", latest);
  });
  const { lastSeenAt, lostFrom } = log;
  if (!lostFrom) return { lastSeenAt: lastSeenAt ?? latest, entries: mended };
  const gap = { type: "logLost", openedAt: lostFrom, closedAt: null };
  return {
    lastSeenAt: lostFrom,
    entries: [...closing(mended, isUnclosed, lostFrom), gap],
  };
};

// The shorter name lets a full store take it.
const markGap = ({ lastSeenAt, ...log }) => ({ lostFrom: lastSeenAt, ...log });

const store = (session, changed) => {
  entries = changed;
  return writeOrHold(logKey(session), { lastSeenAt: now(), entries }, markGap);
};

const change = async (edit) => {
  const session = activeSession();
  if (!session) return;
  const changed = edit(entries);
  if (!isEqual(changed, entries)) await store(session, changed);
};

const isOpen = (type) => (entry) => entry.type === type && !entry.closedAt;

const opened = (type, details) => ({
  type,
  openedAt: now(),
  closedAt: null,
  ...details,
});

const stampLastSeen = () => writeOrHold(LAST_SEEN_KEY, now());

export const startLog = (session) =>
  Promise.all([store(session, []), stampLastSeen()]);

/**
 * After a restart: the time since the app was last seen is an absence. Resolves
 * to its milliseconds, which are negative if the clock was set back.
 */
export const resumeLog = async (session) => {
  const log = await readLog(session);
  if (!log) return store(session, [moment("logLost")]).then(() => 0);
  const left = log.entries.find(isOpen("absence"));
  const stamp = await read(LAST_SEEN_KEY, timestamp);
  const seenAt = stamp > log.lastSeenAt ? stamp : log.lastSeenAt;
  const openedAt = left?.openedAt ?? seenAt;
  const earlier = log.entries.filter((entry) => entry !== left);
  await store(session, [
    ...closing(earlier, isUnclosed, openedAt),
    { ...moment("closed"), openedAt },
  ]);
  return Date.now() - Date.parse(seenAt);
};

/** A tool that is mounted again at once, as in strict mode, was never left. */
export const logToolOpened = (toolId) =>
  change((list) => {
    const last = list.at(-1);
    const awayMs = Date.now() - Date.parse(last?.closedAt);
    return last?.toolId === toolId && Math.abs(awayMs) < REMOUNT_MS
      ? [...list.slice(0, -1), { ...last, closedAt: null }]
      : [...list, opened("tool", { toolId })];
  });

export const logToolClosed = (toolId) =>
  change((list) =>
    closing(list, (entry) => entry.toolId === toolId && !entry.closedAt),
  );

export const logPresence = (isPresent) =>
  change((list) => {
    if (isPresent) return closing(list, isOpen("absence"));
    return list.some(isOpen("absence")) ? list : [...list, opened("absence")];
  });

export const logWrongCode = () =>
  change((list) => [...list, moment("wrongCode")]);

/** Stamps the log with the time, which dates an ending that a crash cuts off. */
export const logEnding = (session) => store(session, entries);

/** Dates a forced close. Its own key spares the log a rewrite every few seconds. */
export const logStillRunning = async () => {
  if (activeSession()) await stampLastSeen();
};

/** The entry runs from what the clock should read to what it reads. */
export const logClockJump = (jumpMs) =>
  Promise.all([
    change((list) => [
      ...list,
      {
        ...moment(jumpMs > 0 ? "clockAhead" : "clockBack"),
        openedAt: new Date(Date.now() - jumpMs).toISOString(),
      },
    ]),
    logStillRunning(),
  ]);
