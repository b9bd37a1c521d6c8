import { launch } from "../testing/device.js";

jest.useFakeTimers();

const CODE = "4821";
const HOUR = 3_600_000;
const DAY = 24 * HOUR;

const wait = (ms) => jest.advanceTimersByTime(ms);
const turnClock = (ms) => jest.setSystemTime(Date.now() + ms);

const start = (app) =>
  app.startAssessment({ profile: app.newProfile(), code: CODE });

const started = async () => {
  const app = await launch();
  await start(app);
  return app;
};

const isMarked = (app) => Boolean(app.selectMarked(app.useSessions.getState()));

const loggedTypes = async (app) => {
  const { entries } = await app.readLog(app.activeSession());
  return entries.map(({ type }) => type);
};

describe.each([
  ["open", async (app) => app.followClock().then(() => app)],
  ["closed", (app) => launch(app.phone)],
])("when the clock is set back while the app is %s", (_, goOn) => {
  test.each([30_000, 365 * DAY])(
    "by %d ms, the lock still lasts 60 s",
    async (ms) => {
      const first = await started();
      turnClock(ms);
      for (const code of ["0000", "0001", "0002"])
        await first.endAssessment(code);
      wait(20_000);
      await first.logStillRunning();
      turnClock(-ms);
      const app = await goOn(first);
      expect(await loggedTypes(app)).toContain("clockBack");
      wait(39_000);
      expect(await app.endAssessment(CODE)).toBe("locked");
      wait(1000);
      expect(await (await launch(app.phone)).endAssessment(CODE)).toBe("ended");
    },
  );

  test("to before the start, it still ends after 8 hours", async () => {
    const first = await started();
    turnClock(-365 * DAY);
    const app = await goOn(first);
    wait(8 * HOUR - 1);
    expect(await app.endWithoutCode()).toBe("locked");
    wait(1);
    expect(await (await launch(app.phone)).endWithoutCode()).toBe("ended");
  });
});

test("a stored lock that is too far ahead lasts 60 s", async () => {
  const { phone } = await started();
  phone.secrets.set("lockedUntil", `${Date.now() + DAY}`);
  await launch(phone);
  wait(60_000);
  expect(await (await launch(phone)).endAssessment(CODE)).toBe("ended");
});

test("every jump of the clock is logged, and passing time is not", async () => {
  const app = await started();
  for (const change of [wait, turnClock, wait, (ms) => turnClock(-ms)]) {
    change(HOUR);
    await app.followClock();
  }
  expect(await loggedTypes(app)).toEqual(["clockAhead", "clockBack"]);
});

test("ending without the code marks the log for good, and the app for 7 days", async () => {
  const first = await started();
  await first.type("graph", { text: "answer" });
  await first.writePendingDrafts();
  wait(8 * HOUR);
  first.phone.totalBytes = first.phone.usedBytes();
  expect(isMarked(first)).toBe(false);
  expect(await first.endWithoutCode()).toBe("ended");

  first.phone.totalBytes = Infinity;
  const app = await launch(first.phone);
  await app.keepAssessmentWork();
  expect(await app.documents()).toHaveLength(1);
  await start(app);
  await app.endAssessment(CODE);
  wait(7 * DAY - 1);
  expect(isMarked(app)).toBe(true);
  wait(1);
  expect(isMarked(app)).toBe(false);
  const { sessions } = app.useSessions.getState();
  expect(sessions.map(app.kindOf)).toEqual(["assessment", "assessment"]);
  expect(sessions.map(app.markedAtOf).map(Boolean)).toEqual([true, false]);
});

test.each([
  ["ahead", [365 * DAY]],
  ["back and a little ahead", [-30 * DAY, 8 * HOUR]],
])("ending with the clock set %s leaves the same mark", async (_, turns) => {
  const app = await started();
  const rightTime = Date.now();
  for (const ms of turns) {
    turnClock(ms);
    await app.followClock();
  }
  expect(await app.endWithoutCode()).toBe("ended");
  jest.setSystemTime(rightTime);
  const later = await launch(app.phone);
  wait(7 * DAY - 1);
  expect(isMarked(later)).toBe(true);
  wait(1);
  expect(isMarked(later)).toBe(false);
});
