import * as v from "valibot";
import { createQueue } from "../../queue.js";
import { activeSession } from "../assessment/sessions.js";
import {
  documentSchema,
  putDocument,
  readContent,
  withDocuments,
} from "../documents.js";
import { read, writeOrFail } from "../records.js";
import { changeSettings, useSettings } from "../settings.js";

const CURSOR_KEY = "syncCursor";

/** What travels: a document without this device's own bookkeeping. */
const sharedSchema = v.object({
  ...v.omit(documentSchema, ["pushedVersion", "contentKey", "removedBy"])
    .entries,
  content: v.optional(v.looseObject({})),
});

const inTurn = createQueue();

const isQueued = ({ syncVersion, pushedVersion }) =>
  syncVersion > pushedVersion;

const isPaused = () =>
  !useSettings.getState().syncEnabled || Boolean(activeSession());

const editOrder = ({ updatedAt, editId }) => `${updatedAt} ${editId}`;

const receive = (remote) =>
  withDocuments(async ({ [remote.id]: local }) => {
    if (local?.editId === remote.editId) return;
    if (!local || editOrder(remote) > editOrder(local))
      await putDocument({ ...remote, pushedVersion: remote.syncVersion });
    // A late push replaced this device's later edit, so send that again.
    else await putDocument({ ...local, pushedVersion: 0 });
  });

const pull = async (store) => {
  const { documents, cursor } = await store.pull(
    (await read(CURSOR_KEY)) ?? null,
  );
  for (const remote of documents) {
    if (isPaused()) return;
    if (v.is(sharedSchema, remote)) await receive(remote);
  }
  await writeOrFail(CURSOR_KEY, cursor);
};

const toShared = async (document) =>
  v.parse(sharedSchema, {
    ...document,
    content: document.deleted ? undefined : await readContent(document),
  });

const push = async (store) => {
  const queued = await withDocuments((byId) =>
    Promise.all(Object.values(byId).filter(isQueued).map(toShared)),
  );
  if (!queued.length || isPaused()) return;
  await store.push(queued);
  for (const { id, syncVersion } of queued)
    await withDocuments(({ [id]: local }) =>
      putDocument({ ...local, pushedVersion: syncVersion }),
    );
};

/** One round. Edits that it cannot send stay queued for the next. */
export const synchronise = (store) =>
  inTurn(async () => {
    if (isPaused() || !(await store.available())) return;
    await pull(store);
    await push(store);
  });

/** Resolves to whether sync is now as asked: it stays off without a cloud. */
export const switchSync = async (store, syncEnabled) => {
  if (syncEnabled && !(await store.available())) return false;
  await changeSettings({ syncEnabled });
  return true;
};
