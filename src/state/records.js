import * as v from "valibot";
import { create } from "zustand";
import {
  readText,
  readTexts,
  removeKey,
  storedKeys,
  writeText,
} from "../device/storage.js";
import { createQueue } from "../queue.js";

const FORMAT_VERSION = 1;

export const timestamp = v.pipe(
  v.string(),
  v.isoTimestamp(),
  // ISO allows forms that Date cannot read.
  v.check((text) => !Number.isNaN(Date.parse(text))),
);

export const now = () => new Date().toISOString();

const inTurn = createQueue();

/** Text that the store has refused so far, by key. Reading finds it here. */
const unwritten = new Map();

/** Whether the newest value of some key is only in memory. */
export const useHasUnwritten = create(() => false);

const change = (job) =>
  inTurn(() =>
    job().finally(() => useHasUnwritten.setState(unwritten.size > 0)),
  );

const decode = (text, schema) => {
  const stored = v.pipe(v.string(), v.parseJson(), schema);
  const { success, output } = v.safeParse(stored, text);
  return success ? output : undefined;
};

/** Resolves to undefined for a missing or damaged value; rejects if the store fails. */
export const read = (key, schema = v.unknown()) =>
  inTurn(async () =>
    decode(unwritten.get(key) ?? (await readText(key)), schema),
  );

export const keysStartingWith = (prefix) =>
  inTurn(async () =>
    [...new Set([...(await storedKeys()), ...unwritten.keys()])].filter((key) =>
      key.startsWith(prefix),
    ),
  );

/** The stored values under `prefix` that are not damaged. */
export const readAll = async (prefix, schema) => {
  const keys = await keysStartingWith(prefix);
  const texts = await inTurn(() => readTexts(keys));
  return texts.map((text) => decode(text, schema)).filter(Boolean);
};

const store = async (key, text) => {
  await writeText(key, text);
  unwritten.delete(key);
};

const storeOrHold = (key, text) =>
  store(key, text).catch(() => unwritten.set(key, text));

const storeUnwritten = async () => {
  for (const [key, text] of [...unwritten]) await storeOrHold(key, text);
};

/** Rejects if the store fails, which leaves the earlier value. */
export const write = (key, value) =>
  change(() => store(key, JSON.stringify(value)));

/** Never rejects. A failure shows on every screen until a later try succeeds. */
export const keep = (key, value) =>
  change(() => storeOrHold(key, JSON.stringify(value)));

export const retryUnwritten = () => change(storeUnwritten);

export const remove = (key) =>
  change(async () => {
    unwritten.delete(key);
    await removeKey(key);
    // This may have made room.
    await storeUnwritten();
  });

/** Finishes what was asked so far. Whatever is asked later waits for ever. */
export const closeRecords = () => void inTurn(() => new Promise(() => {}));

export const stampFormat = async () => {
  if (!(await read("format"))) await keep("format", FORMAT_VERSION);
};
