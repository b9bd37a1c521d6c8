export const saved = {
  empty: "Nog niets opgeslagen",
  emptyHint:
    "Met de knop Opslaan bovenaan een hulpmiddel bewaar je je werk hier.",
  saveWork: "Dit werk opslaan",
  title: "Titel",
  titleRule: "Een titel heeft 1 tot {{most}} tekens.",
  savedAs: "Opgeslagen als ‘{{title}}’",
  notSaved:
    "Bewaren is niet gelukt. Misschien is de opslag vol: verwijder opgeslagen werk. Wat al was opgeslagen, is niet gewijzigd.",
  options: "Opties voor {{title}}",
  rename: "Naam wijzigen",
  duplicate: "Dupliceren",
  copyTitle: "{{title}} (kopie)",
  delete: "Verwijderen",
  deleted: "‘{{title}}’ verwijderd",
  notRestored: "Terugzetten is niet gelukt door een opslagfout",
  unsaved: "Niet-opgeslagen werk",
  unsavedQuestion:
    "In {{tool}} staat werk dat niet is opgeslagen. Als je ‘{{title}}’ opent, wordt het vervangen.",
  saveAndOpen: "Eerst opslaan, dan openen",
  discardAndOpen: "Weggooien en openen",
  earlierWork: "Eerder werk",
  assessmentWorkWaits:
    "Werk van een toets past nog niet in de opslag. Verwijder iets, dan verschijnt het hier.",
};
