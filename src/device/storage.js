// One call at a time: state/records.js queues them.
import AsyncStorage from "@react-native-async-storage/async-storage";
import { newId } from "./random.js";

// Android cannot read a value over 2 MB, and a character takes up to 3 bytes.
const PART_LENGTH = 500_000;
// Not JSON, so no stored value can be mistaken for it.
const POINTER = /^parts (\S+) (\d{1,3})$/;
const PART_MARK = "#";

// Listing all keys is slow in a full store, so it is not done at every write.
let splitKeys;

const findSplitKeys = async () =>
  (splitKeys ??= new Set(
    (await AsyncStorage.getAllKeys())
      .filter((key) => key.includes(PART_MARK))
      .map((key) => key.split(PART_MARK)[0]),
  ));

const partKeysOf = (key, stored) => {
  const [, id, count = 0] = POINTER.exec(stored) ?? [];
  return Array.from(
    { length: count },
    (_, index) => `${key}${PART_MARK}${id}:${index}`,
  );
};

const removeUnusedParts = async (key) => {
  if (!(await findSplitKeys()).has(key)) return;
  const parts = (await AsyncStorage.getAllKeys()).filter((other) =>
    other.startsWith(key + PART_MARK),
  );
  if (!parts.length) return splitKeys.delete(key);
  const inUse = partKeysOf(key, await AsyncStorage.getItem(key));
  const unused = parts.filter((part) => !inUse.includes(part));
  if (unused.length) await AsyncStorage.multiRemove(unused);
};

// A cut through a surrogate pair would not survive being stored as UTF-8.
const cutNear = (text, index) =>
  text.codePointAt(index - 1) > 0xffff ? index + 1 : index;

/** The pointer goes last, so the earlier value stays whole until then. */
const writeInParts = async (key, text) => {
  (await findSplitKeys()).add(key);
  const pointer = `parts ${newId()} ${Math.ceil(text.length / PART_LENGTH)}`;
  for (const [index, partKey] of partKeysOf(key, pointer).entries()) {
    const [start, end] = [index, index + 1].map((cut) =>
      cutNear(text, cut * PART_LENGTH),
    );
    await AsyncStorage.setItem(partKey, text.slice(start, end));
  }
  await AsyncStorage.setItem(key, pointer);
};

// Parts left behind only take room, and the key's next change removes them.
const change = (key, action) =>
  action().finally(() => removeUnusedParts(key).catch(() => {}));

const joinParts = async (key, stored) => {
  const partKeys = partKeysOf(key, stored);
  if (!partKeys.length) return stored;
  const parts = await Promise.all(
    partKeys.map((partKey) => AsyncStorage.getItem(partKey)),
  );
  return parts.includes(null) ? null : parts.join("");
};

export const readText = async (key) =>
  joinParts(key, await AsyncStorage.getItem(key));

/** Many small values in one trip to the store, in any order. */
export const readTexts = async (keys) => {
  const pairs = keys.length ? await AsyncStorage.multiGet(keys) : [];
  return Promise.all(pairs.map(([key, stored]) => joinParts(key, stored)));
};

export const writeText = (key, text) =>
  change(key, () =>
    text.length > PART_LENGTH
      ? writeInParts(key, text)
      : AsyncStorage.setItem(key, text),
  );

export const removeKey = (key) =>
  change(key, () => AsyncStorage.removeItem(key));

export const storedKeys = async () =>
  (await AsyncStorage.getAllKeys()).filter((key) => !key.includes(PART_MARK));

/** Only a browser has a second place for long text. */
export const moveLongTexts = async () => {};
