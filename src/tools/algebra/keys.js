export const keys = {
  "algebra.expand": ["1"],
  "algebra.factor": ["2"],
  "algebra.compare": ["3"],
};
