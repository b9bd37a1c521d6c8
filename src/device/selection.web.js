export const select = (input, start, end) =>
  input.setSelectionRange(start, end);
