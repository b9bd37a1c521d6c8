/** A SyncStore that is a map by document id, and settles no conflicts itself. */
export const createMemorySyncStore = () => {
  const byId = new Map();
  let pushes = 0;

  const store = {
    isOnline: true,
    available: async () => store.isOnline,
    push: async (documents) => {
      for (const document of documents)
        byId.set(document.id, { at: ++pushes, text: JSON.stringify(document) });
    },
    pull: async (since) => ({
      documents: [...byId.values()]
        .filter(({ at }) => at > (since ?? 0))
        .map(({ text }) => JSON.parse(text)),
      cursor: pushes,
    }),
  };
  return store;
};
