import { TOOL_IDS } from "../src/catalogue.js";

export const EVERY_TOOL = TOOL_IDS.map(
  (id) => jest.requireActual(`../src/tools/${id}/tool.js`).tool,
);
