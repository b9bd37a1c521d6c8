export const field = {
  "field.hide": ["Escape"],
};
