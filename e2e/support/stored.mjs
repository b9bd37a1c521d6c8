/** Has the app write its drafts as before closing, until it no longer objects. */
export const awaitStored = (page) =>
  page.waitForFunction(() =>
    dispatchEvent(new Event("beforeunload", { cancelable: true })),
  );

// Runs in the page.
const readEverything = () => {
  const settled = (request) =>
    new Promise(
      (resolve) => (request.onsuccess = () => resolve(request.result)),
    );
  const readLong = async (key) => {
    const database = await settled(indexedDB.open("longTexts"));
    const store = database.transaction("longTexts").objectStore("longTexts");
    return settled(store.get(key)).finally(() => database.close());
  };
  return Promise.all(
    Object.entries(localStorage).map(async ([key, text]) => [
      key,
      text === "in IndexedDB" ? await readLong(key) : text,
    ]),
  );
};

/** Everything that the app has stored, by key. */
export const readStored = async (page) => {
  await awaitStored(page);
  return Object.fromEntries(
    (await page.evaluate(readEverything))
      .filter(([key]) => !key.startsWith("filler"))
      .map(([key, text]) => [key, JSON.parse(text)]),
  );
};

/** Leaves localStorage no room. Removing `filler0` makes plenty. */
export const fillStore = (page) =>
  page.evaluate(() => {
    for (let size = 1 << 22, index = 0; size >= 1; index++)
      try {
        localStorage.setItem(`filler${index}`, "x".repeat(size));
      } catch {
        size >>= 1;
      }
  });
