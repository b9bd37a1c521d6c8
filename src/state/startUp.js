import { create } from "zustand";
import { keepForOffline } from "../device/page";
import { watchPresence } from "../device/presence";
import {
  askForLastingStorage,
  claimFromOtherTabs,
  guardClosing,
} from "../device/tab";
import { resumeAssessment } from "./assessment/lifecycle.js";
import { logPresence, logStillRunning } from "./assessment/log.js";
import { useSessions } from "./assessment/sessions.js";
import { followClock } from "./assessment/waits.js";
import { useDocuments } from "./documents.js";
import { writePendingDrafts } from "./drafts.js";
import {
  adoptUnwritten,
  closeRecords,
  isAnythingUnstored,
  retryUnwritten,
  upgradeFormat,
} from "./records.js";
import { loadSettings, useSettings } from "./settings.js";
import { synchronise } from "./sync/synchronise.js";
import { syncStore } from "./sync/syncStore.js";

const WATCH_MS = 5000;

/** Whether another browser tab has taken over. */
export const useIsElsewhere = create(() => false);

// Two tabs would overwrite each other's work, and an assessment's log.
const giveWay = () => {
  writePendingDrafts();
  useIsElsewhere.setState(true);
  return closeRecords();
};

// What a round could not send stays queued.
const sync = () => synchronise(syncStore).catch(() => {});

const keepWatch = () => {
  keepForOffline();
  askForLastingStorage();
  guardClosing({ store: writePendingDrafts, isWorkAtRisk: isAnythingUnstored });
  const timer = setInterval(() => {
    if (useIsElsewhere.getState()) return clearInterval(timer);
    followClock();
    logStillRunning();
    retryUnwritten();
  }, WATCH_MS);
  watchPresence((isPresent) => {
    if (useIsElsewhere.getState()) return;
    followClock();
    logPresence(isPresent);
    if (isPresent) sync();
    else writePendingDrafts();
  });
  for (const state of [useDocuments, useSettings, useSessions])
    state.subscribe(sync);
  sync();
};

let claimed;

const start = async () => {
  await (claimed ??= claimFromOtherTabs(giveWay).then(
    (left) => left && adoptUnwritten(left),
  ));
  await Promise.all([upgradeFormat(), loadSettings(), resumeAssessment()]);
  keepWatch();
};

let started;

/** Reads only what the first screen needs: no drafts and no documents. */
export const startUp = () =>
  (started ??= start().catch((error) => {
    started = undefined;
    throw error;
  }));
