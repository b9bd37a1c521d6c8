import * as v from "valibot";
import { createPhone } from "../../../test/phone.js";

export const EMPTY_WORK = { text: "", roll: [] };

const TOOL = {
  schema: v.object({ text: v.string(), roll: v.array(v.string()) }),
  initialWork: EMPTY_WORK,
};

const loadModules = () => ({
  ...require("../assessment/keptWork.js"),
  ...require("../assessment/lifecycle.js"),
  ...require("../assessment/log.js"),
  ...require("../assessment/profiles.js"),
  ...require("../assessment/sessions.js"),
  ...require("../assessment/waits.js"),
  ...require("../documents.js"),
  ...require("../drafts.js"),
  ...require("../recentlyDeleted.js"),
  ...require("../records.js"),
  ...require("../settings.js"),
  ...require("../sync/synchronise.js"),
  ...require("../work.js"),
});

/** Starts the app's state afresh on `phone`, as after a forced close. */
export const launch = async (phone = createPhone()) => {
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
  jest.resetModules();
  global.phone = phone;
  const app = loadModules();
  await app.loadSettings();
  await app.resumeAssessment();

  const placeOf = (toolId) => ({
    prefix: app.workPrefix(app.activeSession()),
    toolId,
  });
  const workIn = async (toolId) => {
    await app.openWork(placeOf(toolId), TOOL);
    return (await app.readDraft(placeOf(toolId))).content;
  };
  const type = async (toolId, change) => {
    await workIn(toolId);
    app.changeWork(placeOf(toolId), change);
  };
  const withContents = (select) =>
    app.withDocuments((byId) =>
      Promise.all(
        select(byId)
          .sort((a, b) => a.title.localeCompare(b.title))
          .map(async (document) => ({
            ...document,
            content: await app.readContent(document),
          })),
      ),
    );
  const documents = () =>
    withContents((byId) => Object.values(byId).filter((it) => !it.deleted));
  const recentlyDeleted = () => withContents(app.recentlyDeletedIn);
  const open = async (document) => {
    await app.sendToTool(document);
    return app.openWork(placeOf(document.toolId), TOOL);
  };
  return { ...app, phone, workIn, type, documents, recentlyDeleted, open };
};

const FAULTS = {
  "fails once": (write, faulty) => write === faulty,
  "is cut off": (write, faulty) => write >= faulty,
};

/**
 * For each write that `act` makes, and each kind of fault: prepares a new app,
 * acts with that fault, restarts, and checks. `check` also learns whether `act`
 * reported success.
 */
export const withEveryFault = async ({ prepare, act, check }) => {
  for (const isFaulty of Object.values(FAULTS))
    for (let faulty = 0, writes = 1; faulty <= writes; faulty++) {
      const app = await launch();
      await prepare(app);
      await app.writePendingDrafts();
      writes = 0;
      app.phone.beforeWrite = () => {
        if (isFaulty(writes++, faulty)) throw new Error("Storage fault");
      };
      const hasSucceeded = await act(app).then(
        () => true,
        () => false,
      );
      expect(writes).toBeGreaterThan(0);
      app.phone.beforeWrite = () => {};
      await check(await launch(app.phone), hasSucceeded);
    }
};
