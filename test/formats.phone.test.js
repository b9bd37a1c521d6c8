// Each sample is what the app stored in that format, in the middle of a second
// assessment. A sample never changes: a later format must migrate it.
import { TOOL_IDS } from "../src/catalogue.js";
import { launch } from "../src/state/testing/device.js";
import format1 from "./format1.json";
import format2 from "./format2.json";
import { createPhone } from "./phone.js";

jest.useFakeTimers();

const CODE = "4821";

/** What format 1's work becomes, in the tools that now store it otherwise. */
const FROM_FORMAT_1 = {
  statistics: ({ classStart, classWidth, ...work }) => work,
  counting: (work) => ({
    ...work,
    // prettier-ignore
    diagrams: {
      2: { total: "30", inA: "18", inB: "15", inAB: "7" },
      3: { total: "60", inA: "30", inB: "25", inC: "20", inAB: "10", inAC: "8", inBC: "7", inABC: "3" },
    },
  }),
};

const launchOn = ({ secrets, values }, secondsLater = 60) => {
  const phone = createPhone();
  for (const [key, value] of Object.entries(values))
    phone.values.set(key, JSON.stringify(value));
  for (const entry of Object.entries(secrets)) phone.secrets.set(...entry);
  jest.setSystemTime(Date.parse(values.lastSeenAt) + secondsLater * 1000);
  return launch(phone);
};

const workOpenedIn = async (app, toolId) => {
  const place = { prefix: "", toolId };
  const { schema } = require(`../src/tools/${toolId}/work.js`);
  await app.openWork(place, { schema, initialWork: {} });
  return (await app.readDraft(place)).content;
};

const opened = async (app, document) => {
  await app.sendToTool(document);
  return workOpenedIn(app, document.toolId);
};

describe.each([
  [1, format1, FROM_FORMAT_1],
  [2, format2, {}],
])("format %d", (_, sample, migrations) => {
  const { values } = sample;

  test("the settings and profiles open", async () => {
    const app = await launchOn(sample);
    await app.loadProfiles();
    expect(app.useSettings.getState()).toMatchObject(values.settings);
    expect(app.useProfiles.getState().profiles).toMatchObject(values.profiles);
  });

  test("the assessment goes on, ends with its code and keeps its work and logs", async () => {
    const app = await launchOn(sample);
    await app.upgradeFormat();
    expect(await app.read("format")).toBe(2);
    expect(app.activeSession()).toMatchObject(values.sessions.at(-1));
    expect(await app.endAssessment(CODE)).toBe("ended");
    await app.keepAssessmentWork();
    const kept = (await app.documents()).filter(({ title }) =>
      title.startsWith(values.profiles[0].name),
    );
    expect(kept.map(({ content }) => content.roll.length)).toEqual([1, 1]);
    const [earlier] = app.useSessions.getState().sessions;
    expect(await app.readLog(earlier)).toMatchObject(
      values[`log:${earlier.id}`],
    );
  });

  test.each(TOOL_IDS)(
    "the draft and the documents of %s open whole",
    async (toolId) => {
      const app = await launchOn(sample);
      const migrated = migrations[toolId] ?? ((work) => work);
      const apart = toolId === "calculator" && { roll: values.roll };
      expect(await workOpenedIn(app, toolId)).toMatchObject(
        migrated({ ...values[`draft:${toolId}`].content, ...apart }),
      );

      const documents = (await app.documents()).filter(
        (each) => each.toolId === toolId,
      );
      expect(documents).not.toEqual([]);
      for (const document of documents)
        expect(await opened(app, document)).toMatchObject(
          migrated(values[document.contentKey]),
        );
    },
  );
});

test("format 2's deleted, overwritten and replaced work comes back whole", async () => {
  const app = await launchOn(format2);
  const removed = await app.recentlyDeleted();
  expect(removed).toHaveLength(3);
  for (const record of removed)
    expect(await opened(app, await app.restoreDocument(record))).toMatchObject(
      format2.values[record.contentKey],
    );
});

test("format 2's lock and red mark hold", async () => {
  const app = await launchOn(format2, 1);
  expect(await app.endAssessment(CODE)).toBe("locked");
  expect(app.selectMarked(app.useSessions.getState())).toEqual(
    format2.values.sessions[0],
  );
});
