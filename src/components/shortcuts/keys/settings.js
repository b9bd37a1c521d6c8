export const settings = {
  "welcome.continue": ["c"],
  "settings.language": ["l"],
  "settings.package": ["p"],
  "settings.theme": ["t"],
  "settings.sync": ["s"],
  "settings.format": ["N"],
  "settings.formatCount": ["+"],
  "settings.formatCount.less": ["-"],
  "settings.flatInput": ["f"],
};
