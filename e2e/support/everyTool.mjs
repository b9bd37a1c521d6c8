// Each tool brings its own strings and keys, and the tests name controls by them.
import { TOOL_IDS } from "../../src/catalogue.js";

await Promise.all(
  TOOL_IDS.map((id) => import(`../../src/tools/${id}/tool.js`)),
);
