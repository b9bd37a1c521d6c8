import { launch } from "./testing/device.js";

jest.useFakeTimers();

const withFullStore = async () => {
  const app = await launch();
  await app.write("filler", "x".repeat(1000));
  app.phone.totalBytes = app.phone.usedBytes();
  return app;
};

test("what a full store refused is written as soon as there is room", async () => {
  const app = await withFullStore();
  await app.changeSettings({ theme: "dark" });
  await app.keep("profiles", [app.newProfile("Kept")]);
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
  await app.keep("key", "older");
  expect(await app.read("key")).toBe("older");
  app.phone.totalBytes = Infinity;
  await Promise.all([app.write("key", "newer"), app.retryUnwritten()]);
  expect(await (await launch(app.phone)).read("key")).toBe("newer");
});

test("a refused value that is removed stays away", async () => {
  const app = await withFullStore();
  await app.keep("key", "value");
  app.phone.totalBytes = Infinity;
  await app.remove("key");
  expect(app.useHasUnwritten.getState()).toBe(false);
  expect(app.phone.values.has("key")).toBe(false);
});

test("an ordinary write does not list the whole store", async () => {
  const app = await launch();
  await app.write("key", 1);
  const listing = jest.spyOn(app.phone.storage, "getAllKeys");
  await app.write("key", 2);
  expect(listing).not.toHaveBeenCalled();
});
