/** A phone cannot type a key again later; see heldKeys.web.js. */
export const useHeldKeys = () => {};
