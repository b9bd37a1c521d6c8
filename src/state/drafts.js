import isEqual from "lodash.isequal";
import * as v from "valibot";
import { create } from "zustand";
import { TOOLS } from "../catalogue.js";
import { writeOrHold, read, remove, retryUnwritten } from "./records.js";

const DEBOUNCE_MS = 1000;
const LONGEST_WAIT_MS = 4000;

const draftSchema = v.object({
  content: v.looseObject({}),
  documentId: v.nullable(v.string()),
  isChanged: v.boolean(),
});

const NO_DRAFT = { content: undefined, documentId: null, isChanged: false };

/**
 * The drafts of the tools opened so far. A draft's `place` is
 * `{ prefix, toolId }`, where the prefix sets an assessment's work apart.
 */
export const useDrafts = create(() => ({}));

const written = new Map();
const pending = new Map();
let pauseTimer;
let longestWaitTimer;

export const draftKey = ({ prefix, toolId }) => `${prefix}draft:${toolId}`;

export const openedDraft = (place) => useDrafts.getState()[draftKey(place)];

const partApart = ({ toolId }) =>
  TOOLS.find(({ id }) => id === toolId).keptApart;

const toRecords = (place, draft) => {
  const name = partApart(place);
  if (!name) return [[draftKey(place), draft]];
  const { [name]: part = [], ...content } = draft.content;
  return [
    [place.prefix + name, part],
    [draftKey(place), { ...draft, content }],
  ];
};

/** The draft as it is now, whether or not its tool has been opened. */
export const readDraft = async (place) => {
  const opened = openedDraft(place);
  if (opened) return opened;
  const draft = await read(draftKey(place), draftSchema);
  const name = partApart(place);
  const part = name && (await read(place.prefix + name));
  if (!part) return draft ?? NO_DRAFT;
  return {
    // Without its draft, nothing says that this part was ever saved.
    ...(draft ?? { ...NO_DRAFT, isChanged: part.length > 0 }),
    content: { ...draft?.content, [name]: part },
  };
};

/**
 * `{ content, isWhole }`: what a tool can open of stored `content`, if anything.
 * A part that is kept apart survives damage to the rest, and the reverse.
 */
export const salvage = (place, content, { schema, initialWork }) => {
  const name = partApart(place);
  const candidates = [content];
  if (name && content?.[name]?.length)
    candidates.push({ ...initialWork, [name]: content[name] });
  if (name && content)
    candidates.push({ ...content, [name]: initialWork[name] });
  for (const candidate of candidates) {
    const { success, output } = v.safeParse(schema, candidate);
    if (success) return { content: output, isWhole: candidate === content };
  }
};

/**
 * Damaged work opens as the tool's `initialWork`. Rejects if the store cannot
 * be read; nothing is then opened or overwritten.
 */
export const openDraft = async (place, tool) => {
  const key = draftKey(place);
  if (openedDraft(place)) return;
  const stored = await readDraft(place);
  const { content } = salvage(place, stored.content, tool) ?? {};
  const draft = content
    ? { ...stored, content }
    : { ...NO_DRAFT, content: tool.initialWork };
  useDrafts.setState((drafts) => ({ [key]: drafts[key] ?? draft }));
};

/** Also tries again whatever the store refused before. */
export const writePendingDrafts = async () => {
  clearTimeout(pauseTimer);
  clearTimeout(longestWaitTimer);
  longestWaitTimer = undefined;
  const retrying = retryUnwritten();
  const changed = [...pending].filter(
    ([key, record]) => !isEqual(record, written.get(key)),
  );
  pending.clear();
  for (const [key, record] of changed) written.set(key, record);
  await Promise.all([
    retrying,
    ...changed.map((entry) => writeOrHold(...entry)),
  ]);
};

export const changeDraft = (place, changes) => {
  const key = draftKey(place);
  const opened = openedDraft(place);
  // An undo can arrive after its draft was replaced or put away.
  if (!opened) return;
  const draft = { ...opened, ...changes(opened) };
  useDrafts.setState({ [key]: draft });
  for (const record of toRecords(place, draft)) pending.set(...record);
  clearTimeout(pauseTimer);
  pauseTimer = setTimeout(writePendingDrafts, DEBOUNCE_MS);
  longestWaitTimer ??= setTimeout(writePendingDrafts, LONGEST_WAIT_MS);
};

/** `change` is a part of the work, or a function from the work to such a part. */
export const changeWork = (place, change) =>
  changeDraft(place, ({ content }) => ({
    content: {
      ...content,
      ...(typeof change === "function" ? change(content) : change),
    },
    isChanged: true,
  }));

const keysOf = (place) => toRecords(place, { content: {} }).map(([key]) => key);

const forget = (place) => {
  for (const key of keysOf(place)) {
    pending.delete(key);
    written.delete(key);
  }
  useDrafts.setState({ [draftKey(place)]: undefined });
};

/** Leaves the draft in the store only, until its tool opens again. */
export const closeDraft = async (place) => {
  const writing = writePendingDrafts();
  forget(place);
  await writing;
};

export const replaceDraft = async (place, { content, documentId }) => {
  forget(place);
  const records = toRecords(place, { content, documentId, isChanged: false });
  await Promise.all(records.map((entry) => writeOrHold(...entry)));
};

export const removeDraft = async (place) => {
  forget(place);
  for (const key of keysOf(place)) await remove(key);
};
