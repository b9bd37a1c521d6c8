import * as v from "valibot";
import { TOOL_IDS } from "../../catalogue.js";
import { keep, now, read, timestamp } from "../records.js";
import { activeSession } from "./sessions.js";

const logSchema = v.object({
  // Tells when an app that was killed had last been running.
  lastSeenAt: timestamp,
  entries: v.array(
    v.object({
      type: v.picklist(["tool", "absence", "closed", "wrongCode", "logLost"]),
      toolId: v.optional(v.picklist(TOOL_IDS)),
      openedAt: timestamp,
      closedAt: v.nullable(timestamp),
    }),
  ),
});

let entries = [];

const logKey = ({ id }) => `log:${id}`;

export const readLog = (session) => read(logKey(session), logSchema);

const store = (session, changed) => {
  entries = changed;
  return keep(logKey(session), { lastSeenAt: now(), entries });
};

const change = async (edit) => {
  const session = activeSession();
  if (session) await store(session, edit(entries));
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

const moment = (type) => opened(type, { closedAt: now() });

export const startLog = (session) => store(session, []);

/** After a restart: the time since the app was last seen is an absence. */
export const resumeLog = async (session) => {
  const log = await readLog(session);
  if (!log) return store(session, [moment("logLost")]);
  const left = log.entries.find(isOpen("absence"));
  const openedAt = left?.openedAt ?? log.lastSeenAt;
  const earlier = log.entries.filter((entry) => entry !== left);
  return store(session, [
    ...closing(earlier, ({ closedAt }) => !closedAt, openedAt),
    { ...moment("closed"), openedAt },
  ]);
};

export const logToolOpened = (toolId) =>
  change((list) => [...list, opened("tool", { toolId })]);

export const logToolClosed = () =>
  change((list) => closing(list, isOpen("tool")));

export const logPresence = (isPresent) =>
  change((list) => {
    if (isPresent) return closing(list, isOpen("absence"));
    return list.some(isOpen("absence")) ? list : [...list, opened("absence")];
  });

export const logWrongCode = () =>
  change((list) => [...list, moment("wrongCode")]);

export const logStillRunning = () => change((list) => list);
