import isEqual from "lodash.isequal";
import * as v from "valibot";
import { create } from "zustand";
import { TOOLS } from "../catalogue.js";
import { keep, read, remove, retryUnwritten } from "./records.js";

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
  if (openedDraft(place)) return;
  const name = partApart(place);
  const draft = repair(await readDraft(place), { schema, initialWork, name });
  useDrafts.setState((drafts) => ({ [key]: drafts[key] ?? draft }));
};

/** Also tries again whatever the store refused before. */
export const writePendingDrafts = async () => {
  clearTimeout(timer);
  const retrying = retryUnwritten();
  const changed = [...pending].filter(
    ([key, record]) => !isEqual(record, written.get(key)),
  );
  pending.clear();
  for (const [key, record] of changed) written.set(key, record);
  await Promise.all([retrying, ...changed.map((entry) => keep(...entry))]);
};

export const changeDraft = (place, changes) => {
  const key = draftKey(place);
  const opened = openedDraft(place);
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

const keysOf = (place) => toRecords(place, { content: {} }).map(([key]) => key);

const forget = (place) => {
  for (const key of keysOf(place)) {
    pending.delete(key);
    written.delete(key);
  }
  useDrafts.setState({ [draftKey(place)]: undefined });
};

/** Puts a document's content in the tool, which checks it when it opens. */
export const replaceDraft = async (place, { content, documentId }) => {
  forget(place);
  const records = toRecords(place, {
    content: v.is(workSchema, content) ? content : {},
    documentId,
    isChanged: false,
  });
  await Promise.all(records.map((entry) => keep(...entry)));
};

export const removeDraft = async (place) => {
  forget(place);
  for (const key of keysOf(place)) await remove(key);
};
