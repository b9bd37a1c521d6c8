export const keys = {
  "economics.topics.budget": ["1"],
  "economics.topics.market": ["2"],
  "economics.topics.costs": ["3"],
};
