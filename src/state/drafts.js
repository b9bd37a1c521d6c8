import isEqual from "lodash.isequal";
import * as v from "valibot";
import { create } from "zustand";
import { TOOLS } from "../catalogue.js";
import { removeKey } from "../device/storage.js";
import { keep, read, write } from "./records.js";

const DEBOUNCE_MS = 1000;

const workSchema = v.looseObject({});

const draftSchema = v.object({
  content: workSchema,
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
let timer;

export const draftKey = ({ prefix, toolId }) => `${prefix}draft:${toolId}`;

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
  const opened = useDrafts.getState()[draftKey(place)];
  if (opened) return opened;
  const draft = (await read(draftKey(place), draftSchema)) ?? NO_DRAFT;
  const name = partApart(place);
  const part = name && (await read(place.prefix + name));
  return part
    ? { ...draft, content: { ...draft.content, [name]: part } }
    : draft;
};

/** Damaged work opens as `initialWork`; a part kept apart survives the other's damage. */
const repair = (draft, { schema, initialWork, name }) => {
  const { content } = draft;
  const candidates = [content];
  if (name && content)
    candidates.push(
      { ...initialWork, [name]: content[name] },
      { ...content, [name]: initialWork[name] },
    );
  for (const candidate of candidates) {
    const { success, output } = v.safeParse(schema, candidate);
    if (success) return { ...draft, content: output };
  }
  return { ...NO_DRAFT, content: initialWork };
};

/** Rejects if the store cannot be read; nothing is then opened or overwritten. */
export const openDraft = async (place, { schema, initialWork }) => {
  const key = draftKey(place);
  if (useDrafts.getState()[key]) return;
  const name = partApart(place);
  const draft = repair(await readDraft(place), { schema, initialWork, name });
  useDrafts.setState((drafts) => ({ [key]: drafts[key] ?? draft }));
};

/** A draft that cannot be written stays pending, so the next call tries again. */
export const writePendingDrafts = async () => {
  clearTimeout(timer);
  const writes = [...pending].map(async ([key, record]) => {
    if (!isEqual(record, written.get(key))) {
      written.delete(key);
      if (!(await keep(key, record))) return;
      written.set(key, record);
    }
    if (pending.get(key) === record) pending.delete(key);
  });
  await Promise.all(writes);
};

export const changeDraft = (place, changes) => {
  const key = draftKey(place);
  const opened = useDrafts.getState()[key];
  // An undo can arrive after its draft was replaced or put away.
  if (!opened) return;
  const draft = { ...opened, ...changes(opened) };
  useDrafts.setState({ [key]: draft });
  for (const record of toRecords(place, draft)) pending.set(...record);
  clearTimeout(timer);
  timer = setTimeout(writePendingDrafts, DEBOUNCE_MS);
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

const forget = (place, keys) => {
  for (const key of keys) {
    pending.delete(key);
    written.delete(key);
  }
  useDrafts.setState({ [draftKey(place)]: undefined });
};

/** Puts a document's content in the tool, which checks it when it opens. */
export const replaceDraft = async (place, { content, documentId }) => {
  const records = toRecords(place, {
    content: v.is(workSchema, content) ? content : {},
    documentId,
    isChanged: false,
  });
  await writePendingDrafts();
  for (const record of records) await write(...record);
  forget(
    place,
    records.map(([key]) => key),
  );
};

export const removeDraft = async (place) => {
  const keys = toRecords(place, { content: {} }).map(([key]) => key);
  forget(place, keys);
  // The draft's own key goes first: without it, nothing reads the other.
  for (const key of keys.reverse()) await removeKey(key);
};
