export const saved = {
  empty: "Nothing saved yet",
  emptyHint:
    "Use the Save button at the top of any tool to keep its work here.",
  saveWork: "Save this work",
  title: "Title",
  titleRule: "A title has 1 to {{most}} characters.",
  savedAs: "Saved as “{{title}}”",
  notSaved:
    "Could not store this. Storage may be full: delete some saved work. What was saved before is unchanged.",
  options: "Options for {{title}}",
  rename: "Rename",
  duplicate: "Duplicate",
  copyTitle: "{{title}} (copy)",
  delete: "Delete",
  deleted: "Deleted “{{title}}”",
  notRestored: "Could not bring it back, because storage failed",
  unsaved: "Unsaved work",
  unsavedQuestion:
    "{{tool}} holds work that is not saved. Opening “{{title}}” replaces it.",
  saveAndOpen: "Save it, then open",
  discardAndOpen: "Discard it and open",
  earlierWork: "Earlier work",
  assessmentWorkWaits:
    "Work from an assessment does not fit in storage yet. Delete something, and it will appear here.",
};
