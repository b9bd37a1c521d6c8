import { DELETE } from "../deleteKey.js";

export const statistics = {
  "statistics.importFile": ["i"],
  "statistics.paste": ["v"],
  "statistics.export": ["x"],
  "statistics.addColumn": ["a"],
  "statistics.goToRow": ["o"],
  "statistics.tableMenu": ["t"],
  "statistics.previousColumn": ["ArrowLeft"],
  "statistics.nextColumn": ["ArrowRight"],
  "statistics.previousRow": ["ArrowUp"],
  "statistics.nextRow": ["ArrowDown"],
  "statistics.removeRow": [DELETE],
  "statistics.editColumn": ["e"],
  "statistics.removeColumn": ["R"],
  "statistics.chart": ["c"],
  "statistics.column": ["l"],
  "statistics.yColumn": ["y"],
  "statistics.go": ["g"],
  "statistics.import": ["I"],
  "statistics.showMore": ["m"],
  "statistics.done": ["d"],
};
