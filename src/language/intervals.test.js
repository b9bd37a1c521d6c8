import { translator } from "./i18n.js";
import { intervalParts, speakInterval } from "./intervals.js";

test.each([
  [{ from: "2", hasFrom: true }, "x ≥ 2", "x is at least 2"],
  [{ from: "2" }, "x > 2", "x is greater than 2"],
  [{ to: "5", hasTo: true }, "x ≤ 5", "x is at most 5"],
  [
    { from: "2", to: "5", hasFrom: true },
    "2 ≤ x < 5",
    "x is at least 2 and less than 5",
  ],
  [
    { from: "2", to: "5", hasTo: true },
    "2 < x ≤ 5",
    "x is greater than 2 and at most 5",
  ],
])("%j is written %s", (interval, written, spoken) => {
  expect(intervalParts("x", interval).join(" ")).toBe(written);
  expect(speakInterval("x", interval, String, translator("en"))).toBe(spoken);
});
