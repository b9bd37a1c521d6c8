/**
 * The SyncStore interface:
 * - `available()` resolves to whether the user's cloud account can be reached;
 * - `push(documents)` stores each under its id, tombstones too;
 * - `pull(since)` resolves to `{ documents, cursor }`: all that was pushed after
 *   the cursor `since`, or everything for null.
 *
 * No platform cloud is connected in this release, so this one is never available.
 */
export const syncStore = {
  available: async () => false,
  push: () => Promise.reject(new Error("Cloud not available")),
  pull: () => Promise.reject(new Error("Cloud not available")),
};
