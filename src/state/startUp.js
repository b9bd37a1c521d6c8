import { create } from "zustand";
import { claimFromOtherTabs, keepForOffline } from "../device/page";
import { watchPresence } from "../device/presence";
import { resumeAssessment } from "./assessment/lifecycle.js";
import { logPresence, logStillRunning } from "./assessment/log.js";
import { useSessions } from "./assessment/sessions.js";
import { useDocuments } from "./documents.js";
import { writePendingDrafts } from "./drafts.js";
import { closeRecords, retryUnwritten, stampFormat } from "./records.js";
import { loadSettings, useSettings } from "./settings.js";
import { synchronise } from "./sync/synchronise.js";
import { syncStore } from "./sync/syncStore.js";

const WATCH_MS = 5000;

/** Whether another browser tab has taken over. */
export const useIsElsewhere = create(() => false);

// Two tabs would overwrite each other's work, and an assessment's log.
const giveWay = () => {
  writePendingDrafts();
  closeRecords();
  useIsElsewhere.setState(true);
};

// What a round could not send stays queued.
const sync = () => synchronise(syncStore).catch(() => {});

const keepWatch = () => {
  keepForOffline();
  const timer = setInterval(() => {
    if (useIsElsewhere.getState()) return clearInterval(timer);
    logStillRunning();
    retryUnwritten();
  }, WATCH_MS);
  watchPresence((isPresent) => {
    logPresence(isPresent);
    if (isPresent) sync();
    else writePendingDrafts();
  });
  for (const state of [useDocuments, useSettings, useSessions])
    state.subscribe(sync);
  sync();
};

const start = async () => {
  claimFromOtherTabs(giveWay);
  await Promise.all([loadSettings(), resumeAssessment(), stampFormat()]);
  keepWatch();
};

let started;

/** Reads only what the first screen needs: no drafts and no documents. */
export const startUp = () =>
  (started ??= start().catch((error) => {
    started = undefined;
    throw error;
  }));
