export const saved = {
  empty: "Nothing saved yet",
  emptyHint:
    "Use the Save button at the top of any tool to keep its work here.",
  saveWork: "Save this work",
  title: "Title",
  titleRule: "A title has 1 to {{most}} characters.",
  savedAs: "Saved as “{{title}}”",
  notSaved:
    "Could not store this. Storage may be full: delete some saved work and empty Recently deleted. What was saved before is unchanged.",
  options: "Options for {{title}}",
  rename: "Rename",
  duplicate: "Duplicate",
  copyTitle: "{{title}} (copy)",
  delete: "Delete",
  deleted: "Deleted “{{title}}”",
  notRestored:
    "Could not bring it back. Storage may be full, or it was deleted for good",
  unsaved: "Unsaved work",
  unsavedQuestion:
    "{{tool}} holds work that is not saved. Opening “{{title}}” replaces it.",
  saveAndOpen: "Save it, then open",
  discardAndOpen: "Discard it and open",
  earlierWork: "Earlier work",
  assessmentWorkWaits:
    "Work from an assessment does not fit in storage yet. Delete something and empty Recently deleted, and it will appear here.",
  titleTaken: "This tool already has a document with that title.",
  replaces:
    "This replaces “{{title}}”. Its earlier version stays under Recently deleted for {{days}} days. Type another title to keep both.",
  savesOver: "Saving updates “{{title}}”.",
  savesAs: "Saving keeps it as “{{title}}”.",
  opened: "Opened “{{title}}”",
  damagedHeading: "Damaged document",
  damaged:
    "“{{title}}” is damaged and cannot be opened. Your work here is unchanged.",
  partlyDamaged:
    "“{{title}}” is damaged, so only a part has opened. Work that you had not saved is under Recently deleted.",
  list: "List",
  documents: "Saved",
  recentlyDeleted: "Recently deleted",
  deletedHint:
    "What you delete, clear or replace stays here for {{days}} days. Tap it to bring it back.",
  before: "{{moment}}, before: {{removedBy}}",
  restored: "“{{title}}” is back",
  emptyDeleted: "Empty Recently deleted",
  emptyQuestion_one:
    "It holds {{count}} piece of work. You cannot bring that back afterwards.",
  emptyQuestion_other:
    "It holds {{count}} pieces of work. You cannot bring them back afterwards.",
  deleteForGood: "Delete for good",
  emptied: "Recently deleted is empty",
  notEmptied: "Could not empty it, because storage failed",
  storage: "Storage",
  notStored:
    "Your latest changes could not be stored. Storage may be full: delete some saved work.",
};
