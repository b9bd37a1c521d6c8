import AsyncStorage from "@react-native-async-storage/async-storage";
import { createQueue } from "../queue.js";
import { newId } from "./random.js";

// Android cannot read a value over 2 MB, and a character takes up to 3 bytes.
const PART_LENGTH = 500_000;
// Not JSON, so no stored value can be mistaken for it.
const POINTER = /^parts (\S+) (\d{1,3})$/;
const PART_MARK = "#";

const inTurn = createQueue();

const partKeysOf = (key, stored) => {
  const [, id, count = 0] = POINTER.exec(stored) ?? [];
  return Array.from(
    { length: count },
    (_, index) => `${key}${PART_MARK}${id}:${index}`,
  );
};

const removeUnusedParts = async (key) => {
  const parts = (await AsyncStorage.getAllKeys()).filter((other) =>
    other.startsWith(key + PART_MARK),
  );
  if (!parts.length) return;
  const inUse = partKeysOf(key, await AsyncStorage.getItem(key));
  const unused = parts.filter((part) => !inUse.includes(part));
  if (unused.length) await AsyncStorage.multiRemove(unused);
};

// A cut through a surrogate pair would not survive being stored as UTF-8.
const cutNear = (text, index) =>
  text.codePointAt(index - 1) > 0xffff ? index + 1 : index;

/** The pointer goes last, so the earlier value stays whole until then. */
const writeInParts = async (key, text) => {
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
  inTurn(() => action().finally(() => removeUnusedParts(key).catch(() => {})));

export const readText = (key) =>
  inTurn(async () => {
    const stored = await AsyncStorage.getItem(key);
    const partKeys = partKeysOf(key, stored);
    if (!partKeys.length) return stored;
    const parts = await Promise.all(
      partKeys.map((partKey) => AsyncStorage.getItem(partKey)),
    );
    return parts.includes(null) ? null : parts.join("");
  });

export const writeText = (key, text) =>
  change(key, () =>
    text.length > PART_LENGTH
      ? writeInParts(key, text)
      : AsyncStorage.setItem(key, text),
  );

export const removeKey = (key) =>
  change(key, () => AsyncStorage.removeItem(key));

export const keysStartingWith = (prefix) =>
  inTurn(async () =>
    (await AsyncStorage.getAllKeys()).filter(
      (key) => key.startsWith(prefix) && !key.includes(PART_MARK),
    ),
  );
