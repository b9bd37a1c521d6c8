import { followOtherTabs, keepForOffline } from "../device/page";
import { watchPresence } from "../device/presence";
import { resumeAssessment } from "./assessment/lifecycle.js";
import { logPresence, logStillRunning } from "./assessment/log.js";
import { SESSIONS_KEY, useSessions } from "./assessment/sessions.js";
import { useDocuments } from "./documents.js";
import { writePendingDrafts } from "./drafts.js";
import { stampFormat } from "./records.js";
import { loadSettings, useSettings } from "./settings.js";
import { synchronise } from "./sync/synchronise.js";
import { syncStore } from "./sync/syncStore.js";

const STILL_RUNNING_MS = 5000;

// What a round could not send stays queued.
const sync = () => synchronise(syncStore).catch(() => {});

const keepWatch = () => {
  keepForOffline();
  followOtherTabs(SESSIONS_KEY);
  setInterval(logStillRunning, STILL_RUNNING_MS);
  watchPresence((isPresent) => {
    logPresence(isPresent);
    if (isPresent) sync();
    else writePendingDrafts();
  });
  for (const state of [useDocuments, useSettings, useSessions])
    state.subscribe(sync);
  sync();
};

let started;

/** Reads only what the first screen needs: no drafts and no documents. */
export const startUp = () =>
  (started ??= Promise.all([loadSettings(), resumeAssessment(), stampFormat()])
    .then(keepWatch)
    .catch((error) => {
      started = undefined;
      throw error;
    }));
