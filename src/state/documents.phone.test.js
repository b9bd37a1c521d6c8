import { launch, withEveryFault } from "./testing/device.js";

jest.useFakeTimers();

const save = async (app, title, text) => {
  await app.type("graph", { text });
  await app.saveWork("graph", { title });
};

const texts = async (app) =>
  Object.fromEntries(
    (await app.documents()).map(({ title, content }) => [title, content.text]),
  );

test("the same title updates a document; another title makes a new one", async () => {
  const app = await launch();
  await save(app, "A", "1");
  await save(app, "A", "2");
  await save(app, "B", "3");
  expect(await texts(await launch(app.phone))).toEqual({ A: "2", B: "3" });
  await app.emptyRecentlyDeleted();
  expect(await app.keysStartingWith("content:")).toHaveLength(2);
});

test.each(["", "  ", "a".repeat(61)])(
  "the title '%s' is refused",
  async (title) => {
    const app = await launch();
    await expect(save(app, title, "1")).rejects.toThrow();
    expect(await app.documents()).toEqual([]);
  },
);

test("rename, duplicate, delete and its undo keep the content", async () => {
  const app = await launch();
  await save(app, "A", "1");
  const renamed = await app.renameDocument((await app.documents())[0], "B");
  await app.duplicateDocument(renamed, "C");
  await app.deleteDocument(renamed);
  expect(await texts(app)).toEqual({ C: "1" });
  await app.restoreDocument(renamed);
  expect(await texts(await launch(app.phone))).toEqual({ B: "1", C: "1" });
});

test("work is unsaved after a change, and after its document is deleted", async () => {
  const app = await launch();
  expect(await app.hasUnsavedWork("graph")).toBe(false);
  await app.type("graph", { text: "1" });
  expect(await app.hasUnsavedWork("graph")).toBe(true);
  await app.saveWork("graph", { title: "A" });
  expect(await app.hasUnsavedWork("graph")).toBe(false);
  await app.deleteDocument((await app.documents())[0]);
  expect(await app.hasUnsavedWork("graph")).toBe(true);
});

test("titles within a tool stay distinct", async () => {
  const app = await launch();
  const add = (title, toolId = "graph") =>
    app.saveDocument({ toolId, title, content: { text: "" } });
  const long = "x".repeat(60);
  const first = await add("A");
  await add("a");
  await add("A", "algebra");
  await app.deleteDocument(first);
  await add("A");
  await app.restoreDocument(first);
  await app.duplicateDocument(await add(long), long);
  expect((await app.documents()).map(({ title }) => title).sort()).toEqual([
    "A",
    "A",
    "A (3)",
    "a (2)",
    `${"x".repeat(56)} (2)`,
    long,
  ]);
});

test("opening a document puts it in its tool", async () => {
  const app = await launch();
  await save(app, "A", "1");
  await save(app, "B", "2");
  const [a] = await app.documents();
  expect(await app.open(a)).toEqual({ title: "A", state: "whole" });
  expect((await app.workIn("graph")).text).toBe("1");
  expect(await app.sourceOfWork("graph")).toMatchObject({ title: "A" });
});

test.each(["[", "null", "{}", '{"text":5,"roll":[]}'])(
  "the damaged document %s says so, and leaves the draft",
  async (damaged) => {
    const app = await launch();
    await save(app, "A", "1");
    await app.type("graph", { text: "unsaved" });
    const [a] = await app.documents();
    app.phone.values.set(a.contentKey, damaged);
    expect(await app.open(a)).toEqual({ title: "A", state: "damaged" });
    expect((await app.workIn("graph")).text).toBe("unsaved");
    expect(await app.hasUnsavedWork("graph")).toBe(true);
  },
);

test("a document that has only its roll opens that, and says so", async () => {
  const app = await launch();
  const content = { text: 5, roll: ["a"] };
  const document = await app.saveDocument({
    toolId: "calculator",
    title: "A",
    content,
  });
  expect((await app.open(document)).state).toBe("partlyDamaged");
  expect(await app.workIn("calculator")).toEqual({ text: "", roll: ["a"] });
});

test("start-up reads no document, and the list reads no content", async () => {
  const { phone } = await launch();
  await save(await launch(phone), "A", "1");
  const read = [];
  phone.beforeRead = (key) => read.push(key.split(":")[0]);
  const app = await launch(phone);
  expect(read).not.toContain("doc");
  await app.eraseExpired();
  expect(read).toContain("doc");
  expect(read).not.toContain("content");
});

test.each([1, 600_000])(
  "no fault in saving %d characters loses or damages earlier work",
  async (length) => {
    const [earlier, later] = ["a", "b"].map((letter) => letter.repeat(length));
    await withEveryFault({
      prepare: async (app) => {
        await save(app, "Other", "kept");
        await save(app, "A", earlier);
      },
      act: (app) => save(app, "A", later),
      check: async (app, hasSucceeded) => {
        const { A, Other } = await texts(app);
        expect(Other).toBe("kept");
        expect(A === (hasSucceeded ? later : earlier)).toBe(true);
        const { text } = await app.workIn("graph");
        expect([earlier, later].includes(text)).toBe(true);
      },
    });
  },
);

test("a document opens in a full store", async () => {
  const app = await launch();
  await save(app, "A", "a long text");
  await save(app, "B", "1");
  app.phone.totalBytes = app.phone.usedBytes();
  await app.open((await app.documents())[0]);
  expect((await app.workIn("graph")).text).toBe("a long text");
});

test("a row that was listed before a save acts on the newest content", async () => {
  const app = await launch();
  await save(app, "A", "1");
  const [listed] = await app.documents();
  await save(app, "A", "2");
  await app.duplicateDocument(listed, "B");
  await app.deleteDocument(listed);
  await app.restoreDocument(listed);
  await app.open(listed);
  expect(await texts(app)).toEqual({ A: "2", B: "2" });
  expect((await app.workIn("graph")).text).toBe("2");
});

test("a draft that is being written does not undo opening a document", async () => {
  const app = await launch();
  await save(app, "A", "1");
  const [document] = await app.documents();
  await app.type("graph", { text: "2" });
  await Promise.all([app.open(document), app.writePendingDrafts()]);
  await jest.advanceTimersByTimeAsync(1000);
  expect((await (await launch(app.phone)).workIn("graph")).text).toBe("1");
});
