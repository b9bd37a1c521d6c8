import { EMPTY_WORK, launch } from "./testing/device.js";

jest.useFakeTimers();

const afterRestart = async ({ phone }, toolId) =>
  (await launch(phone)).workIn(toolId);

test("a draft is written once, a second after the last change", async () => {
  const app = await launch();
  app.phone.beforeWrite = jest.fn();
  await app.type("statistics", { text: "1" });
  await jest.advanceTimersByTimeAsync(900);
  await app.type("statistics", { text: "12" });
  await jest.advanceTimersByTimeAsync(900);
  expect(app.phone.beforeWrite).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(100);
  expect(app.phone.beforeWrite.mock.calls).toEqual([["draft:statistics"]]);
  expect((await afterRestart(app, "statistics")).text).toBe("12");
});

test("steady typing is written at least every 5 seconds", async () => {
  const app = await launch();
  const writtenAt = [Date.now()];
  app.phone.beforeWrite = () => writtenAt.push(Date.now());
  for (let key = 0; key < 60; key++) {
    await app.type("statistics", { text: `${key}` });
    await jest.advanceTimersByTimeAsync(300);
  }
  const gaps = [...writtenAt.slice(1), Date.now()].map(
    (time, index) => time - writtenAt[index],
  );
  expect(Math.max(...gaps)).toBeLessThanOrEqual(5000);
  expect(gaps.length).toBeLessThan(10);
});

test("only what changed is written", async () => {
  const app = await launch();
  await app.type("calculator", { text: "1", roll: ["a"] });
  await app.writePendingDrafts();
  app.phone.beforeWrite = jest.fn();
  await app.type("calculator", { text: "2", roll: ["a"] });
  await app.writePendingDrafts();
  expect(app.phone.beforeWrite.mock.calls).toEqual([["draft:calculator"]]);
});

test("a change that is taken back while it is being written is not what stays", async () => {
  const app = await launch();
  await app.type("graph", { text: "first" });
  await app.writePendingDrafts();
  await app.type("graph", { text: "second" });
  const writing = app.writePendingDrafts();
  await app.type("graph", { text: "first" });
  await Promise.all([writing, app.writePendingDrafts()]);
  expect((await afterRestart(app, "graph")).text).toBe("first");
});

test.each([
  "{",
  "null",
  "[]",
  '"text"',
  '{"content":{"text":5},"documentId":null,"isChanged":true}',
])("the damaged draft %s opens empty and harms no other", async (damaged) => {
  const app = await launch();
  await app.type("graph", { text: "x" });
  await app.writePendingDrafts();
  app.phone.values.set("draft:statistics", damaged);
  expect(await afterRestart(app, "statistics")).toEqual(EMPTY_WORK);
  expect((await afterRestart(app, "graph")).text).toBe("x");
});

test.each([
  ["roll", { text: "1+", roll: [] }],
  ["draft:calculator", { text: "", roll: ["a"] }],
])("damage to %s spares the rest of the calculator", async (key, spared) => {
  const app = await launch();
  await app.type("calculator", { text: "1+", roll: ["a"] });
  await app.writePendingDrafts();
  app.phone.values.set(key, "[7]");
  expect(await afterRestart(app, "calculator")).toEqual(spared);
});

test("a draft that cannot be read is not opened, so it is not overwritten", async () => {
  const first = await launch();
  await first.type("graph", { text: "x" });
  await first.writePendingDrafts();
  const app = await launch(first.phone);
  app.phone.beforeRead = () => {
    throw new Error("Busy");
  };
  await expect(app.type("graph", { text: "y" })).rejects.toThrow("Busy");
  app.phone.beforeRead = () => {};
  expect((await app.workIn("graph")).text).toBe("x");
});

test("a full store is reported, keeps the earlier draft, and is tried again", async () => {
  const app = await launch();
  await app.type("graph", { text: "x" });
  await app.writePendingDrafts();
  app.phone.totalBytes = app.phone.usedBytes();
  await app.type("graph", { text: "x+1" });
  await app.writePendingDrafts();
  expect(app.useHasUnwritten.getState()).toBe(true);
  expect(app.phone.values.get("draft:graph")).toContain('"x"');

  app.phone.totalBytes = Infinity;
  await app.writePendingDrafts();
  expect(app.useHasUnwritten.getState()).toBe(false);
  expect((await afterRestart(app, "graph")).text).toBe("x+1");
});

test("one damaged setting costs no other", async () => {
  const { phone } = await launch();
  phone.values.set(
    "settings",
    '{"language":"nl","theme":7,"firstRunDone":true}',
  );
  expect((await launch(phone)).useSettings.getState()).toMatchObject({
    language: "nl",
    theme: "system",
    firstRunDone: true,
  });
});

test("a roll without its draft counts as unsaved work", async () => {
  const app = await launch();
  await app.type("calculator", { roll: ["a"] });
  await app.writePendingDrafts();
  app.phone.values.delete("draft:calculator");
  expect(await (await launch(app.phone)).hasUnsavedWork("calculator")).toBe(
    true,
  );
});
