/** A float as the neutral text that a field would hold. */
export const asTyped = (value) => String(value).replace(/e\+?/, "E");
