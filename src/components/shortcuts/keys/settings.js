export const settings = {
  "welcome.continue": ["c"],
  "settings.language": ["l"],
  "settings.package": ["p"],
  "settings.theme": ["t"],
  "settings.sync": ["s"],
};
