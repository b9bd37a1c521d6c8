import { launch } from "./testing/device.js";

jest.useFakeTimers();

const DAY = 24 * 3_600_000;
const PLACE = { prefix: "", toolId: "graph" };

const save = async (app, title, text) => {
  await app.type("graph", { text });
  return app.saveWork("graph", { title });
};

const removeBy = async (app, message, change) => {
  const keeping = app.keepRemovedWork("graph", app.openedDraft(PLACE), message);
  await app.type("graph", change);
  await keeping;
};

const textsIn = async (list) =>
  (await list()).map(({ content }) => content.text).sort();

test("two documents deleted in a row both come back, after a restart", async () => {
  const first = await launch();
  const documents = [await save(first, "A", "1"), await save(first, "B", "2")];
  for (const document of documents) await first.deleteDocument(document);
  const app = await launch(first.phone);
  expect(await app.documents()).toEqual([]);
  for (const document of await app.recentlyDeleted())
    await app.restoreDocument(document);
  expect(await textsIn(app.documents)).toEqual(["1", "2"]);
  expect(await app.recentlyDeleted()).toEqual([]);
});

test("saving over a document keeps its earlier version, unless that is the same", async () => {
  const app = await launch();
  for (const text of ["1", "2", "2"]) await save(app, "A", text);
  const [earlier, ...others] = await app.recentlyDeleted();
  expect(others).toEqual([]);
  await app.restoreDocument(earlier);
  expect(await app.documents()).toMatchObject([
    { title: "A", content: { text: "2" } },
    { title: "A (2)", content: { text: "1" } },
  ]);
});

test("opening a document keeps the unsaved work that it replaces, and no saved work", async () => {
  const app = await launch();
  const document = await save(app, "A", "1");
  await app.open(document);
  await app.type("graph", { text: "unsaved" });
  await app.open(document);
  const later = await launch(app.phone);
  expect(await textsIn(later.recentlyDeleted)).toEqual(["unsaved"]);
});

test("removing row after row keeps one copy, until there is more to lose", async () => {
  const app = await launch();
  const rolls = async () =>
    (await app.recentlyDeleted()).map(({ content }) => content.roll.join(""));
  await app.type("graph", { roll: [..."abc"] });
  await removeBy(app, "Row 2 deleted", { roll: [..."ac"] });
  await removeBy(app, "Row 1 deleted", { roll: [..."c"] });
  expect(await rolls()).toEqual(["abc"]);
  await app.type("graph", { roll: [..."cde"] });
  await removeBy(app, "Row 2 deleted", { roll: [..."ce"] });
  await removeBy(app, "Started afresh", { roll: [..."c"] });
  expect(await rolls()).toEqual(["abc", "cde", "ce"]);
  await app.emptyRecentlyDeleted();
  await removeBy(app, "Started afresh", { roll: [] });
  expect(await rolls()).toEqual(["c"]);
});

test("it is erased after 30 days, and only a document leaves a tombstone", async () => {
  const app = await launch();
  const document = await save(app, "A", "1");
  await app.deleteDocument(document);
  await removeBy(app, "Cleared", { text: "" });
  jest.advanceTimersByTime(30 * DAY);
  await app.eraseExpired();
  expect(await app.recentlyDeleted()).toHaveLength(2);
  jest.advanceTimersByTime(1000);
  await app.eraseExpired();
  expect(await app.keysStartingWith("content:")).toEqual([]);
  expect(await app.readAll("doc:", app.documentSchema)).toMatchObject([
    { id: document.id, deleted: true, contentKey: null },
  ]);
  await expect(app.restoreDocument(document)).rejects.toThrow();
});

test("in a full store deleting leaves its tombstone, and emptying makes room", async () => {
  const app = await launch();
  const document = await save(app, "A", "x".repeat(500));
  app.phone.totalBytes = app.phone.usedBytes();
  await app.type("algebra", { text: "waiting" });
  await app.writePendingDrafts();
  await app.deleteDocument(document);
  expect(app.phone.values.get(`doc:${document.id}`)).toContain(
    '"deleted":true',
  );
  expect(app.useHasUnwritten.getState()).toBe(true);
  await app.emptyRecentlyDeleted();
  expect((await (await launch(app.phone)).workIn("algebra")).text).toBe(
    "waiting",
  );
});

test("work cleared in a full store waits in memory", async () => {
  const app = await launch();
  await app.type("graph", { text: "typed" });
  await app.writePendingDrafts();
  app.phone.totalBytes = app.phone.usedBytes();
  await removeBy(app, "Cleared", { text: "" });
  expect(app.useHasUnwritten.getState()).toBe(true);
  expect(await textsIn(app.recentlyDeleted)).toEqual(["typed"]);
});
