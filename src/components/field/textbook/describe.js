import { speakKeys } from "../keys.js";
import { speakText } from "../speakText.js";
import { isEmpty } from "./places.js";
import { pathOf } from "./stops.js";

const KINDS = { mixed: "fraction", tens: "power", lowered: "logarithm" };

const edgeOf = ({ kind }, side, t) => t(`field.${side}.${KINDS[kind] ?? kind}`);

const nameOf = ({ name }, t) => t(`field.places.${name}`);

const contentOf = (place, text, wording) =>
  isEmpty(place)
    ? wording.t("field.empty")
    : speakText(text.slice(place.start, place.end), wording);

/** A move in `text`, in words: the place that it entered or left, or what it passed. */
export const describeMove = ({ from, to }, text, wording) => {
  const { t } = wording;
  const isForward =
    to.offset > from.offset ||
    (to.offset === from.offset && to.index > (from.outer?.index ?? 0));
  const hasLeft = to.place === from.outer?.place;
  if (hasLeft && from.owner.kind !== "call" && from.owner.kind !== "brackets")
    return edgeOf(from.owner, isForward ? "after" : "before", t);
  const hasEntered = !hasLeft && (to.place !== from.place || to === from);
  const [start, end] = [from.offset, to.offset].sort((a, b) => a - b);
  const passed = speakKeys(text.slice(start, end), t);
  if (!hasEntered || !to.place.name) return passed.trim() || t("field.space");
  return `${nameOf(to.place, t)}, ${contentOf(to.place, text, wording)}`;
};

const namedPath = (stop) => pathOf(stop).filter(({ place }) => place.name);

/** The place that typing took the caret out of (`left`) or into (`entered`), in words. */
export const describeCrossing = (from, to, t) => {
  const [before, after] = [from, to].map(namedPath);
  if (after.length < before.length)
    return before[0].owner.kind === "call"
      ? {}
      : { left: edgeOf(before[0].owner, "after", t) };
  const isNew =
    after.length > before.length ||
    after[0]?.place.name !== before[0]?.place.name;
  return isNew ? { entered: nameOf(after[0].place, t) } : {};
};
