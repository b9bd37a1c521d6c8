export const saved = {
  empty: "Nog niets opgeslagen",
  emptyHint:
    "Met de knop Opslaan bovenaan een hulpmiddel bewaar je je werk hier.",
  saveWork: "Dit werk opslaan",
  title: "Titel",
  titleRule: "Een titel heeft 1 tot {{most}} tekens.",
  savedAs: "Opgeslagen als ‘{{title}}’",
  notSaved:
    "Bewaren is niet gelukt. Misschien is de opslag vol: verwijder opgeslagen werk en leeg Onlangs verwijderd. Wat al was opgeslagen, is niet gewijzigd.",
  options: "Opties voor {{title}}",
  rename: "Naam wijzigen",
  duplicate: "Dupliceren",
  copyTitle: "{{title}} (kopie)",
  delete: "Verwijderen",
  deleted: "‘{{title}}’ verwijderd",
  notRestored:
    "Terugzetten is niet gelukt. De opslag is vol, of het is definitief verwijderd",
  unsaved: "Niet-opgeslagen werk",
  unsavedQuestion:
    "In {{tool}} staat werk dat niet is opgeslagen. Als je ‘{{title}}’ opent, wordt het vervangen.",
  saveAndOpen: "Eerst opslaan, dan openen",
  discardAndOpen: "Weggooien en openen",
  earlierWork: "Eerder werk",
  assessmentWorkWaits:
    "Werk van een toets past nog niet in de opslag. Verwijder iets en leeg Onlangs verwijderd, dan verschijnt het hier.",
  titleTaken: "Dit hulpmiddel heeft al een document met die titel.",
  replaces:
    "Dit vervangt ‘{{title}}’. De vorige versie blijft {{days}} dagen bij Onlangs verwijderd. Typ een andere titel om beide te houden.",
  savesOver: "Opslaan werkt ‘{{title}}’ bij.",
  savesAs: "Opslaan bewaart het als ‘{{title}}’.",
  opened: "‘{{title}}’ geopend",
  damagedHeading: "Beschadigd document",
  damaged:
    "‘{{title}}’ is beschadigd en kan niet worden geopend. Je werk hier is niet gewijzigd.",
  partlyDamaged:
    "‘{{title}}’ is beschadigd, dus maar een deel is geopend. Werk dat je niet had opgeslagen, staat bij Onlangs verwijderd.",
  list: "Lijst",
  documents: "Opgeslagen",
  recentlyDeleted: "Onlangs verwijderd",
  deletedHint:
    "Wat je verwijdert, wist of vervangt, blijft hier {{days}} dagen. Tik erop om het terug te zetten.",
  before: "{{moment}}, vóór: {{removedBy}}",
  restored: "‘{{title}}’ is teruggezet",
  emptyDeleted: "Onlangs verwijderd legen",
  emptyQuestion_one:
    "Er staat {{count}} item in. Dat kun je daarna niet meer terugzetten.",
  emptyQuestion_other:
    "Er staan {{count}} items in. Die kun je daarna niet meer terugzetten.",
  deleteForGood: "Definitief verwijderen",
  emptied: "Onlangs verwijderd is leeg",
  notEmptied: "Legen is niet gelukt door een opslagfout",
  storage: "Opslag",
  notStored:
    "Je laatste wijzigingen konden niet worden bewaard. Misschien is de opslag vol: verwijder opgeslagen werk.",
};
