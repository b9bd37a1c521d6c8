// Android's default limits for AsyncStorage.
const VALUE_BYTES = 2_000_000;
const TOTAL_BYTES = 6_000_000;

const bytesOf = (text = "") => Buffer.byteLength(text);

/**
 * A phone's two stores. `beforeWrite` and `beforeRead` get each key first, and
 * can throw to fail the call.
 */
export const createPhone = () => {
  const phone = {
    values: new Map(),
    secrets: new Map(),
    totalBytes: TOTAL_BYTES,
    beforeWrite: () => {},
    beforeRead: () => {},
    usedBytes: () =>
      [...phone.values.values()].reduce((sum, text) => sum + bytesOf(text), 0),
  };

  const get = (store) => async (key) => {
    phone.beforeRead(key);
    const text = store.get(key) ?? null;
    if (text && bytesOf(text) > VALUE_BYTES) throw new Error("Row too big");
    return text;
  };
  const set = (store) => async (key, text) => {
    phone.beforeWrite(key);
    const growth = bytesOf(text) - bytesOf(store.get(key));
    const isFull = growth > 0 && phone.usedBytes() + growth > phone.totalBytes;
    if (isFull && store === phone.values) throw new Error("Disk is full");
    // The database holds UTF-8, which half a surrogate pair does not survive.
    store.set(key, Buffer.from(text).toString());
  };
  const remove = (store) => async (key) => {
    phone.beforeWrite(key);
    store.delete(key);
  };

  phone.storage = {
    getItem: get(phone.values),
    setItem: set(phone.values),
    removeItem: remove(phone.values),
    multiGet: (keys) =>
      Promise.all(keys.map(async (key) => [key, await get(phone.values)(key)])),
    multiRemove: (keys) => Promise.all(keys.map(remove(phone.values))),
    getAllKeys: async () => [...phone.values.keys()],
  };
  phone.secureStore = {
    getItemAsync: get(phone.secrets),
    setItemAsync: set(phone.secrets),
    deleteItemAsync: remove(phone.secrets),
  };
  return phone;
};
