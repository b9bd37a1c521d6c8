/**
 * Every command's keys; a command is also the string key of its name. A key
 * works alone outside a field, and with Alt inside one.
 */
export const SHORTCUTS = {
  "frame.shortcuts": ["?", "F1"],
  "frame.back": ["b"],
  "frame.save": ["k", "Ctrl+s"],
  "frame.startAfresh": ["q"],
  "frame.undo": ["u"],
  "tabs.home": ["1"],
  "tabs.saved": ["2"],
  "tabs.assessment": ["3"],
  "tabs.settings": ["4"],

  "welcome.continue": ["c"],

  "tools.calculator": ["c"],
  "tools.graph": ["g"],
  "tools.equations": ["e"],
  "tools.statistics": ["s"],
  "tools.matrices": ["m"],
  "tools.solids": ["r"],
  "tools.economics": ["o"],
  "tools.counting": ["t"],
  "tools.algebra": ["a"],
  "tools.formulas": ["f"],

  "field.hide": ["Escape"],

  "wireframe.turnLeft": ["ArrowLeft"],
  "wireframe.turnRight": ["ArrowRight"],
  "wireframe.tiltUp": ["ArrowUp"],
  "wireframe.tiltDown": ["ArrowDown"],
  "wireframe.reset": ["0"],

  "graph.zoomIn": ["+", "="],
  "graph.zoomOut": ["-"],
  "graph.zoomInX": ["x"],
  "graph.zoomOutX": ["X"],
  "graph.zoomInY": ["y"],
  "graph.zoomOutY": ["Y"],
  "graph.panLeft": ["ArrowLeft"],
  "graph.panRight": ["ArrowRight"],
  "graph.panUp": ["ArrowUp"],
  "graph.panDown": ["ArrowDown"],
  "graph.resetWindow": ["0"],

  "audio.play": ["h"],
  "audio.stop": ["s", "Escape"],
  "audio.nextFeature": ["n"],
  "audio.previousFeature": ["p"],
  "audio.stepRight": ["l"],
  "audio.stepLeft": ["j"],
  "audio.goTo": ["g"],
  "audio.nextCurve": ["c"],
  "audio.describe": ["d"],
  "audio.repeat": ["r"],
  "audio.fitY": ["f"],
  "audio.slower": [","],
  "audio.faster": ["."],
};
