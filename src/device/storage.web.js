// localStorage can still be written while a tab closes, but holds only 5 million
// characters in all. So long text goes to IndexedDB, and leaves a marker behind.
import { createStore, del, get, set } from "idb-keyval";
import * as local from "./storage.js";

const LONG_TEXT = 20_000;
// Not JSON, so no stored value can be mistaken for it.
const MARKER = "in IndexedDB";

const longTexts = createStore("longTexts", "longTexts");

const isMarked = async (key) => (await local.readText(key)) === MARKER;

// Text without its marker only takes room.
const discardLongText = (key) => del(key, longTexts).catch(() => {});

export { storedKeys } from "./storage.js";

export const readText = async (key) => {
  const text = await local.readText(key);
  return text === MARKER ? get(key, longTexts) : text;
};

export const readTexts = (keys) => Promise.all(keys.map(readText));

const changeLocally = async (key, change) => {
  const wasMarked = await isMarked(key);
  await change();
  if (wasMarked) await discardLongText(key);
};

/** The marker goes last, so the earlier value stays whole until then. */
const writeLongText = async (key, text) => {
  await set(key, text, longTexts);
  if (await isMarked(key)) return;
  await local.writeText(key, MARKER).catch(async (error) => {
    await discardLongText(key);
    throw error;
  });
};

export const writeText = (key, text) =>
  text.length > LONG_TEXT
    ? writeLongText(key, text)
    : changeLocally(key, () => local.writeText(key, text));

export const removeKey = (key) =>
  changeLocally(key, () => local.removeKey(key));

/** Format 1 kept long text in localStorage too. Safe to cut off and repeat. */
export const moveLongTexts = async () => {
  for (const key of await local.storedKeys()) {
    const text = await local.readText(key);
    if (text?.length > LONG_TEXT) await writeLongText(key, text);
  }
};
