import isEqual from "lodash.isequal";
import * as v from "valibot";
import { TOOL_IDS } from "../../catalogue.js";
import { keep, now, read, timestamp } from "../records.js";
import { activeSession } from "./sessions.js";

const LAST_SEEN_KEY = "lastSeenAt";
const REMOUNT_MS = 100;

const entrySchema = v.pipe(
  v.object({
    type: v.picklist(["tool", "absence", "closed", "wrongCode", "logLost"]),
    toolId: v.optional(v.picklist(TOOL_IDS)),
    openedAt: timestamp,
    closedAt: v.nullable(timestamp),
  }),
  v.check(({ type, toolId }) => type !== "tool" || Boolean(toolId)),
);

const logSchema = v.object({
  lastSeenAt: v.fallback(timestamp, null),
  entries: v.array(v.fallback(entrySchema, null)),
});

let entries = [];

const logKey = ({ id }) => `log:${id}`;

const moment = (type, at = now()) => ({ type, openedAt: at, closedAt: at });

/** A damaged entry reads as "logLost", at the time of the one before it. */
export const readLog = async (session) => {
  const log = await read(logKey(session), logSchema);
  if (!log) return;
  let latest = session.startedAt;
  const mended = log.entries.map((entry) => {
    latest = entry?.openedAt ?? latest;
    return entry ?? moment("logLost", latest);
  });
  return { lastSeenAt: log.lastSeenAt ?? latest, entries: mended };
};

const store = (session, changed) => {
  entries = changed;
  return keep(logKey(session), { lastSeenAt: now(), entries });
};

const change = async (edit) => {
  const session = activeSession();
  if (!session) return;
  const changed = edit(entries);
  if (!isEqual(changed, entries)) await store(session, changed);
};

const isOpen = (type) => (entry) => entry.type === type && !entry.closedAt;

const closing = (list, test, closedAt = now()) =>
  list.map((entry) => (test(entry) ? { ...entry, closedAt } : entry));

const opened = (type, details) => ({
  type,
  openedAt: now(),
  closedAt: null,
  ...details,
});

export const startLog = (session) => store(session, []);

/** After a restart: the time since the app was last seen is an absence. */
export const resumeLog = async (session) => {
  const log = await readLog(session);
  if (!log) return store(session, [moment("logLost")]);
  const left = log.entries.find(isOpen("absence"));
  const seenAt = await read(LAST_SEEN_KEY, timestamp);
  const openedAt =
    left?.openedAt ?? (seenAt > log.lastSeenAt ? seenAt : log.lastSeenAt);
  const earlier = log.entries.filter((entry) => entry !== left);
  return store(session, [
    ...closing(earlier, ({ closedAt }) => !closedAt, openedAt),
    { ...moment("closed"), openedAt },
  ]);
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
  if (activeSession()) await keep(LAST_SEEN_KEY, now());
};
