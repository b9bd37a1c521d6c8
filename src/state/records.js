import * as v from "valibot";
import { create } from "zustand";
import { readText, writeText } from "../device/storage.js";

const FORMAT_VERSION = 1;

export const timestamp = v.pipe(v.string(), v.isoTimestamp());

export const now = () => new Date().toISOString();

/** Resolves to undefined for a missing or damaged value; rejects if the store fails. */
export const read = async (key, schema = v.unknown()) => {
  const stored = v.pipe(v.string(), v.parseJson(), schema);
  const { success, output } = v.safeParse(stored, await readText(key));
  return success ? output : undefined;
};

export const write = (key, value) => writeText(key, JSON.stringify(value));

/** The keys whose newest value is only in memory. */
export const useUnwrittenKeys = create(() => []);

/** Writes what no one waits for. A failure shows on every screen until it is mended. */
export const keep = async (key, value) => {
  const isWritten = await write(key, value).then(
    () => true,
    () => false,
  );
  const keys = useUnwrittenKeys.getState();
  if (isWritten === keys.includes(key))
    useUnwrittenKeys.setState(
      isWritten ? keys.filter((other) => other !== key) : [...keys, key],
      true,
    );
  return isWritten;
};

export const stampFormat = async () => {
  if (!(await read("format"))) await keep("format", FORMAT_VERSION);
};
