import { TOOL_IDS } from "../../src/catalogue.js";

/** `count` documents as stored records, a day apart and spread over the tools. */
export const storedDocuments = (count, content = {}) =>
  Object.fromEntries(
    Array.from({ length: count }, (_, index) => [
      [
        `doc:${index}`,
        {
          id: `${index}`,
          toolId: TOOL_IDS[index % TOOL_IDS.length],
          title: `Document ${index}`,
          isDraft: false,
          updatedAt: new Date(2027, 0, index).toISOString(),
          editId: `${index}`,
          deleted: false,
          syncVersion: 1,
          pushedVersion: 0,
          contentKey: `content:${index}`,
        },
      ],
      [`content:${index}`, content],
    ]).flat(),
  );
