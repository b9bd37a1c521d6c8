import { DELETE } from "../../components/shortcuts/deleteKey.js";

export const keys = {
  "counting.topics.tree": ["1"],
  "counting.topics.venn": ["2"],
  "counting.addBranch": ["a"],
  "counting.repeatLevel": ["r"],
  "counting.copyAcross": ["c"],
  "counting.clear": ["C"],
  "counting.back": ["ArrowLeft"],
  "counting.open": ["ArrowRight"],
  "counting.remove": [DELETE],
  "counting.page": [">"],
  "counting.page.less": ["<"],
  "counting.sets": ["s"],
  "counting.clearCounts": ["e"],
  "counting.treeMenu": ["t"],
  "counting.showFault": ["f"],
};
