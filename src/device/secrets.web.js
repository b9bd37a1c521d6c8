import { createStore, del, get, set } from "idb-keyval";

// A browser has no secure store. IndexedDB at least outlives localStorage.
const store = createStore("secrets", "secrets");

export const readSecret = (key) => get(key, store);
export const writeSecret = (key, value) => set(key, value, store);
export const removeSecret = (key) => del(key, store);
