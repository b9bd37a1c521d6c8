import { textAt, withOutline } from "./editing.js";
import { nameOfKey, speakKeys } from "./keys.js";
import { describeCrossing, describeMove } from "./textbook/describe.js";
import { stopAt } from "./textbook/stops.js";

const NOWHERE = {
  left: "atStart",
  backspace: "atStart",
  up: "atTop",
  down: "atBottom",
};

const crossingOf = (before, after, field, t) => {
  const [from, to] = [before, after].map((line) => {
    const { outline } = withOutline(field, line);
    return outline && stopAt(outline, line);
  });
  return from && to ? describeCrossing(from, to, t) : {};
};

const nameOfTyped = (key, line, t) =>
  key.id === "degree"
    ? t(`field.angleMarks.${textAt(line, key)}`)
    : nameOfKey(key, t);

/**
 * What a screen reader is told after `key` did `done` to `line`. It echoes a
 * keyboard's characters itself, so a key without an id adds only the place.
 */
export const describeKey = ({ key, line, done, field }, wording) => {
  const { t } = wording;
  if (key.action === "clear") return t("field.cleared");
  if (done?.to) return describeMove(done, line.text, wording);
  if (!key.action) {
    const { left, entered } = crossingOf(line, done.line, field, t);
    const name = key.id && nameOfTyped(key, line, t);
    return [left, name, entered].filter(Boolean).join(", ");
  }
  if (!done?.piece) return t(`field.${NOWHERE[key.action] ?? "atEnd"}`);
  const name = speakKeys(done.piece, t);
  return ["left", "right"].includes(key.action)
    ? name
    : t("field.deleted", { name });
};
