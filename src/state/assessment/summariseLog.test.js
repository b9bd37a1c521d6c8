import { summariseLog } from "./summariseLog.js";

const entry = (type, from, to, toolId) => ({
  type,
  toolId,
  openedAt: new Date(from * 1000).toISOString(),
  closedAt: new Date(to * 1000).toISOString(),
});

test("a summary has each tool once, and counts a closed app as an absence", () =>
  expect(
    summariseLog([
      entry("tool", 0, 5, "graph"),
      entry("absence", 5, 25),
      entry("tool", 25, 30, "calculator"),
      entry("closed", 30, 90),
      entry("tool", 90, 95, "graph"),
      entry("absence", 95, 10),
      entry("clockBack", 99, 10),
      entry("wrongCode", 11, 11),
    ]),
  ).toEqual({
    toolIds: ["graph", "calculator"],
    absences: 3,
    absentMs: 80_000,
    counts: { wrongCode: 1, clockBack: 1, clockAhead: 0, logLost: 0 },
  }));
