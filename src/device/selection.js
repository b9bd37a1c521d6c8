/** iOS sends no selection event for this, so the caller must note it. */
export const select = (input, start, end) => input.setSelection(start, end);
