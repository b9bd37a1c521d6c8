export const algebra = {
  "algebra.expand": ["1"],
  "algebra.factor": ["2"],
  "algebra.compare": ["3"],
};
