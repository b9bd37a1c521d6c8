import * as fc from "fast-check";
import { launch } from "../testing/device.js";
import { createMemorySyncStore } from "../testing/memorySyncStore.js";
import { syncStore } from "./syncStore.js";

jest.useFakeTimers();

const twoDevices = async () => {
  const cloud = createMemorySyncStore();
  const devices = [await launch(), await launch()];
  for (const device of devices) await device.switchSync(cloud, true);
  const settle = async () => {
    for (const device of [...devices, ...devices])
      await device.synchronise(cloud);
  };
  return { cloud, devices, settle };
};

const save = (device, id, text) =>
  device.saveDocument({ id, toolId: "graph", title: id, content: { text } });

const view = async (device) =>
  (await device.documents()).map(({ title, content }) => [title, content.text]);

test("the shipped store is unavailable, so the switch stays off", async () => {
  const app = await launch();
  expect(await app.switchSync(syncStore, true)).toBe(false);
  expect(app.useSettings.getState().syncEnabled).toBe(false);
});

test("the last write wins, whichever device sends first", async () => {
  const { devices, settle } = await twoDevices();
  await save(devices[1], "A", "earlier");
  jest.advanceTimersByTime(5);
  await save(devices[0], "A", "later");
  await save(devices[0], "B", "earlier");
  jest.advanceTimersByTime(5);
  await save(devices[1], "B", "later");
  await settle();
  for (const device of devices)
    expect(await view(device)).toEqual([
      ["A", "later"],
      ["B", "later"],
    ]);
});

test("a deletion travels as a tombstone without content", async () => {
  const { cloud, devices, settle } = await twoDevices();
  const document = await save(devices[0], "A", "1");
  await settle();
  await devices[0].deleteDocument(document);
  await settle();
  expect(await view(devices[1])).toEqual([]);
  const [tombstone] = (await cloud.pull(null)).documents;
  expect([tombstone.deleted, tombstone.content]).toEqual([true, undefined]);
});

test("edits made offline wait in the queue, across a restart", async () => {
  const { cloud, devices, settle } = await twoDevices();
  cloud.isOnline = false;
  await save(devices[0], "A", "1");
  expect((await save(devices[0], "A", "2")).syncVersion).toBe(2);
  await settle();
  expect(await view(devices[1])).toEqual([]);
  cloud.isOnline = true;
  devices[0] = await launch(devices[0].phone);
  await settle();
  expect(await view(devices[1])).toEqual([["A", "2"]]);
});

test("nothing goes in or out during an assessment", async () => {
  const { devices, settle } = await twoDevices();
  const [pupil, friend] = devices;
  await save(pupil, "A", "mine");
  await pupil.startAssessment({ profile: pupil.newProfile(), code: "1234" });
  await save(friend, "B", "notes");
  await settle();
  expect(await view(pupil)).toEqual([["A", "mine"]]);
  expect(await view(friend)).toEqual([["B", "notes"]]);
  await pupil.endAssessment("1234");
  await settle();
  expect(await view(pupil)).toHaveLength(2);
});

test("two devices converge after any order of edits", () => {
  const step = fc.record({
    device: fc.nat(1),
    id: fc.constantFrom("A", "B", "C"),
    action: fc.constantFrom("save", "rename", "delete", "sync", "race", "flip"),
    // Clocks stand still, run on and are set back.
    clockStep: fc.constantFrom(0, 0, 7, -20),
  });

  return fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 10, maxLength: 40 }),
      async (steps) => {
        const { cloud, devices, settle } = await twoDevices();
        for (const [
          index,
          { device, id, action, clockStep },
        ] of steps.entries()) {
          const app = devices[device];
          const document = await app.findDocument(id);
          jest.setSystemTime(Date.now() + clockStep);
          await {
            save: () => save(app, id, `${index}`),
            rename: () =>
              document && app.renameDocument(document, `${id}${index}`),
            delete: () => document && app.deleteDocument(document),
            sync: () => app.synchronise(cloud),
            race: () =>
              Promise.all(devices.map((each) => each.synchronise(cloud))),
            flip: () => (cloud.isOnline = !cloud.isOnline),
          }[action]();
        }
        cloud.isOnline = true;
        await settle();
        expect(await view(devices[0])).toEqual(await view(devices[1]));
      },
    ),
    { seed: 4, numRuns: 60 },
  );
});
