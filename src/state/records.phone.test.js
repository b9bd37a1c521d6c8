import * as v from "valibot";
import { launch } from "./testing/device.js";

jest.useFakeTimers();

const withFullStore = async () => {
  const app = await launch();
  await app.writeOrFail("filler", "x".repeat(1000));
  app.phone.totalBytes = app.phone.usedBytes();
  return app;
};

test("what a full store refused is written as soon as there is room", async () => {
  const app = await withFullStore();
  await app.changeSettings({ theme: "dark" });
  await app.writeOrHold("profiles", [app.newProfile("Kept")]);
  expect(app.useHasUnwritten.getState()).toBe(true);
  await app.remove("filler");
  expect(app.useHasUnwritten.getState()).toBe(false);

  const later = await launch(app.phone);
  await later.loadProfiles();
  expect(later.useSettings.getState().theme).toBe("dark");
  expect(later.useProfiles.getState().profiles[0].name).toBe("Kept");
});

test("a refused value can be read, and never overwrites a newer one", async () => {
  const app = await withFullStore();
  await app.writeOrHold("key", "older");
  expect(await app.read("key")).toBe("older");
  app.phone.totalBytes = Infinity;
  await Promise.all([app.writeOrFail("key", "newer"), app.retryUnwritten()]);
  expect(await (await launch(app.phone)).read("key")).toBe("newer");
});

test("a refused value that is removed stays away", async () => {
  const app = await withFullStore();
  await app.writeOrHold("key", "value");
  app.phone.totalBytes = Infinity;
  await app.remove("key");
  expect(app.useHasUnwritten.getState()).toBe(false);
  expect(app.phone.values.has("key")).toBe(false);
});

test("an ordinary write does not list the whole store", async () => {
  const app = await launch();
  await app.writeOrFail("key", 1);
  const listing = jest.spyOn(app.phone.storage, "getAllKeys");
  await app.writeOrFail("key", 2);
  expect(listing).not.toHaveBeenCalled();
});

test("what is left unwritten can be taken over", async () => {
  const first = await withFullStore();
  await first.writeOrHold("key", "value");
  expect(first.isAnythingUnstored()).toBe(true);
  const left = await first.closeRecords();
  const second = await launch(first.phone);
  await second.adoptUnwritten(left);
  expect(await second.readAll("key", v.string())).toEqual(["value"]);
  await second.remove("filler");
  expect(second.isAnythingUnstored()).toBe(false);
});
