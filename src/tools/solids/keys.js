export const keys = {
  "solids.topics.building": ["1"],
  "solids.topics.section": ["2"],
  "solids.topics.net": ["3"],
  "solids.topics.revolution": ["4"],
  "solids.tapAction": ["t"],
  "solids.clear": ["C"],
  "solids.solid": ["s"],
};
