import { DELETE } from "../deleteKey.js";

export const saved = {
  "saved.options": ["o"],
  "saved.rename": ["r"],
  "saved.duplicate": ["p"],
  "saved.delete": [DELETE],
  "saved.saveAndOpen": ["s"],
  "saved.discardAndOpen": ["d"],
  "saved.list": ["l"],
  // The red bar offers this on every screen.
  "saved.emptyDeleted": ["Q"],
  "saved.deleteForGood": ["y"],
};
