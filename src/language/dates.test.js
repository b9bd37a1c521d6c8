import {
  formatDuration,
  formatMoment,
  formatTime,
  formatTimeSince,
} from "./dates.js";
import { i18n } from "./i18n.js";

const AFTERNOON = new Date(2027, 2, 6, 14, 5, 9);

test.each([
  ["en", "6 Mar 2027, 14:05"],
  ["nl", "6 mrt 2027, 14:05"],
])("in %s the day comes first and the clock has 24 hours", (language, text) => {
  i18n.changeLanguage(language);
  expect(formatMoment(AFTERNOON.toISOString())).toBe(text);
  expect(formatTime(AFTERNOON.getTime())).toBe("14:05:09");
});

test("a time on a later day has its date, and keeps its seconds", () => {
  i18n.changeLanguage("en");
  expect(formatTimeSince(new Date(2027, 2, 6), AFTERNOON)).toBe("14:05:09");
  expect(formatTimeSince(new Date(2027, 2, 5), AFTERNOON)).toBe(
    "6 Mar 2027, 14:05:09",
  );
});

test.each([
  [0, "0 s"],
  [200, "1 s"],
  [120_000, "2 min"],
  [3_725_000, "1 h 2 min 5 s"],
])("%d ms is %s", (ms, text) => {
  i18n.changeLanguage("en");
  expect(formatDuration(ms)).toBe(text);
});
