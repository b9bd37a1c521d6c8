import { EMPTY_WORK, launch, withEveryFault } from "../testing/device.js";

jest.useFakeTimers();

const CODE = "4821";
const HOUR = 3_600_000;

const start = (app, options = { code: CODE }) =>
  app.startAssessment({ profile: app.newProfile("Test"), ...options });

const started = async (options) => {
  const app = await launch();
  await start(app, options);
  return app;
};

const wait = (ms) => jest.advanceTimersByTime(ms);
const lastSession = (app) => app.useSessions.getState().sessions.at(-1);
const kindNow = (app) => app.activeSession() && app.kindOf(app.activeSession());
const entriesOf = async (app) => (await app.readLog(lastSession(app))).entries;

const EARLIER = { text: "notes", roll: ["earlier"] };

test("only the right code ends it, and no store holds the code", async () => {
  const app = await started();
  expect([...app.phone.secrets.keys()]).toEqual(["salt"]);
  expect(app.phone.values.get("sessions")).not.toContain(`"${CODE}"`);
  expect(lastSession(app).codeHash).not.toBe(
    lastSession(await started()).codeHash,
  );
  expect(await app.endAssessment("0000")).toBe("wrongCode");
  expect(await app.endAssessment(CODE)).toBe("ended");
  expect(app.phone.secrets.size).toBe(0);
});

test("three wrong codes lock ending for 60 s, across restarts", async () => {
  const { phone } = await started();
  const tryCode = async (code) => (await launch(phone)).endAssessment(code);
  expect(await tryCode("0000")).toBe("wrongCode");
  expect(await tryCode("0001")).toBe("wrongCode");
  expect(await tryCode("0002")).toBe("locked");
  expect([...phone.secrets.keys()]).toEqual(["salt", "lockedUntil"]);
  wait(59_000);
  expect(await tryCode(CODE)).toBe("locked");
  wait(1000);
  expect(await tryCode(CODE)).toBe("ended");
});

test("codes sent all at once get no extra tries", async () => {
  const app = await started();
  const outcomes = await Promise.all(
    ["0000", "0001", "0002", CODE].map(app.endAssessment),
  );
  expect(outcomes).toEqual(["wrongCode", "wrongCode", "locked", "locked"]);
});

test("practice restricts, survives a restart and ends without a code", async () => {
  const app = await launch((await started({})).phone);
  expect(kindNow(app)).toBe("practice");
  expect(await app.endAssessment()).toBe("ended");
  expect(kindNow(app)).toBeUndefined();
});

test("earlier work is hidden and comes back; the assessment's work is kept", async () => {
  const app = await launch();
  await app.type("calculator", EARLIER);
  await start(app);
  expect(await app.workIn("calculator")).toEqual(EMPTY_WORK);
  await app.type("calculator", { roll: ["answer"] });
  await app.workIn("graph");
  await app.endAssessment(CODE);

  const later = await launch(app.phone);
  await later.keepAssessmentWork();
  await later.keepAssessmentWork();
  expect(await later.workIn("calculator")).toEqual(EARLIER);
  expect(await later.documents()).toMatchObject([
    { toolId: "calculator", title: "Test", content: { roll: ["answer"] } },
  ]);
  expect(await later.keysStartingWith("session:")).toEqual([]);
});

test("the log has tools, absences, a forced close and wrong codes, with times", async () => {
  jest.setSystemTime(0);
  const first = await started();
  const at = (seconds) => wait(seconds * 1000 - Date.now());
  at(1);
  await first.logToolOpened("graph");
  at(2);
  await first.logPresence(false);
  at(3);
  await first.logPresence(true);
  at(4);
  await first.logStillRunning();
  at(9);
  const app = await launch(first.phone);
  at(10);
  await app.endAssessment("0000");

  const seconds = (time) => Date.parse(time) / 1000;
  expect(
    (await entriesOf(app)).map(({ type, openedAt, closedAt }) => [
      type,
      seconds(openedAt),
      seconds(closedAt),
    ]),
  ).toEqual([
    ["tool", 1, 4],
    ["absence", 2, 3],
    ["closed", 4, 9],
    ["wrongCode", 10, 10],
  ]);
});

test("a log that was removed says so", async () => {
  const { phone, activeSession } = await started();
  phone.values.delete(`log:${activeSession().id}`);
  expect(await entriesOf(await launch(phone))).toMatchObject([
    { type: "logLost" },
  ]);
});

const damage = (phone, key, change) => {
  const value = JSON.parse(phone.values.get(key));
  change(value);
  phone.values.set(key, JSON.stringify(value));
};

test.each([
  { openedAt: "yesterday" },
  { openedAt: "2027-01-06T09:00:00 +01" },
  { toolId: undefined },
])("a log entry damaged by %j is marked, and costs no other", async (fault) => {
  const app = await started();
  for (const toolId of ["graph", "algebra"]) await app.logToolOpened(toolId);
  damage(app.phone, `log:${app.activeSession().id}`, (log) => {
    Object.assign(log.entries[0], fault);
    log.lastSeenAt = 7;
  });
  expect(await entriesOf(await launch(app.phone))).toMatchObject([
    { type: "logLost" },
    { toolId: "algebra" },
    { type: "closed" },
  ]);
});

test("a damaged earlier session costs no other, and interrupts nothing", async () => {
  const app = await launch();
  for (let round = 0; round < 2; round++) {
    await start(app);
    await app.endAssessment(CODE);
  }
  await start(app);
  damage(app.phone, "sessions", (sessions) => (sessions[0].startedAt = 7));
  const later = await launch(app.phone);
  expect(kindNow(later)).toBe("assessment");
  expect(later.useSessions.getState().sessions).toHaveLength(2);
});

test("a damaged profile costs no other", async () => {
  const { phone, newProfile } = await launch();
  phone.values.set("profiles", JSON.stringify([7, newProfile("Kept")]));
  const app = await launch(phone);
  await app.loadProfiles();
  expect(app.useProfiles.getState().profiles).toMatchObject([{ name: "Kept" }]);
});

test("the log is rewritten only when it changes", async () => {
  const app = await started();
  app.phone.beforeWrite = jest.fn();
  await app.logStillRunning();
  await app.logPresence(true);
  expect(app.phone.beforeWrite.mock.calls).toEqual([["lastSeenAt"]]);
});

test("a tool is logged for each visit, and not for a remount", async () => {
  const app = await started();
  for (const awayMs of [0, 1000, 0]) {
    await app.logToolOpened("graph");
    await app.logToolClosed("graph");
    wait(awayMs);
  }
  expect(await entriesOf(app)).toHaveLength(2);
});

test("closing one tool leaves the tool that replaced it open", async () => {
  const app = await started();
  for (const toolId of ["graph", "algebra"]) await app.logToolOpened(toolId);
  await app.logToolClosed("graph");
  const open = (await entriesOf(app)).filter(({ closedAt }) => !closedAt);
  expect(open).toMatchObject([{ toolId: "algebra" }]);
});

test("a log and work that a full store refused are stored once there is room", async () => {
  const app = await started();
  app.phone.totalBytes = app.phone.usedBytes();
  await app.logToolOpened("graph");
  await app.type("graph", { text: "answer" });
  await app.endAssessment(CODE);
  expect(await entriesOf(app)).toMatchObject([{ toolId: "graph" }]);
  app.phone.totalBytes = Infinity;
  await app.keepAssessmentWork();
  expect(app.useHasUnwritten.getState()).toBe(false);

  const later = await launch(app.phone);
  expect(await entriesOf(later)).toMatchObject([{ toolId: "graph" }]);
  expect(await later.documents()).toMatchObject([
    { content: { text: "answer" } },
  ]);
  expect(await later.keysStartingWith("session:")).toEqual([]);
});

test.each([false, true])(
  "a log that a full store cut short shows the gap (ended first: %s)",
  async (isEnded) => {
    const app = await started();
    await app.logToolOpened("graph");
    const lostFrom = new Date().toISOString();
    app.phone.totalBytes = app.phone.usedBytes();
    wait(1000);
    await app.logToolOpened("algebra");
    await app.logPresence(false);
    wait(1000);
    await app.logStillRunning();
    if (isEnded) await app.endAssessment(CODE);

    await launch(app.phone);
    app.phone.totalBytes = Infinity;
    expect(
      (await entriesOf(await launch(app.phone))).slice(0, 2),
    ).toMatchObject([
      { toolId: "graph" },
      { type: "logLost", openedAt: lostFrom },
    ]);
  },
);

test("only an assessment in which something was typed has work to show", async () => {
  const app = await launch();
  for (const toolIds of [["graph"], []]) {
    await start(app);
    for (const toolId of toolIds) await app.type(toolId, { text: "answer" });
    await app.endAssessment(CODE);
    await app.keepAssessmentWork();
    expect(await app.hasKeptWork(lastSession(app))).toBe(toolIds.length > 0);
  }
});

test("profile names stay distinct", async () => {
  const app = await launch();
  await app.loadProfiles();
  for (const name of ["", "B", "b"]) await app.putProfile(app.newProfile(name));
  expect(app.useProfiles.getState().profiles.map(app.profileName)).toEqual([
    "b (2)",
    "B",
    "Class test (2)",
    "Class test",
  ]);
});

test("an assessment's roll is kept without its draft, and stays deleted", async () => {
  const first = await started();
  const prefix = first.workPrefix(first.activeSession());
  await first.type("calculator", { roll: ["answer"] });
  await first.endAssessment(CODE);
  first.phone.values.delete(`${prefix}draft:calculator`);

  const app = await launch(first.phone);
  await app.keepAssessmentWork();
  const [document] = await app.documents();
  expect(document.content).toEqual({ roll: ["answer"] });
  await app.deleteDocument(document);
  await app.keepAssessmentWork();
  expect(await app.documents()).toEqual([]);
});

describe.each([
  ["ordinary storage is cleared", (phone) => phone.values.clear()],
  ["the sessions are damaged", (phone) => phone.values.set("sessions", "[1]")],
  ["the secure store is cleared", (phone) => phone.secrets.clear()],
])("when %s", (_, tamper) => {
  test("it is interrupted, and ends after 8 hours with a mark", async () => {
    const { phone } = await started();
    tamper(phone);
    expect(kindNow(await launch(phone))).toBe("interrupted");
    wait(8 * HOUR - 1);
    const app = await launch(phone);
    expect(await app.endAssessment(CODE)).toBe("locked");
    expect(await app.endWithoutCode()).toBe("locked");
    wait(1);
    expect(await app.endWithoutCode()).toBe("ended");
    const later = await launch(phone);
    expect(kindNow(later)).toBeUndefined();
    expect(later.kindOf(lastSession(later))).toBe("interrupted");
    expect(later.selectMarked(later.useSessions.getState())).toBeDefined();
  });
});

test("after 8 hours a wrong code still does not end it", async () => {
  const app = await started();
  wait(100 * HOUR);
  expect(await (await launch(app.phone)).endAssessment()).toBe("wrongCode");
});

test.each(["sessions", "salt"])(
  "nothing starts while %s cannot be read",
  async (unreadable) => {
    const { phone } = await started();
    phone.beforeRead = (key) => {
      if (key === unreadable) throw new Error("Busy");
    };
    await expect(launch(phone)).rejects.toThrow("Busy");
    phone.beforeRead = () => {};
    expect(kindNow(await launch(phone))).toBe("assessment");
  },
);

test("a full store does not keep the teacher from ending, or lose the work", async () => {
  const app = await started();
  await app.type("graph", { text: "answer" });
  await app.writePendingDrafts();
  app.phone.totalBytes = app.phone.usedBytes();
  expect(await app.endAssessment(CODE)).toBe("ended");
  const later = await launch(app.phone);
  expect(kindNow(later)).toBeUndefined();
  await expect(later.keepAssessmentWork()).rejects.toThrow("full");
  app.phone.totalBytes = Infinity;
  await later.keepAssessmentWork();
  expect(await later.documents()).toMatchObject([
    { content: { text: "answer" } },
  ]);
});

test("no fault in starting interrupts, unlocks or loses work", () =>
  withEveryFault({
    prepare: (app) => app.type("calculator", EARLIER),
    act: (app) => start(app),
    check: async (app, hasStarted) => {
      expect(kindNow(app)).toBe(hasStarted ? "assessment" : undefined);
      expect(await app.endAssessment(CODE)).toBe("ended");
      expect(await app.workIn("calculator")).toEqual(EARLIER);
    },
  }));

test("no fault in ending interrupts, ends it unasked or loses work", async () => {
  let hasEnded;
  await withEveryFault({
    prepare: async (app) => {
      await app.type("calculator", EARLIER);
      await start(app);
      await app.type("calculator", { text: "answer", roll: ["line"] });
    },
    act: async (app) => {
      hasEnded = false;
      hasEnded = (await app.endAssessment(CODE)) === "ended";
      await app.keepAssessmentWork();
    },
    check: async (app) => {
      expect(kindNow(app)).toBe(hasEnded ? undefined : "assessment");
      await app.endAssessment(CODE);
      await app.keepAssessmentWork();
      expect(await app.workIn("calculator")).toEqual(EARLIER);
      expect(await app.documents()).toMatchObject([
        { content: { text: "answer", roll: ["line"] } },
      ]);
      expect(app.phone.secrets.size).toBe(0);
    },
  });
});
