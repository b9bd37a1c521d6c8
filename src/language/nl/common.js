export const app = {
  name: "Wiskundekit",
  pageTitle: "{{title}} – Wiskundekit",
  locale: "nl-NL",
  beta: "bèta",
};

export const packages = {
  mathematics: "Wiskunde",
  science: "Natuur- en scheikunde",
  economics: "Economie",
  all: "Alle hulpmiddelen",
};

export const tabs = {
  label: "Onderdelen",
  home: "Start",
  saved: "Opgeslagen werk",
  assessment: "Toets",
  settings: "Instellingen",
};

export const welcome = {
  title: "Welkom",
  intro:
    "Kies de hulpmiddelen die je klas gebruikt. Je kunt dit wijzigen bij Instellingen.",
  continue: "Doorgaan",
};

export const settings = {
  language: "Taal",
  languages: { en: "English", nl: "Nederlands" },
  package: "Pakket",
  theme: "Thema",
  themes: {
    system: "Systeem",
    light: "Licht",
    dark: "Donker",
    highContrast: "Hoog contrast",
  },
  format: "Getalnotatie",
  formats: {
    automatic: "Automatisch",
    decimals: "Een aantal decimalen",
    significant: "Significante cijfers",
    scientific: "Wetenschappelijke notatie",
  },
  formatCount: "Aantal cijfers",
  places: "Decimalen",
  digits: "Significante cijfers",
  flatInput: "Typen op één regel",
  flatInputDetail: "Toont wat je typt als gewone tekst, zoals (1+x)/2",
  sync: "Opgeslagen werk synchroniseren",
  cloudNotAvailable: "Cloud niet beschikbaar",
  about: "Over deze app",
  promise:
    "Je ziet alleen een uitkomst als die klopt. ‘=’ betekent exact gelijk; na ‘≈’ is elk cijfer juist afgerond.",
  privacy:
    "Geen accounts, reclame of tracking. Al je werk blijft op dit apparaat en alles werkt offline.",
  version: "Versie {{version}}",
};

export const controls = {
  close: "Sluiten",
  cancel: "Annuleren",
  decrease: "{{label}} verlagen",
  increase: "{{label}} verhogen",
  message: "Melding",
  next: "volgende",
  copy: "Kopiëren",
  copied: "Gekopieerd",
  notCopied: "Kopiëren is niet gelukt",
  undone: "Ongedaan gemaakt.",
  canUndo: "{{text}}. Je kunt dit ongedaan maken.",
};

export const frame = {
  back: "Terug",
  save: "Opslaan",
  more: "Meer",
  undo: "Ongedaan maken",
  retry: "Opnieuw proberen",
  startAfresh: "Opnieuw beginnen",
  startedAfresh: "Opnieuw begonnen",
  laterChangesUndone: "Ongedaan gemaakt, ook je latere wijzigingen",
  help: "Uitleg",
  helpWith: "Uitleg: {{title}}",
  shortcuts: "Sneltoetsen",
  holdAlt:
    "Houd Alt ingedrukt bij de toets: dat werkt ook in een invoerveld en met een schermlezer.",
  escapeFirst: "Druk in een invoerveld eerst op Escape.",
  shortcutsHint:
    "Met Tab ga je naar het volgende onderdeel. Een toets voor een rij, zoals Verwijderen, werkt op de rij waar je het laatst was.",
  findButton: "Zoek een knop op naam en druk op Enter",
  noSuchButton: "Geen knop op dit scherm heeft die naam.",
  or: "of",
  keys: {
    ArrowLeft: "Pijl links",
    ArrowRight: "Pijl rechts",
    ArrowUp: "Pijl omhoog",
    ArrowDown: "Pijl omlaag",
  },
  notRead: "Je bewaarde werk kon niet worden gelezen. Er is niets gewijzigd.",
  elsewhere:
    "De app is open in een ander tabblad en werkt in één tabblad tegelijk.",
  continueHere: "Hier verdergaan",
  toolFailed: "Er ging iets mis in dit hulpmiddel. Je werk is bewaard.",
  loading: "Bezig met laden",
  notLoaded:
    "Dit hulpmiddel kon niet worden geladen. Controleer je verbinding.",
};
