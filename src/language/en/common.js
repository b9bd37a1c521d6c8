export const app = {
  name: "Maths Toolkit",
  pageTitle: "{{title}} – Maths Toolkit",
  locale: "en-GB",
  beta: "beta",
};

export const packages = {
  mathematics: "Mathematics",
  science: "Physics & Chemistry",
  economics: "Economics",
  all: "All tools",
};

export const tabs = {
  label: "Sections",
  home: "Home",
  saved: "Saved work",
  assessment: "Assessment",
  settings: "Settings",
};

export const welcome = {
  title: "Welcome",
  intro:
    "Pick the tools that your class uses. You can change this in Settings.",
  continue: "Continue",
};

export const settings = {
  language: "Language",
  languages: { en: "English", nl: "Nederlands" },
  package: "Package",
  theme: "Theme",
  themes: {
    system: "System",
    light: "Light",
    dark: "Dark",
    highContrast: "High contrast",
  },
  format: "Number format",
  formats: {
    automatic: "Automatic",
    decimals: "A number of decimals",
    significant: "Significant figures",
    scientific: "Standard form",
  },
  formatCount: "Number of digits",
  places: "Decimals",
  digits: "Significant figures",
  flatInput: "Type on one line",
  flatInputDetail: "Shows what you type as plain text, such as (1+x)/2",
  sync: "Sync saved work",
  cloudNotAvailable: "Cloud not available",
  about: "About",
  promise:
    "A result is shown only when it is correct. “=” means exactly equal; after “≈” every digit is correctly rounded.",
  privacy:
    "No accounts, ads or tracking. All your work stays on this device, and everything works offline.",
  version: "Version {{version}}",
};

export const controls = {
  close: "Close",
  cancel: "Cancel",
  decrease: "Decrease {{label}}",
  increase: "Increase {{label}}",
  message: "Message",
  next: "next",
  copy: "Copy",
  copied: "Copied",
  notCopied: "Could not copy",
  undone: "Undone.",
  canUndo: "{{text}}. Undo is available.",
};

export const frame = {
  back: "Back",
  save: "Save",
  more: "More",
  undo: "Undo",
  retry: "Try again",
  startAfresh: "Start afresh",
  startedAfresh: "Started afresh",
  laterChangesUndone: "Undone, with your later changes",
  help: "Help",
  helpWith: "Help: {{title}}",
  shortcuts: "Keyboard shortcuts",
  holdAlt:
    "Hold Alt with the key: that also works inside a field and with a screen reader.",
  escapeFirst: "Inside a field, press Escape first.",
  shortcutsHint:
    "Tab moves between controls. A key for a row, such as Delete, acts on the row that you were last in.",
  findButton: "Find a button by name, then press Enter",
  noSuchButton: "No button on this screen has that name.",
  or: "or",
  keys: {
    ArrowLeft: "Left arrow",
    ArrowRight: "Right arrow",
    ArrowUp: "Up arrow",
    ArrowDown: "Down arrow",
  },
  notRead: "Stored work could not be read. Nothing was changed.",
  elsewhere: "The app is open in another tab. It works in one at a time.",
  continueHere: "Continue here",
  toolFailed: "This tool ran into a problem. Your work is kept.",
  loading: "Loading",
  notLoaded: "This tool could not be loaded. Check your connection.",
};
