// format1.json is what the app stored in format version 1, in the middle of a
// second assessment. It never changes: a later format must migrate it.
import { TOOL_IDS } from "../src/catalogue.js";
import { launch } from "../src/state/testing/device.js";
import { secrets, values } from "./format1.json";
import { createPhone } from "./phone.js";

jest.useFakeTimers();

const CODE = "4821";

const launchOnSample = () => {
  const phone = createPhone();
  for (const [key, value] of Object.entries(values))
    phone.values.set(key, JSON.stringify(value));
  phone.secrets.set("salt", secrets.salt);
  jest.setSystemTime(Date.parse(values.lastSeenAt) + 1000);
  return launch(phone);
};

const workOpenedIn = async (app, toolId) => {
  const place = { prefix: "", toolId };
  const { schema } = require(`../src/tools/${toolId}/work.js`);
  await app.openWork(place, { schema, initialWork: {} });
  return (await app.readDraft(place)).content;
};

test("the settings and profiles open", async () => {
  const app = await launchOnSample();
  await app.loadProfiles();
  expect(app.useSettings.getState()).toMatchObject(values.settings);
  expect(app.useProfiles.getState().profiles).toMatchObject(values.profiles);
});

test("the assessment goes on, ends with its code and keeps its work and logs", async () => {
  const app = await launchOnSample();
  expect(app.kindOf(app.activeSession())).toBe("assessment");
  expect(await app.endAssessment(CODE)).toBe("ended");
  await app.keepAssessmentWork();
  const kept = (await app.documents()).filter(({ title }) =>
    title.startsWith("Hoofdstuk 3"),
  );
  expect(kept.map(({ content }) => content.roll.length)).toEqual([1, 1]);
  const [earlier] = app.useSessions.getState().sessions;
  expect(await app.readLog(earlier)).toMatchObject(values[`log:${earlier.id}`]);
});

test.each(TOOL_IDS)(
  "the draft and the documents of %s open whole",
  async (toolId) => {
    const app = await launchOnSample();
    const apart = toolId === "calculator" && { roll: values.roll };
    expect(await workOpenedIn(app, toolId)).toMatchObject({
      ...values[`draft:${toolId}`].content,
      ...apart,
    });

    const documents = (await app.documents()).filter(
      (each) => each.toolId === toolId,
    );
    expect(documents).not.toEqual([]);
    for (const document of documents) {
      await app.sendToTool(document);
      expect(await workOpenedIn(app, toolId)).toMatchObject(
        values[document.contentKey],
      );
    }
  },
);
