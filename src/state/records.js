import * as v from "valibot";
import { create } from "zustand";
import {
  moveLongTexts,
  readText,
  readTexts,
  removeKey,
  storedKeys,
  writeText,
} from "../device/storage";
import { createQueue } from "../queue.js";

const FORMAT_VERSION = 2;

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

const changeStore = (job) =>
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

/** The values under `prefix` that are not damaged. */
export const readAll = async (prefix, schema) => {
  const keys = await keysStartingWith(prefix);
  const texts = await inTurn(async () => [
    ...(await readTexts(keys.filter((key) => !unwritten.has(key)))),
    ...keys.map((key) => unwritten.get(key)).filter(Boolean),
  ]);
  return texts.map((text) => decode(text, schema)).filter(Boolean);
};

const store = async (key, text) => {
  await writeText(key, text);
  unwritten.delete(key);
};

const storeOrHold = (key, text) =>
  store(key, text).catch(() => void unwritten.set(key, text));

const storeUnwritten = async () => {
  for (const [key, text] of [...unwritten]) await storeOrHold(key, text);
};

let writesUnderWay = 0;

const countedAsUnstored = (job) => {
  writesUnderWay++;
  return changeStore(job).finally(() => writesUnderWay--);
};

/** Whether closing the app now would lose a value. */
export const isAnythingUnstored = () => writesUnderWay + unwritten.size > 0;

/** Rejects if the store refuses, which leaves the earlier value. */
export const writeOrFail = (key, value) =>
  countedAsUnstored(() => store(key, JSON.stringify(value)));

/**
 * Never rejects. A refused value is held in memory, which every screen shows,
 * until a later try succeeds. `markOutdated` can meanwhile change the value that
 * is in the store; a full store takes that only if it is no longer.
 */
export const writeOrHold = (key, value, markOutdated) =>
  countedAsUnstored(async () => {
    await storeOrHold(key, JSON.stringify(value));
    if (!markOutdated || !unwritten.has(key)) return;
    await readText(key)
      .then((text) => JSON.stringify(markOutdated(JSON.parse(text))))
      .then((text) => writeText(key, text))
      .catch(() => {});
  });

export const retryUnwritten = () => changeStore(storeUnwritten);

export const remove = (key) =>
  changeStore(async () => {
    unwritten.delete(key);
    await removeKey(key);
    // This may have made room.
    await storeUnwritten();
  });

/**
 * Finishes what was asked so far, and resolves to what is still unwritten.
 * Whatever is asked later waits for ever.
 */
export const closeRecords = () => {
  const left = inTurn(() => [...unwritten]);
  inTurn(() => new Promise(() => {}));
  return left;
};

/** Takes over what `closeRecords` left in another browser tab. */
export const adoptUnwritten = (left) =>
  changeStore(async () => {
    for (const [key, text] of left) await storeOrHold(key, text);
  });

/** Format 1 can be read as it is, so a failure only waits for the next start. */
export const upgradeFormat = async () => {
  if ((await read("format")) >= FORMAT_VERSION) return;
  await inTurn(moveLongTexts)
    .then(() => writeOrFail("format", FORMAT_VERSION))
    .catch(() => {});
};
